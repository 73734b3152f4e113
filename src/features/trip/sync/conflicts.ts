import type { ChecklistEntry, SavedItem, SavedTrip } from '../store/stores';
import type { ConflictResolver } from './collection';

/** A trip's fields constrain each other, so the last device to sync wins whole. Deletion is final. */
export const resolveTripConflict: ConflictResolver<SavedTrip> = ({ local, remote }) =>
  remote ? local : undefined;

export const resolveChecklistConflict: ConflictResolver<ChecklistEntry> = ({ local }) => local;

function isUserEdited(item: SavedItem | undefined): boolean {
  return item?.origin === 'edited' || (item?.origin === 'generated' && item.done);
}

/** Merges by field, and never lets a regenerated suggestion overwrite a user's edit. */
export const resolveItemConflict: ConflictResolver<SavedItem> = ({ local, remote, mark }) => {
  // `origin` and `done` also change when the user undoes an edit or a tick.
  const isLocalUserEdit =
    isUserEdited(local) || mark.changedFields.some((field) => ['origin', 'done'].includes(field));
  const isRegenerated = mark.isReplaced || mark.changedFields.includes('plannedAt');
  if (!isLocalUserEdit && isUserEdited(remote)) return remote;
  if (isRegenerated || !local || !remote) return local;
  const localChanges = Object.entries(local).filter(([field]) =>
    mark.changedFields.includes(field),
  );
  return { ...remote, ...Object.fromEntries(localChanges) };
};
