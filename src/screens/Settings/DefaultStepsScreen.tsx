import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../components/overlays/DiscardGuard';
import { Section } from '../../components/Section';
import { buildInitialSteps } from '../../domain/editing/createCombination';
import { parseDefaultSteps } from '../../domain/steps';
import { usePreference } from '../../hooks/usePreference';
import type { StackScreenProps } from '../../navigation/routes';
import { createId } from '../../services/ids';
import { EditorFrame } from '../CombinationEditor/EditorFrame';
import { StepCard } from '../CombinationEditor/StepCard';

export function DefaultStepsScreen({
  navigation,
}: StackScreenProps<'DefaultSteps'>) {
  const { t } = useTranslation();
  const [defaultSteps, setDefaultSteps] = usePreference('defaultSteps');
  const [initialSteps] = useState(() =>
    buildInitialSteps('bw', { createId, defaultSteps }),
  );
  const [steps, setSteps] = useState(initialSteps);
  const { discardDialog, allowLeaving } = useDiscardGuard(
    JSON.stringify(steps) !== JSON.stringify(initialSteps),
  );
  const parsedSteps = parseDefaultSteps(steps);

  function saveSteps(): void {
    if (parsedSteps) {
      setDefaultSteps(parsedSteps);
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <EditorFrame
      title={t('settings.developing.defaultSteps')}
      blocker={parsedSteps ? undefined : t('settings.developing.invalidStep')}
      isSaving={false}
      onSave={saveSteps}
    >
      <Section
        title={t('editor.fields.steps')}
        footnote={t('settings.developing.defaultStepsDescription')}
      >
        {/* A personal scheme could be deleted, or belong to another account. */}
        <StepCard isCatalogueOnly steps={steps} onChange={setSteps} />
      </Section>
      {discardDialog}
    </EditorFrame>
  );
}
