import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { DurationField } from '../../components/fields/DurationField';
import { formatDuration } from '../../domain/duration';
import { isWithinLimit } from '../../domain/editing/limits';
import { getCalculatedSeconds } from '../../domain/setup/deriveTime';
import type { PreparedStep } from '../../domain/setup/prepareRun';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useInputError } from '../../hooks/useInputError';
import { usePreference } from '../../hooks/usePreference';
import { translateStepName } from '../../i18n/labels';
import { overrideStepTime } from '../../redux/setup/setupThunks';
import { CountedWashRow } from './CountedWashRow';
import { InputSheet } from './InputSheet';

interface StepSheetProps {
  step: PreparedStep;
  index: number;
  isCountable: boolean;
  onClose: () => void;
}

export function StepSheet({
  step,
  index,
  isCountable,
  onClose,
}: StepSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const translateInputError = useInputError();
  const [isCountedWash] = usePreference('countedWash');
  const [seconds, setSeconds] = useState<number | null>(step.seconds);
  const isTimed = !(isCountable && isCountedWash);
  const calculatedSeconds = getCalculatedSeconds(step);
  // A calculated time may exceed the limit of a typed one.
  const isCalculated = seconds === calculatedSeconds;
  const isValid =
    isCalculated || (seconds !== null && isWithinLimit('stepSeconds', seconds));

  function submit() {
    if (isTimed) {
      dispatch(overrideStepTime(index, isCalculated ? null : seconds));
    }
  }

  return (
    <InputSheet
      title={translateStepName(t, step.name)}
      isValid={isValid || !isTimed}
      onSubmit={submit}
      onClose={onClose}
    >
      {isTimed && (
        <DurationField
          autoFocus={!isCountable}
          label={t('setup.steps.time')}
          hint={step.note}
          error={isValid ? undefined : translateInputError('stepSeconds')}
          value={seconds}
          onChange={setSeconds}
        />
      )}
      {isTimed && !isCalculated && (
        <Button
          isCompact
          variant="secondary"
          icon={RotateCcw}
          label={t('setup.steps.reset', {
            time: formatDuration(calculatedSeconds),
          })}
          onPress={() => setSeconds(calculatedSeconds)}
        />
      )}
      {isCountable && (
        <RowCard>
          <CountedWashRow />
        </RowCard>
      )}
    </InputSheet>
  );
}
