import type { Language } from '../account/profile';
import type { Travel } from '../planner/catalogue/travel';
import type { Effort } from '../planner/catalogue/types';
import type { DayLoad, DayTheme, DayThemeCode, KeyDayCode } from '../planner/view/types';
import type { LocalizedText } from '../trip-summary/localized-text';
import { getPlaceName } from '../trip-summary/titles';

const DAY_THEMES: Record<DayThemeCode, LocalizedText> = {
  arrivalAndUmrah: {
    en: 'Arrival and Umrah',
    ms: 'Ketibaan dan umrah',
    id: 'Kedatangan dan umrah',
  },
  arrivalInMecca: { en: 'Arrival in Makkah', ms: 'Tiba di Makkah', id: 'Tiba di Makkah' },
  arrivalInMedina: { en: 'Arrival in Madinah', ms: 'Tiba di Madinah', id: 'Tiba di Madinah' },
  toMeccaAndUmrah: {
    en: 'To Makkah for Umrah',
    ms: 'Ke Makkah untuk umrah',
    id: 'Ke Makkah untuk umrah',
  },
  toMecca: { en: 'To Makkah', ms: 'Ke Makkah', id: 'Ke Makkah' },
  toMedina: { en: 'To Madinah', ms: 'Ke Madinah', id: 'Ke Madinah' },
  umrah: { en: 'Umrah', ms: 'Umrah', id: 'Umrah' },
  farewell: { en: 'Farewell', ms: 'Hari perpisahan', id: 'Hari perpisahan' },
  flightHome: { en: 'The journey home', ms: 'Pulang ke tanah air', id: 'Pulang ke tanah air' },
  eid: { en: 'Eid al-Fitr', ms: 'Aidilfitri', id: 'Idulfitri' },
  jumuah: { en: "Jumu'ah", ms: 'Hari Jumaat', id: 'Hari Jumat' },
  restAfterUmrah: {
    en: 'Rest after Umrah',
    ms: 'Berehat selepas umrah',
    id: 'Istirahat setelah umrah',
  },
  taif: { en: 'A day in Taif', ms: 'Sehari di Taif', id: 'Sehari di Taif' },
  jeddah: { en: 'A trip to Jeddah', ms: 'Lawatan ke Jeddah', id: 'Kunjungan ke Jeddah' },
  meccaWorship: {
    en: 'A day at the Haram',
    ms: 'Beribadah di Masjidil Haram',
    id: 'Ibadah di Masjidil Haram',
  },
  medinaWorship: {
    en: "A day at the Prophet's Mosque",
    ms: 'Beribadah di Masjid Nabawi',
    id: 'Ibadah di Masjid Nabawi',
  },
};

const KEY_DAYS: Record<KeyDayCode, LocalizedText> = {
  arrival: { en: 'Arrival', ms: 'Ketibaan', id: 'Kedatangan' },
  umrah: { en: 'Umrah', ms: 'Umrah', id: 'Umrah' },
  rawdah: { en: 'Rawdah', ms: 'Raudhah', id: 'Raudhah' },
  transfer: { en: 'Between the cities', ms: 'Berpindah kota', id: 'Pindah kota' },
  jumuah: { en: "Jumu'ah", ms: 'Solat Jumaat', id: 'Salat Jumat' },
  eid: { en: 'Eid prayer', ms: 'Solat Aidilfitri', id: 'Salat Idulfitri' },
  farewellTawaf: { en: 'Farewell Tawaf', ms: 'Tawaf wada', id: 'Tawaf wada' },
  departure: { en: 'Flight home', ms: 'Penerbangan pulang', id: 'Penerbangan pulang' },
};

const LOADS: Record<DayLoad, LocalizedText> = {
  light: { en: 'Light day', ms: 'Hari ringan', id: 'Hari ringan' },
  moderate: { en: 'Moderate day', ms: 'Hari sederhana', id: 'Hari sedang' },
  heavy: { en: 'Demanding day', ms: 'Hari padat', id: 'Hari padat' },
};

const EFFORTS: Record<Effort, LocalizedText> = {
  1: { en: 'Seated or level', ms: 'Duduk atau laluan rata', id: 'Duduk atau jalan datar' },
  2: {
    en: 'Some walking or steps',
    ms: 'Sedikit berjalan atau bertangga',
    id: 'Sedikit berjalan atau naik tangga',
  },
  3: {
    en: 'A long walk or a crowd',
    ms: 'Berjalan jauh atau bersesak',
    id: 'Jalan jauh atau berdesakan',
  },
  4: { en: 'A mountain climb', ms: 'Mendaki gunung', id: 'Mendaki gunung' },
};

const TRAVEL_MODES: Record<Travel['mode'], LocalizedText> = {
  walk: { en: '{duration} on foot', ms: '{duration} berjalan kaki', id: '{duration} jalan kaki' },
  car: {
    en: '{duration} by car or taxi',
    ms: '{duration} dengan kereta atau teksi',
    id: '{duration} dengan mobil atau taksi',
  },
};

const UNITS: Record<'hours' | 'minutes', LocalizedText> = {
  hours: { en: 'h', ms: 'jam', id: 'jam' },
  minutes: { en: 'min', ms: 'min', id: 'mnt' },
};

export function getDayTitle(theme: DayTheme, language: Language): string {
  return theme.code === 'site'
    ? getPlaceName(theme.placeId, language)
    : DAY_THEMES[theme.code][language];
}

export function getKeyDayText(code: KeyDayCode, language: Language): string {
  return KEY_DAYS[code][language];
}

export function getLoadText(load: DayLoad, language: Language): string {
  return LOADS[load][language];
}

export function getEffortText(effort: Effort, language: Language): string {
  return EFFORTS[effort][language];
}

function formatDuration(totalMinutes: number, language: Language): string {
  const hours = `${Math.floor(totalMinutes / 60)} ${UNITS.hours[language]}`;
  const minutes = `${totalMinutes % 60} ${UNITS.minutes[language]}`;
  if (totalMinutes < 60) return minutes;
  return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
}

export function getTravelText({ mode, minutes }: Travel, language: Language): string {
  return TRAVEL_MODES[mode][language].replace('{duration}', formatDuration(minutes, language));
}
