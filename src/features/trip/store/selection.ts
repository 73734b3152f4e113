import { create } from 'zustand';
import { onClear } from '@/platform/storage';

/** The page before day 1. Every other page's index is its day number. */
export const OVERVIEW_PAGE = 0;

interface Selection {
  tripId: string | null;
  /** Null shows today during the trip, and the overview otherwise. */
  pageIndex: number | null;
}

/** What the Trip tab shows. Not persisted, so that a restart opens on today. */
export const useSelection = create<Selection>(() => ({ tripId: null, pageIndex: null }));

export function selectTrip(tripId: string | null): void {
  useSelection.setState({ tripId, pageIndex: null });
}

export function selectPage(pageIndex: number | null): void {
  useSelection.setState({ pageIndex });
}

onClear('account', () => selectTrip(null));
