// Hermes lacks Intl.PluralRules, which i18next reads during init.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES, type Preferences } from '../domain/preferences';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

const FALLBACK_LANGUAGE = 'en';

export const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    de: { translation: de },
    fr: { translation: fr },
    es: { translation: es },
  },
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  // Native text is not HTML, so users' text is inserted unchanged.
  interpolation: { escapeValue: false },
});

/** `system` selects the first of `systemLanguageCodes` that the app has. */
export function applyLanguage(
  preference: Preferences['language'],
  systemLanguageCodes: string[],
): void {
  const candidates =
    preference === 'system' ? systemLanguageCodes : [preference];
  const language = candidates.find(code =>
    LANGUAGES.some(known => known === code),
  );
  i18n.changeLanguage(language ?? FALLBACK_LANGUAGE);
}
