import { onClear, readText, writeText, type Owner } from './device';

/** What the server last said, and when. */
export interface Snapshot<Data> {
  data: Data;
  savedAt: number;
}

const VERSION = 1;
const recent = new Map<string, Snapshot<unknown>>();
onClear('account', () => recent.clear());

function snapshotKey(owner: Owner, name: string): string {
  return `${owner}/snapshot/${VERSION}/${name}`;
}

/** Without an owner the snapshot stays in memory and never reaches the disk. */
export function saveSnapshot(name: string, snapshot: Snapshot<unknown>, owner?: Owner): void {
  recent.set(name, snapshot);
  if (owner) writeText(snapshotKey(owner, name), JSON.stringify(snapshot));
}

export function recallSnapshot<Data>(name: string): Snapshot<Data> | undefined {
  return recent.get(name) as Snapshot<Data> | undefined;
}

export function readSnapshot<Data>(name: string, owner: Owner): Promise<Snapshot<Data> | null> {
  return (
    readText(snapshotKey(owner, name))
      .then((text) => JSON.parse(text ?? 'null') as Snapshot<Data> | null)
      // A damaged copy counts as none: the server still has the original.
      .catch(() => null)
  );
}
