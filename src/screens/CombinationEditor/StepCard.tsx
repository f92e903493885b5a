import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/rows/Row';
import type { StepValues } from '../../domain/editing/combinationInput';
import { INPUT_LIMITS } from '../../domain/editing/limits';
import { translateStepName } from '../../i18n/labels';
import { createId } from '../../services/ids';
import { AddRow } from './AddRow';
import { StepRow } from './StepRow';
import { useEditableList } from './useEditableList';

interface StepCardProps {
  steps: StepValues[];
  /** Without it, the develop step is a placeholder that cannot be opened. */
  baseSeconds?: number | null;
  isCatalogueOnly: boolean;
  onChange: (steps: StepValues[]) => void;
}

/** Adds, edits, moves and removes steps. */
export function StepCard({
  steps,
  baseSeconds,
  isCatalogueOnly,
  onChange,
}: StepCardProps) {
  const { t } = useTranslation();
  const list = useEditableList(steps, onChange);

  function renderStep(step: StepValues, index: number) {
    const seconds = step.kind === 'develop' ? baseSeconds : step.seconds;
    return seconds === undefined ? (
      <Row
        key={step.id}
        label={`${index + 1}. ${translateStepName(t, step.name)}`}
        description={t('editor.steps.developPlaceholder')}
      />
    ) : (
      <StepRow
        key={step.id}
        step={step}
        seconds={seconds}
        index={index}
        stepCount={steps.length}
        isCatalogueOnly={isCatalogueOnly}
        isExpanded={step.id === list.expandedId}
        onToggle={() => list.toggleItem(step)}
        onChange={list.replaceItem}
        onMove={nextIndex => list.moveItem(step, nextIndex)}
        onRemove={() => list.removeItem(step, t('editor.steps.removed'))}
      />
    );
  }

  return (
    <RowCard>
      {steps.map(renderStep)}
      <AddRow
        label={t('editor.steps.add')}
        disabled={steps.length >= INPUT_LIMITS.steps.max}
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
  );
}
