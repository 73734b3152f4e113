import type { HolyCity } from '@marhala/core/prayer';
import type { IsoDate } from '@marhala/core/time';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useAppInFront } from '@/platform/visibility';

/** What the Prayer screen shows. */
interface ViewState {
  /** Undefined for the user's own place. */
  city?: HolyCity;
  /** Undefined for today, which advances at midnight. */
  selectedDate?: IsoDate;
}

export const useViewStore = create<ViewState>(() => ({}));

export function resetView(): void {
  useViewStore.setState({}, true);
}

/** Prevents a day that was browsed earlier from being mistaken for today on return to the app. */
export function useSelectedDateReset(): void {
  const isAppInFront = useAppInFront();
  useEffect(() => {
    if (!isAppInFront) useViewStore.setState({ selectedDate: undefined });
  }, [isAppInFront]);
}
