import type { IsoDate } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size, space, Text, Touchable, type Color } from '@/ui';

/** `plain` is a selectable day of a calendar that shows no availability. */
export type DayState = 'plain' | 'free' | 'unavailable' | 'booked';

const TEXT_COLORS: Record<DayState, Color> = {
  plain: 'text',
  free: 'accent',
  unavailable: 'muted',
  booked: 'gold',
};

interface DayMarkerProps {
  dayOfMonth: number;
  state: DayState;
  selected?: boolean;
  /** The smaller size for a legend. */
  compact?: boolean;
}

export function DayMarker({ dayOfMonth, state, selected, compact }: DayMarkerProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.marker, compact && styles.compact, styles[state], selected && styles.selected]}
    >
      <Text
        variant={state === 'unavailable' ? 'body' : 'bodyStrong'}
        color={selected ? 'onAccent' : TEXT_COLORS[state]}
        maxFontSizeMultiplier={1.4}
        style={state === 'unavailable' && !selected && styles.strikethrough}
      >
        {dayOfMonth}
      </Text>
    </View>
  );
}

interface CalendarDayProps {
  date: IsoDate;
  label: string;
  state: DayState;
  selected: boolean;
  disabled: boolean;
  onPress(): void;
}

export function CalendarDay({
  date,
  label,
  state,
  selected,
  disabled,
  onPress,
}: CalendarDayProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.cell}
    >
      <DayMarker dayOfMonth={Number(date.slice(8))} state={state} selected={selected} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ color, tint }) => ({
  cell: { flex: 1 },
  marker: {
    minHeight: size.touch,
    margin: space.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  compact: { minHeight: space.xxl, minWidth: space.xxl, margin: 0, borderRadius: radius.sm },
  plain: {},
  unavailable: {},
  free: { backgroundColor: tint.accent },
  booked: { backgroundColor: tint.gold, borderWidth: 2, borderColor: color.gold },
  selected: { backgroundColor: color.accent },
  strikethrough: { textDecorationLine: 'line-through' },
}));
