import { isUmrahRite, type ItineraryItem } from '../trip';

/** True when a permit, a vehicle, the miqat or a prayer sets the time, so no reorder changes it. */
export function isAnchored({ kind, riteId, pinnedDate }: ItineraryItem): boolean {
  const isTimetabled = kind === 'journey' || kind === 'prayer' || kind === 'meal';
  return isTimetabled || riteId === 'ihram' || pinnedDate !== null;
}

export function requiresTime(item: ItineraryItem): boolean {
  return isAnchored(item) || item.kind === 'rite' || item.menTime !== null;
}

export function canDeleteItem(item: ItineraryItem): boolean {
  return !isUmrahRite(item);
}

export function canMoveItem(item: ItineraryItem): boolean {
  return item.day === null || (!isAnchored(item) && item.kind !== 'rite');
}

export function canPinItem({ kind }: ItineraryItem): boolean {
  return kind === 'visit' || kind === 'custom';
}
