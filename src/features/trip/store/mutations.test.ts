import { createPlan } from '../../../../test/support/saved-plan';
import { deleteTrip, saveItems, savePlan, undoLastEdit } from './mutations';
import { getChildStores, tripStore } from './stores';

function saveNewPlan() {
  const plan = createPlan();
  savePlan(plan.trip, plan.items);
  const trip = tripStore.getState().records[plan.trip.id];
  const itemStore = getChildStores(trip.id).items;
  itemStore.setState({ unsent: {} });
  const saveNote = (itemId, note) => {
    const items = Object.values(itemStore.getState().records);
    saveItems(
      trip,
      items.map((item) => (item.id === itemId ? { ...item, note } : item)),
    );
  };
  return { trip, itemStore, saveNote };
}

test('an edit marks only the changed item as unsent', () => {
  const { itemStore, saveNote } = saveNewPlan();
  saveNote('tawaf', 'Gate 1');
  expect(Object.keys(itemStore.getState().unsent)).toEqual(['tawaf']);
});

test('undo reverts one edit at a time, newest first', () => {
  const { trip, itemStore, saveNote } = saveNewPlan();
  saveNote('tawaf', 'Gate 1');
  saveNote('tawaf', 'Gate 2');
  undoLastEdit(trip.id);
  expect(itemStore.getState().records.tawaf.note).toBe('Gate 1');
});

test("undo keeps another device's later change to another item", () => {
  const { trip, itemStore, saveNote } = saveNewPlan();
  saveNote('tawaf', 'Gate 1');
  itemStore.setState(({ records }) => ({
    records: { ...records, sai: { ...records.sai, note: 'Remote' } },
  }));
  undoLastEdit(trip.id);
  expect(itemStore.getState().records.sai.note).toBe('Remote');
});

test('deleting a trip removes its items from the device', () => {
  const { trip, itemStore } = saveNewPlan();
  deleteTrip(trip.id);
  expect(itemStore.getState().records).toEqual({});
});
