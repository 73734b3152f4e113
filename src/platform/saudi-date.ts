import { getSaudiDate, HOUR_MS, type IsoDate } from '@marhala/core/time';
import { useNow } from './visibility';

/** The current date in Saudi Arabia, regardless of the device's time zone. */
export function useSaudiDate(): IsoDate {
  return getSaudiDate(useNow(HOUR_MS));
}
