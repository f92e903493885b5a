import { useTranslation } from 'react-i18next';
import { StepperRow } from '../../components/rows/StepperRow';
import { MAX_ROLL_COUNT } from '../../domain/setup/tanks';
import { usePreference } from '../../hooks/usePreference';

export function RollCountRow() {
  const { t } = useTranslation();
  const [rollCount, setRollCount] = usePreference('rollCount');
  return (
    <StepperRow
      label={t('setup.mix.rollCount')}
      value={rollCount}
      valueText={String(rollCount)}
      min={1}
      max={MAX_ROLL_COUNT}
      onChange={setRollCount}
    />
  );
}
