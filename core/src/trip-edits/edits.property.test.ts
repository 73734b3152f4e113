import fc from 'fast-check';
import {
  addCustomItem,
  addVisit,
  deleteItem,
  listPostponeDays,
  moveItemToDay,
  pinItem,
  postponeUmrah,
  previewTripChange,
  setItemDone,
  shiftItem,
  suggestPlaces,
  updateItem,
} from '.';
import {
  clockArbitrary,
  getEnd,
  getItem,
  getStart,
  listPlanWarnings,
  tripArbitrary,
} from '../../../test/support/trips';
import { buildPlanView, planItinerary } from '../planner';
import { compareItems, countDays, getDayDate, isUmrahRite, UMRAH_RITE_IDS } from '../trip';

const RUN_OPTIONS = {
  seed: Number(process.env.PLANNER_SEED ?? 1448),
  numRuns: Number(process.env.PLANNER_TRIPS ?? 60),
};

const shortTripArbitrary = tripArbitrary.filter((trip) => countDays(trip) <= 15);

const EDITS = {
  note: (trip, items, { itemId }) => updateItem(trip, items, itemId, { note: `On ${itemId}` }),
  retime: (trip, items, { itemId, time }) => updateItem(trip, items, itemId, { time }),
  retimeRite: (trip, items, { day, time }) =>
    updateItem(trip, items, UMRAH_RITE_IDS[day % 4], { time }),
  tick: (trip, items, { itemId }) => setItemDone(trip, items, itemId, true),
  shiftUp: (trip, items, { itemId }) => shiftItem(trip, items, itemId, -1),
  shiftDown: (trip, items, { itemId }) => shiftItem(trip, items, itemId, 1),
  move: (trip, items, { itemId, day }) => moveItemToDay(trip, items, itemId, day),
  pin: (trip, items, { itemId, day, time }) =>
    pinItem(trip, items, itemId, { date: getDayDate(trip, day), time }),
  delete: (trip, items, { itemId }) => deleteItem(trip, items, itemId),
  postpone: (trip, items, { day }) => postponeUmrah(trip, items, day),
  addCustom: (trip, items, { id, day, time }) =>
    addCustomItem(trip, items, { id, day, time, title: id, minutes: 30, note: '' }),
  addVisit: (trip, items, { id, day }) =>
    addVisit(trip, items, { id, day, placeId: suggestPlaces(trip, items, day)[0].place.id }),
};

const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  itemIndex: fc.noBias(fc.nat()),
  dayIndex: fc.noBias(fc.nat()),
  time: clockArbitrary,
});

function applyEdits(trip, edits) {
  let items = planItinerary(trip);
  for (const [index, { name, itemIndex, dayIndex, time }] of edits.entries()) {
    const itemId = items[itemIndex % items.length].id;
    const day = (dayIndex % countDays(trip)) + 1;
    const result = EDITS[name](trip, items, { itemId, day, time, id: `added-${index}` });
    if (result.ok) items = result.items;
  }
  return items;
}

/** Runs `assertRule` on a randomly edited plan, and on that plan after a random change of trip. */
function testEditedPlans(title, assertRule) {
  test(title, () => {
    const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 25, size: 'max' });
    fc.assert(
      fc.property(
        shortTripArbitrary,
        editsArbitrary,
        shortTripArbitrary,
        (trip, edits, newTrip) => {
          const items = applyEdits(trip, edits);
          assertRule({ trip, items }, previewTripChange(trip, items, newTrip));
        },
      ),
      RUN_OPTIONS,
    );
  });
}

const listUserContent = ({ items }) =>
  items
    .filter(({ origin }) => origin !== 'generated')
    .map(({ id, title, note, pinnedDate, deleted }) => ({ id, title, note, pinnedDate, deleted }))
    .sort((a, b) => a.id.localeCompare(b.id));

testEditedPlans('a change of trip keeps every title, note, pin and deletion', (before, after) => {
  expect(listUserContent(after)).toEqual(listUserContent(before));
});

testEditedPlans('the four rites stay in order, in time and on screen', (...plans) => {
  for (const { items } of plans) {
    const rites = UMRAH_RITE_IDS.map((id) => getItem(items, id));
    expect(items.filter(isUmrahRite).sort(compareItems)).toEqual(rites);
    expect(rites.slice(1).filter((rite, index) => getStart(rite) < getEnd(rites[index]))).toEqual(
      [],
    );
  }
});

testEditedPlans('every item is on a day of the trip or unscheduled', (...plans) => {
  for (const { trip, items } of plans) {
    expect(
      items.filter(({ day }) => day !== null && !(day >= 1 && day <= countDays(trip))),
    ).toEqual([]);
  }
});

testEditedPlans("each day's times follow its order", (...plans) => {
  for (const { trip, items } of plans) {
    for (const day of buildPlanView(trip, items).days) {
      const starts = day.items.filter(({ time }) => time !== null).map(getStart);
      expect(starts).toEqual([...starts].sort((a, b) => a - b));
    }
  }
});

testEditedPlans('items survive JSON unchanged', (...plans) => {
  for (const { items } of plans) expect(JSON.parse(JSON.stringify(items))).toStrictEqual(items);
});

test('postponing Umrah to any offered day raises no warning', () => {
  fc.assert(
    fc.property(shortTripArbitrary, (trip) => {
      const items = planItinerary(trip);
      const results = listPostponeDays(trip, items).map((day) => postponeUmrah(trip, items, day));
      expect(results.flatMap((result) => listPlanWarnings(trip, result.items))).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});
