import { shallow } from 'zustand/shallow';

export interface Identified {
  id: string;
}

/** Marks a record whose local state the server has not acknowledged. */
export interface UnsentMark {
  /** Fields updated locally since the last acknowledgement. */
  changedFields: string[];
  /** The record was created or removed locally, so `changedFields` does not describe the change. */
  isReplaced: boolean;
  /** The security rules rejected it. It is skipped until it is edited or retried. */
  isRejected: boolean;
}

/** The device's replica of one Firestore collection. */
export interface Collection<Entity> {
  records: Record<string, Entity>;
  /** An id that is here and not in `records` is an unsent removal. */
  unsent: Record<string, UnsentMark>;
  /** The newest `updatedAt` received from the server, in epoch milliseconds. */
  cursor: number;
}

/** New values by id. `undefined` removes the record. */
export type Patch<Entity> = Map<string, Entity | undefined>;

/** Chooses the value of a record that has an unsent mark and also arrived from the server. */
export type ConflictResolver<Entity> = (conflict: {
  local: Entity | undefined;
  remote: Entity | undefined;
  mark: UnsentMark;
}) => Entity | undefined;

export const EMPTY_COLLECTION: Collection<never> = { records: {}, unsent: {}, cursor: 0 };

function listChangedFields<Entity extends object>(before: Entity, after: Entity): string[] {
  const fields = Object.keys({ ...before, ...after }) as (keyof Entity & string)[];
  return fields.filter((field) => !shallow(before[field], after[field]));
}

function areEqual<Entity extends object>(first?: Entity, second?: Entity): boolean {
  if (first === second) return true;
  return Boolean(first && second && listChangedFields(first, second).length === 0);
}

function setRecord<Entity>(records: Record<string, Entity>, id: string, record?: Entity): void {
  if (record) records[id] = record;
  else delete records[id];
}

/** Returns the smallest patch that turns `records` into `nextRecords`. */
export function diffRecords<Entity extends Identified>(
  records: Record<string, Entity>,
  nextRecords: readonly Entity[],
): Patch<Entity> {
  const patch: Patch<Entity> = new Map(Object.keys(records).map((id) => [id, undefined]));
  for (const record of nextRecords) {
    if (areEqual(records[record.id], record)) patch.delete(record.id);
    else patch.set(record.id, record);
  }
  return patch;
}

/** Returns the patch that restores `records` after `patch` has been applied to them. */
export function invertPatch<Entity>(
  records: Record<string, Entity>,
  patch: Patch<Entity>,
): Patch<Entity> {
  return new Map([...patch.keys()].map((id) => [id, records[id]]));
}

/** Applies a local edit and marks each affected record as unsent. */
export function applyLocalPatch<Entity extends Identified>(
  collection: Collection<Entity>,
  patch: Patch<Entity>,
): Collection<Entity> {
  const records = { ...collection.records };
  const unsent = { ...collection.unsent };
  for (const [id, next] of patch) {
    const previous = records[id];
    if (areEqual(previous, next)) continue;
    const updatedFields = previous && next ? listChangedFields(previous, next) : [];
    unsent[id] = {
      changedFields: [...new Set([...(unsent[id]?.changedFields ?? []), ...updatedFields])],
      isReplaced: Boolean(unsent[id]?.isReplaced) || !previous || !next,
      isRejected: false,
    };
    setRecord(records, id, next);
  }
  return { ...collection, records, unsent };
}

/** Applies the server's values. A record that ends up equal to the server's loses its mark. */
export function applyRemotePatch<Entity extends Identified>(
  collection: Collection<Entity>,
  patch: Patch<Entity>,
  resolveConflict: ConflictResolver<Entity>,
): Collection<Entity> {
  const records = { ...collection.records };
  const unsent = { ...collection.unsent };
  let hasChangedRecords = false;
  for (const [id, remote] of patch) {
    const local = records[id];
    const mark = unsent[id];
    const resolved = mark ? resolveConflict({ local, remote, mark }) : remote;
    if (areEqual(resolved, remote)) delete unsent[id];
    if (areEqual(resolved, local)) continue;
    setRecord(records, id, resolved);
    hasChangedRecords = true;
  }
  // Most snapshots echo this device's own writes. A stable `records` avoids a re-render.
  return { ...collection, unsent, records: hasChangedRecords ? records : collection.records };
}

/** Records the server's answer to `sentPatch`. A record edited meanwhile stays pending. */
export function applyWriteResult<Entity extends Identified>(
  collection: Collection<Entity>,
  sentPatch: Patch<Entity>,
  result: 'accepted' | 'rejected',
): Collection<Entity> {
  const unsent = { ...collection.unsent };
  for (const [id, sentRecord] of sentPatch) {
    const mark = unsent[id];
    if (!mark || !areEqual(collection.records[id], sentRecord)) continue;
    if (result === 'accepted') delete unsent[id];
    else unsent[id] = { ...mark, isRejected: true };
  }
  return { ...collection, unsent };
}

export function clearRejections<Entity>(collection: Collection<Entity>): Collection<Entity> {
  const marks = Object.entries(collection.unsent).map(([id, mark]) => [
    id,
    { ...mark, isRejected: false },
  ]);
  return { ...collection, unsent: Object.fromEntries(marks) };
}

export function listPendingIds({ unsent }: Collection<unknown>): string[] {
  return Object.keys(unsent).filter((id) => !unsent[id]?.isRejected);
}

export function listRejectedIds({ unsent }: Collection<unknown>): string[] {
  return Object.keys(unsent).filter((id) => unsent[id]?.isRejected);
}

export function hasUnsentRecords({ unsent }: Collection<unknown>): boolean {
  return Object.keys(unsent).length > 0;
}
