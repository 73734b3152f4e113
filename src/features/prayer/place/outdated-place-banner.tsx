import type { Place } from '@marhala/core/prayer';
import { MINUTE_MS, SAUDI_ZONE } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { isDeviceTimeZone } from '@/platform/time-zone';
import { useNow } from '@/platform/visibility';
import { Banner } from '@/ui';
import { useStrings } from '../strings';
import { useLocationStatus } from './locate';
import { pickPlace } from './place-picker';
import { usePlaceStore } from './place-store';

interface OutdatedPlaceBannerProps {
  place: Place;
  /** Hides a failed location check unless the device's time zone also differs from `place`. */
  requiresTimeZoneChange?: boolean;
}

/** Warns that the user may have travelled away from `place`. */
export function OutdatedPlaceBanner({
  place,
  requiresTimeZoneChange,
}: OutdatedPlaceBannerProps): ReactNode {
  const t = useStrings();
  const now = useNow(MINUTE_MS);
  const isManual = usePlaceStore((state) => state.isManual);
  const lastResult = useLocationStatus((status) => status.lastResult);
  const hasTimeZoneChanged = !isDeviceTimeZone(place.timeZone, now);
  if (requiresTimeZoneChange && !hasTimeZoneChanged) return null;

  const hasLocationFailed = lastResult === 'denied' || lastResult === 'unavailable';
  const hasArrivedInSaudi = hasTimeZoneChanged && isDeviceTimeZone(SAUDI_ZONE, now);
  const isOutdated = isManual ? hasArrivedInSaudi : hasLocationFailed;
  if (!isOutdated) return null;
  return (
    <Banner
      tone="warning"
      icon="map-marker-off-outline"
      message={t(isManual ? 'place.saudiTime' : 'place.stale', { place: place.name })}
      action={{ label: t('place.change'), onPress: pickPlace }}
    />
  );
}
