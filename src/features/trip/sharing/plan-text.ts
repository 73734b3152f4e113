import type { Language } from '@marhala/core/account';
import type { DayView, ItemEntry } from '@marhala/core/planner';
import type { ItineraryItem, TripDetails } from '@marhala/core/trip';
import { getItemTitle } from '@marhala/core/trip-summary';
import { commonIn, formatIn } from '@/platform/i18n';
import { formatStays } from '../format-stays';
import { listTimeQualifiers } from '../plan/item-entries';
import { getStrings } from '../strings';

function isRoutineItem({ origin, kind }: ItineraryItem): boolean {
  return origin === 'generated' && (kind === 'meal' || kind === 'rest');
}

function formatItemLine(entry: ItemEntry, language: Language): string {
  const line = `${entry.time ?? '•'} ${getItemTitle(entry.item, language)}`;
  const qualifiers = listTimeQualifiers(entry, language);
  return qualifiers.length > 0 ? `${line} (${qualifiers.join(', ')})` : line;
}

function formatDayHeading({ day, date, city }: DayView, language: Language): string {
  return [
    getStrings(language)('dayNumber', { day }),
    formatIn(language).date(date, 'weekdayShort'),
    commonIn(language)(`city.${city}`),
  ].join(' · ');
}

/** One day in full, with its prayers. Notes are private and are left out. */
export function formatDayMessage(dayView: DayView, language: Language): string {
  const common = commonIn(language);
  const lines = dayView.entries.flatMap((entry) => {
    if (entry.type === 'prayer') return `${entry.time} ${common(`prayer.${entry.prayer}`)}`;
    return entry.type === 'item' ? formatItemLine(entry, language) : [];
  });
  return [
    formatDayHeading(dayView, language),
    ...lines,
    '',
    getStrings(language)('share.footer'),
  ].join('\n');
}

/** Every day, without prayers, notes, or the meals and rests that the planner added. */
export function formatTripMessage(trip: TripDetails, days: DayView[], language: Language): string {
  const t = getStrings(language);
  const dates = formatIn(language).dateRange(trip.arrival, trip.departure);
  const dayParagraphs = days.map((dayView) => [
    formatDayHeading(dayView, language),
    ...dayView.entries.flatMap((entry) =>
      entry.type === 'item' && !isRoutineItem(entry.item) ? formatItemLine(entry, language) : [],
    ),
  ]);
  return [
    [t('share.heading', { dates }), ...formatStays(trip, language)],
    ...dayParagraphs,
    [t('share.footer')],
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
