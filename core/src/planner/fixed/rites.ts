import type { ReasonCode, RiteId } from '../../trip';
import { chainSteps, selectCodes, type Block, type BlockStep } from '../blocks';
import { listPrayersDuring, type TripCalendar } from '../calendar';
import { createInterval, getDuration } from '../intervals';
import { FAREWELL_TAWAF_MINUTES, HAIR_CUT_MINUTES, type KeyTimes } from './types';

const USUAL_UMRAH_MINUTES = 180;

function createRite(riteId: RiteId, minutes: number, reasons: ReasonCode[] = []): BlockStep {
  return { id: riteId, kind: 'rite', riteId, city: 'mecca', minutes, reasons };
}

/** Tawaf, Sa'i and the hair cut, listed under the first Makkah day even after midnight. */
export function placeUmrah(calendar: TripCalendar, { umrah, mecca }: KeyTimes): Block[] {
  const circuitMinutes = (getDuration(umrah) - HAIR_CUT_MINUTES) / 2;
  const tawaf = createInterval(umrah.start, circuitMinutes);
  const tawafReasons = selectCodes<ReasonCode>({
    betweenPrayers: listPrayersDuring(calendar, 'mecca', tawaf).length === 0,
    extraRiteTime: getDuration(umrah) > USUAL_UMRAH_MINUTES,
  });
  const steps = [
    createRite('tawaf', circuitMinutes, tawafReasons),
    createRite('sai', circuitMinutes),
    createRite('tahallul', HAIR_CUT_MINUTES, ['ihramEnds']),
  ];
  return chainSteps(steps, mecca.firstDay, umrah.start);
}

/** Ends as the journey out of Makkah starts. Empty when Umrah leaves no time for it. */
export function placeFarewellTawaf({ umrah, mecca }: KeyTimes, day: number): Block[] {
  const start = mecca.end - FAREWELL_TAWAF_MINUTES;
  if (start < umrah.end) return [];
  const reasons: ReasonCode[] = ['lastInMecca', 'schoolsDiffer'];
  return chainSteps([createRite('farewell-tawaf', FAREWELL_TAWAF_MINUTES, reasons)], day, start);
}
