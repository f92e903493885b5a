import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useEnvironment } from './useEnvironment';
import { usePreference } from './usePreference';

/** Returns formatters for the user's language, unit and clock. */
export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  const [unit] = usePreference('unit');
  const { locale } = useEnvironment().services;
  return useMemo(
    () =>
      createFormatters({
        language,
        unit,
        uses24HourClock: locale.uses24HourClock(),
      }),
    [language, unit, locale],
  );
}
