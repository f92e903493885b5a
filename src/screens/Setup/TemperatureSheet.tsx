import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TemperatureField } from '../../components/fields/NumberField';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { TEMPERATURE_UNITS } from '../../domain/preferences';
import { ESTIMATE_RANGE_C } from '../../domain/setup/developTime';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreference } from '../../hooks/usePreference';
import { InputSheet } from './InputSheet';

interface TemperatureSheetProps {
  initialTempC: number;
  onSubmit: (tempC: number) => void;
  onClose: () => void;
}

export function TemperatureSheet({
  initialTempC,
  onSubmit,
  onClose,
}: TemperatureSheetProps) {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatters();
  const [unit, setUnit] = usePreference('unit');
  const [tempC, setTempC] = useState<number | null>(initialTempC);
  const { min, max } = ESTIMATE_RANGE_C;
  const isValid = tempC !== null && tempC >= min && tempC <= max;
  const rangeError = t('chemistry.errors.range', {
    min: formatTemperature(min),
    max: formatTemperature(max),
  });
  return (
    <InputSheet
      title={t('setup.temperature.label')}
      isValid={isValid}
      onSubmit={() => isValid && onSubmit(tempC)}
      onClose={onClose}
    >
      <TemperatureField
        autoFocus
        label={t('setup.temperature.field')}
        error={isValid ? undefined : rangeError}
        value={tempC}
        onChange={setTempC}
      />
      <SegmentedControl
        label={t('setup.unit')}
        options={TEMPERATURE_UNITS.map(value => ({
          value,
          label: `°${value}`,
        }))}
        value={unit}
        onChange={setUnit}
      />
    </InputSheet>
  );
}
