import type { Language } from '../account/profile';
import type { TripProblem, TripProblemCode } from '../trip';
import type { LocalizedText } from '../trip-summary/localized-text';

const PROBLEMS: Record<TripProblemCode, LocalizedText> = {
  invalidDates: {
    en: 'Choose your arrival and departure dates',
    ms: 'Pilih tarikh tiba dan tarikh pulang',
    id: 'Pilih tanggal tiba dan tanggal pulang',
  },
  departureNotAfterArrival: {
    en: 'Departure must be after arrival',
    ms: 'Tarikh pulang mesti selepas tarikh tiba',
    id: 'Tanggal pulang harus setelah tanggal tiba',
  },
  tripTooLong: {
    en: 'A trip can last up to 90 nights: {nights} too many',
    ms: 'Tempoh paling lama ialah 90 malam: terlebih {nights}',
    id: 'Perjalanan paling lama 90 malam: kelebihan {nights}',
  },
  invalidNights: {
    en: 'Enter a whole number of nights',
    ms: 'Masukkan bilangan malam dalam nombor bulat',
    id: 'Masukkan jumlah malam dalam bilangan bulat',
  },
  noMeccaNights: {
    en: 'Umrah needs at least 1 night in Makkah',
    ms: 'Umrah memerlukan sekurang-kurangnya 1 malam di Makkah',
    id: 'Umrah memerlukan minimal 1 malam di Makkah',
  },
  tooManyNights: { en: '{nights} too many', ms: 'Terlebih {nights}', id: 'Kelebihan {nights}' },
  tooFewNights: { en: '{nights} too few', ms: 'Kurang {nights}', id: 'Kurang {nights}' },
  invalidTime: {
    en: 'Check the flight time',
    ms: 'Semak waktu penerbangan',
    id: 'Periksa jam penerbangan',
  },
  noTimeForUmrah: {
    en: 'These flights leave no time for Umrah',
    ms: 'Penerbangan ini tidak memberi masa untuk umrah',
    id: 'Penerbangan ini tidak menyisakan waktu untuk umrah',
  },
};

function formatNights(count: number, language: Language): string {
  if (language !== 'en') return `${count} malam`;
  return count === 1 ? '1 night' : `${count} nights`;
}

export function getProblemText({ code, count }: TripProblem, language: Language): string {
  return PROBLEMS[code][language].replace('{nights}', formatNights(count, language));
}
