/** Avoids expo-localization, whose web build creates `Intl` formatters that delay start-up. */
export function getDeviceLanguageCodes(): string[] {
  return navigator.languages.map((languageTag) => languageTag.split('-')[0]!);
}
