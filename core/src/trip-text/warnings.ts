import type { Language } from '../account/profile';
import type { Warning, WarningCode } from '../planner/view/types';
import type { EditError } from '../trip-edits/result';
import type { LocalizedText } from '../trip-summary/localized-text';
import { getItemTitle } from '../trip-summary/titles';

const WARNINGS: Record<WarningCode, LocalizedText> = {
  overlap: {
    en: 'Overlaps with “{title}”.',
    ms: 'Bertindih dengan “{title}”.',
    id: 'Bentrok dengan “{title}”.',
  },
  travelTime: {
    en: 'Too little travel time between this and “{title}”.',
    ms: 'Masa perjalanan tidak cukup antara ini dan “{title}”.',
    id: 'Waktu tempuh tidak cukup antara ini dan “{title}”.',
  },
  closed: {
    en: 'It may be closed at this time. Check its hours.',
    ms: 'Mungkin ditutup pada waktu ini. Semak waktu bukanya.',
    id: 'Mungkin tutup pada jam ini. Periksa jam bukanya.',
  },
  nearPrayer: {
    en: 'You would not be back at the mosque in good time for the prayer.',
    ms: 'Anda tidak sempat kembali ke masjid untuk solat.',
    id: 'Anda tidak sempat kembali ke masjid untuk salat.',
  },
  heat: {
    en: 'This is outdoors in the hottest hours, 11:00 to 16:00.',
    ms: 'Ini di kawasan terbuka pada waktu paling panas, 11:00 hingga 16:00.',
    id: 'Ini di luar ruangan pada jam terpanas, pukul 11:00 hingga 16:00.',
  },
  wrongCity: {
    en: 'You are not in that city at this time.',
    ms: 'Anda tidak berada di kota itu pada waktu ini.',
    id: 'Anda tidak berada di kota itu pada waktu ini.',
  },
  afterTakeoff: {
    en: 'This is after your flight home.',
    ms: 'Ini selepas penerbangan pulang anda.',
    id: 'Ini setelah penerbangan pulang Anda.',
  },
  beforeUmrah: {
    en: 'Finish your Umrah before this.',
    ms: 'Selesaikan umrah anda terlebih dahulu.',
    id: 'Selesaikan umrah Anda terlebih dahulu.',
  },
  afterFarewell: {
    en: 'This is after the farewell Tawaf, which should be your last act in Makkah.',
    ms: 'Ini selepas tawaf wada, yang sepatutnya menjadi amalan terakhir di Makkah.',
    id: 'Ini setelah tawaf wada, yang seharusnya menjadi amalan terakhir di Makkah.',
  },
  afterMiqat: {
    en: 'By this time you may have passed the miqat. Ihram must begin before it.',
    ms: 'Pada waktu ini anda mungkin sudah melepasi miqat. Niat ihram mesti dibuat sebelumnya.',
    id: 'Pada jam ini Anda mungkin sudah melewati mikat. Niat ihram harus dilakukan sebelumnya.',
  },
  lateForFlight: {
    en: 'You would reach the airport late for check-in.',
    ms: 'Anda akan lewat tiba di lapangan terbang untuk daftar masuk.',
    id: 'Anda akan terlambat tiba di bandara untuk check-in.',
  },
  duringFast: {
    en: 'This falls within the fast, which lasts from Fajr to Maghrib.',
    ms: 'Ini dalam waktu berpuasa, iaitu dari Subuh hingga Maghrib.',
    id: 'Ini masih dalam waktu puasa, yaitu dari Subuh hingga Magrib.',
  },
};

const EDIT_ERRORS: Record<EditError, LocalizedText> = {
  itemNotFound: {
    en: 'That item is no longer in the plan.',
    ms: 'Aktiviti itu sudah tiada dalam jadual.',
    id: 'Kegiatan itu sudah tidak ada di jadwal.',
  },
  invalidFields: {
    en: 'Check the title, time and length.',
    ms: 'Semak tajuk, waktu dan tempoh.',
    id: 'Periksa judul, waktu, dan durasi.',
  },
  outsideTrip: {
    en: 'That date is outside your trip.',
    ms: 'Tarikh itu di luar tempoh perjalanan anda.',
    id: 'Tanggal itu di luar masa perjalanan Anda.',
  },
  riteOrder: {
    en: "The rites keep their order: Ihram, Tawaf, Sa'i, then the hair cut.",
    ms: 'Rukun umrah mesti tertib: ihram, tawaf, saie, kemudian tahalul.',
    id: "Rukun umrah harus tertib: ihram, tawaf, sa'i, lalu tahalul.",
  },
  riteRequired: {
    en: 'Umrah is not complete without this rite, so it stays in the plan.',
    ms: 'Umrah tidak sempurna tanpa rukun ini, jadi ia kekal dalam jadual.',
    id: 'Umrah tidak sempurna tanpa rukun ini, jadi tetap ada di jadwal.',
  },
  timeRequired: {
    en: 'This item needs a time.',
    ms: 'Aktiviti ini memerlukan waktu.',
    id: 'Kegiatan ini memerlukan waktu.',
  },
  fixedDay: {
    en: 'This belongs to its day. To move it, change the trip or postpone your Umrah.',
    ms: 'Aktiviti ini terikat pada harinya. Untuk mengalihkannya, ubah perjalanan atau tangguhkan umrah.',
    id: 'Kegiatan ini terikat pada harinya. Untuk memindahkannya, ubah perjalanan atau tunda umrah.',
  },
  noTimeForUmrah: {
    en: 'That day has no time for Umrah. Choose another day in Makkah.',
    ms: 'Hari itu tiada masa untuk umrah. Pilih hari lain di Makkah.',
    id: 'Hari itu tidak ada waktu untuk umrah. Pilih hari lain di Makkah.',
  },
  fixedTimes: {
    en: 'Both of these have fixed times. Change a time to change their order.',
    ms: 'Kedua-duanya mempunyai waktu tetap. Ubah waktunya untuk menukar susunan.',
    id: 'Keduanya memiliki waktu tetap. Ubah waktunya untuk mengganti urutan.',
  },
};

export function getWarningText({ code, otherItem }: Warning, language: Language): string {
  const title = otherItem ? getItemTitle(otherItem, language) : '';
  // A replacer function, so that `$` in a user's title is not read as a replacement pattern.
  return WARNINGS[code][language].replace('{title}', () => title);
}

export function getEditErrorText(error: EditError, language: Language): string {
  return EDIT_ERRORS[error][language];
}
