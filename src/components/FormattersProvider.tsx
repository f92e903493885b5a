import { type PropsWithChildren, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnvironment } from '../hooks/useEnvironment';
import { FormattersContext } from '../hooks/useFormatters';
import { usePreference } from '../hooks/usePreference';
import { createFormatters } from '../i18n/formatters';

export function FormattersProvider({ children }: PropsWithChildren) {
  const { language } = useTranslation().i18n;
  const [unit] = usePreference('unit');
  const uses24HourClock = useEnvironment().services.locale.uses24HourClock();
  const formatters = useMemo(
    () => createFormatters({ language, unit, uses24HourClock }),
    [language, unit, uses24HourClock],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
