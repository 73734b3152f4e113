import { clockIn, MINUTE_MS, SAUDI_ZONE } from '@marhala/core/time';
import {
  findCurrentAndNext,
  getTripStatus,
  type Occurrence,
  type TripStatus,
} from '@marhala/core/trip-summary';
import { useMemo } from 'react';
import { useNow } from '@/platform/visibility';
import type { Plan } from '../use-plan';

export interface Progress {
  status: TripStatus;
  /** The trip day on today's Saudi date. Null outside the trip. */
  today: number | null;
  /** `today`, or the day before while its items run on past midnight. */
  activeDay: number | null;
  currentTime: string;
  currentOccurrence: Occurrence | null;
}

export function useProgress({ trip, items }: Plan): Progress {
  const now = useNow(MINUTE_MS);
  return useMemo(() => {
    const status = getTripStatus(trip, now);
    const currentTime = clockIn(now, SAUDI_ZONE);
    if (status.phase !== 'during') {
      return { status, today: null, activeDay: null, currentTime, currentOccurrence: null };
    }
    const { current, next } = findCurrentAndNext(trip, items, now);
    const activeDay = Math.min(status.day, (current ?? next)?.item.day ?? status.day);
    return { status, today: status.day, activeDay, currentTime, currentOccurrence: current };
  }, [trip, items, now]);
}
