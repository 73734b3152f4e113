import { getLocales } from 'expo-localization';

/** Returns ISO 639 codes, most preferred first. */
export function getDeviceLanguageCodes(): string[] {
  return getLocales().flatMap(({ languageCode }) => languageCode ?? []);
}
