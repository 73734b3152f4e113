import { execFileSync } from 'node:child_process';
import { findCurrentAndNext, getItemTitle, getTripStatus, listOccurrences } from '.';
import { createPlan, getItem } from '../../../test/support/trips';
import { addCustomItem, setItemDone, shiftItem, updateItem } from '../trip-edits';

const { trip, items } = createPlan();

const parseSaudiTime = (dateTime) => Date.parse(`${dateTime}+03:00`);
const findOccurrence = (planItems, id) =>
  listOccurrences(trip, planItems).find(({ item }) => item.id === id);

function getProgressIds(plan, dateTime) {
  const { current, next } = findCurrentAndNext(plan.trip, plan.items, parseSaudiTime(dateTime));
  return [current?.item.id, next?.item.id];
}

describe('getItemTitle', () => {
  test('a generated title follows the language', () => {
    const item = getItem(items, 'visit-date-farm');
    expect(['en', 'ms', 'id'].map((language) => getItemTitle(item, language))).toEqual([
      'Date farm',
      'Ladang kurma',
      'Kebun kurma',
    ]);
  });

  test("the user's title is used in every language", () => {
    expect(getItemTitle({ ...getItem(items, 'tawaf'), title: 'With Mak' }, 'id')).toBe('With Mak');
  });
});

test.each([
  ['2027-01-09T23:59', { phase: 'before', daysUntil: 1 }],
  ['2027-01-10T00:00', { phase: 'during', day: 1, dayCount: 10 }],
  ['2027-01-19T23:59', { phase: 'during', day: 10, dayCount: 10 }],
  ['2027-01-20T00:00', { phase: 'after' }],
])('at %s Saudi time the trip status is %j', (dateTime, expectedStatus) => {
  expect(getTripStatus(trip, parseSaudiTime(dateTime))).toEqual(expectedStatus);
});

describe('listOccurrences', () => {
  test('a visit from 07:30 to 08:15 is 04:30Z to 05:15Z', () => {
    const { start, end } = findOccurrence(
      updateItem(trip, items, 'visit-quba', { time: '07:30' }).items,
      'visit-quba',
    );
    expect([start, end]).toEqual([
      Date.parse('2027-01-12T04:30Z'),
      Date.parse('2027-01-12T05:15Z'),
    ]);
  });

  test('a rite from 23:00 to 02:00 ends on the next date', () => {
    const { end } = findOccurrence(
      updateItem(trip, items, 'tawaf', { time: '23:00', minutes: 180 }).items,
      'tawaf',
    );
    expect(end).toBe(parseSaudiTime('2027-01-15T02:00'));
  });

  test("a mixed party's Rawdah occurs once for each group", () => {
    const occurrences = listOccurrences(trip, items).filter(
      ({ item }) => item.placeId === 'rawdah',
    );
    expect(occurrences.map(({ group }) => group)).toEqual(['women', 'men']);
  });
});

describe('findCurrentAndNext', () => {
  test('gives the visit in progress and the one after it', () => {
    expect(getProgressIds({ trip, items }, '2027-01-12T08:30')).toEqual([
      'visit-quba',
      'visit-date-farm',
    ]);
  });

  test('skips an item that is ticked off', () => {
    const ticked = setItemDone(trip, items, 'visit-quba', true).items;
    expect(getProgressIds({ trip, items: ticked }, '2027-01-12T07:00')).toEqual([
      undefined,
      'visit-date-farm',
    ]);
  });

  test('an untimed item is next at its position in the day', () => {
    const fields = { id: 'call', day: 3, title: 'Call home', time: null, minutes: 10, note: '' };
    const edited = shiftItem(trip, addCustomItem(trip, items, fields).items, 'call', -1).items;
    expect(getProgressIds({ trip, items: edited }, '2027-01-12T10:00')).toEqual([
      'visit-date-farm',
      'call',
    ]);
  });

  test("day 2's suhur is next before day 1's dawn Tawaf", () => {
    const plan = createPlan({ arrival: '2027-02-15', medinaNights: 0, landingTime: '22:30' });
    expect(getProgressIds(plan, '2027-02-16T04:00')[1]).toBe('suhur-mecca-2');
  });
});

// A process reads TZ once, so each zone needs its own.
describe.each(['Asia/Kuala_Lumpur', 'Asia/Riyadh', 'Europe/London', 'America/Los_Angeles'])(
  'with the device in %s',
  (timeZone) => {
    let plans;

    beforeAll(() => {
      const scriptPath = require.resolve('../../../test/support/print-trip-dates.ts');
      const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' };
      plans = JSON.parse(
        execFileSync(
          process.execPath,
          ['--import', 'tsx', scriptPath, '2027-03-01', '2027-03-27'],
          options,
        ),
      );
    });

    test('1 to 4 March has those four days', () => {
      expect(plans[0].dates).toEqual(['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04']);
    });

    test("27 to 30 March, over London's clock change, has those four days", () => {
      expect(plans[1].dates).toEqual(['2027-03-27', '2027-03-28', '2027-03-29', '2027-03-30']);
    });

    test('items at 00:30 and 23:30 keep their Saudi date and time', () => {
      expect(plans[1].occurrences).toEqual([
        { date: '2027-03-28', time: '00:30', start: parseSaudiTime('2027-03-28T00:30') },
        { date: '2027-03-28', time: '23:30', start: parseSaudiTime('2027-03-28T23:30') },
      ]);
    });
  },
);
