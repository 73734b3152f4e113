import { createStore } from 'zustand';
import { BackendError, watchQuery, writeDocs } from '@/platform/backend';
import { applyLocalPatch, EMPTY_COLLECTION, listPendingIds, listRejectedIds } from './collection';
import { startCollectionSync } from './collection-sync';

jest.mock('@/platform/backend', () => ({
  ...jest.requireActual('@/platform/backend/backend-error'),
  watchQuery: jest.fn(() => () => {}),
  writeDocs: jest.fn(),
}));

function startSync(initialState = EMPTY_COLLECTION) {
  const store = createStore(() => initialState);
  const stopSync = startCollectionSync({
    store,
    path: 'notes',
    resolveConflict: ({ local }) => local,
  });
  const [query, watcher] = watchQuery.mock.lastCall;
  const saveRecords = (...records) =>
    store.setState((collection) =>
      applyLocalPatch(collection, new Map(records.map((record) => [record.id, record]))),
    );
  return { store, query, watcher, saveRecords, stopSync };
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers();
  watchQuery.mockClear();
  writeDocs.mockReset().mockResolvedValue();
});
afterEach(() => jest.useRealTimers());

test('nothing is written before the first server snapshot', async () => {
  startSync().saveRecords({ id: 'a' });
  await flushPromises();
  expect(writeDocs).not.toHaveBeenCalled();
});

test('an acknowledged record is not written again', async () => {
  const { watcher, saveRecords } = startSync();
  saveRecords({ id: 'a' });
  watcher.onData([]);
  await flushPromises();
  watcher.onData([{ id: 'a', updatedAt: 1 }]);
  await flushPromises();
  expect(writeDocs).toHaveBeenCalledTimes(1);
});

test('a record whose acknowledgement was lost is not written again', async () => {
  const { store, watcher, saveRecords } = startSync();
  saveRecords({ id: 'a', text: 'Gate 25' });
  watcher.onData([{ id: 'a', text: 'Gate 25', updatedAt: 1 }]);
  await flushPromises();
  expect(writeDocs).not.toHaveBeenCalled();
  expect(store.getState().unsent).toEqual({});
});

test('an edit made while a write is in flight is written next', async () => {
  const { watcher, saveRecords } = startSync();
  watcher.onData([]);
  saveRecords({ id: 'a', text: 'first' });
  saveRecords({ id: 'a', text: 'second' });
  await flushPromises();
  expect(writeDocs.mock.calls.map(([[write]]) => write.set.text)).toEqual(['first', 'second']);
});

test('a rejected record does not block the rest of its batch', async () => {
  writeDocs.mockImplementation(async (writes) => {
    if (writes.some(({ path }) => path === 'notes/c')) throw new BackendError('denied');
  });
  const { store, watcher, saveRecords } = startSync();
  saveRecords(...['a', 'b', 'c', 'd', 'e'].map((id) => ({ id })));
  watcher.onData([]);
  await flushPromises();
  expect(listRejectedIds(store.getState())).toEqual(['c']);
  expect(listPendingIds(store.getState())).toEqual([]);
});

test('a failed write is retried with exponential backoff', async () => {
  const startTime = Date.now();
  const attemptTimes = [];
  writeDocs.mockImplementation(async () => {
    attemptTimes.push(Date.now() - startTime);
    throw new BackendError('unreachable');
  });
  const { watcher, saveRecords } = startSync();
  watcher.onData([]);
  saveRecords({ id: 'a' });
  await jest.advanceTimersByTimeAsync(15_000);
  expect(attemptTimes).toEqual([0, 2_000, 6_000, 14_000]);
});

test('an expired session leaves records pending, not rejected', async () => {
  const { store, watcher, saveRecords } = startSync();
  saveRecords({ id: 'a' });
  watcher.onError(new BackendError('denied'));
  await jest.advanceTimersByTimeAsync(2_000);
  expect(listPendingIds(store.getState())).toEqual(['a']);
});

test('a listener that fails is restarted', async () => {
  startSync().watcher.onError(new BackendError('unreachable'));
  await jest.advanceTimersByTimeAsync(2_000);
  expect(watchQuery).toHaveBeenCalledTimes(2);
});

test('a tombstone from the server removes the record', () => {
  const { store, watcher } = startSync({ ...EMPTY_COLLECTION, records: { a: { id: 'a' } } });
  watcher.onData([{ id: 'a', removed: true, updatedAt: 1 }]);
  expect(store.getState().records).toEqual({});
});

test('the listener resumes one minute before the saved cursor', () => {
  const { query } = startSync({ ...EMPTY_COLLECTION, cursor: Date.parse('2027-03-01T10:00Z') });
  expect(query.where).toEqual([['updatedAt', '>', new Date('2027-03-01T09:59Z')]]);
});

test('nothing is written after the sync has stopped', async () => {
  const { watcher, saveRecords, stopSync } = startSync();
  watcher.onData([]);
  stopSync();
  saveRecords({ id: 'a' });
  await flushPromises();
  expect(writeDocs).not.toHaveBeenCalled();
});
