import type { ActivityCode } from '../../trip';
import { chainSteps, type BlockStep } from '../blocks';
import { CONGREGATION_MINUTES, getClockMinute, type CityDay } from '../calendar';
import { DAY_TRIP_DRIVE_MINUTES } from '../catalogue/travel';
import type { DayTripCluster } from '../catalogue/types';
import { roundUpToStep } from '../intervals';
import { createStopBlocks, type Placement, type Tour } from './tours';

const LUNCH_ENDS_AFTER_DHUHR_MINUTES = 60;

const OUTBOUND_ACTIVITIES: Record<DayTripCluster, ActivityCode> = {
  taif: 'driveToTaif',
  jeddah: 'driveToJeddah',
  badr: 'driveToBadr',
};

/** The ids of a day trip's drives and lunch. */
export function getDayTripItemIds(
  cluster: DayTripCluster,
): Record<'outbound' | 'lunch' | 'inbound', string> {
  return {
    outbound: `day-trip-${cluster}-outbound`,
    lunch: `day-trip-${cluster}-lunch`,
    inbound: `day-trip-${cluster}-inbound`,
  };
}

/** Badr has little shade, so it is seen early. Jeddah is seen at sunset and in the evening. */
export function getDayTripStart(cluster: DayTripCluster, day: CityDay): number {
  if (cluster === 'taif') return getClockMinute(day, '07:00');
  const prayerTime = cluster === 'badr' ? day.times.fajr : day.times.asr;
  return roundUpToStep(prayerTime + CONGREGATION_MINUTES + 15);
}

/** A day trip's drives are items of their own, so that they name the prayers on the road. */
export function placeDayTrip(
  tour: Tour,
  cluster: DayTripCluster,
  cityDay: CityDay,
  start: number,
): Placement {
  const { day, city } = cityDay;
  const ids = getDayTripItemIds(cluster);
  const drive = { kind: 'journey', city, minutes: DAY_TRIP_DRIVE_MINUTES[cluster] } as const;
  const lastStopEnd = start + tour.minutes - drive.minutes;
  const lunchEnd = roundUpToStep(cityDay.times.dhuhr + LUNCH_ENDS_AFTER_DHUHR_MINUTES);
  const lunchMinutes = cluster === 'taif' && !cityDay.isFasting ? lunchEnd - lastStopEnd : 0;

  const outbound = { ...drive, id: ids.outbound, activity: OUTBOUND_ACTIVITIES[cluster] };
  const lunch: BlockStep = {
    id: ids.lunch,
    kind: 'meal',
    activity: 'dayTripLunch',
    city,
    minutes: lunchMinutes,
  };
  const inbound: BlockStep = {
    ...drive,
    id: ids.inbound,
    activity: 'dayTripReturn',
    reasons: cluster === 'taif' ? ['passesMiqat'] : [],
  };
  return {
    blocks: [
      ...chainSteps([outbound], day, start),
      ...createStopBlocks(tour, cityDay, start).map((block) => ({ ...block, reasons: [] })),
      ...chainSteps(lunchMinutes > 0 ? [lunch, inbound] : [inbound], day, lastStopEnd),
    ],
    occupied: [{ start, end: start + tour.minutes + lunchMinutes }],
  };
}
