import { createPlan } from '../../../test/support/saved-plan';
import { reconcileItems } from './use-plan';

const longPlan = createPlan({ id: 'trip', plannedAt: 1 });
const shortPlan = createPlan({ id: 'trip', plannedAt: 2, meccaNights: 2, medinaNights: 1 });

const listSlots = (items) => items.map(({ id, day, time }) => `${id} ${day} ${time}`).sort();

function reconcileWithEditFromLongPlan(itemId) {
  const editedItem = {
    ...longPlan.items.find(({ id }) => id === itemId),
    origin: 'edited',
    note: 'Mine',
  };
  const items = [...shortPlan.items.filter(({ id }) => id !== itemId), editedItem];
  return reconcileItems(shortPlan.trip, items).find(({ id }) => id === itemId);
}

test('consistent items are returned unchanged', () => {
  expect(reconcileItems(longPlan.trip, longPlan.items)).toBe(longPlan.items);
});

test('suggestions from another version of the trip are regenerated', () => {
  expect(listSlots(reconcileItems(shortPlan.trip, longPlan.items))).toEqual(
    listSlots(shortPlan.items),
  );
});

test('an edited visit past the last day becomes unscheduled', () => {
  expect(reconcileWithEditFromLongPlan('visit-arafat')).toMatchObject({ day: null, note: 'Mine' });
});

test('an edited rite past the last day returns to the first Makkah day', () => {
  expect(reconcileWithEditFromLongPlan('tawaf')).toMatchObject({ day: 2, note: 'Mine' });
});
