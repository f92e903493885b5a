import { useTranslation } from 'react-i18next';
import type { TimeLine } from '../../domain/setup/deriveTime';
import type { PreparedRun } from '../../domain/setup/prepareRun';
import { useFormatters } from '../../hooks/useFormatters';
import { describePercentChange, describePush } from './setupLabels';

/** Returns a function that names the cause of a line, such as `Rotary, −15%`. */
export function useDescribeTimeLine({ plan }: PreparedRun) {
  const { t } = useTranslation();
  const { formatNumber, formatTemperature } = useFormatters();
  return function describeTimeLine(line: TimeLine): string {
    if (line.cause === 'push') {
      return describePush(t, plan.settings.adjustments.pushStops);
    }
    const cause = t(`setup.derivation.${line.cause}`, {
      temperature: 'tempC' in line ? formatTemperature(line.tempC) : '',
      roll: 'rollNumber' in line ? line.rollNumber : 0,
    });
    return 'percent' in line && line.percent !== undefined
      ? `${cause}, ${describePercentChange(t, line.percent, formatNumber)}`
      : cause;
  };
}
