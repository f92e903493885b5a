import { useTranslation } from 'react-i18next';
import { convertFromMillilitres } from '../domain/chemistry/volume';
import { useFormatters } from './useFormatters';
import { usePreference } from './usePreference';

/** Returns formatters for millilitres in the user's volume unit. */
export function useVolumeFormat() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [unit] = usePreference('volumeUnit');
  const unitLabel = t(`chemistry.units.${unit}`);

  function formatAmount(ml: number, mlFractionDigits?: number): string {
    return formatNumber(
      convertFromMillilitres(ml, unit),
      unit === 'ml' ? mlFractionDigits : undefined,
    );
  }

  function formatVolume(ml: number, mlFractionDigits?: number): string {
    return `${formatAmount(ml, mlFractionDigits)}\u00a0${unitLabel}`;
  }

  return { unitLabel, formatAmount, formatVolume };
}
