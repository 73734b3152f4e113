import type { Party, ReasonCode } from '../../trip';
import { selectCodes, type Block } from '../blocks';
import { getClockMinute, SATURDAY } from '../calendar';
import { getPlace } from '../catalogue/places';
import { PROGRAMMES } from '../catalogue/routes';
import type { CataloguePlace } from '../catalogue/types';
import type { DayFrame } from '../shape-days';

/** What a visit to `place` must say, at any time and whoever added it. */
export function listPlaceReasons(
  place: CataloguePlace,
  party: Party,
  hasTwoTimes: boolean,
): ReasonCode[] {
  return selectCodes<ReasonCode>({
    nusukPermit: place.id === 'rawdah',
    twoRawdahTimes: hasTwoTimes,
    womenGreetOutside: (place.id === 'baqi' || place.id === 'mualla') && party !== 'men',
  });
}

/** Adds to one day's visit blocks the reasons for the planner's choices. */
export function addVisitReasons(party: Party, frame: DayFrame, blocks: readonly Block[]): Block[] {
  // Baqi is early because of its hours, whatever the season.
  const firstOutdoorBlock = blocks.find(
    ({ placeId }) => placeId && placeId !== 'baqi' && getPlace(placeId).outdoors,
  );
  const hasMinaStop = blocks.some(({ placeId }) => placeId === 'muzdalifah-mina');
  return blocks.map((block) => {
    const { placeId } = block;
    if (!placeId) return block;
    const isMorning = block.start < getClockMinute(frame, '11:00');
    const choiceReasons = selectCodes<ReasonCode>({
      qubaSaturday: placeId === 'quba' && frame.weekday === SATURDAY,
      minaOnTheWay: placeId === 'arafat' && !hasMinaStop,
      beforeHeat: frame.isSummer && isMorning && block === firstOutdoorBlock,
      shopBeforeFarewell: placeId === 'gift-shopping',
      lastTenNights: frame.isLastTenDays && placeId === PROGRAMMES[frame.city].nightPrayer,
    });
    const placeReasons = listPlaceReasons(getPlace(placeId), party, block.menStart !== undefined);
    return { ...block, reasons: [...placeReasons, ...choiceReasons, ...(block.reasons ?? [])] };
  });
}
