import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, IconWell, makeStyles, space, Text, useIsLargeText, type IconName } from '@/ui';
import { useStrings } from '../strings';

// One cap for both variants keeps a prayer's time larger than sunrise's.
const MAX_CLOCK_FONT_SCALE = 1.7;

interface TimeRowProps {
  testID: string;
  icon: IconName;
  title: string;
  detail?: string;
  clock: string;
  /** False for imsak, sunrise and the last third of the night, which are drawn less prominently. */
  isPrayer: boolean;
  marker?: 'current' | 'next';
}

export const TimeRow = memo(function TimeRow({
  testID,
  icon,
  title,
  detail,
  clock,
  isPrayer,
  marker,
}: TimeRowProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const markerLabel = marker && t(`day.${marker}`);
  const defaultColor = isPrayer ? 'text' : 'muted';
  const color = marker === 'current' ? 'accent' : defaultColor;
  return (
    <View
      accessible
      testID={testID}
      role="group"
      aria-label={[title, clock, markerLabel, detail].filter(Boolean).join(', ')}
      style={[styles.row, marker === 'current' && styles.currentRow]}
    >
      {!isLargeText && <IconWell icon={icon} tone={isPrayer ? 'accent' : 'muted'} />}
      <View style={styles.labels}>
        <Text variant={isPrayer ? 'heading' : 'body'} color={color} style={styles.title}>
          {title}
        </Text>
        {markerLabel ? (
          <Badge label={markerLabel} tone={marker === 'next' ? 'gold' : 'solid'} />
        ) : null}
        {detail ? (
          <Text variant="detail" color="muted" style={styles.detail}>
            {detail}
          </Text>
        ) : null}
      </View>
      <Text
        variant={isPrayer ? 'title' : 'heading'}
        color={color}
        tabular
        maxFontSizeMultiplier={MAX_CLOCK_FONT_SCALE}
      >
        {clock}
      </Text>
    </View>
  );
});

const useStyles = makeStyles(({ tint }) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  currentRow: { backgroundColor: tint.accent },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  title: { maxWidth: '100%' },
  detail: { width: '100%' },
}));
