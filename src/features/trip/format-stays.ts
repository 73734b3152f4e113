import type { Language } from '@marhala/core/account';
import { resolveTrip, type TripDetails } from '@marhala/core/trip';
import { commonIn } from '@/platform/i18n';
import { getStrings } from './strings';

/** One text for each stay, in travel order, such as `Madinah 4 nights`. */
export function formatStays(trip: TripDetails, language: Language): string[] {
  const t = getStrings(language);
  const common = commonIn(language);
  return resolveTrip(trip).stays.map(
    ({ city, nights }) => `${common(`city.${city}`)} ${t('nights', { count: nights })}`,
  );
}
