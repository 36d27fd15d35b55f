import { getLocales } from 'expo-localization';

import type { SystemLocale } from './types';

export function createSystemLocale(): SystemLocale {
  return {
    getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
    setDocumentLanguage(language) {
      document.documentElement.lang = language;
    },
  };
}
