import { HOUR_MS, MINUTE_MS } from '@marhala/core/time';
import dayjs from 'dayjs';
import type { SetId } from './categories';
import type { Dua, DuaId } from './content';

export type DuaCounts = Partial<Record<DuaId, number>>;

export interface SetProgress {
  counts: DuaCounts;
  updatedAt: number;
}

/** Shorter than the gap between Maghrib and Isha, so each prayer starts from zero. */
const AFTER_PRAYER_IDLE_TIMEOUT_MS = 45 * MINUTE_MS;
/** Keeps the counts of a recitation that runs across midnight. */
const NEW_DAY_IDLE_TIMEOUT_MS = 2 * HOUR_MS;

/** The after-prayer set restarts for each prayer, and every other set restarts each day. */
export function isProgressExpired(setId: SetId, updatedAt: number, now: number): boolean {
  const idleMs = now - updatedAt;
  if (setId === 'after-prayer') return idleMs > AFTER_PRAYER_IDLE_TIMEOUT_MS;
  return idleMs > NEW_DAY_IDLE_TIMEOUT_MS && !dayjs(updatedAt).isSame(now, 'day');
}

function isDuaComplete(dua: Dua, counts: DuaCounts): boolean {
  return (counts[dua.id] ?? 0) >= dua.repeatCount;
}

export function countCompleteDuas(duas: Dua[], counts: DuaCounts): number {
  return duas.filter((dua) => isDuaComplete(dua, counts)).length;
}

export function findIncompleteDua(duas: Dua[], counts: DuaCounts): Dua | undefined {
  return duas.find((dua) => !isDuaComplete(dua, counts));
}

/** Returns the dua at which the user stopped, or else the first that they skipped. */
export function findResumeDua(duas: Dua[], counts: DuaCounts): Dua | undefined {
  const lastCountedIndex = duas.findLastIndex((dua) => counts[dua.id]);
  const remainingDuas = duas.slice(Math.max(lastCountedIndex, 0));
  return findIncompleteDua(remainingDuas, counts) ?? findIncompleteDua(duas, counts);
}
