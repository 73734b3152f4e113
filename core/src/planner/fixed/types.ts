import type { City, Interval } from '../../trip';
import type { Block } from '../blocks';
import type { Collision } from '../notices';

export const FAREWELL_TAWAF_MINUTES = 120;
export const HAIR_CUT_MINUTES = 30;
export const CHECK_OUT_MINUTES = 45;
export const MIN_SLEEP_MINUTES = 6 * 60;

/** From reaching a city's hotel until leaving it. */
export interface HotelStay extends Interval {
  city: City;
  firstDay: number;
}

/** The moments around which a plan is built, in trip minutes. */
export interface KeyTimes {
  landing: number;
  takeoff: number;
  transfer: Interval | null;
  /** When the drive to the airport starts. */
  hotelDeparture: number;
  mecca: HotelStay;
  medina: HotelStay | null;
  /** Tawaf, Sa'i and the hair cut. */
  umrah: Interval;
}

export interface FixedPlan {
  keyTimes: KeyTimes;
  blocks: Block[];
  collisions: Collision[];
  /** The days whose morning stays clear, because the day before ran past midnight. */
  clearMorningDays: number[];
}
