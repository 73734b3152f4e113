import { PRAYERS } from '../../prayer';
import { minutesToClock } from '../../time';
import { getDayCity, getDayStart } from '../../trip';
import { getDayOffset } from '../blocks';
import type { Travel } from '../catalogue/travel';
import { containsMinute } from '../intervals';
import { getCityInterval, listNearbySlots, type PlanContext } from './context';
import type { RoutedSlot } from './legs';
import type { TimelineEntry, Warning } from './types';
import { listWarnings } from './warnings';

interface TimedEntry {
  entry: TimelineEntry;
  /** In trip minutes. Null for an untimed item. */
  start: number | null;
}

/** On the transfer day, a prayer has the first city's time until the journey starts. */
function listPrayerEntries(
  context: PlanContext,
  day: number,
  nearbySlots: readonly RoutedSlot[],
): (TimedEntry & { start: number })[] {
  const { trip, getDay } = context.calendar;
  const morning = getDay(getDayCity(trip, day - 1), day);
  const evening = getDay(getDayCity(trip, day), day);
  const transferStart = getCityInterval(context, trip.firstCity)?.end ?? Infinity;
  return PRAYERS.map((prayer) => {
    const { city, times, isFriday } = morning.times[prayer] < transferStart ? morning : evening;
    const start = times[prayer];
    const slot = nearbySlots.find(({ interval }) => interval && containsMinute(interval, start));
    return {
      start,
      entry: {
        type: 'prayer',
        key: `prayer:${day}:${prayer}`,
        prayer: prayer === 'dhuhr' && isFriday ? 'jumuah' : prayer,
        time: minutesToClock(start),
        city,
        duringItemId: slot?.item.id ?? null,
      },
    };
  });
}

function createTravelEntry(
  itemKey: string,
  travel: Travel,
  start: number,
  isReturn: boolean,
): TimedEntry {
  const key = `${itemKey}:${isReturn ? 'return' : 'travel'}`;
  return {
    start,
    entry: { ...travel, type: 'travel', key, time: minutesToClock(start), isReturn },
  };
}

function listSlotEntries(slot: RoutedSlot, day: number, warnings: Warning[]): TimedEntry[] {
  const { item, group, interval, inbound, outbound } = slot;
  const key = group === 'men' ? `${item.id}:men` : item.id;
  const entries: TimedEntry[] = [];
  if (interval && inbound) {
    entries.push(createTravelEntry(key, inbound, interval.start - inbound.minutes, false));
  }
  entries.push({
    start: interval && interval.start,
    entry: {
      type: 'item',
      key,
      item,
      group,
      time: interval && minutesToClock(interval.start),
      endTime: interval && minutesToClock(interval.end),
      dayOffset: interval ? getDayOffset(day, interval.start) : 0,
      warnings,
    },
  });
  if (interval && outbound) entries.push(createTravelEntry(key, outbound, interval.end, true));
  return entries;
}

/** The day's items in their stored order, with travel and the five prayers inserted by time. */
export function buildTimeline(context: PlanContext, day: number): TimelineEntry[] {
  const nearbySlots = listNearbySlots(context, day);
  const slotEntries = context
    .getDaySlots(day)
    .flatMap((slot) => listSlotEntries(slot, day, listWarnings(context, slot, nearbySlots)));

  const timeline: TimedEntry[] = [];
  // A day that runs past midnight also shows the next date's prayers up to its last item.
  const lastEnd = context.getDaySlots(day).at(-1)?.interval?.end ?? -Infinity;
  const nextDatePrayers =
    lastEnd > getDayStart(day + 1) ? listPrayerEntries(context, day + 1, nearbySlots) : [];
  let pendingPrayers = [
    ...listPrayerEntries(context, day, nearbySlots),
    ...nextDatePrayers.filter(({ start }) => start < lastEnd),
  ];
  for (const slotEntry of slotEntries) {
    const entryStart = slotEntry.start ?? -Infinity;
    timeline.push(...pendingPrayers.filter(({ start }) => start <= entryStart), slotEntry);
    pendingPrayers = pendingPrayers.filter(({ start }) => start > entryStart);
  }
  return [...timeline, ...pendingPrayers].map(({ entry }) => entry);
}
