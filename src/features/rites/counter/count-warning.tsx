import { HOUR_MS } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { Banner } from '@/ui';
import { useCounterStrings } from './strings';

const MAX_PAUSE_MS = 3 * HOUR_MS;
const MIN_ROUND_DURATION_MS = 20_000;

/** Flags a count that is probably too high, which would end the rite a round early. */
export function CountWarning({
  roundTimes,
  now,
}: {
  roundTimes: number[];
  now: number;
}): ReactNode {
  const t = useCounterStrings();
  const format = useFormat();
  const lastTime = roundTimes.at(-1);
  const previousTime = roundTimes.at(-2);
  if (!lastTime) return null;
  if (now - lastTime > MAX_PAUSE_MS) {
    return <Banner tone="warning" message={t('oldCount', { ago: format.ago(lastTime, now) })} />;
  }
  if (previousTime && lastTime - previousTime < MIN_ROUND_DURATION_MS) {
    return <Banner tone="warning" message={t('doubleTap')} />;
  }
  return null;
}
