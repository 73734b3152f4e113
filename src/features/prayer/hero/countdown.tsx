import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Text } from '@/ui';

/** Text inside the ring cannot grow further without overlapping it. */
export const RING_MAX_FONT_SCALE = 1.15;

function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${hours}:${minutes}:${seconds}`;
}

/** The only component that re-renders every second. */
export function Countdown({ endsAt }: { endsAt: number }): ReactNode {
  const format = useFormat();
  const remainingSeconds = Math.max(0, (endsAt - useNow(1000)) / 1000);
  return (
    <Text
      testID="countdown"
      role="timer"
      aria-label={format.duration(Math.ceil(remainingSeconds / 60))}
      variant="heading"
      color="onHero"
      tabular
      maxFontSizeMultiplier={RING_MAX_FONT_SCALE}
    >
      {formatCountdown(remainingSeconds)}
    </Text>
  );
}
