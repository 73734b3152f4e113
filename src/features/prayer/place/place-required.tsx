import type { Place } from '@marhala/core/prayer';
import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { StateView } from '@/ui';
import { useStrings } from '../strings';
import { requestLocation, useLocationStatus } from './locate';
import { locateOrPickPlace, pickPlace } from './place-picker';
import { getPlace, usePlace } from './place-store';

/** The picker opens only if the screen is still focused when the request fails. */
function locateWhileFocused(): () => void {
  let isFocused = true;
  void requestLocation().then(() => {
    if (isFocused && !getPlace()) void pickPlace();
  });
  return () => {
    isFocused = false;
  };
}

export function MissingPlaceView(): ReactNode {
  const t = useStrings();
  const isLocating = useLocationStatus((status) => status.isLocating);
  useFocusEffect(locateWhileFocused);
  return (
    <StateView
      icon={isLocating ? 'crosshairs-gps' : 'map-marker-radius-outline'}
      title={t(isLocating ? 'place.locating' : 'place.missing')}
      message={`${t('place.reason')} ${t('place.privacy')}`}
      action={{ label: t('place.chooseCity'), onPress: pickPlace }}
      secondAction={
        isLocating ? undefined : { label: t('place.useLocation'), onPress: locateOrPickPlace }
      }
    />
  );
}

/** Renders `children` with the user's place. Without one, it asks for the location or a city. */
export function PlaceRequired({ children }: { children(place: Place): ReactNode }): ReactNode {
  const place = usePlace();
  return place ? children(place) : <MissingPlaceView />;
}
