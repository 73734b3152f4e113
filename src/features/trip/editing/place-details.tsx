import { getPlace, getTravelFromHotel } from '@marhala/core/planner';
import type { PlaceId, TripDetails } from '@marhala/core/trip';
import { getEffortText, getPlaceText, getTravelText } from '@marhala/core/trip-text';
import type { ReactNode } from 'react';
import { useFormat, useLanguage } from '@/platform/i18n';
import { openDirections } from '@/platform/maps';
import { Button, GroupedList, ListRow, Text, toast } from '@/ui';
import { useStrings } from '../strings';

export function PlaceDetails({
  placeId,
  trip,
}: {
  placeId: PlaceId;
  trip: TripDetails;
}): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const place = getPlace(placeId);
  const { description, advice, hours } = getPlaceText(placeId, language);
  const travel = getTravelFromHotel(place, trip.limitedWalking ?? false);

  function showDirections(): void {
    openDirections(place.mapQuery).catch(() => toast(t('place.noMapsApp'), { tone: 'danger' }));
  }

  return (
    <>
      <Text>{description}</Text>
      <GroupedList>
        <ListRow
          icon="lightbulb-on-outline"
          tone="gold"
          title={t('place.advice')}
          detail={advice}
        />
        <ListRow icon="clock-outline" tone="info" title={t('place.hours')} detail={hours} />
        <ListRow
          icon="shoe-print"
          tone="violet"
          title={t('place.effort')}
          detail={`${getEffortText(place.effort, language)} · ${format.duration(place.minutes)}`}
        />
        {travel.minutes > 0 && (
          <ListRow
            icon={travel.mode}
            title={t('place.fromHotel')}
            detail={getTravelText(travel, language)}
          />
        )}
      </GroupedList>
      <Button
        variant="tonal"
        icon="directions"
        label={t('place.directions')}
        onPress={showDirections}
      />
    </>
  );
}
