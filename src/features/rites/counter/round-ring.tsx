import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from '@/ui';
import { ROUND_COUNT, ROUND_NUMBERS } from './rounds';

const RADIUS = 46;
const SEGMENT_RADIANS = (2 * Math.PI) / ROUND_COUNT;
const GAP_RADIANS = 0.2;

/** `radians` is measured anticlockwise from the top, which is the direction of Tawaf. */
function formatPoint(radians: number): string {
  return `${-RADIUS * Math.sin(radians)} ${-RADIUS * Math.cos(radians)}`;
}

function getSegmentPath(roundNumber: number): string {
  const start = formatPoint((roundNumber - 1) * SEGMENT_RADIANS + GAP_RADIANS / 2);
  const end = formatPoint(roundNumber * SEGMENT_RADIANS - GAP_RADIANS / 2);
  return `M${start}A${RADIUS} ${RADIUS} 0 0 0 ${end}`;
}

interface RoundRingProps {
  completedRounds: number;
  size: number;
  children: ReactNode;
}

/** A ring with one segment for each round, for use on a hero. */
export function RoundRing({ completedRounds, size, children }: RoundRingProps): ReactNode {
  const { color } = useTheme();
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          {ROUND_NUMBERS.map((roundNumber) => (
            <Path
              key={roundNumber}
              d={getSegmentPath(roundNumber)}
              fill="none"
              stroke={roundNumber <= completedRounds ? color.trim : color.heroGlass}
              strokeWidth={6}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
