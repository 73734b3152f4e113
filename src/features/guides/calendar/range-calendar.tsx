import { containsDate, extendSelection, type DateRange } from '@marhala/core/guides';
import { addDays, eachDate, weekday, type IsoDate } from '@marhala/core/time';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptics } from '@/platform/haptics';
import { useFormat } from '@/platform/i18n';
import { Card, IconButton, Row, size, space, Text } from '@/ui';
import { useStrings } from '../strings';
import { CalendarDay, DayMarker, type DayState } from './calendar-day';
import { useBookingWindow } from './use-booking-window';

const DAYS_PER_WEEK = 7;
const LEGEND_DAY_OF_MONTH = 15;

/** The month that is `monthOffset` months after the month of `date`. */
function getMonthRange(date: IsoDate, monthOffset = 0): DateRange {
  const firstDay = dayjs(date).startOf('month').add(monthOffset, 'month');
  return {
    start: firstDay.format('YYYY-MM-DD'),
    end: firstDay.endOf('month').format('YYYY-MM-DD'),
  };
}

/** The Monday-to-Sunday weeks that cover `month`. */
function listWeeks(month: DateRange): IsoDate[][] {
  const daysSinceMonday = (weekday(month.start) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const weeks: IsoDate[][] = [];
  let monday = addDays(month.start, -daysSinceMonday);
  while (monday <= month.end) {
    weeks.push(eachDate(monday, addDays(monday, DAYS_PER_WEEK - 1)));
    monday = addDays(monday, DAYS_PER_WEEK);
  }
  return weeks;
}

interface RangeCalendarProps {
  selection: DateRange | null;
  onSelectionChange(selection: DateRange | null): void;
  /** A date in the first month shown. Defaults to today. */
  initialDate?: IsoDate | null;
  /** Called only for dates inside the booking window. */
  getDayState(date: IsoDate): DayState;
  selectableStates: DayState[];
  legendStates?: Exclude<DayState, 'plain'>[];
  renderMonthAction?(month: DateRange): ReactNode;
}

/** One month of the booking window at a time. Two taps select a range. */
export function RangeCalendar({
  selection,
  onSelectionChange,
  initialDate,
  getDayState,
  selectableStates,
  legendStates,
  renderMonthAction,
}: RangeCalendarProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const bookingWindow = useBookingWindow();
  const [month, setMonth] = useState(() => getMonthRange(initialDate ?? bookingWindow.start));
  const weeks = listWeeks(month);

  function renderDay(date: IsoDate): ReactNode {
    if (!containsDate(month, date)) return <View key={date} style={styles.blankCell} />;
    const isInWindow = containsDate(bookingWindow, date);
    const state = isInWindow ? getDayState(date) : 'unavailable';
    const isSelectable = isInWindow && selectableStates.includes(state);
    const dateLabel = format.date(date, 'full');
    return (
      <CalendarDay
        key={date}
        date={date}
        label={state === 'plain' ? dateLabel : `${dateLabel}, ${t(`calendar.${state}`)}`}
        state={state}
        selected={isSelectable && selection !== null && containsDate(selection, date)}
        disabled={!isSelectable}
        onPress={() => {
          haptics.select();
          onSelectionChange(extendSelection(selection, date));
        }}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          disabled={month.start <= bookingWindow.start}
          onPress={() => setMonth(getMonthRange(month.start, -1))}
        />
        <Text variant="heading" center grow aria-live="polite">
          {format.date(month.start, 'month')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          disabled={month.end >= bookingWindow.end}
          onPress={() => setMonth(getMonthRange(month.start, 1))}
        />
      </Row>
      <View>
        <Row aria-hidden gap={0} style={styles.weekdayRow}>
          {weeks[0]?.map((date) => (
            <Text
              key={date}
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={1.3}
              center
              grow
            >
              {format.date(date, 'weekday')}
            </Text>
          ))}
        </Row>
        {weeks.map((week) => (
          <Row key={week[0]} gap={0}>
            {week.map(renderDay)}
          </Row>
        ))}
      </View>
      {legendStates && (
        <Row gap="lg" justify="center" wrap style={styles.legend}>
          {legendStates.map((state) => (
            <Row key={state} gap="xs">
              <DayMarker compact dayOfMonth={LEGEND_DAY_OF_MONTH} state={state} />
              <Text variant="detail" color="muted">
                {t(`calendar.${state}`)}
              </Text>
            </Row>
          ))}
        </Row>
      )}
      {renderMonthAction?.(month)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    // On a narrow phone the card extends into the gutters, so each day keeps a full touch target.
    width: '100%',
    minWidth: DAYS_PER_WEEK * size.touch + space.md,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  blankCell: { flex: 1 },
  weekdayRow: { paddingBottom: space.xs },
  legend: { rowGap: space.xs, padding: space.xs },
});
