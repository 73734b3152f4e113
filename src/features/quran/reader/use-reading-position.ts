import type { AyahReference } from '@marhala/core/quran';
import { router, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { saveLastRead } from '../quran-store';

interface ReadingPosition {
  ayah: number;
  /** Increases each time the list has to move to `ayah`, as opposed to having scrolled there. */
  jumpCount: number;
  jumpToAyah(ayah: number): void;
  setVisibleAyah(ayah: number): void;
}

const ROUTE_UPDATE_DELAY_MS = 200;

/**
 * Tracks the ayah at the top of the reader, starting from `routeReference`. It is saved as the
 * last-read position, and written back to the route so that restoring the route keeps it.
 */
export function useReadingPosition(routeReference: AyahReference): ReadingPosition {
  const { surah, ayah: routeAyah } = routeReference;
  const isFocused = useIsFocused();
  const [ayah, setVisibleAyah] = useState(routeAyah);
  const [jumpCount, setJumpCount] = useState(0);
  const expectedRouteAyah = useRef(routeAyah);

  const jumpToAyah = useCallback((targetAyah: number) => {
    setVisibleAyah(targetAyah);
    setJumpCount((count) => count + 1);
  }, []);

  // A route change that this hook did not make is an incoming link to the same surah.
  useEffect(() => {
    if (routeAyah !== expectedRouteAyah.current) {
      expectedRouteAyah.current = routeAyah;
      jumpToAyah(routeAyah);
    }
  }, [routeAyah, jumpToAyah]);

  useEffect(() => {
    if (isFocused) saveLastRead({ surah, ayah });
  }, [isFocused, surah, ayah]);

  // Debounced, because a route change re-renders every navigator.
  useEffect(() => {
    if (!isFocused || ayah === expectedRouteAyah.current) return;
    const timer = setTimeout(() => {
      expectedRouteAyah.current = ayah;
      router.setParams({ ayah: String(ayah) });
    }, ROUTE_UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused, ayah]);

  return { ayah, jumpCount, jumpToAyah, setVisibleAyah };
}
