import { createEvents, type DateArray, type EventAttributes } from 'ics';
import type { Language } from '../account/profile';
import { getPlace } from '../planner';
import { addDays, type IsoDate } from '../time';
import type { ItineraryItem, Trip } from '../trip';
import { getItemTitle, listOccurrences, type Occurrence } from '../trip-summary';
import type { LocalizedText } from '../trip-summary/localized-text';
import { getReasonText } from '../trip-text';

const GROUP_LABELS: Record<NonNullable<Occurrence['group']>, LocalizedText> = {
  men: { en: 'men', ms: 'lelaki', id: 'pria' },
  women: { en: 'women', ms: 'wanita', id: 'wanita' },
};

function toDateArray(date: IsoDate): DateArray {
  return date.split('-').map(Number) as DateArray;
}

/** `ics` escapes LF and CRLF, but would write a bare CR, which some parsers read as a line end. */
function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** A timed item is written in UTC. An untimed one is an all-day event. */
function createEvent(tripId: string, occurrence: Occurrence, language: Language): EventAttributes {
  const { item, group, date, start, end } = occurrence;
  const title = normalizeLineBreaks(getItemTitle(item, language));
  const reasons = item.reasons.map((reason) => getReasonText(reason, language));
  return {
    // Stable, so that importing the file again updates the events instead of repeating them.
    uid: `${[tripId, item.id, group].filter(Boolean).join('.')}@marhala`,
    title: group ? `${title} (${GROUP_LABELS[group][language]})` : title,
    description: [normalizeLineBreaks(item.note), ...reasons].filter(Boolean).join('\n'),
    location: item.placeId ? getPlace(item.placeId).mapQuery : undefined,
    start: start ?? toDateArray(date),
    end: end ?? toDateArray(addDays(date, 1)),
    startInputType: 'utc',
    startOutputType: 'utc',
  };
}

/** The plan as an iCalendar file. `now`, in epoch milliseconds, becomes each event's DTSTAMP. */
export function createCalendar(
  trip: Trip,
  items: readonly ItineraryItem[],
  language: Language,
  now: number,
): string {
  const events = listOccurrences(trip, items).map((occurrence) => ({
    ...createEvent(trip.id, occurrence, language),
    timestamp: now,
  }));
  const { error, value } = createEvents(events, { productId: 'Marhala', calName: 'Umrah' });
  if (!value) throw new Error(`ics rejected the events of trip ${trip.id}`, { cause: error });
  return value;
}
