import type { TripDetails } from '@marhala/core/trip';

export interface TripFieldProps {
  details: TripDetails;
  /** The text of the current validation problem, if it belongs to this group of fields. */
  error?: string;
  onChange(changes: Partial<TripDetails>): void;
}
