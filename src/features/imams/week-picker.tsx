import { addWeeks, getWeekEnd, getWeekStart, listWeekDates } from '@marhala/core/imams';
import type { IsoDate } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { haptics } from '@/platform/haptics';
import { useFormat } from '@/platform/i18n';
import { Column, IconButton, makeStyles, radius, Row, space, Text, Touchable } from '@/ui';
import { useStrings } from './strings';

// Seven columns cannot grow with the system font size. The heading below repeats the date in full.
const MAX_DAY_FONT_SCALE = 1.2;

interface DayButtonProps {
  date: IsoDate;
  isSelected: boolean;
  isToday: boolean;
  caption: string | undefined;
  onPress(): void;
}

function DayButton({ date, isSelected, isToday, caption, onPress }: DayButtonProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const captionProps = {
    variant: 'badge',
    color: isSelected ? 'onAccent' : 'muted',
    maxFontSizeMultiplier: MAX_DAY_FONT_SCALE,
  } as const;
  return (
    <Touchable
      role="radio"
      label={[format.date(date, 'full'), caption].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text {...captionProps}>{format.date(date, 'weekday')}</Text>
      <Text
        variant="heading"
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {Number(date.slice(-2))}
      </Text>
      {caption ? <Text {...captionProps}>{caption}</Text> : null}
    </Touchable>
  );
}

interface WeekPickerProps {
  value: IsoDate;
  today: IsoDate;
  getDayCaption?(date: IsoDate): string;
  onChange(date: IsoDate): void;
}

/** Selects a date: arrows move by a week, and a strip lists that week's days. */
export function WeekPicker({ value, today, getDayCaption, onChange }: WeekPickerProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const styles = useStyles();
  const weekStart = getWeekStart(value);
  const currentWeekStart = getWeekStart(today);
  const relativeLabel = {
    [addWeeks(currentWeekStart, -1)]: t('week.last'),
    [currentWeekStart]: t('week.current'),
    [addWeeks(currentWeekStart, 1)]: t('week.next'),
  }[weekStart];

  function moveWeek(weekCount: number): void {
    const targetWeekStart = addWeeks(weekStart, weekCount);
    onChange(targetWeekStart === currentWeekStart ? today : targetWeekStart);
  }

  return (
    <Column gap="sm">
      <Row gap="sm">
        <IconButton
          variant="tonal"
          icon="chevron-left"
          label={t('week.showPrevious')}
          onPress={() => moveWeek(-1)}
        />
        <Column gap={0} grow aria-live="polite">
          <Text variant="bodyStrong" center>
            {format.dateRange(weekStart, getWeekEnd(weekStart))}
          </Text>
          {relativeLabel && (
            <Text variant="detail" color="muted" center>
              {relativeLabel}
            </Text>
          )}
        </Column>
        <IconButton
          variant="tonal"
          icon="chevron-right"
          label={t('week.showNext')}
          onPress={() => moveWeek(1)}
        />
      </Row>
      <Row role="radiogroup" aria-label={t('day')} gap={0} style={styles.strip}>
        {listWeekDates(weekStart).map((date) => (
          <DayButton
            key={date}
            date={date}
            isSelected={date === value}
            isToday={date === today}
            caption={getDayCaption?.(date)}
            onPress={() => onChange(date)}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ color }) => ({
  // Extends into the gutter, so that each day is 44 points wide on a 320-point screen.
  strip: { marginHorizontal: -(space.sm + space.xxs), justifyContent: 'center' },
  day: {
    flex: 1,
    maxWidth: 52,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: color.page,
  },
  today: { borderColor: color.accent },
  selected: { borderColor: color.accent, backgroundColor: color.accent },
}));
