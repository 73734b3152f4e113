import type { HijriDate } from '../../hijri';
import type { Prayer } from '../../prayer';
import type { IsoDate } from '../../time';
import type {
  City,
  ClockTime,
  DayOffset,
  ItineraryItem,
  PlaceId,
  SeasonNotice,
  Stay,
} from '../../trip';
import type { Travel } from '../catalogue/travel';
import type { DayNotice } from '../notices';
import type { DayType } from '../shape-days';

export type WarningCode =
  | 'overlap'
  | 'travelTime'
  | 'closed'
  | 'nearPrayer'
  | 'heat'
  | 'wrongCity'
  | 'afterTakeoff'
  | 'beforeUmrah'
  | 'afterFarewell'
  | 'afterMiqat'
  | 'lateForFlight'
  | 'duringFast';

export interface Warning {
  code: WarningCode;
  /** The other party to an `overlap` or `travelTime` warning. */
  otherItem: ItineraryItem | null;
}

export interface ItemEntry {
  type: 'item';
  key: string;
  item: ItineraryItem;
  time: ClockTime | null;
  endTime: ClockTime | null;
  dayOffset: DayOffset;
  group: 'men' | 'women' | null;
  warnings: Warning[];
}

export interface PrayerEntry {
  type: 'prayer';
  key: string;
  prayer: Prayer | 'jumuah';
  time: ClockTime;
  city: City;
  /** The item that is in progress at the adhan. */
  duringItemId: string | null;
}

export interface TravelEntry extends Travel {
  type: 'travel';
  key: string;
  /** When to leave. */
  time: ClockTime;
  /** True for the way back to the hotel. */
  isReturn: boolean;
}

export type TimelineEntry = ItemEntry | PrayerEntry | TravelEntry;

export type DayLoad = 'light' | 'moderate' | 'heavy';

export type DayThemeCode =
  | 'arrivalAndUmrah'
  | 'arrivalInMecca'
  | 'arrivalInMedina'
  | 'toMeccaAndUmrah'
  | 'toMecca'
  | 'toMedina'
  | 'umrah'
  | 'farewell'
  | 'flightHome'
  | 'eid'
  | 'jumuah'
  | 'restAfterUmrah'
  | 'taif'
  | 'jeddah'
  | 'meccaWorship'
  | 'medinaWorship';

/** The subject of a day's heading: an event, or the day's main site. */
export type DayTheme = { code: DayThemeCode } | { code: 'site'; placeId: PlaceId };

export interface DayView {
  day: number;
  date: IsoDate;
  hijri: HijriDate;
  /** The city in which the day ends. */
  city: City;
  type: DayType;
  isFriday: boolean;
  theme: DayTheme;
  load: DayLoad;
  visitCount: number;
  notices: DayNotice[];
  items: ItineraryItem[];
  entries: TimelineEntry[];
}

export type KeyDayCode =
  'arrival' | 'umrah' | 'rawdah' | 'transfer' | 'jumuah' | 'eid' | 'farewellTawaf' | 'departure';

export interface KeyDay {
  code: KeyDayCode;
  /** The plan day that lists the item. */
  day: number;
  /** The calendar date of `time`, which is the next one for an item after midnight. */
  date: IsoDate;
  time: ClockTime | null;
  itemId: string;
}

interface StayView extends Stay {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

/** A default that the plan uses in place of a missing flight detail. */
export type AssumptionCode =
  | 'afternoonLanding'
  | 'landInJeddah'
  | 'landInMedina'
  | 'road'
  | 'eveningTakeoff'
  | 'leaveFromJeddah'
  | 'leaveFromMedina';

export interface PlanView {
  stays: StayView[];
  keyDays: KeyDay[];
  assumptions: AssumptionCode[];
  seasons: SeasonNotice[];
  visitCount: number;
  days: DayView[];
  unscheduled: ItineraryItem[];
}
