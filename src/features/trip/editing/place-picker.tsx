import type { CataloguePlace } from '@marhala/core/planner';
import type { PlaceId, TripDetails } from '@marhala/core/trip';
import { getPlaceName } from '@marhala/core/trip-summary';
import { getEffortText } from '@marhala/core/trip-text';
import { useState, type ReactNode } from 'react';
import { useFormat, useLanguage } from '@/platform/i18n';
import { Button, GroupedList, ListRow, Sheet } from '@/ui';
import { getPlaceIcon } from '../icons';
import { useStrings } from '../strings';
import { PlaceDetails } from './place-details';

interface PlaceOption {
  place: CataloguePlace;
  plannedDays?: number[];
}

interface PlacePickerProps {
  trip: TripDetails;
  options: PlaceOption[];
  confirmLabel: string;
  onSelect(placeId: PlaceId): void;
}

/** A list of places. Each opens its details, where the user confirms it. */
export function PlacePicker({
  trip,
  options,
  confirmLabel,
  onSelect,
}: PlacePickerProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const [openPlaceId, setOpenPlaceId] = useState<PlaceId | null>(null);

  function formatDetail({ place, plannedDays = [] }: PlaceOption): string {
    if (plannedDays.length > 0 && !place.repeatable) {
      return t('place.planned', { days: plannedDays.join(', ') });
    }
    return `${format.duration(place.minutes)} · ${getEffortText(place.effort, language)}`;
  }

  return (
    <>
      <GroupedList>
        {options.map((option) => (
          <ListRow
            key={option.place.id}
            icon={getPlaceIcon(option.place)}
            title={getPlaceName(option.place.id, language)}
            detail={formatDetail(option)}
            onPress={() => setOpenPlaceId(option.place.id)}
          />
        ))}
      </GroupedList>
      {openPlaceId && (
        <Sheet
          title={getPlaceName(openPlaceId, language)}
          onClose={() => setOpenPlaceId(null)}
          footer={<Button label={confirmLabel} onPress={() => onSelect(openPlaceId)} />}
        >
          <PlaceDetails placeId={openPlaceId} trip={trip} />
        </Sheet>
      )}
    </>
  );
}
