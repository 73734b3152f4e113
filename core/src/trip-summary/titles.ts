import type { Language } from '../account/profile';
import type { ActivityCode, PlaceId, RiteId } from '../trip/codes';
import type { ItineraryItem } from '../trip/types';
import type { LocalizedText } from './localized-text';
import { PLACE_NAMES } from './place-names';

const TITLES: Record<RiteId | ActivityCode, LocalizedText> = {
  ihram: { en: 'Ihram', ms: 'Niat ihram', id: 'Niat ihram' },
  tawaf: { en: 'Tawaf', ms: 'Tawaf', id: 'Tawaf' },
  sai: { en: "Sa'i", ms: 'Saie', id: "Sa'i" },
  tahallul: {
    en: 'Hair cut (tahallul)',
    ms: 'Bercukur atau bergunting (tahalul)',
    id: 'Potong rambut (tahalul)',
  },
  'farewell-tawaf': { en: 'Farewell Tawaf', ms: 'Tawaf wada', id: 'Tawaf wada' },
  landInJeddah: {
    en: 'Land in Jeddah: passports and bags',
    ms: 'Mendarat di Jeddah: imigresen dan bagasi',
    id: 'Mendarat di Jeddah: imigrasi dan bagasi',
  },
  landInMedina: {
    en: 'Land in Madinah: passports and bags',
    ms: 'Mendarat di Madinah: imigresen dan bagasi',
    id: 'Mendarat di Madinah: imigrasi dan bagasi',
  },
  driveToHotel: { en: 'To the hotel', ms: 'Bertolak ke hotel', id: 'Menuju hotel' },
  driveToMiqat: {
    en: 'To Dhul Hulayfah (Bir Ali)',
    ms: 'Bertolak ke Zulhulaifah (Bir Ali)',
    id: 'Menuju Zulhulaifah (Bir Ali)',
  },
  driveToMecca: {
    en: 'By road to Makkah',
    ms: 'Perjalanan darat ke Makkah',
    id: 'Perjalanan darat ke Makkah',
  },
  driveToMedina: {
    en: 'By road to Madinah',
    ms: 'Perjalanan darat ke Madinah',
    id: 'Perjalanan darat ke Madinah',
  },
  trainToMecca: {
    en: 'By train to Makkah',
    ms: 'Kereta api ke Makkah',
    id: 'Kereta cepat ke Makkah',
  },
  trainToMedina: {
    en: 'By train to Madinah',
    ms: 'Kereta api ke Madinah',
    id: 'Kereta cepat ke Madinah',
  },
  driveToJeddahAirport: {
    en: 'To Jeddah airport',
    ms: 'Bertolak ke lapangan terbang Jeddah',
    id: 'Menuju bandara Jeddah',
  },
  driveToMedinaAirport: {
    en: 'To Madinah airport',
    ms: 'Bertolak ke lapangan terbang Madinah',
    id: 'Menuju bandara Madinah',
  },
  airportCheckIn: {
    en: 'Check in for your flight',
    ms: 'Daftar masuk penerbangan',
    id: 'Check-in penerbangan',
  },
  takeoff: { en: 'Flight home', ms: 'Penerbangan pulang', id: 'Penerbangan pulang' },
  driveToTaif: { en: 'Day trip to Taif', ms: 'Lawatan sehari ke Taif', id: 'Berangkat ke Taif' },
  driveToJeddah: {
    en: 'Evening trip to Jeddah',
    ms: 'Lawatan petang ke Jeddah',
    id: 'Berangkat ke Jeddah',
  },
  driveToBadr: {
    en: 'Morning trip to Badr',
    ms: 'Lawatan pagi ke Badar',
    id: 'Berangkat ke Badar',
  },
  dayTripLunch: {
    en: 'Dhuhr and lunch in Taif',
    ms: 'Zohor dan makan tengah hari di Taif',
    id: 'Zuhur dan makan siang di Taif',
  },
  dayTripReturn: { en: 'Back to the hotel', ms: 'Pulang ke hotel', id: 'Kembali ke hotel' },
  checkIn: { en: 'Check in and settle', ms: 'Daftar masuk hotel', id: 'Check-in hotel' },
  checkOut: {
    en: 'Pack and check out',
    ms: 'Berkemas dan daftar keluar',
    id: 'Berkemas dan check-out',
  },
  prepareIhram: {
    en: 'Bathe, dress for ihram and check out',
    ms: 'Mandi, pakai ihram dan daftar keluar',
    id: 'Mandi, berpakaian ihram, dan check-out',
  },
  reviewRites: {
    en: 'Go over the steps of Umrah',
    ms: 'Ulang kaji cara mengerjakan umrah',
    id: 'Pemantapan manasik umrah',
  },
  firstGreeting: {
    en: 'First greeting to the Prophet',
    ms: 'Ziarah pertama ke makam Rasulullah',
    id: 'Ziarah pertama ke makam Rasulullah',
  },
  farewellGreeting: {
    en: 'Farewell greeting to the Prophet',
    ms: 'Ziarah wada ke makam Rasulullah',
    id: 'Ziarah wada ke makam Rasulullah',
  },
  jumuah: {
    en: "To the mosque for Jumu'ah",
    ms: 'Ke masjid untuk solat Jumaat',
    id: 'Ke masjid untuk salat Jumat',
  },
  tarawih: { en: 'Isha and tarawih', ms: 'Isyak dan tarawih', id: 'Isya dan tarawih' },
  eidPrayer: {
    en: 'Fajr and the Eid prayer',
    ms: 'Subuh dan solat Aidilfitri',
    id: 'Subuh dan salat Idulfitri',
  },
  suhur: { en: 'Suhur', ms: 'Sahur', id: 'Sahur' },
  iftar: { en: 'Iftar', ms: 'Berbuka puasa', id: 'Buka puasa' },
  restBeforeUmrah: {
    en: 'Rest before Umrah',
    ms: 'Berehat sebelum umrah',
    id: 'Istirahat sebelum umrah',
  },
  recoverySleep: { en: 'Sleep', ms: 'Tidur', id: 'Tidur' },
  lunchAndRest: {
    en: 'Lunch and rest',
    ms: 'Makan tengah hari dan berehat',
    id: 'Makan siang dan istirahat',
  },
  middayRest: { en: 'Midday rest', ms: 'Rehat tengah hari', id: 'Istirahat siang' },
};

export function getPlaceName(placeId: PlaceId, language: Language): string {
  return PLACE_NAMES[placeId][language];
}

/** The user's own title if there is one, otherwise the translation of the item's code. */
export function getItemTitle(item: ItineraryItem, language: Language): string {
  if (item.title) return item.title;
  const code = item.riteId ?? item.activity;
  if (code) return TITLES[code][language];
  return item.placeId ? getPlaceName(item.placeId, language) : '';
}
