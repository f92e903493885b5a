import { useTranslation } from 'react-i18next';
import {
  convertFromMillilitres,
  convertToMillilitres,
  VOLUME_RANGE_ML,
} from '../../domain/chemistry/volume';
import { usePreference } from '../../hooks/usePreference';
import { useVolumeFormat } from '../../hooks/useVolumeFormat';
import { NumberField } from './NumberField';

interface VolumeFieldProps {
  label: string;
  hint?: string;
  /** Millilitres; the user reads and types the preferred unit. */
  value: number | null;
  onChange: (ml: number | null) => void;
  isInvalid: boolean;
}

export function VolumeField({ isInvalid, ...props }: VolumeFieldProps) {
  const { t } = useTranslation();
  const [unit] = usePreference('volumeUnit');
  const { unitLabel, formatVolume } = useVolumeFormat();
  const rangeError = t('chemistry.errors.range', {
    min: formatVolume(VOLUME_RANGE_ML.min),
    max: formatVolume(VOLUME_RANGE_ML.max),
  });
  return (
    <NumberField
      suffix={unitLabel}
      error={isInvalid ? rangeError : undefined}
      conversion={{
        toDisplayed: ml => convertFromMillilitres(ml, unit),
        fromDisplayed: displayed => convertToMillilitres(displayed, unit),
      }}
      {...props}
    />
  );
}
