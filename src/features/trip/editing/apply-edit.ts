import type { EditResult } from '@marhala/core/trip-edits';
import { getEditErrorText } from '@marhala/core/trip-text';
import { haptics } from '@/platform/haptics';
import { commonIn, currentLanguage } from '@/platform/i18n';
import { dismissToast, toast } from '@/ui';
import { saveItems, undoLastEdit } from '../store/mutations';
import type { SavedTrip } from '../store/stores';
import { getStrings } from '../strings';

export function undoWithToast(tripId: string): void {
  haptics.light();
  undoLastEdit(tripId);
  toast(getStrings(currentLanguage())('result.undone'), { icon: 'undo-variant' });
}

export function showUndoToast(tripId: string, message: string): void {
  const label = commonIn(currentLanguage())('action.undo');
  toast(message, { action: { label, onPress: () => undoWithToast(tripId) } });
}

/** Saves a successful edit, or shows why it was refused. Returns `result.ok`. */
export function applyEdit(trip: SavedTrip, result: EditResult, successMessage?: string): boolean {
  if (!result.ok) {
    haptics.warning();
    toast(getEditErrorText(result.error, currentLanguage()), { tone: 'danger' });
    return false;
  }
  const hasChanges = saveItems(trip, result.items);
  haptics.light();
  // The Undo button of an earlier toast would now undo this edit instead.
  dismissToast();
  if (hasChanges && successMessage) showUndoToast(trip.id, successMessage);
  return true;
}
