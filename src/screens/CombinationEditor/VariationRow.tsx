import Calculator from 'lucide-react-native/icons/calculator';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DurationField } from '../../components/fields/DurationField';
import { TemperatureField } from '../../components/fields/NumberField';
import { IconButton } from '../../components/IconButton';
import { formatDuration } from '../../domain/duration';
import {
  computeVariationSeconds,
  type VariationBase,
  type VariationErrors,
  type VariationValues,
} from '../../domain/editing/variations';
import { isInReliableRange, RELIABLE_RANGE_C } from '../../domain/temperature';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputError } from '../../hooks/useInputError';
import { ExpandableRow } from './ExpandableRow';

interface VariationRowProps {
  base: VariationBase;
  variation: VariationValues;
  errors: VariationErrors;
  isExpanded: boolean;
  onToggle: () => void;
  onChange: (variation: VariationValues) => void;
  onRemove: () => void;
}

function explainNotComputable(t: TFunction, base: VariationBase): string {
  if (base.process !== 'bw') {
    return t('editor.variations.colourNote', {
      process: t(`common.processes.${base.process}`),
    });
  }
  return base.temperatureCompensated
    ? t('editor.variations.incompleteNote')
    : t('editor.variations.uncompensatedNote');
}

export function VariationRow({
  base,
  variation,
  errors,
  onChange,
  onRemove,
  ...rowProps
}: VariationRowProps) {
  const { t } = useTranslation();
  const translateInputError = useInputError();
  const { formatTemperature, formatTemperatureRange } = useFormatters();
  const { tempC, seconds, computed } = variation;
  const computedSeconds = computeVariationSeconds(base, tempC);
  const isUnreliable =
    base.process === 'bw' &&
    tempC !== null &&
    errors.tempC === undefined &&
    !isInReliableRange(tempC);
  const remarks = [
    computed && t('editor.variations.computed'),
    isUnreliable && !rowProps.isExpanded && t('common.outsideReliableRange'),
  ].filter(Boolean);

  return (
    <ExpandableRow
      {...rowProps}
      label={
        tempC === null ? t('editor.variations.new') : formatTemperature(tempC)
      }
      value={seconds === null ? undefined : formatDuration(seconds)}
      description={remarks.join('\n') || undefined}
      error={translateInputError(errors.tempC ?? errors.seconds)}
      actions={
        <IconButton
          icon={Trash2}
          variant="inset"
          label={t('editor.variations.remove')}
          onPress={onRemove}
        />
      }
    >
      <TemperatureField
        label={t('editor.variations.temperature')}
        autoFocus={tempC === null}
        value={tempC}
        error={tempC === null ? undefined : translateInputError(errors.tempC)}
        onChange={value => onChange({ ...variation, tempC: value })}
      />
      <DurationField
        label={t('editor.variations.time')}
        value={seconds}
        error={
          seconds === null ? undefined : translateInputError(errors.seconds)
        }
        onChange={value =>
          onChange({ ...variation, seconds: value, computed: false })
        }
      />
      <Button
        isCompact
        variant="secondary"
        icon={Calculator}
        label={t('editor.variations.compute')}
        disabled={computedSeconds === null}
        onPress={() =>
          onChange({ ...variation, seconds: computedSeconds, computed: true })
        }
      />
      {computedSeconds === null && (
        <AppText variant="caption" color="secondaryText">
          {explainNotComputable(t, base)}
        </AppText>
      )}
      {isUnreliable && (
        <Banner
          icon={TriangleAlert}
          title={t('common.outsideReliableRange')}
          message={t('editor.variations.unreliable', {
            range: formatTemperatureRange(
              RELIABLE_RANGE_C.min,
              RELIABLE_RANGE_C.max,
            ),
          })}
        />
      )}
    </ExpandableRow>
  );
}
