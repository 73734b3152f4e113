import fc from 'fast-check';
import { buildPlanView, getPlace, planItinerary } from '.';
import {
  createTrip,
  getEnd,
  getItem,
  getPrayerStart,
  getStart,
  tripArbitrary,
} from '../../../test/support/trips';
import { isRamadan } from '../hijri';
import { getDistanceKm, MAKKAH, PRAYERS } from '../prayer';
import { addDays, weekday } from '../time';
import { VISITS_PER_DAY } from '../trip';
import { listGaps } from './intervals';

const SAMPLE_OPTIONS = {
  seed: Number(process.env.PLANNER_SEED ?? 1448),
  numRuns: Number(process.env.PLANNER_TRIPS ?? 300),
};
const EXTREME_TRIPS = [
  createTrip({ meccaNights: 1, medinaNights: 0, party: 'both' }),
  createTrip({ meccaNights: 90, medinaNights: 0, party: 'both', pace: 'intensive' }),
  createTrip({ meccaNights: 1, medinaNights: 89, party: 'both', pace: 'relaxed' }),
  // Ramadan in summer has the shortest nights, and both trips have a Friday morning to fill.
  createTrip({
    arrival: '2047-06-26',
    firstCity: 'medina',
    meccaNights: 2,
    medinaNights: 3,
    pace: 'intensive',
    party: 'women',
    landingTime: '23:34',
  }),
  createTrip({
    arrival: '2047-07-17',
    firstCity: 'mecca',
    meccaNights: 3,
    medinaNights: 32,
    pace: 'intensive',
    party: 'women',
    arrivalAirport: 'medina',
  }),
];
const DAY_TRIP_CLUSTERS = ['taif', 'jeddah', 'badr'];
const ESSENTIALS = {
  medina: ['rawdah', 'quba', 'uhud', 'baqi'],
  mecca: ['arafat', 'hira-district'],
};

function createCase(trip) {
  const items = planItinerary(trip);
  const { days } = buildPlanView(trip, items);
  const prayerStarts = new Map();
  const getPrayer = (city, day, prayer) => {
    const key = `${city} ${day} ${prayer}`;
    if (!prayerStarts.has(key)) prayerStarts.set(key, getPrayerStart(trip, city, day, prayer));
    return prayerStarts.get(key);
  };
  return {
    trip,
    items,
    days,
    getPrayer,
    visits: items.filter(({ kind }) => kind === 'visit'),
    fullDays: days.filter(({ type }) => type === 'full'),
    umrahDay: trip.firstCity === 'medina' ? trip.medinaNights + 1 : 1,
  };
}

const cases = [...EXTREME_TRIPS, ...fc.sample(tripArbitrary, SAMPLE_OPTIONS)].map(createCase);

/** Plans are generated once and shared, so a failure reports its trip instead of shrinking it. */
function testEveryPlan(title, assertRule) {
  test(title, () => {
    expect.hasAssertions();
    for (const planCase of cases) {
      try {
        assertRule(planCase);
      } catch (error) {
        throw new Error(`trip = ${JSON.stringify(planCase.trip)}`, { cause: error });
      }
    }
  });
}

const getClock = (day, time) => getStart({ day, dayOffset: 0, time });
const listPlacesOf = (items) => items.flatMap(({ placeId }) => (placeId ? getPlace(placeId) : []));
const isDayTripPlace = ({ cluster }) => DAY_TRIP_CLUSTERS.includes(cluster);
const hasDayTrip = (day) => listPlacesOf(day.items).some(isDayTripPlace);
const findActivity = (day, code) => day.items.find(({ activity }) => activity === code);

/** Each round trip from the hotel that leaves the precinct, except day trips. */
function listOutings({ day, entries }) {
  const outings = [];
  let current = null;
  for (const entry of entries) {
    if (current && entry.item?.placeId) current.place = getPlace(entry.item.placeId);
    if (entry.type !== 'travel') continue;
    current ??= { start: getClock(day, entry.time) };
    if (!entry.isReturn) continue;
    outings.push({ ...current, end: getClock(day, entry.time) + entry.minutes });
    current = null;
  }
  return outings.filter(({ place }) => place.cluster !== 'precinct');
}

/** Every item, men's Rawdah slot and leg of travel, in time order. */
function listBusyIntervals(days) {
  return days
    .flatMap(({ day, entries }) =>
      entries
        .filter(({ type }) => type !== 'prayer')
        .map(({ key, time, dayOffset = 0, item, minutes = item.minutes }) => {
          const start = getStart({ day, dayOffset, time });
          return { key, kind: item?.kind, start, end: start + minutes };
        }),
    )
    .sort((a, b) => a.start - b.start || a.end - b.end);
}

describe('days', () => {
  testEveryPlan('every one of nights + 1 days has items', ({ trip, items }) => {
    const dayCount = trip.meccaNights + trip.medinaNights + 1;
    const expectedDays = Array.from({ length: dayCount }, (_, index) => index + 1);
    expect([...new Set(items.map(({ day }) => day))]).toEqual(expectedDays);
  });

  testEveryPlan(
    "the transfer starts on the day after the first city's nights",
    ({ trip, items }) => {
      const firstNights = trip.firstCity === 'mecca' ? trip.meccaNights : trip.medinaNights;
      const transferDays = items.filter(({ id }) => id === 'transfer').map(({ day }) => day);
      expect(transferDays).toEqual(trip.medinaNights > 0 ? [firstNights + 1] : []);
    },
  );

  testEveryPlan('a day is full unless it has a transfer or an airport journey', ({ days }) => {
    const journeyIds = ['from-airport', 'transfer', 'to-airport', 'takeoff'];
    expect(days.map(({ type }) => type === 'full')).toEqual(
      days.map(({ items }) => !items.some(({ id }) => journeyIds.includes(id))),
    );
  });

  testEveryPlan('nothing overlaps, travel and both Rawdah times included', ({ days }) => {
    const intervals = listBusyIntervals(days);
    expect(intervals.filter(({ start }, index) => start < intervals[index - 1]?.end)).toEqual([]);
  });

  testEveryPlan('no item has a warning', ({ days }) => {
    expect(
      days.flatMap(({ entries }) => entries).filter(({ warnings }) => warnings?.length),
    ).toEqual([]);
  });

  testEveryPlan('every item names the prayers that fall within it', ({ items, getPrayer }) => {
    const listExpectedPrayers = (item) =>
      [0, 1].flatMap((offset) =>
        PRAYERS.filter((prayer) => {
          const start = getPrayer(item.city, item.day + item.dayOffset + offset, prayer);
          return getStart(item) <= start && start < getEnd(item);
        }),
      );
    expect(items.map(({ prayersThere }) => prayersThere)).toEqual(items.map(listExpectedPrayers));
  });

  testEveryPlan(
    'the night and naps of an hour or more give six hours of sleep between full days',
    ({ days, fullDays, getPrayer }) => {
      const awake = listBusyIntervals(days).filter(({ kind }) => kind !== 'rest');
      for (const { day, city, items } of fullDays.filter(
        ({ day }) => days[day - 2].type === 'full',
      )) {
        const deepNight = getClock(day, '01:00');
        const bedtime = Math.max(
          getPrayer(city, day - 1, 'isha') + 30,
          awake.findLast(({ start }) => start < deepNight).end,
        );
        const fajr = getPrayer(city, day, 'fajr');
        const wakeTime = Math.min(fajr - 15, awake.find(({ start }) => start >= deepNight).start);
        const morning = { start: fajr + 30, end: getClock(day, '11:00') };
        const naps = [
          ...listGaps(morning, awake).map(({ start, end }) => end - start),
          ...items.filter(({ kind }) => kind === 'rest').map(({ minutes }) => minutes),
        ];
        const napMinutes = naps
          .filter((minutes) => minutes >= 60)
          .reduce((sum, minutes) => sum + minutes, 0);
        expect(wakeTime - bedtime + napMinutes).toBeGreaterThanOrEqual(360);
      }
    },
  );

  testEveryPlan('no full day after a full day has the short sleep notice', ({ days, fullDays }) => {
    const notices = fullDays
      .filter(({ day }) => days[day - 2].type === 'full')
      .flatMap((day) => day.notices);
    expect(notices).not.toContain('shortSleep');
  });

  testEveryPlan('the same trip gives the same plan', ({ trip, items }) => {
    expect(JSON.stringify(planItinerary({ ...trip }))).toBe(JSON.stringify(items));
  });

  testEveryPlan('item ids are unique', ({ items }) => {
    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
  });
});

describe('rites', () => {
  testEveryPlan('the first Makkah day holds the four rites in order', ({ items, umrahDay }) => {
    const rites = items.filter(({ riteId }) => riteId && riteId !== 'farewell-tawaf');
    expect(
      rites.sort((a, b) => getStart(a) - getStart(b)).map(({ riteId, day }) => [riteId, day]),
    ).toEqual(['ihram', 'tawaf', 'sai', 'tahallul'].map((riteId) => [riteId, umrahDay]));
  });

  testEveryPlan('Ihram precedes the journey into Makkah', ({ items, umrahDay }) => {
    const journey = getItem(items, umrahDay === 1 ? 'from-airport' : 'transfer');
    expect(getEnd(getItem(items, 'ihram'))).toBeLessThanOrEqual(getStart(journey));
  });

  testEveryPlan('no visit falls between Ihram and the hair cut', ({ items, visits }) => {
    const [start, end] = [getStart(getItem(items, 'ihram')), getEnd(getItem(items, 'tahallul'))];
    expect(visits.filter((visit) => getEnd(visit) > start && getStart(visit) < end)).toEqual([]);
  });

  testEveryPlan(
    'the farewell Tawaf ends as Makkah is left, unless Umrah takes its time',
    ({ trip, items, days }) => {
      const leavesByTransfer = trip.firstCity === 'mecca' && trip.medinaNights > 0;
      const leaveAt = getStart(getItem(items, leavesByTransfer ? 'transfer' : 'to-airport'));
      if (leaveAt - getEnd(getItem(items, 'tahallul')) >= 120) {
        expect(getEnd(getItem(items, 'farewell-tawaf'))).toBe(leaveAt);
      } else {
        expect(trip.meccaNights).toBeLessThanOrEqual(2);
        expect(days.flatMap(({ notices }) => notices)).toContain('farewellTawafMissed');
      }
    },
  );
});

describe('visits', () => {
  testEveryPlan("a full day has exactly the pace's count", ({ trip, fullDays }) => {
    expect(fullDays.map(({ visitCount }) => visitCount)).toEqual(
      fullDays.map(() => VISITS_PER_DAY[trip.pace]),
    );
  });

  testEveryPlan(
    'another day has at most that count, and says why it has fewer',
    ({ trip, days }) => {
      for (const { visitCount, notices } of days.filter(({ type }) => type !== 'full')) {
        expect(visitCount).toBeLessThanOrEqual(VISITS_PER_DAY[trip.pace]);
        expect(notices.some((notice) => notice.startsWith('fewer'))).toBe(
          visitCount < VISITS_PER_DAY[trip.pace],
        );
      }
    },
  );

  testEveryPlan(
    'a visit lies between the journeys into and out of its city',
    ({ trip, items, visits }) => {
      const journeys = items.filter(({ id }) =>
        ['from-airport', 'transfer', 'to-airport'].includes(id),
      );
      const isInCity = (visit) => {
        const index =
          trip.medinaNights === 0 || getPlace(visit.placeId).city === trip.firstCity ? 0 : 1;
        return (
          getStart(visit) >= getEnd(journeys[index]) &&
          getEnd(visit) <= getStart(journeys[index + 1])
        );
      };
      expect(visits.filter((visit) => !isInCity(visit))).toEqual([]);
    },
  );

  testEveryPlan('an outing is back 30 minutes before a prayer', ({ days, getPrayer }) => {
    const lateOutings = days.flatMap((day) =>
      listOutings(day).filter(({ start, end, place }) =>
        PRAYERS.map((prayer) => getPrayer(place.city, day.day, prayer)).some(
          (time) => start <= time && time < end + 30,
        ),
      ),
    );
    expect(lateOutings).toEqual([]);
  });

  testEveryPlan('Baqi is visited between Fajr and 08:00', ({ visits, getPrayer }) => {
    for (const visit of visits.filter(({ placeId }) => placeId === 'baqi')) {
      expect(getStart(visit)).toBeGreaterThan(getPrayer('medina', visit.day, 'fajr'));
      expect(getEnd(visit)).toBeLessThanOrEqual(getClock(visit.day, '08:00'));
    }
  });

  testEveryPlan(
    'a city has as many of its most valued sites as it has ordinary full days',
    ({ fullDays, visits, umrahDay }) => {
      const ordinaryDays = fullDays.filter(
        (day) =>
          day.day !== umrahDay + 1 &&
          !day.notices.includes('morningClear') &&
          !findActivity(day, 'eidPrayer') &&
          !findActivity(day, 'firstGreeting'),
      );
      for (const [city, placeIds] of Object.entries(ESSENTIALS)) {
        const dayCount = ordinaryDays.filter((day) => day.city === city).length;
        expect(visits.map(({ placeId }) => placeId)).toEqual(
          expect.arrayContaining(placeIds.slice(0, dayCount)),
        );
      }
    },
  );

  testEveryPlan(
    'Quba is on a Saturday when one of several full days is a free Saturday',
    ({ fullDays }) => {
      const medinaDays = fullDays.filter(({ city }) => city === 'medina');
      const saturdays = medinaDays.filter(({ date }) => weekday(date) === 6);
      if (
        medinaDays.length < 3 ||
        saturdays.every(({ notices }) => notices.includes('morningClear'))
      )
        return;
      expect(saturdays.flatMap(({ items }) => items.map(({ placeId }) => placeId))).toContain(
        'quba',
      );
    },
  );

  testEveryPlan('only repeatable visits repeat', ({ visits }) => {
    const singleVisitPlaces = listPlacesOf(visits).filter(({ repeatable }) => !repeatable);
    expect(new Set(singleVisitPlaces).size).toBe(singleVisitPlaces.length);
  });

  testEveryPlan(
    'the day after Umrah has only easy visits near the hotel',
    ({ visits, umrahDay }) => {
      const places = listPlacesOf(
        visits.filter(({ day, city }) => day === umrahDay + 1 && city === 'mecca'),
      );
      expect(
        places.filter((place) => place.effort > 1 || getDistanceKm(MAKKAH, place) > 1),
      ).toEqual([]);
    },
  );

  testEveryPlan('a day has at most one tiring item, counting Umrah as one', ({ days }) => {
    const countTiring = ({ items }) =>
      listPlacesOf(items).filter(({ effort }) => effort >= 3).length +
      items.filter(({ riteId }) => riteId === 'tawaf' || riteId === 'farewell-tawaf').slice(0, 1)
        .length;
    expect(days.filter((day) => countTiring(day) > 1)).toEqual([]);
  });

  testEveryPlan('no two day trips are on consecutive days', ({ days }) => {
    expect(days.filter((day, index) => hasDayTrip(day) && hasDayTrip(days[index + 1]))).toEqual([]);
  });

  testEveryPlan(
    'Taif needs six Makkah nights and more than the relaxed pace',
    ({ trip, visits }) => {
      if (trip.meccaNights >= 6 && trip.pace !== 'relaxed') return;
      expect(listPlacesOf(visits).filter(({ cluster }) => cluster === 'taif')).toEqual([]);
    },
  );

  testEveryPlan('no climb or second Umrah is added', ({ visits }) => {
    expect(
      listPlacesOf(visits).filter(({ category }) => ['climb', 'umrah'].includes(category)),
    ).toEqual([]);
  });

  testEveryPlan(
    "Rawdah has a time within each group's hours",
    ({ trip, visits, days, getPrayer }) => {
      const rawdah = visits.find(({ placeId }) => placeId === 'rawdah');
      if (!rawdah) return;
      const { day, isFriday } = days[rawdah.day - 1];
      const [fajr, dhuhr, isha] = ['fajr', 'dhuhr', 'isha'].map((prayer) =>
        getPrayer('medina', day, prayer),
      );
      const isWithin = (start, opens, closes) => start >= opens && start + rawdah.minutes <= closes;
      const womenStart = getStart(rawdah);
      const menStart = trip.party === 'both' ? getClock(day, rawdah.menTime) : getStart(rawdah);
      expect({
        women:
          isWithin(womenStart, fajr, getClock(day, isFriday ? '09:00' : '11:00')) ||
          isWithin(womenStart, isha, getClock(day, '26:00')),
        men:
          isWithin(menStart, isFriday ? dhuhr + 45 : getClock(day, '11:20'), isha) ||
          (isFriday && isWithin(menStart, getClock(day, '09:20'), getClock(day, '11:20'))),
      }).toEqual({ women: trip.party !== 'men', men: trip.party !== 'women' });
    },
  );
});

describe('Friday', () => {
  testEveryPlan(
    "the pilgrim leaves for Jumu'ah by 10:00, unless travel or a rite prevents it",
    ({ items, days, getPrayer }) => {
      const [landing, takeoff] = ['landing', 'takeoff'].map((id) => getStart(getItem(items, id)));
      for (const friday of days.filter(({ isFriday }) => isFriday)) {
        const dhuhr = getPrayer(friday.city, friday.day, 'dhuhr');
        if (dhuhr < landing || dhuhr > takeoff || findActivity(friday, 'jumuah')?.time === '10:00')
          continue;
        const obstacles = items.filter(
          (item) =>
            ['journey', 'rite', 'preparation'].includes(item.kind) &&
            getStart(item) < dhuhr + 60 &&
            getEnd(item) > getClock(friday.day, '10:00'),
        );
        expect(obstacles).not.toEqual([]);
        expect(friday.notices.filter((notice) => notice.startsWith('jumuah'))).toHaveLength(1);
      }
    },
  );

  testEveryPlan(
    "a transfer leaves after Jumu'ah, unless the flight home is the next day",
    ({ days, getPrayer }) => {
      const friday = days.find(({ type, isFriday }) => type === 'transfer' && isFriday);
      if (!friday || friday.day === days.length - 1) return;
      expect(getStart(getItem(friday.items, 'transfer'))).toBeGreaterThan(
        getPrayer(friday.city, friday.day, 'dhuhr') + 45,
      );
    },
  );

  testEveryPlan('there is no day trip', ({ days }) => {
    expect(days.filter((day) => day.isFriday && hasDayTrip(day))).toEqual([]);
  });
});

describe('seasons', () => {
  testEveryPlan(
    "a full day has Ramadan's observances by its Hijri date, or says which gave way",
    ({ fullDays }) => {
      const isCovered = (day, activity, notice) =>
        Boolean(findActivity(day, activity)) || day.notices.includes(notice);
      expect(
        fullDays.map((day) => [
          isCovered(day, 'suhur', 'suhurOnTheWay'),
          isCovered(day, 'iftar', 'iftarOnTheWay'),
          isCovered(day, 'tarawih', 'tarawihMissed'),
          isCovered(day, 'eidPrayer', 'eidPrayerMissed'),
        ]),
      ).toEqual(
        fullDays.map(({ date, hijri }) => [
          isRamadan(date),
          isRamadan(date),
          isRamadan(addDays(date, 1)),
          hijri.month === 10 && hijri.day === 1,
        ]),
      );
    },
  );

  testEveryPlan('no meal falls within a fast', ({ days, getPrayer }) => {
    const meals = days
      .filter(({ date }) => isRamadan(date))
      .flatMap(({ items }) => items)
      .filter(({ kind, activity }) => kind === 'meal' || activity === 'lunchAndRest');
    const isDuringFast = (meal) =>
      getEnd(meal) > getPrayer(meal.city, meal.day, 'fajr') &&
      getStart(meal) < getPrayer(meal.city, meal.day, 'maghrib');
    expect(meals.filter(isDuringFast)).toEqual([]);
  });

  testEveryPlan('a day of Ramadan has at most one outing', ({ days }) => {
    const countOutings = (day) => listOutings(day).length + Number(hasDayTrip(day));
    expect(days.filter((day) => isRamadan(day.date) && countOutings(day) > 1)).toEqual([]);
  });

  testEveryPlan('a day of Ramadan has no day trip', ({ days }) => {
    expect(days.filter((day) => isRamadan(day.date) && hasDayTrip(day))).toEqual([]);
  });

  testEveryPlan('from May to September nothing is outdoors from 11:00 to 16:00', ({ days }) => {
    const summerItems = days
      .filter(({ date }) => /-0[5-9]-/.test(date))
      .flatMap(({ items }) => items);
    const isInHeat = (item) =>
      getStart(item) < getClock(item.day, '16:00') && getEnd(item) > getClock(item.day, '11:00');
    expect(listPlacesOf(summerItems.filter(isInHeat)).filter(({ outdoors }) => outdoors)).toEqual(
      [],
    );
  });
});

describe('limited walking', () => {
  testEveryPlan('no visit is tiring or a day trip', ({ trip, visits }) => {
    if (!trip.limitedWalking) return;
    expect(
      listPlacesOf(visits).filter((place) => place.effort >= 3 || isDayTripPlace(place)),
    ).toEqual([]);
  });

  testEveryPlan(
    'a full day has a midday rest, unless it follows a late night',
    ({ trip, fullDays, items }) => {
      if (!trip.limitedWalking) return;
      const umrahEnd = getEnd(getItem(items, 'tahallul'));
      const isUmrahDate = ({ day }) => Math.ceil(umrahEnd / 1440) === day;
      const hasRest = (day) => findActivity(day, 'lunchAndRest') ?? findActivity(day, 'middayRest');
      expect(
        fullDays.filter(
          (day) => !hasRest(day) && !isUmrahDate(day) && !day.notices.includes('morningClear'),
        ),
      ).toEqual([]);
    },
  );
});
