import { toHijriDate, type HijriDate } from '@marhala/core/hijri';
import { prayerDay, TIME_NAMES, type Place, type PrayerSettings } from '@marhala/core/prayer';
import { addDays, clockIn, eachDate, type IsoDate } from '@marhala/core/time';
import type { RowName } from '../labels';

export interface MonthRow {
  date: IsoDate;
  hijriDate: HijriDate;
  /** `HH:MM` at the place. Imsak is present only in Ramadan. */
  clocks: Partial<Record<RowName, string>>;
  isEstimated: boolean;
  hasRamadanIsha: boolean;
}

/** `month` and the result are `YYYY-MM`. */
export function getAdjacentMonth(month: string, direction: -1 | 1): string {
  return addDays(`${month}-15`, direction * 30).slice(0, 7);
}

export function buildMonthRows(place: Place, month: string, settings: PrayerSettings): MonthRow[] {
  const lastDate = addDays(`${getAdjacentMonth(month, 1)}-01`, -1);
  return eachDate(`${month}-01`, lastDate).map((date) => {
    const day = prayerDay(place, date, settings);
    const clocks: MonthRow['clocks'] = {};
    for (const name of TIME_NAMES) clocks[name] = clockIn(day[name], place.timeZone);
    if (day.imsak !== null) clocks.imsak = clockIn(day.imsak, place.timeZone);
    return {
      date,
      hijriDate: toHijriDate(date, settings.hijriOffsetDays),
      clocks,
      isEstimated: day.isEstimated,
      hasRamadanIsha: day.hasRamadanIsha,
    };
  });
}

export function listColumns(rows: MonthRow[]): RowName[] {
  return rows.some((row) => row.clocks.imsak) ? ['imsak', ...TIME_NAMES] : [...TIME_NAMES];
}
