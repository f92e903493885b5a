import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { formatDuration } from '../../domain/duration';
import type { StepValues } from '../../domain/editing/combinationInput';
import type { DraftSubject } from '../../domain/editing/draft';
import { INPUT_LIMITS } from '../../domain/editing/limits';
import { sum } from '../../domain/numbers';
import { StepCard } from './StepCard';
import type { CombinationFormState } from './useCombinationForm';
import { useField } from './useField';

interface StepListProps extends Pick<DraftSubject, 'target'> {
  control: CombinationFormState['control'];
}

export const StepList = memo(function StepListContent({
  control,
  target,
}: StepListProps) {
  const { t } = useTranslation();
  const { value: steps, onChange } = useField(control, 'steps');
  const baseSeconds = useWatch({ control, name: 'baseSeconds' });
  const isFull = steps.length >= INPUT_LIMITS.steps.max;
  const getSeconds = (step: StepValues) =>
    step.kind === 'develop' ? baseSeconds : step.seconds;
  const summary = t('editor.steps.summary', {
    count: steps.length,
    total: formatDuration(sum(steps.map(step => getSeconds(step) ?? 0))),
  });

  return (
    <Section
      title={t('editor.fields.steps')}
      footnote={
        isFull
          ? `${summary} · ${t('editor.limits.items', { max: INPUT_LIMITS.steps.max })}`
          : summary
      }
    >
      <StepCard
        steps={steps}
        baseSeconds={baseSeconds}
        isCatalogueOnly={target === 'catalogue'}
        onChange={onChange}
      />
    </Section>
  );
});
