import { getHijriMonthName } from '@marhala/core/hijri';
import { HOLY_CITIES, type Place } from '@marhala/core/prayer';
import { isIsoDate, utcMidnight } from '@marhala/core/time';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useFormat, useLanguage } from '@/platform/i18n';
import { Banner, Card, Column, NotFound, Screen, space } from '@/ui';
import { joinLabels, useForeignZoneLabel, useSourceLabel, useToday } from '../labels';
import { MissingPlaceView } from '../place/place-required';
import { usePlace } from '../place/place-store';
import { usePrayerSettings } from '../settings/settings-store';
import { useStrings } from '../strings';
import { PeriodPager } from '../times/period-pager';
import { MonthGridHeader, MonthGridRow } from './month-grid';
import { buildMonthRows, getAdjacentMonth } from './month-table';
import { ShareMonthButton } from './share-month';

const ROWS_ABOVE_TODAY = 2;

function isSupportedMonth(month: string): boolean {
  return isIsoDate(`${month}-01`) && month >= '1900' && month < '2200';
}

function MonthTimetable({
  place,
  initialMonth,
}: {
  place: Place;
  initialMonth?: string;
}): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const settings = usePrayerSettings();
  const today = useToday(place);
  const scrollRef = useRef<ScrollView>(null);
  const [month, setMonth] = useState(initialMonth ?? today.slice(0, 7));
  const firstDate = `${month}-01`;
  const rows = useMemo(() => buildMonthRows(place, month, settings), [place, month, settings]);
  const sourceLabel = useSourceLabel(place, firstDate);
  const zoneLabel = useForeignZoneLabel(place, utcMidnight(firstDate));
  const hijriMonths = new Set(rows.map((row) => getHijriMonthName(row.hijriDate.month, language)));
  const hijriRange = `${[...hijriMonths].join(' – ')} ${rows.at(-1)!.hijriDate.year}`;

  const scrollToRow = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const y = Math.max(0, layout.y - ROWS_ABOVE_TODAY * layout.height);
    scrollRef.current?.scrollTo({ y, animated: false });
  }, []);
  const stepMonth = (direction: -1 | 1): void => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    setMonth(getAdjacentMonth(month, direction));
  };

  return (
    <Screen
      title={t('month.title')}
      subtitle={zoneLabel ? `${zoneLabel}\n${sourceLabel}` : joinLabels(place.name, sourceLabel)}
      parent="/prayer"
      scrollRef={scrollRef}
      pinned={
        <Column style={styles.pinned}>
          <PeriodPager
            title={format.date(firstDate, 'month')}
            subtitle={hijriRange}
            previousLabel={t('month.previous')}
            nextLabel={t('month.next')}
            onStep={stepMonth}
          />
          <MonthGridHeader />
        </Column>
      }
      footer={<ShareMonthButton place={place} month={month} rows={rows} />}
    >
      <Card style={styles.table}>
        {rows.map((row) => (
          <MonthGridRow
            key={row.date}
            row={row}
            isToday={row.date === today}
            onLayout={row.date === today ? scrollToRow : undefined}
          />
        ))}
      </Card>
      {rows.some((row) => row.hasRamadanIsha) && (
        <Banner tone="accent" icon="weather-night" message={t('day.ramadanIsha')} />
      )}
      {rows.some((row) => row.isEstimated) && <Banner message={t('day.estimated')} />}
    </Screen>
  );
}

/** Query parameters: `city` (`mecca` or `medina`; default the user's place) and `month` (`YYYY-MM`). */
export function MonthScreen(): ReactNode {
  const t = useStrings();
  const { city, month } = useLocalSearchParams<{ city?: string; month?: string }>();
  const ownPlace = usePlace();
  const holyPlace = city === 'mecca' || city === 'medina' ? HOLY_CITIES[city] : undefined;
  const isValidLink =
    (city === undefined || holyPlace !== undefined) &&
    (month === undefined || isSupportedMonth(month));
  const place = holyPlace ?? ownPlace;
  if (isValidLink && place)
    return <MonthTimetable key={month} place={place} initialMonth={month} />;
  return (
    <Screen title={t('month.title')} parent="/prayer">
      {isValidLink ? <MissingPlaceView /> : <NotFound />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: space.sm, paddingTop: space.xs },
  table: { gap: 0, padding: 0, marginHorizontal: -space.sm, overflow: 'hidden' },
});
