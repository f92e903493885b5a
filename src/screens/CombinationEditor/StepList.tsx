import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { formatDuration } from '../../domain/duration';
import type { StepValues } from '../../domain/editing/combinationInput';
import type { DraftSubject } from '../../domain/editing/draft';
import { INPUT_LIMITS } from '../../domain/editing/limits';
import { sum } from '../../domain/numbers';
import { createId } from '../../services/ids';
import { AddRow } from './AddRow';
import { StepRow } from './StepRow';
import type { CombinationFormState } from './useCombinationForm';
import { useEditableList } from './useEditableList';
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
  const list = useEditableList(steps, onChange);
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
      <RowCard>
        {steps.map((step, index) => (
          <StepRow
            key={step.id}
            step={step}
            seconds={getSeconds(step)}
            index={index}
            stepCount={steps.length}
            isCatalogueOnly={target === 'catalogue'}
            isExpanded={step.id === list.expandedId}
            onToggle={() => list.toggleItem(step)}
            onChange={list.replaceItem}
            onMove={nextIndex => list.moveItem(step, nextIndex)}
            onRemove={() => list.removeItem(step, t('editor.steps.removed'))}
          />
        ))}
        <AddRow
          label={t('editor.steps.add')}
          disabled={isFull}
          onPress={() =>
            list.addItem({
              id: createId(),
              name: '',
              kind: 'other',
              seconds: null,
              useAgitation: true,
            })
          }
        />
      </RowCard>
    </Section>
  );
});
