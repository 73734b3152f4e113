import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Path, RadialGradient, Stop, Svg } from 'react-native-svg';
import { art } from '../theme/palettes';
import { starPath } from './star-path';

const CELL = 56;
const CELLS = 5;
const SIDE = CELL * CELLS;

const LATTICE = Array.from({ length: CELLS * CELLS }, (_, index) => {
  const x = ((index % CELLS) + 1) * CELL;
  const y = Math.floor(index / CELLS) * CELL;
  return starPath(x, y, 24) + starPath(x, y, 14) + starPath(x - CELL / 2, y + CELL / 2, 10);
}).join('');

/** Eight-point stars that fade away from a hero's top corner. */
export const StarLattice = memo(function StarLattice(): ReactNode {
  const fade = useId();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={SIDE} height={SIDE}>
        <Defs>
          <RadialGradient
            id={fade}
            cx={SIDE}
            cy={0}
            r={SIDE - CELL / 2}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={art.goldLight} stopOpacity={0.2} />
            <Stop offset={1} stopColor={art.goldLight} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={LATTICE} fill="none" stroke={`url(#${fade})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, end: 0, pointerEvents: 'none' },
});
