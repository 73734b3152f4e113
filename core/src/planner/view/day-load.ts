import type { ItemKind, ItineraryItem } from '../../trip';
import { getItemPlace } from '../catalogue/places';
import type { DayType } from '../shape-days';
import type { RoutedSlot } from './legs';
import type { DayLoad } from './types';

// A day's score is the sum of its minutes, each weighted by effort. Travel has weight 1.
const MODERATE_SCORE = 240;
const HEAVY_SCORE = 450;
const SEATED_WEIGHT = 0.25;

const KIND_WEIGHTS: Record<ItemKind, number> = {
  rite: 3,
  greeting: 2,
  visit: 1,
  journey: 1,
  custom: 1,
  prayer: SEATED_WEIGHT,
  preparation: SEATED_WEIGHT,
  meal: 0,
  rest: 0,
};

function getItemWeight(item: ItineraryItem): number {
  const place = getItemPlace(item);
  if (!place) return item.activity === 'dayTripLunch' ? 1 : KIND_WEIGHTS[item.kind];
  return place.category === 'worship' && place.effort === 1 ? SEATED_WEIGHT : place.effort;
}

/** A day with a drive or a flight is never light. */
export function getDayLoad(type: DayType, slots: readonly RoutedSlot[]): DayLoad {
  let score = 0;
  // Nobody attends both slots of a mixed party's Rawdah visit.
  for (const { item, inbound, outbound } of slots.filter(({ group }) => group !== 'men')) {
    score +=
      item.minutes * getItemWeight(item) + (inbound?.minutes ?? 0) + (outbound?.minutes ?? 0);
  }
  if (score >= HEAVY_SCORE) return 'heavy';
  const hasDrive = type !== 'full' || slots.some(({ inbound }) => inbound?.mode === 'car');
  return hasDrive || score >= MODERATE_SCORE ? 'moderate' : 'light';
}
