import { toGregorianDate, toHijriDate } from '../hijri';
import { getSaudiDate, type IsoDate } from '../time';

const DHUL_HIJJAH = 12;
const EID_DAY = 10;

/** The calculated date of Eid al-Adha. The sighted date can differ by a day. */
export function getEidDate(hijriYear: number): IsoDate {
  return toGregorianDate({ year: hijriYear, month: DHUL_HIJJAH, day: EID_DAY });
}

/** The Hijri year of the Eid that a Qurban ordered at `now` is for. Orders close before Eid day. */
export function getQurbanYear(now: number): number {
  const today = getSaudiDate(now);
  const { year } = toHijriDate(today);
  return today < getEidDate(year) ? year : year + 1;
}

/** A Qurban is performed on 10–13 Dhul Hijjah, and can be recorded until that month ends. */
export function canRecordQurban(hijriYear: number, now: number): boolean {
  const today = getSaudiDate(now);
  return toHijriDate(today).year === hijriYear && today >= getEidDate(hijriYear);
}
