import { useTranslation } from 'react-i18next';
import { formatDuration } from '../domain/duration';
import { INPUT_LIMITS, isLimitName } from '../domain/editing/limits';
import { RULE_NAMES } from '../domain/editing/rules';
import { useFormatters } from './useFormatters';

/** Returns a function that translates the message of a validation issue. */
export function useInputError() {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatters();

  return function translateInputError(message: string | undefined) {
    if (message === undefined) {
      return undefined;
    }
    if (message === 'zeroInterval') {
      const { max } = INPUT_LIMITS.intervalSeconds;
      return t('editor.errors.zeroInterval', { max });
    }
    if (!isLimitName(message)) {
      const ruleName = RULE_NAMES.find(name => name === message);
      return t(`editor.errors.${ruleName ?? 'invalid'}`);
    }
    const { min, max, unit } = INPUT_LIMITS[message];
    const formatValue = {
      characters: String,
      items: String,
      integer: String,
      seconds: String,
      duration: formatDuration,
      celsius: formatTemperature,
    }[unit];
    return t(`editor.limits.${unit}`, {
      min: formatValue(min),
      max: formatValue(max),
    });
  };
}
