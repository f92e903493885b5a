import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { OptionRow } from '../../components/rows/OptionRow';
import { StepperRow } from '../../components/rows/StepperRow';
import {
  BETWEEN_STEPS_MODES,
  PREFERENCE_RANGES,
} from '../../domain/preferences';
import { usePreference } from '../../hooks/usePreference';
import { InputSheet } from './InputSheet';

interface SecondsRowProps {
  name: 'pourSeconds' | 'startDelaySeconds' | 'drainWarningSeconds';
}

function SecondsRow({ name }: SecondsRowProps) {
  const { t } = useTranslation();
  const [seconds, setSeconds] = usePreference(name);
  return (
    <StepperRow
      label={t(`setup.between.${name}.label`)}
      description={t(`setup.between.${name}.description`)}
      value={seconds}
      valueText={
        seconds === 0 ? t('common.off') : t('common.seconds', { seconds })
      }
      {...PREFERENCE_RANGES[name]}
      step={5}
      onChange={setSeconds}
    />
  );
}

export function BetweenStepsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [betweenSteps, setBetweenSteps] = usePreference('betweenSteps');
  return (
    <InputSheet title={t('setup.between.title')} onClose={onClose}>
      <RowCard>
        {BETWEEN_STEPS_MODES.map(option => (
          <OptionRow
            key={option}
            label={t(`setup.between.${option}.label`)}
            description={t(`setup.between.${option}.description`)}
            isSelected={option === betweenSteps}
            onPress={() => setBetweenSteps(option)}
          />
        ))}
      </RowCard>
      <RowCard>
        {betweenSteps === 'pour' && <SecondsRow name="pourSeconds" />}
        <SecondsRow name="startDelaySeconds" />
        <SecondsRow name="drainWarningSeconds" />
      </RowCard>
    </InputSheet>
  );
}
