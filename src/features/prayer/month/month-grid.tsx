import { getHijriMonthName } from '@marhala/core/hijri';
import { PRAYERS } from '@marhala/core/prayer';
import { isFriday } from '@marhala/core/time';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useCommon, useFormat, useLanguage } from '@/platform/i18n';
import { makeStyles, radius, size, space, Text } from '@/ui';
import { joinLabels, type RowName } from '../labels';
import { listColumns, type MonthRow } from './month-table';

interface MonthGridRowProps {
  row: MonthRow;
  isToday: boolean;
  onLayout?(event: LayoutChangeEvent): void;
}

/** The width that the date and five times need at the default text size. */
const MIN_GRID_WIDTH = 320;

/** False when the user's text size leaves no room for columns. The times then wrap. */
function useHasColumns(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, size.column) >= MIN_GRID_WIDTH * fontScale;
}

export function MonthGridHeader(): ReactNode {
  const styles = useStyles();
  const common = useCommon();
  if (!useHasColumns()) return null;
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <View style={styles.dateCell} />
      {PRAYERS.map((prayer) => (
        <Text key={prayer} variant="badge" color="soft" center grow>
          {common(`prayer.${prayer}`)}
        </Text>
      ))}
    </View>
  );
}

export const MonthGridRow = memo(function MonthGridRow({
  row,
  isToday,
  onLayout,
}: MonthGridRowProps): ReactNode {
  const styles = useStyles();
  const common = useCommon();
  const format = useFormat();
  const hasColumns = useHasColumns();
  const language = useLanguage();
  const { date, hijriDate, clocks } = row;
  const hijriLabel = `${hijriDate.day} ${getHijriMonthName(hijriDate.month, language)}`;
  const describeTime = (name: RowName): string | undefined =>
    clocks[name] && `${common(`prayer.${name}`)}\u00A0${clocks[name]}`;
  const descriptions = listColumns([row]).map(describeTime);
  const primaryColor = isToday ? 'onAccent' : 'text';
  const secondaryColor = isToday ? 'onAccent' : 'muted';

  return (
    <View
      accessible
      role="group"
      aria-label={`${format.date(date, 'full')}: ${descriptions.join(', ')}`}
      onLayout={onLayout}
      style={[styles.day, isFriday(date) && styles.friday, isToday && styles.today]}
    >
      {hasColumns ? (
        <>
          <View style={styles.row}>
            <Text variant="heading" color={primaryColor} center style={styles.dateCell}>
              {Number(date.slice(8))}
            </Text>
            {PRAYERS.map((prayer) => (
              <Text key={prayer} variant="label" color={primaryColor} center grow tabular>
                {clocks[prayer]}
              </Text>
            ))}
          </View>
          <View style={styles.row}>
            <Text variant="caption" color={secondaryColor} center style={styles.dateCell}>
              {format.date(date, 'weekday')}
            </Text>
            <Text variant="caption" color={secondaryColor} grow style={styles.details}>
              {joinLabels(hijriLabel, describeTime('imsak'), describeTime('sunrise'))}
            </Text>
          </View>
        </>
      ) : (
        <View style={styles.wrappedDay}>
          <Text variant="heading" color={primaryColor} style={styles.wrappedHeading}>
            {joinLabels(format.date(date, 'weekdayShort'), hijriLabel)}
          </Text>
          {descriptions.map((description) => (
            <Text
              key={description}
              variant="detail"
              color={primaryColor}
              tabular
              style={styles.wrappedCell}
            >
              {description}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ color, tint }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  header: { paddingVertical: space.sm, borderRadius: radius.md, backgroundColor: color.inset },
  day: { paddingVertical: space.sm, borderBottomWidth: 1, borderBottomColor: color.line },
  friday: { backgroundColor: tint.accent },
  today: { backgroundColor: color.accent },
  dateCell: { width: '13%' },
  wrappedDay: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.md },
  wrappedHeading: { width: '100%' },
  wrappedCell: { minWidth: '50%', paddingEnd: space.sm },
  details: { paddingHorizontal: '2%' },
}));
