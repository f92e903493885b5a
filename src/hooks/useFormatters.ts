import { createContext, useContext } from 'react';
import type { Formatters } from '../i18n/formatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns formatters for the user's language, unit and clock. */
export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters was called outside of FormattersProvider');
  }
  return formatters;
}
