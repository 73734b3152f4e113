import { getPlace, getSampleDay, planItinerary } from '.';
import {
  createPlan,
  createTrip,
  getEnd,
  getItem,
  getPrayerStart,
  getStart,
} from '../../../test/support/trips';
import { PACES } from '../trip';
import { getReasonText } from '../trip-text';

const MECCA_ONLY = { meccaNights: 3, medinaNights: 0, arrival: '2027-01-18' };

const listPlaceIds = ({ items }) => items.flatMap(({ placeId }) => placeId ?? []);
const listActivityDates = ({ days }, code) =>
  days
    .filter(({ items }) => items.some(({ activity }) => activity === code))
    .map(({ date }) => date);
const listTimes = (items, ids) =>
  ids.map((id) => [getItem(items, id).day, getItem(items, id).time]);
const getReasons = (item) => item.reasons.map((reason) => getReasonText(reason, 'en')).join(' ');

describe('4 + 5 nights, Madinah first', () => {
  test.each([
    ['relaxed', [['rawdah'], ['quba'], ['uhud']]],
    [
      'standard',
      [
        ['baqi', 'rawdah'],
        ['quba', 'date-farm'],
        ['uhud', 'qiblatayn'],
      ],
    ],
    [
      'intensive',
      [
        ['baqi', 'ijabah', 'rawdah'],
        ['quba', 'ghars-well', 'date-farm'],
        ['uhud', 'qiblatayn', 'khandaq'],
      ],
    ],
  ])('at the %s pace, Madinah has the mosque, then Quba, then Uhud', (pace, expectedDays) => {
    expect(createPlan({ pace }).view.days.slice(1, 4).map(listPlaceIds)).toEqual(expectedDays);
  });

  test('the overview lists the key days in order', () => {
    expect(createPlan().view.keyDays.map(({ code, day }) => [code, day])).toEqual([
      ['arrival', 1],
      ['rawdah', 2],
      ['transfer', 5],
      ['umrah', 5],
      ['jumuah', 6],
      ['farewellTawaf', 10],
      ['departure', 10],
    ]);
  });

  test('the overview gives both stays, which share the transfer date', () => {
    expect(createPlan().view.stays).toMatchObject([
      { city: 'medina', nights: 4, firstDate: '2027-01-10', lastDate: '2027-01-14' },
      { city: 'mecca', nights: 5, firstDate: '2027-01-14', lastDate: '2027-01-19' },
    ]);
  });

  test('a timeline has travel between the stops of one outing, and the five prayers', () => {
    const { entries } = createPlan().view.days[3];
    expect(entries.map((entry) => entry.prayer ?? entry.mode ?? entry.item.id)).toEqual([
      'fajr',
      'car',
      'visit-uhud',
      'car',
      'visit-qiblatayn',
      'car',
      'dhuhr',
      'rest-medina-4',
      'asr',
      'maghrib',
      'isha',
      'review-rites',
    ]);
  });

  test("the transfer day has Madinah's Fajr and Makkah's later prayers", () => {
    const prayers = createPlan().view.days[4].entries.filter(({ type }) => type === 'prayer');
    expect(prayers.map(({ city }) => city)).toEqual(['medina', 'mecca', 'mecca', 'mecca', 'mecca']);
  });

  test('the day of Umrah is heavy, and the next is light', () => {
    expect(
      createPlan()
        .view.days.slice(4, 6)
        .map(({ load }) => load),
    ).toEqual(['heavy', 'light']);
  });
});

describe('Ihram', () => {
  test('is on the plane, more than 30 minutes before landing at Jeddah', () => {
    const { items } = createPlan({ firstCity: 'mecca' });
    expect(getEnd(getItem(items, 'ihram'))).toBeLessThan(getStart(getItem(items, 'landing')) - 30);
  });

  test('is on the evening before day 1 for a landing just after midnight', () => {
    const { items } = createPlan({ firstCity: 'mecca', landingTime: '00:20' });
    expect(getItem(items, 'ihram')).toMatchObject({ day: 1, dayOffset: -1, time: '23:05' });
  });

  test.each([
    ['by road from Madinah', {}],
    ['from Madinah airport straight to Makkah', { firstCity: 'mecca', arrivalAirport: 'medina' }],
  ])('is at Dhul Hulayfah %s', (_title, overrides) => {
    expect(getReasons(getItem(createPlan(overrides).items, 'ihram'))).toContain('Dhul Hulayfah');
  });

  test('is put on at the hotel when going by train', () => {
    const { items } = createPlan({ transport: 'train' });
    expect(getReasons(getItem(items, 'ihram'))).toContain('Dress at the hotel');
  });
});

describe('reasons', () => {
  test.each([
    ['farewell-tawaf', 'The schools differ'],
    ['visit-rawdah', 'Nusuk'],
    ['visit-baqi', 'Women give their greeting from outside'],
    ['visit-quba', 'Saturday is the day for Quba'],
  ])('%s says "%s"', (itemId, expectedText) => {
    const { items } = createPlan({ arrival: '2027-01-13' });
    expect(getReasons(getItem(items, itemId))).toContain(expectedText);
  });
});

test('with one touring day in Madinah, one outing takes Quba, Uhud and Qiblatayn', () => {
  const { view } = createPlan({ medinaNights: 3, pace: 'intensive' });
  expect(listPlaceIds(view.days[2])).toEqual(['quba', 'uhud', 'qiblatayn']);
});

test('the Hira district is visited when its only free day is a Friday', () => {
  const { items } = createPlan({
    arrival: '2027-01-12',
    meccaNights: 4,
    medinaNights: 0,
    pace: 'relaxed',
  });
  expect(getItem(items, 'visit-hira-district').day).toBe(4);
});

describe('no flight details', () => {
  test("the plan has an afternoon landing, the road, an evening flight and each city's airport", () => {
    const { items } = createPlan();
    expect(
      ['landing', 'transfer', 'to-airport', 'takeoff'].map((id) => getItem(items, id)),
    ).toMatchObject([
      { activity: 'landInMedina', time: '14:00' },
      { activity: 'driveToMecca' },
      { activity: 'driveToJeddahAirport' },
      { time: '22:00' },
    ]);
  });

  test('the overview states each assumption', () => {
    expect(createPlan().view.assumptions).toEqual([
      'landInMedina',
      'afternoonLanding',
      'road',
      'leaveFromJeddah',
      'eveningTakeoff',
    ]);
  });

  test('a detail that is given is not an assumption', () => {
    expect(createPlan({ landingTime: '14:00' }).view.assumptions).not.toContain('afternoonLanding');
  });
});

describe('a landing at 23:30', () => {
  const { items, view } = createPlan({ ...MECCA_ONLY, landingTime: '23:30' });

  test('the rites stay on day 1, after midnight', () => {
    expect(getItem(items, 'tawaf')).toMatchObject({ day: 1, dayOffset: 1 });
  });

  test('the day offers to sleep first', () => {
    expect(view.days[0].notices).toContain('umrahAfterMidnight');
  });

  test('the timeline shows the Fajr that precedes Tawaf', () => {
    const keys = view.days[0].entries.map(({ key }) => key);
    expect(keys[keys.indexOf('tawaf') - 1]).toBe('prayer:2:fajr');
  });

  test('the next morning has only sleep', () => {
    const morningItems = view.days[1].items.filter(({ time }) => time < '12:00');
    expect(morningItems.map(({ activity }) => activity)).toEqual(['recoverySleep']);
  });
});

describe('the flight home', () => {
  const LEAVING_IDS = ['farewell-tawaf', 'to-airport', 'airport-check-in', 'takeoff'];

  test('from Jeddah allows 4 h at the airport, the road, and 2 h for the farewell Tawaf', () => {
    const { items } = createPlan({ ...MECCA_ONLY, takeoffTime: '20:00' });
    expect(listTimes(items, LEAVING_IDS)).toEqual([
      [4, '12:15'],
      [4, '14:15'],
      [4, '16:00'],
      [4, '20:00'],
    ]);
  });

  test('from Madinah allows 3 h at the airport, and the road', () => {
    const { items } = createPlan({ firstCity: 'mecca', takeoffTime: '20:00' });
    expect(listTimes(items, LEAVING_IDS.slice(1))).toEqual([
      [10, '16:25'],
      [10, '17:00'],
      [10, '20:00'],
    ]);
  });

  test('at 05:00 moves the farewell Tawaf and the road to the evening before', () => {
    const { items } = createPlan({ ...MECCA_ONLY, takeoffTime: '05:00' });
    expect(listTimes(items, LEAVING_IDS)).toEqual([
      [3, '21:15'],
      [3, '23:15'],
      [4, '01:00'],
      [4, '05:00'],
    ]);
  });

  test('at 15:00 in Ramadan leaves no nap after a short night, and the day says so', () => {
    const { view } = createPlan({ ...MECCA_ONLY, arrival: '2027-02-15', takeoffTime: '15:00' });
    expect(view.days[3].notices).toContain('shortSleep');
  });

  test('at 23:00 in Ramadan leaves enough sleep', () => {
    const { view } = createPlan({ ...MECCA_ONLY, arrival: '2027-02-15', takeoffTime: '23:00' });
    expect(view.days[3].notices).not.toContain('shortSleep');
  });

  test("on a Friday afternoon displaces Jumu'ah, and the day says so", () => {
    const { view } = createPlan({ ...MECCA_ONLY, meccaNights: 4, takeoffTime: '17:00' });
    expect(view.days[4].notices).toContain('jumuahMissed');
  });

  test('straight after Umrah displaces the farewell Tawaf, and the day says so', () => {
    const { view } = createPlan({
      ...MECCA_ONLY,
      meccaNights: 1,
      landingTime: '23:30',
      takeoffTime: '13:30',
    });
    expect(view.days[1].notices).toContain('farewellTawafMissed');
  });
});

describe('Ramadan 1448, from 8 February to 8 March 2027', () => {
  const { trip, items, view } = createPlan({
    arrival: '2027-02-04',
    meccaNights: 36,
    medinaNights: 0,
  });

  test.each([
    ['suhur', '2027-02-08', '2027-03-08'],
    ['iftar', '2027-02-08', '2027-03-08'],
    ['tarawih', '2027-02-07', '2027-03-07'],
    ['eidPrayer', '2027-03-09', '2027-03-09'],
  ])('%s runs from %s to %s', (activity, firstDate, lastDate) => {
    const dates = listActivityDates(view, activity);
    expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
  });

  test('iftar is at Maghrib to the minute', () => {
    const iftar = items.find(({ activity }) => activity === 'iftar');
    expect(getStart(iftar)).toBe(getPrayerStart(trip, 'mecca', iftar.day, 'maghrib'));
  });
});

test('in July the three stops of the Hajj sites end by 11:00', () => {
  const { items } = createPlan({ arrival: '2027-07-04', pace: 'intensive' });
  const stops = ['thawr-view', 'arafat', 'muzdalifah-mina'].map((id) =>
    getItem(items, `visit-${id}`),
  );
  expect(Math.max(...stops.map(getEnd)) % 1440).toBeLessThanOrEqual(11 * 60);
});

test('dates in the Hajj season are planned, with a notice', () => {
  expect(createPlan({ arrival: '2027-04-20' }).view.seasons).toContain('hajjClosure');
});

describe('limited walking', () => {
  const { items, view } = createPlan({ meccaNights: 10, medinaNights: 8, limitedWalking: true });

  test('the rites have four hours', () => {
    expect(getEnd(getItem(items, 'tahallul')) - getStart(getItem(items, 'tawaf'))).toBe(240);
  });

  test('anything beyond a ten-minute walk is by taxi', () => {
    const walks = view.days.flatMap(({ entries }) => entries).filter(({ mode }) => mode === 'walk');
    expect(Math.max(...walks.map(({ minutes }) => minutes))).toBeLessThanOrEqual(10);
  });

  test('only the most valued sites involve steps or distance', () => {
    const placeIds = listPlaceIds({ items }).filter((placeId) => getPlace(placeId).effort > 1);
    expect(placeIds.sort()).toEqual(['arafat', 'baqi', 'rawdah', 'uhud']);
  });
});

describe('Taif', () => {
  test.each([
    ['standard', ['taif-ibn-abbas', 'taif-roses']],
    ['intensive', ['taif-ibn-abbas', 'taif-addas', 'taif-roses']],
  ])(
    "with six Makkah nights at the %s pace, its stops are one day's visits",
    (pace, expectedIds) => {
      for (const dayOfMonth of [10, 11, 12, 13, 14, 15, 16]) {
        const { view } = createPlan({ arrival: `2027-01-${dayOfMonth}`, meccaNights: 6, pace });
        expect(view.days.map(listPlaceIds)).toContainEqual(expectedIds);
      }
    },
  );

  test('the way back says that it passes a miqat', () => {
    const { items } = createPlan({ meccaNights: 6 });
    expect(getReasons(getItem(items, 'day-trip-taif-inbound'))).toContain('passes a miqat');
  });
});

test('with no Madinah nights, firstCity has no effect', () => {
  expect(createPlan({ medinaNights: 0, firstCity: 'medina' }).items).toEqual(
    createPlan({ medinaNights: 0, firstCity: 'mecca' }).items,
  );
});

test('planItinerary throws for a wrong sum, with the reason', () => {
  const trip = createTrip({
    arrival: '2027-03-01',
    departure: '2027-03-04',
    meccaNights: 2,
    medinaNights: 2,
  });
  expect(() => planItinerary(trip)).toThrow('1 night too many');
});

describe('30 nights in Makkah', () => {
  const { items } = createPlan({
    arrival: '2027-11-01',
    meccaNights: 30,
    medinaNights: 0,
    pace: 'intensive',
  });
  const visits = items.filter(({ kind }) => kind === 'visit');

  test('every week has a site', () => {
    const siteDays = visits
      .filter(({ placeId }) => !getPlace(placeId).repeatable)
      .map(({ day }) => day);
    expect(siteDays.map((day) => Math.ceil(day / 7))).toEqual(expect.arrayContaining([1, 2, 3, 4]));
  });

  test('all six kinds of worship are used', () => {
    const worship = visits.filter(({ placeId }) => getPlace(placeId).category === 'worship');
    expect(new Set(worship.map(({ placeId }) => placeId)).size).toBe(6);
  });
});

test('the sample days have 1, 2 and 3 visits', () => {
  expect(PACES.map((pace) => getSampleDay(pace).length)).toEqual([1, 2, 3]);
});
