import { getPlace, type CataloguePlace } from '@marhala/core/planner';
import type { ActivityCode, ItemKind, ItineraryItem, Pace, RiteId } from '@marhala/core/trip';
import type { IconName, Tone } from '@/ui';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const PACE_ICONS: Record<Pace, IconName> = {
  relaxed: 'speedometer-slow',
  standard: 'speedometer-medium',
  intensive: 'speedometer',
};

const CATEGORY_ICONS: Record<CataloguePlace['category'], IconName> = {
  worship: 'book-open-page-variant-outline',
  mosque: 'mosque',
  site: 'map-marker-star-outline',
  museum: 'bank-outline',
  market: 'storefront-outline',
  climb: 'hiking',
  umrah: 'rotate-left',
};

const KIND_APPEARANCES: Record<ItemKind, Appearance> = {
  rite: { icon: 'rotate-left', tone: 'gold' },
  visit: { icon: 'map-marker-outline', tone: 'accent' },
  greeting: { icon: 'mosque', tone: 'accent' },
  prayer: { icon: 'mosque', tone: 'gold' },
  journey: { icon: 'bus', tone: 'info' },
  preparation: { icon: 'bag-suitcase-outline', tone: 'muted' },
  meal: { icon: 'silverware-fork-knife', tone: 'muted' },
  rest: { icon: 'bed-outline', tone: 'muted' },
  custom: { icon: 'star-outline', tone: 'violet' },
};

const CODE_ICONS: Partial<Record<RiteId | ActivityCode, IconName>> = {
  ihram: 'hanger',
  sai: 'swap-horizontal',
  tahallul: 'content-cut',
  landInJeddah: 'airplane-landing',
  landInMedina: 'airplane-landing',
  trainToMecca: 'train',
  trainToMedina: 'train',
  airportCheckIn: 'bag-checked',
  takeoff: 'airplane-takeoff',
  checkIn: 'key-variant',
  prepareIhram: 'shower-head',
  reviewRites: 'school-outline',
};

export function getPlaceIcon({ id, category }: CataloguePlace): IconName {
  return id === 'extra-tawaf' ? 'rotate-left' : CATEGORY_ICONS[category];
}

export function getItemAppearance({ kind, riteId, activity, placeId }: ItineraryItem): Appearance {
  const { icon, tone } = KIND_APPEARANCES[kind];
  const code = riteId ?? activity;
  if (code) return { icon: CODE_ICONS[code] ?? icon, tone };
  return { icon: placeId ? getPlaceIcon(getPlace(placeId)) : icon, tone };
}
