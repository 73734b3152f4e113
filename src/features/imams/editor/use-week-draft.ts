import { getWeekEnd, SCHEDULES_COLLECTION, type ScheduleEntry } from '@marhala/core/imams';
import { listChanges, mergeEntries } from '@marhala/core/imams/editor';
import type { Mosque } from '@marhala/core/mosques';
import type { IsoDate } from '@marhala/core/time';
import { useState } from 'react';
import { useLiveQuery, type Live } from '@/platform/backend';

// About eight weeks: the edited week, the week to copy, and earlier names to suggest.
const HISTORY_LIMIT = 300;

export interface WeekDraft {
  published: Live<ScheduleEntry[]>;
  /** The published entries, including earlier weeks, with `changes` applied. */
  entries: ScheduleEntry[];
  changes: ScheduleEntry[];
  canUndo: boolean;
  applyEdits(edits: ScheduleEntry[]): void;
  undoEdits(): void;
  clearEdits(): void;
}

/** Unpublished edits over a live week. Call `clearEdits` before changing either argument. */
export function useWeekDraft(mosque: Mosque, weekStart: IsoDate): WeekDraft {
  const published = useLiveQuery<ScheduleEntry>({
    path: SCHEDULES_COLLECTION,
    where: [
      ['mosque', '==', mosque],
      ['date', '<=', getWeekEnd(weekStart)],
    ],
    orderBy: [['date', 'desc']],
    limit: HISTORY_LIMIT,
  });
  const [editStack, setEditStack] = useState<ScheduleEntry[][]>([]);
  const publishedEntries = published.data ?? [];
  const changes = listChanges(publishedEntries, editStack.reduce(mergeEntries, []));
  return {
    published,
    entries: mergeEntries(publishedEntries, changes),
    changes,
    canUndo: editStack.length > 0,
    applyEdits: (edits) => setEditStack((stack) => [...stack, edits]),
    undoEdits: () => setEditStack((stack) => stack.slice(0, -1)),
    // Keeps edits made after this render, such as while a publish request is in flight.
    clearEdits: () => setEditStack((stack) => stack.filter((edits) => !editStack.includes(edits))),
  };
}
