import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { formatDuration } from '../../domain/duration';
import { stepInputSchema } from '../../domain/editing/stepInput';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputError } from '../../hooks/useInputError';
import { translateStepName } from '../../i18n/labels';
import { translateSchemeName } from '../../i18n/schemeNames';
import { selectEffectiveScheme } from '../../redux/editor/selectors';
import { ExpandableRow } from './ExpandableRow';
import { StepFields, type StepFieldsProps } from './StepFields';

interface StepRowProps extends StepFieldsProps {
  index: number;
  stepCount: number;
  isExpanded: boolean;
  onToggle: () => void;
  onMove: (index: number) => void;
  onRemove: () => void;
}

export function StepRow({
  index,
  stepCount,
  isExpanded,
  onToggle,
  onMove,
  onRemove,
  ...fieldsProps
}: StepRowProps) {
  const { step, seconds } = fieldsProps;
  const { t } = useTranslation();
  const translateInputError = useInputError();
  const { formatTemperatureRange } = useFormatters();
  const ownScheme = useAppSelector(state =>
    step.agitationSchemeId === undefined
      ? undefined
      : selectEffectiveScheme(state, step.agitationSchemeId),
  );
  const isDevelop = step.kind === 'develop';
  const remarks = [
    !isDevelop &&
      typeof step.tempC === 'number' &&
      formatTemperatureRange(step.tempC, step.tempCMax ?? undefined),
    step.useAgitation
      ? ownScheme && translateSchemeName(t, ownScheme)
      : t('common.agitation.none'),
  ].filter(Boolean);
  const name = translateStepName(t, step.name) || t('editor.steps.new');

  return (
    <ExpandableRow
      label={`${index + 1}. ${name}`}
      value={seconds === null ? undefined : formatDuration(seconds)}
      description={remarks.join(' · ') || undefined}
      error={translateInputError(
        stepInputSchema.safeParse(step).error?.issues[0]?.message,
      )}
      isExpanded={isExpanded}
      onToggle={onToggle}
      actions={
        <>
          <IconButton
            icon={ArrowUp}
            variant="inset"
            label={t('editor.steps.moveUp')}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            variant="inset"
            label={t('editor.steps.moveDown')}
            disabled={index === stepCount - 1}
            onPress={() => onMove(index + 1)}
          />
          {!isDevelop && (
            <IconButton
              icon={Trash2}
              variant="inset"
              label={t('editor.steps.remove')}
              onPress={onRemove}
            />
          )}
        </>
      }
    >
      <StepFields {...fieldsProps} />
    </ExpandableRow>
  );
}
