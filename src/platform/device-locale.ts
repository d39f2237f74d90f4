export interface DeviceLocale {
  /** BCP 47 tags such as "pt-BR", in the user's order of preference. */
  getLanguageTags(): string[];
}
