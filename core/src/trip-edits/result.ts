import type { ItineraryItem } from '../trip';

/** Why an edit was rejected. A clash is never an error: the plan view shows it as a warning. */
export type EditError =
  | 'itemNotFound'
  | 'invalidFields'
  | 'outsideTrip'
  | 'riteOrder'
  | 'riteRequired'
  | 'timeRequired'
  | 'fixedDay'
  | 'fixedTimes'
  | 'noTimeForUmrah';

/** `items` is the whole list. An item that the edit did not change keeps its object identity. */
export type EditResult = { ok: true; items: ItineraryItem[] } | { ok: false; error: EditError };

export function acceptEdit(items: ItineraryItem[]): EditResult {
  return { ok: true, items };
}

export function rejectEdit(error: EditError): EditResult {
  return { ok: false, error };
}
