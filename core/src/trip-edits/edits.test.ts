import {
  addCustomItem,
  addVisit,
  deleteItem,
  listPostponeDays,
  moveItemToDay,
  pinItem,
  postponeUmrah,
  reorderDay,
  shiftItem,
  suggestPlaces,
  suggestSwaps,
  swapVisit,
  updateItem,
} from '.';
import {
  createPlan,
  getEnd,
  getItem,
  getStart,
  listPlanWarnings,
} from '../../../test/support/trips';
import { buildPlanView } from '../planner';
import { getDayItems, UMRAH_RITE_IDS } from '../trip';

// Day 2: Baqi, Rawdah. Day 3: Quba, date farm. Day 4: Uhud, Qiblatayn. Day 5: Umrah. Day 6: Friday.
const { trip, items } = createPlan();
const CALL_HOME = { id: 'call', day: 3, title: 'Call home', time: null, minutes: 30, note: '' };

const listDayIds = (planItems, day) => getDayItems(planItems, day).map(({ id }) => id);
const listChangedIds = (nextItems) =>
  nextItems.filter((item) => !items.includes(item)).map(({ id }) => id);

describe('updateItem', () => {
  test('a note marks the item as edited', () => {
    const result = updateItem(trip, items, 'visit-quba', { note: ' Bring water ' });
    expect(getItem(result.items, 'visit-quba')).toMatchObject({
      note: 'Bring water',
      origin: 'edited',
      timeEdited: false,
    });
  });

  test('saving the same values changes nothing', () => {
    const { title, time, minutes, note } = getItem(items, 'visit-quba');
    expect(
      listChangedIds(updateItem(trip, items, 'visit-quba', { title, time, minutes, note }).items),
    ).toEqual([]);
  });

  test('a new time re-sorts the item within its day', () => {
    const result = updateItem(trip, items, 'visit-quba', { time: '20:30' });
    expect(listDayIds(result.items, 3).at(-1)).toBe('visit-quba');
  });

  test('a new time changes no other item', () => {
    expect(listChangedIds(updateItem(trip, items, 'visit-quba', { time: '11:00' }).items)).toEqual([
      'visit-quba',
    ]);
  });

  test.each([
    ['visit-quba', '09:30', 'overlap'],
    ['visit-quba', '08:40', 'travelTime'],
    ['visit-quba', '11:30', 'nearPrayer'],
    ['visit-baqi', '11:00', 'closed'],
    ['to-airport', '18:00', 'lateForFlight'],
    ['ihram', '12:00', 'afterMiqat'],
  ])('moving %s to %s is accepted with the warning %s', (itemId, time, expectedCode) => {
    const result = updateItem(trip, items, itemId, { time });
    expect(listPlanWarnings(trip, result.items)).toContain(`${itemId}:${expectedCode}`);
  });

  test("Sa'i and the hair cut follow a Tawaf that moves past midnight", () => {
    const result = updateItem(trip, items, 'tawaf', { time: '00:30' });
    expect(['tawaf', 'sai', 'tahallul'].map((id) => getItem(result.items, id))).toMatchObject([
      { day: 5, dayOffset: 1, time: '00:30' },
      { day: 5, dayOffset: 1, time: '01:45' },
      { day: 5, dayOffset: 1, time: '03:00' },
    ]);
  });

  test('a retimed rite names the prayers now within it', () => {
    const result = updateItem(trip, items, 'tawaf', { time: '19:00' });
    expect(getItem(result.items, 'tawaf').prayersThere).toEqual(['isha']);
  });

  test.each([
    ["Sa'i before Tawaf", 'sai', { time: '19:00' }, 'riteOrder'],
    ['an untimed rite', 'tawaf', { time: null }, 'timeRequired'],
    ['a note over 500 characters', 'visit-quba', { note: 'x'.repeat(501) }, 'invalidFields'],
    ['an unknown id', 'missing', { note: 'x' }, 'itemNotFound'],
  ])('%s is rejected', (_title, itemId, changes, error) => {
    expect(updateItem(trip, items, itemId, changes)).toEqual({ ok: false, error });
  });
});

describe('reordering', () => {
  test('two stops exchange order within the same outing', () => {
    const result = shiftItem(trip, items, 'visit-uhud', 1);
    expect(getDayItems(result.items, 4).slice(0, 2)).toMatchObject([
      { id: 'visit-qiblatayn', time: '08:25' },
      { id: 'visit-uhud', time: '09:20' },
    ]);
  });

  test('items that keep their position are unchanged', () => {
    expect(listChangedIds(shiftItem(trip, items, 'visit-uhud', 1).items)).toEqual([
      'visit-uhud',
      'visit-qiblatayn',
    ]);
  });

  test('a stop that moves to the afternoon clears the prayers', () => {
    expect(listPlanWarnings(trip, shiftItem(trip, items, 'visit-qiblatayn', 1).items)).toEqual([]);
  });

  test("an item dragged above Jumu'ah ends by 10:00", () => {
    const dayIds = listDayIds(items, 6);
    const result = reorderDay(trip, items, 6, [dayIds.at(-1), ...dayIds.slice(0, -1)]);
    const [movedItem, jumuah] = getDayItems(result.items, 6);
    expect(jumuah).toMatchObject({ activity: 'jumuah', time: '10:00' });
    expect(getEnd(movedItem)).toBeLessThanOrEqual(getStart(jumuah));
  });

  test('moving an untimed item changes no time', () => {
    const withCall = addCustomItem(trip, items, CALL_HOME).items;
    const result = shiftItem(trip, withCall, 'call', -1);
    expect(result.items.map(({ time }) => time)).toEqual(withCall.map(({ time }) => time));
  });

  test('the order, with an untimed item, survives storage in any sequence', () => {
    const reordered = shiftItem(trip, items, 'visit-quba', 1).items;
    const edited = shiftItem(
      trip,
      addCustomItem(trip, reordered, CALL_HOME).items,
      'call',
      -1,
    ).items;
    const restored = JSON.parse(JSON.stringify(edited)).reverse();
    expect(listDayIds(restored, 3)).toEqual([
      'visit-date-farm',
      'visit-quba',
      'call',
      'rest-medina-3',
    ]);
  });

  test('the rites cannot exchange order', () => {
    expect(shiftItem(trip, items, 'sai', -1)).toEqual({ ok: false, error: 'riteOrder' });
  });
});

describe('moveItemToDay', () => {
  test('a visit gets a time without warnings', () => {
    const result = moveItemToDay(trip, items, 'visit-qiblatayn', 3);
    expect(getItem(result.items, 'visit-qiblatayn').day).toBe(3);
    expect(listPlanWarnings(trip, result.items)).toEqual([]);
  });

  test('a mixed Rawdah visit gets two clear times', () => {
    const result = moveItemToDay(trip, items, 'visit-rawdah', 3);
    expect(getItem(result.items, 'visit-rawdah').menTime).not.toBeNull();
    expect(listPlanWarnings(trip, result.items)).toEqual([]);
  });

  test('a move to the other city is accepted with a warning', () => {
    const result = moveItemToDay(trip, items, 'visit-quba', 8);
    expect(listPlanWarnings(trip, result.items)).toContain('visit-quba:wrongCity');
  });

  test('a day after the departure is rejected', () => {
    expect(moveItemToDay(trip, items, 'visit-quba', 11)).toEqual({
      ok: false,
      error: 'outsideTrip',
    });
  });
});

describe('adding', () => {
  test.each([
    [1, '00:30'],
    [10, '23:30'],
  ])('an item on day %i at %s is saved as given', (day, time) => {
    const result = addCustomItem(trip, items, { ...CALL_HOME, day, time });
    expect(getItem(result.items, 'call')).toMatchObject({
      day,
      time,
      dayOffset: 0,
      origin: 'added',
    });
  });

  test('a custom item needs a title', () => {
    expect(addCustomItem(trip, items, { ...CALL_HOME, title: ' ' }).error).toBe('invalidFields');
  });

  test("a neighbouring place joins the end of the day's outing", () => {
    const result = addVisit(trip, items, { id: 'new', day: 4, placeId: 'khandaq' });
    expect(getStart(getItem(result.items, 'new'))).toBe(
      getEnd(getItem(items, 'visit-qiblatayn')) + 20,
    );
  });

  test('a place that has no free time is added untimed', () => {
    const result = addVisit(trip, items, { id: 'new', day: 6, placeId: 'thawr-climb' });
    expect(getItem(result.items, 'new')).toMatchObject({ day: 6, time: null });
  });

  test('the catalogue offers the climbs and a second Umrah', () => {
    expect(suggestPlaces(trip, items, 8).map(({ place }) => place.id)).toEqual(
      expect.arrayContaining(['hira-climb', 'thawr-climb', 'umrah-tanim']),
    );
  });
});

describe('swapping', () => {
  test('a neighbour is suggested first', () => {
    expect(suggestSwaps(trip, items, 'visit-date-farm')[0].id).toBe('ghars-well');
  });

  test('every suggestion for every visit fits without a warning', () => {
    const warnings = items
      .filter(({ kind }) => kind === 'visit')
      .flatMap(({ id }) =>
        suggestSwaps(trip, items, id).map((place) => swapVisit(trip, items, id, place.id, 'new')),
      )
      .map((result) => listPlanWarnings(trip, result.items));
    expect(warnings.length).toBeGreaterThan(50);
    expect(warnings.flat()).toEqual([]);
  });

  test("the user's note passes to the new visit", () => {
    const noted = updateItem(trip, items, 'visit-date-farm', { note: 'Driver: Ali' }).items;
    const result = swapVisit(trip, noted, 'visit-date-farm', 'ghars-well', 'new');
    expect(getItem(result.items, 'new')).toMatchObject({ day: 3, note: 'Driver: Ali' });
  });
});

describe('deleteItem', () => {
  test.each(UMRAH_RITE_IDS)('%s cannot be deleted', (riteId) => {
    expect(deleteItem(trip, items, riteId)).toEqual({ ok: false, error: 'riteRequired' });
  });

  test('deleting the last stop of a day trip removes its drives', () => {
    const plan = createPlan({ meccaNights: 7 });
    const { day } = getItem(plan.items, 'visit-taif-roses');
    const oneStopLeft = deleteItem(plan.trip, plan.items, 'visit-taif-roses').items;
    expect(
      listDayIds(deleteItem(plan.trip, oneStopLeft, 'visit-taif-ibn-abbas').items, day),
    ).toEqual([]);
  });
});

describe('pinItem', () => {
  test('a permit moves the visit to its date and time', () => {
    const result = pinItem(trip, items, 'visit-rawdah', { date: '2027-01-12', time: '21:40' });
    expect(getItem(result.items, 'visit-rawdah')).toMatchObject({
      day: 3,
      time: '21:40',
      menTime: null,
      pinnedDate: '2027-01-12',
    });
  });

  test('a reorder leaves the pinned time alone', () => {
    const pinned = pinItem(trip, items, 'visit-rawdah', {
      date: '2027-01-12',
      time: '21:40',
    }).items;
    expect(getItem(shiftItem(trip, pinned, 'visit-rawdah', -1).items, 'visit-rawdah').time).toBe(
      '21:40',
    );
  });

  test('a date outside the trip is rejected', () => {
    expect(pinItem(trip, items, 'visit-rawdah', { date: '2027-02-01', time: '21:40' }).error).toBe(
      'outsideTrip',
    );
  });
});

describe('postponeUmrah', () => {
  test("moves Tawaf, Sa'i and the hair cut, and leaves Ihram", () => {
    const result = postponeUmrah(trip, items, 8);
    expect(UMRAH_RITE_IDS.map((id) => getItem(result.items, id).day)).toEqual([5, 8, 8, 8]);
  });

  test('each day until the hair cut says that ihram continues', () => {
    const { days } = buildPlanView(trip, postponeUmrah(trip, items, 8).items);
    expect(
      days.filter(({ notices }) => notices.includes('ihramContinues')).map(({ day }) => day),
    ).toEqual([5, 6, 7, 8]);
  });

  test('offers every later Makkah day', () => {
    expect(listPostponeDays(trip, items)).toEqual([6, 7, 8, 9, 10]);
  });

  test('does not offer a last day whose flight leaves no time', () => {
    const plan = createPlan({ takeoffTime: '14:00' });
    expect(listPostponeDays(plan.trip, plan.items)).not.toContain(10);
  });

  test('the first evening no longer says that Umrah displaces tarawih', () => {
    const plan = createPlan({ arrival: '2027-02-14' });
    const { days } = buildPlanView(plan.trip, postponeUmrah(plan.trip, plan.items, 7).items);
    expect(
      [plan.view.days[4], days[4]].map(({ notices }) => notices.includes('tarawihMissed')),
    ).toEqual([true, false]);
  });

  test('a Madinah day is rejected', () => {
    expect(postponeUmrah(trip, items, 3)).toEqual({ ok: false, error: 'noTimeForUmrah' });
  });

  test('sleeping first after a late landing gives the time of the rites to sleep', () => {
    const plan = createPlan({ medinaNights: 0, landingTime: '23:30' });
    const result = postponeUmrah(plan.trip, plan.items, 2);
    expect(getItem(result.items, 'recovery-sleep-mecca').time).toBe(
      getItem(plan.items, 'tawaf').time,
    );
  });
});
