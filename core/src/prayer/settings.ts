export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

/** The columns of a timetable, in chronological order. */
export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type TimeName = (typeof TIME_NAMES)[number];

/** Instants in epoch milliseconds. */
export type DayTimes = Record<TimeName, number>;

export const METHOD_SETTINGS = [
  'auto',
  'mwl',
  'ummAlQura',
  'jakim',
  'isna',
  'kemenag',
  'muis',
  'diyanet',
  'egypt',
  'karachi',
] as const;
export type MethodSetting = (typeof METHOD_SETTINGS)[number];

export interface PrayerSettings {
  /** `auto` selects the authority of the place's country. */
  method: MethodSetting;
  asrSchool: 'standard' | 'hanafi';
  adjustmentMinutes: Partial<Record<Prayer, number>>;
  /** Added to the displayed Hijri date. It never moves Umm al-Qura's Ramadan. */
  hijriOffsetDays: number;
}

export const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
  method: 'auto',
  asrSchool: 'standard',
  adjustmentMinutes: {},
  hijriOffsetDays: 0,
};

export const MAX_ADJUSTMENT_MINUTES = 30;
export const MAX_HIJRI_OFFSET_DAYS = 2;
