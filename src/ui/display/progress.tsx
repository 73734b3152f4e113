import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import type { Color } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { radius } from '../theme/tokens';

interface ProgressProps {
  /** From 0 to 1. */
  progress: number;
  color?: Color;
  track?: Color;
}

interface RingProps extends ProgressProps {
  size?: number;
  stroke?: number;
  children?: ReactNode;
}

const clamp = (progress: number): number => Math.min(1, Math.max(0, progress || 0));

export function Ring({
  progress,
  color = 'accent',
  track = 'inset',
  size = 116,
  stroke = 7,
  children,
}: RingProps): ReactNode {
  const theme = useTheme();
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - stroke / 2,
    strokeWidth: stroke,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={theme.color[track]} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={theme.color[color]}
              strokeLinecap="round"
              strokeDasharray={[length * clamp(progress), length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function ProgressBar({
  progress,
  color = 'accent',
  track = 'inset',
  label,
}: ProgressProps & { label: string }): ReactNode {
  const theme = useTheme();
  const percent = clamp(progress) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: theme.color[track] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: theme.color[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  bar: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
});
