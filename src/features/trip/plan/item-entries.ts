import type { Language } from '@marhala/core/account';
import type { DayView, ItemEntry } from '@marhala/core/planner';
import { getStrings } from '../strings';

/** A mixed party's Rawdah visit has two entries. Every other item has one. */
export function listItemEntries(dayView: DayView, itemId: string): ItemEntry[] {
  return dayView.entries.filter(
    (entry): entry is ItemEntry => entry.type === 'item' && entry.item.id === itemId,
  );
}

/** Null for an untimed item. */
export function formatTimeRange({ time, endTime, item }: ItemEntry): string | null {
  return time && item.minutes > 0 ? `${time} – ${endTime}` : time;
}

/** The labels without which the entry's time would be misread: whose it is, and on which date. */
export function listTimeQualifiers({ group, dayOffset }: ItemEntry, language: Language): string[] {
  const t = getStrings(language);
  const qualifiers = [];
  if (group) qualifiers.push(t(`party.${group}`));
  if (dayOffset !== 0) qualifiers.push(t(dayOffset > 0 ? 'day.afterMidnight' : 'day.dayBefore'));
  return qualifiers;
}
