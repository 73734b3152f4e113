import type { PlaceId } from '../../trip';
import { getClockInterval, getClockMinute, isOddNightOfLastTen } from '../calendar';
import { getPlace, isOuting } from '../catalogue/places';
import { PROGRAMMES } from '../catalogue/routes';
import { isWalkable } from '../catalogue/travel';
import type { CataloguePlace } from '../catalogue/types';
import { getDuration, intersectIntervals } from '../intervals';
import {
  getAdjacentDay,
  hasDayTrip,
  hasPlace,
  listDayPlaces,
  tryAddRepeat,
  type DayDraft,
  type StayDraft,
} from './stay-draft';

const DEPARTURE_DAY_MINUTES_PER_VISIT = 5 * 60;
const SHORT_WORSHIP_MINUTES = 30;

/** A full day is filled to its count. Of the travel days, only the last has time for worship. */
function getTargetCount({ frame }: DayDraft): number {
  if (frame.type === 'full') return frame.quota;
  if (frame.type !== 'departure') return 0;
  const freeTime = intersectIntervals(frame.window, getClockInterval(frame, '05:00', '21:00'));
  return Math.min(frame.quota, Math.floor(getDuration(freeTime) / DEPARTURE_DAY_MINUTES_PER_VISIT));
}

function isMorningVisit({ periods: [bestPeriod] }: CataloguePlace): boolean {
  return bestPeriod === 'afterFajr' || bestPeriod === 'midMorning';
}

/** The night prayer needs an early night before it, and a free morning after it. */
function isNightPrayerSuitable(draft: StayDraft, day: DayDraft): boolean {
  const previousDay = getAdjacentDay(draft, day, -1);
  if (day.frame.type !== 'full' || previousDay?.frame.type !== 'full') return false;
  const bedtime = getClockMinute(previousDay.frame, '22:00');
  const wasLateNight = previousDay.placement.occupied.some(({ end }) => end > bedtime);
  if (wasLateNight || hasDayTrip(previousDay) || day.frame.isEid) return false;
  // Earlier in Ramadan, tarawih is the night's prayer.
  if (day.frame.isFasting && !day.frame.isLastTenDays) return false;
  if (day.frame.isFasting && listDayPlaces(day).some(isMorningVisit)) return false;
  return !listDayPlaces(day).some(isOuting) && !hasPlace(day, 'rawdah');
}

/** A Ramadan night is short, so the morning after it holds one thing at most. */
function isMorningAvailable(day: DayDraft, nightPrayer: PlaceId): boolean {
  const { isEid, isFasting, isFriday } = day.frame;
  if (!isFasting) return !isEid;
  const hasMorningItem = listDayPlaces(day).some(
    (place) => isOuting(place) || isMorningVisit(place),
  );
  return !isFriday && !hasMorningItem && !hasPlace(day, nightPrayer);
}

function isWorshipSuitable(draft: StayDraft, day: DayDraft, placeId: PlaceId): boolean {
  const { stay, trip } = draft;
  const { nightPrayer } = PROGRAMMES[stay.city];
  if (placeId === nightPrayer) return isNightPrayerSuitable(draft, day);
  if (isMorningVisit(getPlace(placeId)) && !isMorningAvailable(day, nightPrayer)) return false;
  if (placeId === 'extra-tawaf') {
    // At the intensive pace it may follow a walk near the mosque, but never a drive.
    const outings = listDayPlaces(day).filter(isOuting);
    return outings.every((place) => trip.pace === 'intensive' && isWalkable(place, false));
  }
  if (placeId === 'greeting') {
    // The passage before the grave is for men. The stay's ends have greetings of their own.
    const isMidStay = day.frame.day > stay.firstDay + 1 && day.frame.day < stay.lastDay - 1;
    return trip.party !== 'women' && isMidStay;
  }
  return true;
}

function shortenWorship(placeId: PlaceId): CataloguePlace {
  const place = getPlace(placeId);
  return {
    ...place,
    minutes: SHORT_WORSHIP_MINUTES,
    periods: ['afterAsr', 'afterIsha', 'anyTime'],
  };
}

/** Fills each day's remaining count with worship in the mosque, least recently used first. */
export function chooseWorship(draft: StayDraft): void {
  const { worship, nightPrayer, seatedWorship } = PROGRAMMES[draft.stay.city];
  let rotation = worship;
  for (const day of draft.days) {
    const targetCount = getTargetCount(day);
    const candidateIds = isOddNightOfLastTen(day.frame) ? [nightPrayer, ...rotation] : rotation;
    for (const placeId of candidateIds) {
      if (day.visits.length >= targetCount) break;
      if (isWorshipSuitable(draft, day, placeId) && tryAddRepeat(draft, day, getPlace(placeId))) {
        rotation = [...rotation.filter((id) => id !== placeId), placeId];
      }
    }
    // A full day's count never yields: shortened seated worship fits in any gap.
    for (const placeId of day.frame.type === 'full' ? seatedWorship : []) {
      if (day.visits.length < targetCount) tryAddRepeat(draft, day, shortenWorship(placeId));
    }
  }
}
