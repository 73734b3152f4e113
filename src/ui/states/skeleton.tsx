import { useEffect, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useCommon } from '@/platform/i18n';
import { useVisible } from '@/platform/visibility';
import { makeStyles } from '../theme/theme';
import { radius, space, entrance } from '../theme/tokens';

const APPEARANCE_DELAY_MS = 250;

interface SkeletonProps {
  rows?: number;
  height?: number;
}

function PulsingRows({ rows, height }: Required<SkeletonProps>): ReactNode {
  const styles = useStyles();
  const visible = useVisible();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (!visible) return;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        delay: 300,
        duration: 600,
        useNativeDriver: entrance.useNativeDriver,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, visible]);

  return (
    <Animated.View style={[styles.rows, { opacity }]}>
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={[styles.row, { height }]}>
          <View style={styles.well} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

/** Placeholder rows. They appear after `APPEARANCE_DELAY_MS`, so a fast load does not flash. */
export function Skeleton({ rows = 3, height = 76 }: SkeletonProps): ReactNode {
  const t = useCommon();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setHasDelayElapsed(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={{ height: rows * height + (rows - 1) * space.md }}
    >
      {hasDelayElapsed && <PulsingRows rows={rows} height={height} />}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  rows: { gap: space.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  well: { width: 40, height: 40, borderRadius: radius.md, backgroundColor: color.inset },
  lines: { flex: 1, gap: space.sm },
  line: { height: 12, width: '75%', borderRadius: radius.sm, backgroundColor: color.inset },
  short: { width: '45%' },
}));
