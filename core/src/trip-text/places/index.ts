import type { Language } from '../../account/profile';
import { getPlace } from '../../planner/catalogue/places';
import type { HoursCode } from '../../planner/catalogue/types';
import type { PlaceId } from '../../trip';
import type { LocalizedText } from '../../trip-summary/localized-text';
import { getPlaceName } from '../../trip-summary/titles';
import { en } from './en';
import { id } from './id';
import { ms } from './ms';
import type { PlaceGuide } from './types';

const PLACE_GUIDES = { en, ms, id };

const HOURS: Record<HoursCode, LocalizedText> = {
  always: {
    en: 'No set visiting hours.',
    ms: 'Tiada waktu ziarah yang khusus.',
    id: 'Tidak ada jam kunjung khusus.',
  },
  daylight: {
    en: 'Best seen in daylight. Check locally.',
    ms: 'Sebaiknya diziarahi pada waktu siang. Semak di sana.',
    id: 'Sebaiknya dikunjungi saat hari terang. Pastikan di tempat.',
  },
  rawdah: {
    en: "Women: after Fajr to 11:00 (09:00 on Friday), and after Isha to 02:00. Men: 02:00 to Fajr, and 11:20 to Isha (on Friday, 09:20 to 11:20 and after Jumu'ah to Isha). As of December 2025, and Ramadan may differ: check locally.",
    ms: 'Wanita: selepas Subuh hingga 11:00 (09:00 pada hari Jumaat), dan selepas Isyak hingga 02:00. Lelaki: 02:00 hingga Subuh, dan 11:20 hingga Isyak (hari Jumaat: 09:20 hingga 11:20, dan selepas solat Jumaat hingga Isyak). Setakat Disember 2025, dan mungkin berbeza pada Ramadan: semak di sana.',
    id: 'Wanita: setelah Subuh hingga 11:00 (09:00 pada hari Jumat), dan setelah Isya hingga 02:00. Pria: 02:00 hingga Subuh, dan 11:20 hingga Isya (hari Jumat: 09:20 hingga 11:20, dan setelah salat Jumat hingga Isya). Per Desember 2025, dan bisa berbeda saat Ramadan: pastikan di tempat.',
  },
  baqi: {
    en: 'After Fajr until 08:00, and for an hour after Asr. From an undated listing: check locally.',
    ms: 'Selepas Subuh hingga 08:00, dan sejam selepas Asar. Daripada senarai tidak bertarikh: semak di sana.',
    id: 'Setelah Subuh hingga 08:00, dan satu jam setelah Asar. Dari daftar tanpa tanggal: pastikan di tempat.',
  },
  clockTower: {
    en: '13:00 to 18:00, as of 2019. A visitor found it closed in 2024, so check locally.',
    ms: '13:00 hingga 18:00, setakat 2019. Seorang pelawat mendapatinya ditutup pada 2024, jadi semak di sana.',
    id: '13:00 hingga 18:00, per 2019. Seorang pengunjung mendapatinya tutup pada 2024, jadi pastikan di tempat.',
  },
  exhibition: {
    en: '08:00 to 14:00 and 16:00 to 21:30. From an undated listing, and it varies by season: check locally.',
    ms: '08:00 hingga 14:00 dan 16:00 hingga 21:30. Daripada senarai tidak bertarikh, dan berubah mengikut musim: semak di sana.',
    id: '08:00 hingga 14:00 dan 16:00 hingga 21:30. Dari daftar tanpa tanggal, dan berubah menurut musim: pastikan di tempat.',
  },
  museum: {
    en: 'We have no confirmed hours, and plan for 08:30 to 21:00 (from 15:30 on Friday). Check locally.',
    ms: 'Waktu bukanya belum disahkan; jadual mengandaikan 08:30 hingga 21:00 (mulai 15:30 pada hari Jumaat). Semak di sana.',
    id: 'Jam bukanya belum dipastikan; jadwal memakai perkiraan 08:30 hingga 21:00 (mulai 15:30 pada hari Jumat). Pastikan di tempat.',
  },
  shops: {
    en: 'Usually morning until late, and mostly shut on Friday morning. Check locally.',
    ms: 'Biasanya dari pagi hingga lewat malam, dan kebanyakannya tutup pada pagi Jumaat. Semak di sana.',
    id: 'Biasanya pagi hingga larut malam, dan umumnya tutup Jumat pagi. Pastikan di tempat.',
  },
  weekdayMornings: {
    en: 'Usually Sunday to Thursday mornings, by arrangement. Check locally.',
    ms: 'Biasanya pagi Ahad hingga Khamis, dengan tempahan. Semak di sana.',
    id: 'Biasanya Minggu hingga Kamis pagi, dengan perjanjian. Pastikan di tempat.',
  },
};

export function getPlaceText(
  placeId: PlaceId,
  language: Language,
): PlaceGuide & { name: string; hours: string } {
  return {
    ...PLACE_GUIDES[language][placeId],
    name: getPlaceName(placeId, language),
    hours: HOURS[getPlace(placeId).hours][language],
  };
}
