import { getLocales, uses24HourClock } from 'react-native-localize';

import type { Locale } from '../types';

export const locale: Locale = {
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
  uses24HourClock,
};
