import { useEffect, useState } from 'react';
import { useVisible } from '../visibility';
import { watchHeading } from './sensor';
import type { Heading } from './types';

export type { Heading } from './types';

/** A sensor that has sent no reading by this time is reported as missing until it sends one. */
const FIRST_READING_TIMEOUT_MS = 2_000;

/**
 * Returns the compass heading, `undefined` before the first reading, or `null` without a compass.
 * The sensor runs only while the calling screen is visible.
 */
export function useHeading(): Heading | null | undefined {
  const isVisible = useVisible();
  const [heading, setHeading] = useState<Heading | null>();

  useEffect(() => {
    if (!isVisible) return;
    const pendingSubscription = watchHeading(setHeading).catch(() => setHeading(null));
    const timer = setTimeout(
      () => setHeading((current) => current ?? null),
      FIRST_READING_TIMEOUT_MS,
    );
    return () => {
      clearTimeout(timer);
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  }, [isVisible]);

  return heading;
}
