import { type PropsWithChildren, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../hooks/useAppStore';
import { useEnvironment } from '../hooks/useEnvironment';
import { FormattersContext } from '../hooks/useFormatters';
import { usePreference } from '../hooks/usePreference';
import { createFormatters } from '../i18n/formatters';
import { selectIsActive } from '../redux/slices/appSlice';

export function FormattersProvider({ children }: PropsWithChildren) {
  const { language } = useTranslation().i18n;
  const [unit] = usePreference('unit');
  // Renders again on a return from the phone's settings, which have no event.
  useAppSelector(selectIsActive);
  const uses24HourClock = useEnvironment().services.locale.uses24HourClock();
  const formatters = useMemo(
    () => createFormatters({ language, unit, uses24HourClock }),
    [language, unit, uses24HourClock],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
