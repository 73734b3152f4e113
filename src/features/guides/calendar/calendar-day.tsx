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
      <View style={[styles.marker, styles[state], selected && styles.selected]}>
        <Text
          variant={state === 'unavailable' ? 'body' : 'bodyStrong'}
          color={selected ? 'onAccent' : TEXT_COLORS[state]}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
    </Touchable>
  );
}

export function DayStateSwatch({ state }: { state: DayState }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.swatch, styles[state]]} />;
}

const useStyles = makeStyles(({ color, tint }) => ({
  cell: { flex: 1 },
  marker: {
    minHeight: size.touch - space.xxs,
    margin: space.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  swatch: {
    width: space.lg + space.xxs,
    height: space.lg + space.xxs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: color.line,
  },
  plain: {},
  unavailable: {},
  // The states differ by border and shape as well as by colour.
  free: { backgroundColor: tint.accent, borderWidth: 1, borderColor: color.accent },
  booked: {
    backgroundColor: tint.gold,
    borderWidth: 2,
    borderColor: color.gold,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: color.accent },
}));
