import type { Language } from '../account/profile';
import type { HijriDate } from './hijri-date';

const MONTH_NAMES: Record<Language, string>[] = [
  { en: 'Muharram', ms: 'Muharam', id: 'Muharam' },
  { en: 'Safar', ms: 'Safar', id: 'Safar' },
  { en: 'Rabi al-Awwal', ms: 'Rabiulawal', id: 'Rabiulawal' },
  { en: 'Rabi al-Akhir', ms: 'Rabiulakhir', id: 'Rabiulakhir' },
  { en: 'Jumada al-Ula', ms: 'Jamadilawal', id: 'Jumadilawal' },
  { en: 'Jumada al-Akhirah', ms: 'Jamadilakhir', id: 'Jumadilakhir' },
  { en: 'Rajab', ms: 'Rejab', id: 'Rajab' },
  { en: "Sha'ban", ms: 'Syaaban', id: 'Syakban' },
  { en: 'Ramadan', ms: 'Ramadan', id: 'Ramadan' },
  { en: 'Shawwal', ms: 'Syawal', id: 'Syawal' },
  { en: "Dhu al-Qa'dah", ms: 'Zulkaedah', id: 'Zulkaidah' },
  { en: 'Dhu al-Hijjah', ms: 'Zulhijah', id: 'Zulhijah' },
];

export function getHijriMonthName(month: number, language: Language): string {
  const names = MONTH_NAMES[month - 1];
  if (!names) throw new RangeError(`month must be an integer from 1 to 12, got ${month}`);
  return names[language];
}

/** Formats as `1 Ramadan 1448`. */
export function formatHijriDate({ year, month, day }: HijriDate, language: Language): string {
  return `${day} ${getHijriMonthName(month, language)} ${year}`;
}
