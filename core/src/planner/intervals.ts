import type { Interval } from '../trip';

/** Planned times fall on multiples of this many minutes. */
export const STEP_MINUTES = 5;

export function roundUpToStep(minutes: number): number {
  return Math.ceil(minutes / STEP_MINUTES) * STEP_MINUTES;
}

export function roundDownToStep(minutes: number): number {
  return Math.floor(minutes / STEP_MINUTES) * STEP_MINUTES;
}

export function createInterval(start: number, minutes: number): Interval {
  return { start, end: start + minutes };
}

export function getDuration({ start, end }: Interval): number {
  return end - start;
}

export function padInterval({ start, end }: Interval, minutes: number): Interval {
  return { start: start - minutes, end: end + minutes };
}

/** The result has a negative duration when `a` and `b` are disjoint. */
export function intersectIntervals(a: Interval, b: Interval): Interval {
  return { start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) };
}

export function hasOverlap(a: Interval, b: Interval): boolean {
  return a.start < b.end && b.start < a.end;
}

export function containsInterval(outer: Interval, inner: Interval): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function containsMinute({ start, end }: Interval, minute: number): boolean {
  return start <= minute && minute < end;
}

export function isFree(interval: Interval, busy: readonly Interval[]): boolean {
  return !busy.some((other) => hasOverlap(interval, other));
}

/** The parts of `window` that `busy` does not cover, in order, shrunk to whole steps. */
export function listGaps(window: Interval, busy: readonly Interval[]): Interval[] {
  const obstacles = busy
    .filter((other) => hasOverlap(window, other))
    .sort((a, b) => a.start - b.start);
  const gaps: Interval[] = [];
  let cursor = window.start;
  for (const obstacle of [...obstacles, createInterval(window.end, 0)]) {
    const gap = { start: roundUpToStep(cursor), end: roundDownToStep(obstacle.start) };
    if (gap.start < gap.end) gaps.push(gap);
    cursor = Math.max(cursor, obstacle.end);
  }
  return gaps;
}

export function findEarliestSlot(
  window: Interval,
  minutes: number,
  busy: readonly Interval[],
): Interval | null {
  const gap = listGaps(window, busy).find((candidate) => getDuration(candidate) >= minutes);
  return gap ? createInterval(gap.start, minutes) : null;
}

export function findLatestSlot(
  window: Interval,
  minutes: number,
  busy: readonly Interval[],
): Interval | null {
  const gaps = listGaps(window, busy).reverse();
  const gap = gaps.find((candidate) => getDuration(candidate) >= minutes);
  return gap ? createInterval(gap.end - minutes, minutes) : null;
}

export function findLongestGap(
  window: Interval,
  minMinutes: number,
  busy: readonly Interval[],
): Interval | null {
  const [gap] = listGaps(window, busy).sort((a, b) => getDuration(b) - getDuration(a));
  return gap && getDuration(gap) >= minMinutes ? gap : null;
}
