const STORAGE_KEY = 'device/state/counter';

/** Simulates an app launch: fresh modules over an AsyncStorage that holds `entries`. */
async function launchWithStorage(entries) {
  jest.resetModules();
  const asyncStorage = jest.requireMock('@react-native-async-storage/async-storage');
  await asyncStorage.multiSet(Object.entries(entries));
  const storage = jest.requireActual('.');
  await storage.loadDeviceState();
  const createCounter = (options) =>
    storage.createSavedStore({
      name: 'counter',
      owner: 'device',
      initial: { count: 0 },
      ...options,
    });
  return { asyncStorage, storage, createCounter };
}

const serialize = (version, state) => JSON.stringify({ version, state });

test('saves each change with its format version', async () => {
  const { asyncStorage, createCounter } = await launchWithStorage({});
  createCounter().setState({ count: 3 });
  expect(await asyncStorage.getItem(STORAGE_KEY)).toBe(serialize(1, { count: 3 }));
});

test('restores saved state before the first read', async () => {
  const { createCounter } = await launchWithStorage({ [STORAGE_KEY]: serialize(1, { count: 5 }) });
  expect(createCounter().getState()).toEqual({ count: 5 });
});

test('applies only the migrations after the saved version', async () => {
  const { createCounter } = await launchWithStorage({ [STORAGE_KEY]: serialize(2, { count: 5 }) });
  const migrations = [({ count }) => ({ count: -count }), ({ count }) => ({ count: count * 10 })];
  expect(createCounter({ migrations }).getState()).toEqual({ count: 50 });
});

test.each([
  ['malformed JSON', '{"version":1,"sta'],
  ['a newer format version', serialize(9, { count: 5 })],
])('keeps a backup of %s after a later save', async (_description, savedText) => {
  const { asyncStorage, createCounter } = await launchWithStorage({ [STORAGE_KEY]: savedText });
  createCounter().setState({ count: 1 });
  const backupKey = (await asyncStorage.getAllKeys()).find((key) => key.includes('/unreadable/'));
  expect(await asyncStorage.getItem(backupKey)).toBe(savedText);
});

test("clearing the account's data keeps the device's data", async () => {
  const { asyncStorage, storage } = await launchWithStorage({
    [STORAGE_KEY]: serialize(1, { count: 5 }),
    'account/state/counter': serialize(1, { count: 6 }),
  });
  await storage.clearDevice('account');
  expect(await asyncStorage.getAllKeys()).toEqual([STORAGE_KEY]);
});

test('notifies listeners when a write fails', async () => {
  const { asyncStorage, storage, createCounter } = await launchWithStorage({});
  const listener = jest.fn();
  storage.onSaveFailure(listener);
  asyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  createCounter().setState({ count: 1 });
  await new Promise((resolve) => setTimeout(resolve));
  expect(listener).toHaveBeenCalledTimes(1);
});
