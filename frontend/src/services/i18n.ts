// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import type { Language } from '@steady-set/core/settings/language';
import { createInstance, type i18n } from 'i18next';

import en from '../../assets/locales/en.json';
import es from '../../assets/locales/es.json';
import fr from '../../assets/locales/fr.json';
import it from '../../assets/locales/it.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// The annotation makes a key that is missing from any language a compile error.
const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  it: { translation: it },
  es: { translation: es },
  fr: { translation: fr },
};

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources: RESOURCES,
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React renders strings as text, so escaping would show entities in song names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
