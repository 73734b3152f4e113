import type { HolyCity, Prayer } from '../prayer';
import type { IsoDate } from '../time';
import type { ActivityCode, PlaceId, ReasonCode, RiteId } from './codes';

export const CITIES = ['mecca', 'medina'] as const;
export const PACES = ['relaxed', 'standard', 'intensive'] as const;
export const PARTIES = ['both', 'men', 'women'] as const;
export const AIRPORTS = ['jeddah', 'medina'] as const;
export const TRANSPORTS = ['road', 'train'] as const;

export type City = HolyCity;
export type Pace = (typeof PACES)[number];
export type Party = (typeof PARTIES)[number];
export type Airport = (typeof AIRPORTS)[number];
export type Transport = (typeof TRANSPORTS)[number];

/** `HH:MM` in Saudi time. */
export type ClockTime = string;

export const VISITS_PER_DAY: Record<Pace, number> = { relaxed: 1, standard: 2, intensive: 3 };

export const MAX_NIGHTS = 90;
export const MAX_TRAVELLERS = 50;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_ITEM_MINUTES = 720;

/** The inputs of a plan. `resolveTrip` supplies the defaults of the optional fields. */
export interface TripDetails {
  arrival: IsoDate;
  departure: IsoDate;
  meccaNights: number;
  medinaNights: number;
  pace: Pace;
  travellers: number;
  /** Ignored when `medinaNights` is 0. */
  firstCity: City;
  party?: Party;
  limitedWalking?: boolean;
  landingTime?: ClockTime | null;
  takeoffTime?: ClockTime | null;
  arrivalAirport?: Airport | null;
  departureAirport?: Airport | null;
  /** Applies to the transfer between the cities. Airport journeys are by road. */
  transport?: Transport | null;
}

export interface Trip extends TripDetails {
  id: string;
  /** Null for a guest's trip. */
  profileId: string | null;
}

/** Only `visit` counts towards `VISITS_PER_DAY`. */
export type ItemKind =
  'rite' | 'visit' | 'greeting' | 'prayer' | 'journey' | 'preparation' | 'meal' | 'rest' | 'custom';

export type DayOffset = -1 | 0 | 1;

/** Absent values are null, never undefined, which Firestore rejects. */
export interface ItineraryItem {
  /** Unique within the trip. Derived from the content for generated items. */
  id: string;
  tripId: string;
  /** 1-based. Null when the item is unscheduled or deleted. */
  day: number | null;
  /** Sort key within the day. Edits use fractions, so that an insertion changes one item. */
  order: number;
  kind: ItemKind;
  city: City;
  time: ClockTime | null;
  /** 1 or -1 when `time` falls after or before the calendar date of `day`. */
  dayOffset: DayOffset;
  /** Duration, without travel. 0 for the take-off. */
  minutes: number;
  /** The men's slot of a mixed party's Rawdah visit; `time` is then the women's slot. */
  menTime: ClockTime | null;
  /** The user's own title. When empty, the title is translated from the codes below. */
  title: string;
  note: string;
  activity: ActivityCode | null;
  riteId: RiteId | null;
  placeId: PlaceId | null;
  prayersThere: Prayer[];
  reasons: ReasonCode[];
  origin: 'generated' | 'edited' | 'added';
  /** True once the user has set the day, time or duration. */
  timeEdited: boolean;
  pinnedDate: IsoDate | null;
  done: boolean;
  deleted: boolean;
}
