import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { AgitationStrip } from '../../components/combination/AgitationStrip';
import { Section } from '../../components/Section';
import { buildAgitationEvents } from '../../domain/agitation';
import { DEFAULT_SCHEME_ID } from '../../domain/editing/createCombination';
import type { DraftSubject } from '../../domain/editing/draft';
import { isWithinLimit } from '../../domain/editing/limits';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectEffectiveScheme } from '../../redux/editor/selectors';
import { SchemePicker } from '../Schemes/SchemePicker';
import type { CombinationFormState } from './useCombinationForm';
import { useField } from './useField';

interface AgitationSectionProps extends Pick<DraftSubject, 'target'> {
  control: CombinationFormState['control'];
}

export const AgitationSection = memo(function AgitationSectionContent({
  control,
  target,
}: AgitationSectionProps) {
  const { t } = useTranslation();
  const { value, onChange } = useField(control, 'agitationSchemeId');
  const scheme = useAppSelector(state => selectEffectiveScheme(state, value));
  const baseSeconds = useWatch({ control, name: 'baseSeconds' });
  const stepSeconds =
    baseSeconds !== null && isWithinLimit('baseSeconds', baseSeconds)
      ? baseSeconds
      : undefined;
  return (
    <Section title={t('editor.agitation')}>
      <Card style={styles.card}>
        <SchemePicker
          schemeId={value}
          previewSeconds={stepSeconds}
          isCatalogueOnly={target === 'catalogue'}
          onChange={schemeId => onChange(schemeId ?? DEFAULT_SCHEME_ID)}
        />
        {scheme && stepSeconds !== undefined && (
          <View style={styles.strip}>
            <AgitationStrip
              events={buildAgitationEvents(scheme, stepSeconds)}
              stepSeconds={stepSeconds}
            />
          </View>
        )}
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  strip: { paddingBottom: 12 },
});
