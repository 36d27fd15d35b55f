export const LANGUAGES = ['en', 'it', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** `systemLanguageCodes` is in the user's order of preference. */
export function resolveLanguage(
  setting: LanguageSetting,
  systemLanguageCodes: readonly (string | null)[],
): Language {
  return setting === 'system' ? (systemLanguageCodes.find(isLanguage) ?? 'en') : setting;
}
