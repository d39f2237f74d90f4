export const LANGUAGES = ['pt-BR', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the chosen language, or else the device's first supported one, or else pt-BR. */
export function resolveLanguage(
  setting: string,
  deviceLanguageTags: string[],
): Language {
  const supportedTag = [setting, ...deviceLanguageTags].find(tag =>
    /^(pt|en)\b/.test(tag),
  );
  return supportedTag?.startsWith('en') ? 'en' : 'pt-BR';
}
