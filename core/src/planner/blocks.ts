import { minutesToClock } from '../time';
import {
  getDayOfMinute,
  type ActivityCode,
  type City,
  type DayOffset,
  type Interval,
  type ItemKind,
  type ItineraryItem,
  type PlaceId,
  type ReasonCode,
  type RiteId,
} from '../trip';
import { listPrayersDuring, type TripCalendar } from './calendar';
import { getDuration } from './intervals';

/** An item while it is being planned, timed in trip minutes. */
export interface Block extends Interval {
  id: string;
  /** The plan day that lists the block, which may differ from the calendar day of `start`. */
  day: number;
  kind: ItemKind;
  city: City;
  activity?: ActivityCode;
  riteId?: RiteId;
  placeId?: PlaceId;
  /** The start of the men's slot of a mixed party's Rawdah visit. */
  menStart?: number;
  reasons?: ReasonCode[];
}

export type BlockStep = Omit<Block, 'start' | 'end' | 'day'> & { minutes: number };

/** Lays `steps` end to end from `start`. */
export function chainSteps(steps: readonly BlockStep[], day: number, start: number): Block[] {
  const blocks: Block[] = [];
  let cursor = start;
  for (const { minutes, ...step } of steps) {
    blocks.push({ ...step, day, start: cursor, end: cursor + minutes });
    cursor += minutes;
  }
  return blocks;
}

/** The keys of `conditions` whose value is true, in declaration order. */
export function selectCodes<Code extends string>(
  conditions: Partial<Record<Code, boolean>>,
): Code[] {
  return (Object.keys(conditions) as Code[]).filter((code) => conditions[code]);
}

export function getDayOffset(day: number, start: number): DayOffset {
  return Math.sign(getDayOfMinute(start) - day) as DayOffset;
}

function createItem(
  calendar: TripCalendar,
  tripId: string,
  block: Block,
  order: number,
): ItineraryItem {
  return {
    id: block.id,
    tripId,
    day: block.day,
    order,
    kind: block.kind,
    city: block.city,
    time: minutesToClock(block.start),
    dayOffset: getDayOffset(block.day, block.start),
    minutes: getDuration(block),
    menTime: block.menStart === undefined ? null : minutesToClock(block.menStart),
    title: '',
    note: '',
    activity: block.activity ?? null,
    riteId: block.riteId ?? null,
    placeId: block.placeId ?? null,
    prayersThere: listPrayersDuring(calendar, block.city, block),
    reasons: block.reasons ?? [],
    origin: 'generated',
    timeEdited: false,
    pinnedDate: null,
    done: false,
    deleted: false,
  };
}

/** Sorts `blocks` by day and time, and numbers each day's items from 0. */
export function createItems(
  calendar: TripCalendar,
  tripId: string,
  blocks: readonly Block[],
): ItineraryItem[] {
  const items: ItineraryItem[] = [];
  for (const block of [...blocks].sort((a, b) => a.day - b.day || a.start - b.start)) {
    const previous = items.at(-1);
    const order = previous?.day === block.day ? previous.order + 1 : 0;
    items.push(createItem(calendar, tripId, block, order));
  }
  return items;
}
