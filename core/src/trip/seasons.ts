import { RAMADAN, toHijriDate, type HijriDate } from '../hijri';
import { eachDate, type IsoDate } from '../time';

const SHAWWAL = 10;
const DHUL_QADAH = 11;
const DHUL_HIJJAH = 12;

// The Hajj closure of 1447. The dates move each year, so they only produce a notice.
const LAST_ENTRY_SHAWWAL_DAY = 15;
const REOPENING_DHUL_HIJJAH_DAY = 15;

export type SeasonNotice = 'hajjClosure' | 'ramadan' | 'lastTenNights' | 'eid' | 'summer';

/** May to September. */
export function isSummer(date: IsoDate): boolean {
  const month = Number(date.slice(5, 7));
  return month >= 5 && month <= 9;
}

export function isLastTenDays({ month, day }: HijriDate): boolean {
  return month === RAMADAN && day >= 21;
}

export function isEidAlFitr({ month, day }: HijriDate): boolean {
  return month === SHAWWAL && day === 1;
}

function isAfterLastEntry({ month, day }: HijriDate): boolean {
  return month === SHAWWAL && day > LAST_ENTRY_SHAWWAL_DAY;
}

function isClosedForHajj({ month, day }: HijriDate): boolean {
  return month === DHUL_QADAH || (month === DHUL_HIJJAH && day < REOPENING_DHUL_HIJJAH_DAY);
}

/** The seasons that the dates touch, most important first. */
export function getSeasonNotices(arrival: IsoDate, departure: IsoDate): SeasonNotice[] {
  const dates = eachDate(arrival, departure);
  const hijriDates = dates.map((date) => toHijriDate(date));
  const notices: SeasonNotice[] = [];
  if (isAfterLastEntry(toHijriDate(arrival)) || hijriDates.some(isClosedForHajj)) {
    notices.push('hajjClosure');
  }
  if (hijriDates.some(({ month }) => month === RAMADAN)) notices.push('ramadan');
  if (hijriDates.some(isLastTenDays)) notices.push('lastTenNights');
  if (hijriDates.some(isEidAlFitr)) notices.push('eid');
  if (dates.some(isSummer)) notices.push('summer');
  return notices;
}
