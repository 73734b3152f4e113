import {
  addCustomItem,
  deleteItem,
  pinItem,
  postponeUmrah,
  previewTripChange,
  rebuildItems,
  setItemDone,
  updateItem,
} from '.';
import { createPlan, createTrip, getItem, listPlanWarnings } from '../../../test/support/trips';
import { buildPlanView, planItinerary } from '../planner';
import { isFriday } from '../time';
import { getDayDate } from '../trip';

const { trip, items } = createPlan();
const DINNER = {
  id: 'dinner',
  day: 9,
  title: 'Family dinner',
  time: '20:30',
  minutes: 60,
  note: '',
};

const addNote = (itemId) => updateItem(trip, items, itemId, { note: 'Mine' }).items;
const changeTrip = (editedItems, overrides) =>
  previewTripChange(trip, editedItems, createTrip(overrides));

test('an unedited plan becomes the plan of the new trip', () => {
  const preview = changeTrip(items, { pace: 'intensive', firstCity: 'mecca' });
  expect(preview.items).toEqual(planItinerary(preview.trip));
});

test('a change of travellers alone rebuilds nothing', () => {
  const editedItems = deleteItem(trip, items, 'visit-uhud').items;
  expect(changeTrip(editedItems, { travellers: 6 }).items).toEqual(editedItems);
});

test('an item that a rebuild leaves the same keeps its identity', () => {
  expect(getItem(changeTrip(items, { pace: 'relaxed' }).items, 'landing')).toBe(
    getItem(items, 'landing'),
  );
});

test('the summary lists the visits that a lower pace removes', () => {
  const { summary } = changeTrip(items, { pace: 'relaxed' });
  expect(summary.removed.map(({ placeId }) => placeId)).toEqual(
    expect.arrayContaining(['date-farm', 'qiblatayn']),
  );
});

describe('a note on day 2 and an item on day 9, moved a week and cut to 5 nights', () => {
  const editedItems = addCustomItem(trip, addNote('visit-baqi'), DINNER).items;
  const preview = changeTrip(editedItems, {
    arrival: '2027-01-17',
    meccaNights: 3,
    medinaNights: 2,
  });

  test('the note stays on day 2', () => {
    expect(preview.summary.kept).toMatchObject([{ id: 'visit-baqi', day: 2, note: 'Mine' }]);
  });

  test('the item waits under Unscheduled', () => {
    expect(buildPlanView(preview.trip, preview.items).unscheduled).toMatchObject([
      { title: 'Family dinner', time: '20:30' },
    ]);
  });
});

describe('a permit pinned to 10 March at 21:40, arriving a day earlier', () => {
  const plan = createPlan({ arrival: '2027-03-08' });
  const pinned = pinItem(plan.trip, plan.items, 'visit-rawdah', {
    date: '2027-03-10',
    time: '21:40',
  }).items;
  const preview = previewTripChange(
    plan.trip,
    pinned,
    createTrip({ arrival: '2027-03-07', medinaNights: 5 }),
  );

  test('the permit is the only Rawdah visit, on its date and time', () => {
    const visits = preview.items.filter(({ placeId }) => placeId === 'rawdah');
    expect(visits.map(({ day, time }) => [getDayDate(preview.trip, day), time])).toEqual([
      ['2027-03-10', '21:40'],
    ]);
  });

  test("Jumu'ah is still on Friday", () => {
    expect(getDayDate(preview.trip, getItem(preview.items, 'jumuah-1').day)).toBe('2027-03-12');
  });

  test('the permit returns from Unscheduled when the trip covers its date again', () => {
    const later = previewTripChange(plan.trip, pinned, createTrip({ arrival: '2027-03-15' }));
    const restored = previewTripChange(later.trip, later.items, plan.trip);
    expect([later, restored].map((state) => getItem(state.items, 'visit-rawdah').day)).toEqual([
      null,
      3,
    ]);
  });
});

test('after 7 days are cut to 5, no stored item is on day 6', () => {
  const plan = createPlan({ meccaNights: 6, medinaNights: 0 });
  const added = addCustomItem(plan.trip, plan.items, { ...DINNER, day: 6 }).items;
  const editedItems = deleteItem(plan.trip, added, 'rest-mecca-6').items;
  const preview = previewTripChange(
    plan.trip,
    editedItems,
    createTrip({ meccaNights: 4, medinaNights: 0 }),
  );
  expect(Math.max(...preview.items.map(({ day }) => day))).toBe(5);
});

test('an added item keeps its day within Makkah when the cities exchange order', () => {
  const editedItems = addCustomItem(trip, items, { ...DINNER, day: 7 }).items;
  expect(getItem(changeTrip(editedItems, { firstCity: 'mecca' }).items, 'dinner').day).toBe(3);
});

test('a deleted site is not suggested again', () => {
  const preview = changeTrip(deleteItem(trip, items, 'visit-uhud').items, { medinaNights: 8 });
  expect(preview.items.filter(({ placeId }) => placeId === 'uhud')).toMatchObject([
    { deleted: true },
  ]);
});

test('a ticked item stays ticked', () => {
  const preview = changeTrip(setItemDone(trip, items, 'visit-date-farm', true).items, {
    pace: 'relaxed',
  });
  expect(getItem(preview.items, 'visit-date-farm')).toMatchObject({ day: 3, done: true });
});

test('a farewell Tawaf with a note moves to the new last day', () => {
  const preview = changeTrip(addNote('farewell-tawaf'), { meccaNights: 7 });
  expect(getItem(preview.items, 'farewell-tawaf')).toMatchObject({ day: 12, note: 'Mine' });
});

test("a Jumu'ah with a note stays on Friday", () => {
  const preview = changeTrip(addNote('jumuah-1'), { arrival: '2027-01-12' });
  const { day } = preview.items.find(({ note }) => note === 'Mine');
  expect(isFriday(getDayDate(preview.trip, day))).toBe(true);
});

test('a visit with a note is retimed for the prayers of its new date', () => {
  const plan = createPlan({ arrival: '2027-07-04' });
  const noted = updateItem(plan.trip, plan.items, 'visit-baqi', { note: 'Mine' }).items;
  const preview = previewTripChange(plan.trip, noted, createTrip({ arrival: '2028-01-09' }));
  expect(listPlanWarnings(preview.trip, preview.items)).toEqual([]);
});

test('a note on one stop keeps the whole day trip together', () => {
  const plan = createPlan({ meccaNights: 7 });
  const noted = updateItem(plan.trip, plan.items, 'visit-taif-roses', { note: 'Mine' }).items;
  const preview = previewTripChange(plan.trip, noted, createTrip({ meccaNights: 14 }));
  const taifDays = preview.items.filter(({ id }) => id.includes('taif')).map(({ day }) => day);
  expect(taifDays).toEqual(Array(5).fill(getItem(noted, 'visit-taif-roses').day));
});

describe('a postponed Umrah', () => {
  const postponed = postponeUmrah(trip, items, 8).items;

  test('keeps its day within Makkah', () => {
    expect(getItem(changeTrip(postponed, { medinaNights: 6 }).items, 'tawaf').day).toBe(10);
  });

  test('returns to the first Makkah day when its own is cut', () => {
    expect(getItem(changeTrip(postponed, { meccaNights: 2 }).items, 'tawaf').day).toBe(5);
  });
});

test.each([
  ['visit-arafat', null],
  ['tawaf', 5],
])('rebuildItems takes %s, synced onto a day past the end, to day %p', (itemId, expectedDay) => {
  const syncedItems = items.map((item) =>
    item.id === itemId ? { ...item, day: 14, origin: 'edited', timeEdited: true } : item,
  );
  expect(getItem(rebuildItems(trip, trip, syncedItems), itemId).day).toBe(expectedDay);
});
