import {
  addWeeks,
  findEntry,
  getWeekEnd,
  getWeekStart,
  resolveSlot,
  SCHEDULES_COLLECTION,
  type ImamSchedule,
  type SchedulePrayer,
} from '@marhala/core/imams';
import { MOSQUE_BY_CITY, type Mosque } from '@marhala/core/mosques';
import type { HolyCity } from '@marhala/core/prayer';
import { getSaudiDate, type IsoDate } from '@marhala/core/time';
import { useLiveQuery, type Live, type QuerySpec } from '@/platform/backend';
import { useSaudiDate } from '@/platform/saudi-date';

function createWeeksQuery(
  mosque: Mosque,
  firstWeekStart: IsoDate,
  lastWeekStart: IsoDate,
): QuerySpec {
  return {
    path: SCHEDULES_COLLECTION,
    where: [
      ['mosque', '==', mosque],
      ['date', '>=', firstWeekStart],
      ['date', '<=', getWeekEnd(lastWeekStart)],
    ],
    orderBy: [['date', 'desc']],
  };
}

/** The last date in a copy that was saved on `savedDate`. */
function getLastSavedDate(savedDate: IsoDate): IsoDate {
  return getWeekEnd(addWeeks(getWeekStart(savedDate), 1));
}

/**
 * Live entries that cover at least the week of `date`. The current and next week are saved under
 * one key per mosque, so the saved copy is still found after the week changes offline.
 */
function useSchedule(mosque: Mosque | null, date: IsoDate): Live<ImamSchedule[]> {
  const currentWeekStart = getWeekStart(useSaudiDate());
  const isSavedRange = date >= currentWeekStart && date <= getLastSavedDate(currentWeekStart);
  const query =
    mosque &&
    (isSavedRange
      ? createWeeksQuery(mosque, currentWeekStart, addWeeks(currentWeekStart, 1))
      : createWeeksQuery(mosque, getWeekStart(date), getWeekStart(date)));
  const live = useLiveQuery<ImamSchedule>(
    query,
    query && isSavedRange
      ? { saveFor: 'device', snapshotName: `${SCHEDULES_COLLECTION}/${mosque}` }
      : {},
  );
  // A snapshot that ends before `date` is treated as missing, not as an empty schedule.
  const isExpired =
    isSavedRange &&
    live.savedAt !== undefined &&
    date > getLastSavedDate(getSaudiDate(live.savedAt));
  return isExpired ? { ...live, data: undefined, savedAt: undefined } : live;
}

/** Subscribes to both mosques, so that both are available offline whichever one is displayed. */
export function useSchedulesByMosque(date: IsoDate): Record<Mosque, Live<ImamSchedule[]>> {
  return {
    masjid_al_haram: useSchedule('masjid_al_haram', date),
    masjid_nabawi: useSchedule('masjid_nabawi', date),
  };
}

/** The imam of `prayer` at the mosque in `city`. Undefined if it is not announced or not loaded. */
export function useImamName(
  city: HolyCity | null | undefined,
  date: IsoDate,
  prayer: SchedulePrayer,
): string | undefined {
  const { data } = useSchedule(city ? MOSQUE_BY_CITY[city] : null, date);
  return data && findEntry(data, resolveSlot(date, prayer))?.imamName;
}
