import { applyLocalPatch, applyRemotePatch, EMPTY_COLLECTION } from './collection';
import { resolveItemConflict, resolveTripConflict } from './conflicts';

const SUGGESTION = {
  id: 'uhud',
  origin: 'generated',
  plannedAt: 1,
  day: 2,
  time: '07:30',
  note: '',
};
const WITH_NOTE = { ...SUGGESTION, origin: 'edited', note: 'Bring water' };

/** Starts from `synced`, applies `localVersions` offline, then receives `remote`. */
function mergeVersions(
  { synced = SUGGESTION, localVersions, remote },
  resolveConflict = resolveItemConflict,
) {
  const { id } = synced;
  const collection = localVersions.reduce(
    (current, version) => applyLocalPatch(current, new Map([[id, version]])),
    { ...EMPTY_COLLECTION, records: { [id]: synced } },
  );
  return applyRemotePatch(collection, new Map([[id, remote]]), resolveConflict).records[id];
}

test('edits to different fields of one item are both kept', () => {
  const localVersions = [{ ...SUGGESTION, origin: 'edited', time: '09:00' }];
  expect(mergeVersions({ localVersions, remote: WITH_NOTE })).toEqual({
    ...WITH_NOTE,
    time: '09:00',
  });
});

test('the last device to sync wins a field that both changed', () => {
  const localVersions = [{ ...WITH_NOTE, note: 'Bring a hat' }];
  expect(mergeVersions({ localVersions, remote: WITH_NOTE }).note).toBe('Bring a hat');
});

test("a regenerated suggestion does not overwrite another device's edit", () => {
  const localVersions = [{ ...SUGGESTION, plannedAt: 2, day: 3 }];
  expect(mergeVersions({ localVersions, remote: WITH_NOTE })).toEqual(WITH_NOTE);
});

test("dropping a suggestion does not remove another device's edit", () => {
  expect(mergeVersions({ localVersions: [undefined], remote: WITH_NOTE })).toEqual(WITH_NOTE);
});

test("a regenerated suggestion does not clear another device's tick", () => {
  const localVersions = [{ ...SUGGESTION, plannedAt: 2 }];
  expect(mergeVersions({ localVersions, remote: { ...SUGGESTION, done: true } }).done).toBe(true);
});

test('an edit survives when another device dropped the suggestion', () => {
  expect(mergeVersions({ localVersions: [WITH_NOTE], remote: undefined })).toEqual(WITH_NOTE);
});

test('undoing a synced edit wins over the copy on the server', () => {
  expect(
    mergeVersions({ synced: WITH_NOTE, localVersions: [SUGGESTION], remote: WITH_NOTE }),
  ).toEqual(SUGGESTION);
});

test('undoing a synced addition removes the item', () => {
  const added = { id: 'dinner', origin: 'added' };
  expect(
    mergeVersions({ synced: added, localVersions: [undefined], remote: added }),
  ).toBeUndefined();
});

test('a trip deleted on another device stays deleted', () => {
  const trip = { id: 'trip', pace: 'standard' };
  const versions = {
    synced: trip,
    localVersions: [{ ...trip, pace: 'relaxed' }],
    remote: undefined,
  };
  expect(mergeVersions(versions, resolveTripConflict)).toBeUndefined();
});
