import { minutesToClock } from '../time';
import { VISITS_PER_DAY, type ClockTime, type Pace, type PlaceId } from '../trip';
import { createCalendar, getClockInterval } from './calendar';
import { getPlace } from './catalogue/places';
import { fitVisits } from './visits/fit-visits';

/** Madinah's usual tour, in order of value. */
const SAMPLE_PLACE_IDS: PlaceId[] = ['quba', 'uhud', 'qiblatayn'];

/** Any weekday outside summer and Ramadan gives the same times. */
const SAMPLE_TRIP = {
  arrival: '2027-01-11',
  departure: '2027-01-13',
  meccaNights: 1,
  medinaNights: 1,
  firstCity: 'medina',
  travellers: 1,
} as const;

/** A touring day at `pace`, timed by the planner, for the form's pace cards. */
export function getSampleDay(pace: Pace): { placeId: PlaceId; time: ClockTime }[] {
  const calendar = createCalendar({ ...SAMPLE_TRIP, pace });
  const cityDay = calendar.getDay('medina', 1);
  const openDay = { ...cityDay, window: getClockInterval(cityDay, '00:00', '24:00'), busy: [] };
  const visits = SAMPLE_PLACE_IDS.slice(0, VISITS_PER_DAY[pace]).map((id) => ({
    id,
    place: getPlace(id),
  }));
  const blocks = fitVisits(calendar.trip, openDay, visits)?.blocks ?? [];
  return blocks.flatMap(({ placeId, start }) =>
    placeId ? { placeId, time: minutesToClock(start) } : [],
  );
}
