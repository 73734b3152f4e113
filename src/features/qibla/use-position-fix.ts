import type { Place } from '@marhala/core/prayer';
import { needsPositionFix, type PositionFix } from '@marhala/core/qibla';
import { useEffect, useState } from 'react';
import { deviceLocation } from '@/platform/location';
import { useVisible } from '@/platform/visibility';

/** Tracks the exact position while the screen is visible and `place` is near Makkah. Never prompts. */
export function usePositionFix(place: Place): PositionFix | undefined {
  const isVisible = useVisible();
  const [fix, setFix] = useState<PositionFix>();

  useEffect(() => {
    if (!isVisible || !needsPositionFix(place)) return;
    const pendingUnsubscribe = deviceLocation
      .hasPermission()
      .then((isGranted) => (isGranted ? deviceLocation.watchPositionFix(setFix) : undefined))
      // With location services off there is no fix, which `resolveQibla` handles.
      .catch(() => setFix(undefined));
    return () => {
      void pendingUnsubscribe.then((unsubscribe) => unsubscribe?.());
      // The user may be on the other side of the Kaaba when the screen is next visible.
      setFix(undefined);
    };
  }, [isVisible, place]);

  return fix;
}
