import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { onClear, stateKey, withSavedState, writeText, type Owner } from './device';

/** Turns one format version into the next. */
type Migration = (state: Record<string, unknown>) => Record<string, unknown>;

interface SavedStoreOptions<State> {
  name: string;
  owner: Owner;
  initial: State;
  /** The first takes version 1 to 2, and so on. The current version is their count plus one. */
  migrations?: Migration[];
}

function upgrade(text: string, migrations: Migration[]): Record<string, unknown> {
  const { version, state } = JSON.parse(text);
  const known = Number.isInteger(version) && version >= 1 && version <= migrations.length + 1;
  if (!known || typeof state !== 'object' || !state) throw new Error('Unknown format');
  return migrations.slice(version - 1).reduce((older, migrate) => migrate(older), state);
}

/** A zustand store of plain data, saved on every change. */
export function createSavedStore<State extends object>({
  name,
  owner,
  initial,
  migrations = [],
}: SavedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const key = stateKey(owner, name);
  const version = migrations.length + 1;
  const store = create<State>(() => initial);

  withSavedState(key, (text) => {
    if (text) {
      try {
        store.setState(upgrade(text, migrations) as Partial<State>);
      } catch {
        // Kept aside, where the next save cannot overwrite it.
        writeText(`${owner}/unreadable/${name}/${Date.now()}`, text);
      }
    }
    store.subscribe((state) => writeText(key, JSON.stringify({ version, state })));
  });
  onClear(owner, () => store.setState(initial, true));
  return store;
}
