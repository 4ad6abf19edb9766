export interface DeviceLocale {
  /** Returns BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
}
