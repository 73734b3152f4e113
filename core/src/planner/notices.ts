import type { Interval } from '../trip';

/** A rule that a higher one displaced on that day. */
export type CollisionNotice =
  | 'farewellTawafMissed'
  | 'jumuahMissed'
  | 'jumuahLate'
  | 'eidPrayerMissed'
  | 'tarawihMissed'
  | 'suhurOnTheWay'
  | 'iftarOnTheWay';

export type DayNotice =
  | CollisionNotice
  | 'umrahAfterMidnight'
  | 'ihramContinues'
  | 'morningClear'
  | 'lightDay'
  | 'leaveTonight'
  | 'earlyStartTomorrow'
  | 'shortSleep'
  | 'fewerOnArrival'
  | 'fewerOnTransfer'
  | 'fewerOnDeparture';

export interface Collision {
  day: number;
  notice: CollisionNotice;
  /** The time that the displaced item needed. */
  interval: Interval;
}
