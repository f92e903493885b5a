import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { formatDuration } from '../../domain/duration';
import { INPUT_LIMITS } from '../../domain/editing/limits';
import type { SchemeValues } from '../../domain/editing/schemeForm';
import type { SchemeInput } from '../../domain/editing/schemeInput';
import { useField } from '../CombinationEditor/useField';
import { NumberStepperRow } from './NumberStepperRow';

interface IntervalFieldsProps {
  control: Control<SchemeValues, unknown, SchemeInput>;
  /** Converts the pattern to custom events. */
  onExpand: () => void;
}

export function IntervalFields({ control, onExpand }: IntervalFieldsProps) {
  const { t } = useTranslation();
  const interval = useField(control, 'intervalSeconds');
  const intervalSeconds = interval.value ?? 0;
  const isTooLong = intervalSeconds > INPUT_LIMITS.intervalSeconds.max;
  const secondsUnit = t('common.secondsUnit');
  return (
    <RowCard>
      <NumberStepperRow
        label={t('schemes.initialSeconds')}
        suffix={secondsUnit}
        step={5}
        {...useField(control, 'initialSeconds')}
      />
      <NumberStepperRow
        label={t('schemes.intervalSeconds')}
        suffix={secondsUnit}
        step={intervalSeconds > 120 ? 30 : 15}
        {...interval}
        error={isTooLong ? undefined : interval.error}
      >
        {isTooLong && (
          <Banner
            message={t('schemes.longInterval', {
              limit: formatDuration(INPUT_LIMITS.intervalSeconds.max),
              interval: formatDuration(Math.round(intervalSeconds)),
            })}
            action={{ label: t('schemes.fillEvents'), onPress: onExpand }}
          />
        )}
      </NumberStepperRow>
      <NumberStepperRow
        label={t('schemes.agitateSeconds')}
        suffix={secondsUnit}
        step={1}
        {...useField(control, 'agitateSeconds')}
      />
      <NumberStepperRow
        label={t('schemes.inversionCount')}
        suffix="×"
        step={1}
        {...useField(control, 'inversionCount')}
      >
        <AppText variant="caption" color="secondaryText">
          {t('schemes.inversionHint')}
        </AppText>
      </NumberStepperRow>
    </RowCard>
  );
}
