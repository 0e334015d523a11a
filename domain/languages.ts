export const LANGUAGES = ['en', 'fr', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The first supported language among BCP 47 tags in order of preference, or English. */
export function pickLanguage(preferredTags: readonly string[]): Language {
  const codes = preferredTags.map((tag) => tag.toLowerCase().split('-')[0]);
  return codes.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? 'en';
}
