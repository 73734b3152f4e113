import type { Place } from '@marhala/core/prayer';
import type { IsoDate } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { Column, IconWell, Row, Text } from '@/ui';
import { useSourceLabel } from '../labels';
import { usePlaceStore } from '../place/place-store';

interface PlaceHeadingProps {
  place: Place;
  date: IsoDate;
  trailing: ReactNode;
}

export function PlaceHeading({ place, date, trailing }: PlaceHeadingProps): ReactNode {
  const sourceLabel = useSourceLabel(place, date);
  const isDeviceLocation = usePlaceStore((state) => state.place === place && !state.isManual);
  return (
    <Row gap="sm">
      <IconWell icon={isDeviceLocation ? 'crosshairs-gps' : 'map-marker'} tone="glass" size={36} />
      <Column gap={0} grow testID="prayer-place">
        <Text variant="bodyStrong" color="onHero">
          {place.name}
        </Text>
        <Text variant="caption" color="onHeroSoft">
          {sourceLabel}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
