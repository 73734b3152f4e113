import { formatHijriDate } from '@marhala/core/hijri';
import type { DayView } from '@marhala/core/planner';
import {
  createContext,
  memo,
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { haptics } from '@/platform/haptics';
import { useFormat, useLanguage } from '@/platform/i18n';
import { Icon, makeStyles, radius, space, Text, Touchable } from '@/ui';
import { OVERVIEW_PAGE, selectPage } from '../store/selection';
import { useStrings } from '../strings';
import type { en } from '../strings/en';
import type { Plan } from '../use-plan';
import type { Progress } from './use-progress';
import { useSelectedDay } from './use-selected-day';

const CELL_WIDTH = 62;
const OVERVIEW_CELL_WIDTH = 72;
const CELL_GAP = 6;
/** Enough cells to fill a phone's width beside the overview cell. */
const INITIAL_CELL_COUNT = 5;
/** The most cells that can fit the strip without scrolling. */
const MAX_UNSCROLLED_CELL_COUNT = 8;
const MAX_FONT_SCALE = 1.4;

interface CellProps {
  pageIndex: number;
  label: string;
  width: number;
  isSelected: boolean;
  isToday?: boolean;
  children: ReactNode;
}

function Cell({ pageIndex, label, width, isSelected, isToday, children }: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={() => {
        haptics.select();
        selectPage(pageIndex);
      }}
      style={[styles.cell, { width }, isToday && styles.today, isSelected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

interface DayCellProps extends Pick<CellProps, 'width' | 'isSelected' | 'isToday'> {
  dayView: DayView;
}

const DayCell = memo(function DayCell({ dayView, ...cellProps }: DayCellProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const { day, date, hijri, city } = dayView;
  const { isSelected, isToday } = cellProps;
  const cityColor = city === 'mecca' ? 'gold' : 'accent';
  const labels = useMemo(() => {
    const spoken = [
      t('dayNumber', { day }),
      format.date(date, 'full'),
      formatHijriDate(hijri, language),
    ];
    if (isToday) spoken.push(t('day.today'));
    return {
      spoken: spoken.join(', '),
      weekday: isToday ? t('day.today') : format.date(date, 'weekday'),
      hijri: `${hijri.day} ${t(`hijriMonthShort.${hijri.month as keyof typeof en.hijriMonthShort}`)}`,
    };
  }, [t, format, language, day, date, hijri, isToday]);
  return (
    <Cell {...cellProps} pageIndex={day} label={labels.spoken}>
      <Text
        variant="badge"
        color={isSelected ? 'onAccent' : 'muted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {labels.weekday}
      </Text>
      <Text variant="title" color={isSelected ? 'onAccent' : 'text'}>
        {Number(date.slice(-2))}
      </Text>
      <Text
        variant="badge"
        color={isSelected ? 'onAccent' : cityColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {labels.hijri}
      </Text>
    </Cell>
  );
});

const SelectedPageContext = createContext(OVERVIEW_PAGE);

/** Reads the selection from a context, so that a change of day does not re-render the list. */
function SelectableDayCell(props: Omit<DayCellProps, 'isSelected'>): ReactNode {
  return <DayCell {...props} isSelected={use(SelectedPageContext) === props.dayView.day} />;
}

const OverviewCell = memo(function OverviewCell(
  cellProps: Pick<CellProps, 'width' | 'isSelected'>,
): ReactNode {
  const t = useStrings();
  const { isSelected } = cellProps;
  return (
    <Cell {...cellProps} pageIndex={OVERVIEW_PAGE} label={t('overview.title')}>
      <Icon name="map-outline" size={26} color={isSelected ? 'onAccent' : 'accent'} />
      <Text
        variant="badge"
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t('overview.title')}
      </Text>
    </Cell>
  );
});

interface DayStripProps {
  plan: Plan;
  progress: Progress;
}

export const DayStrip = memo(function DayStrip({ plan, progress }: DayStripProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const { days } = plan.view;
  const { today } = progress;
  const pageIndex = useSelectedDay(plan, progress)?.day ?? OVERVIEW_PAGE;
  const { fontScale } = useWindowDimensions();
  const listRef = useRef<FlatList<DayView>>(null);
  const [listWidth, setListWidth] = useState(0);
  // FlatList renders the cells before `initialScrollIndex` only after a scroll event, which a
  // short list that fits the screen never gets.
  const [initialIndex] = useState(pageIndex > MAX_UNSCROLLED_CELL_COUNT ? pageIndex - 2 : 0);
  const scale = Math.min(Math.max(1, fontScale), MAX_FONT_SCALE);
  const stride = CELL_WIDTH * scale + CELL_GAP;

  useEffect(() => {
    if (listWidth === 0) return;
    const leadingCellCount = Math.floor((listWidth / stride - 1) / 2);
    const firstVisibleIndex = Math.max(0, pageIndex - 1 - leadingCellCount);
    listRef.current?.scrollToOffset({ offset: firstVisibleIndex * stride });
  }, [pageIndex, stride, listWidth]);

  const dayList = useMemo(
    () => (
      <FlatList
        ref={listRef}
        horizontal
        data={days}
        keyExtractor={({ date }) => date}
        getItemLayout={(_, index) => ({ index, length: stride, offset: stride * index })}
        initialScrollIndex={Math.min(initialIndex, days.length - 1)}
        initialNumToRender={INITIAL_CELL_COUNT}
        onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <SelectableDayCell
            dayView={item}
            width={CELL_WIDTH * scale}
            isToday={item.day === today}
          />
        )}
      />
    ),
    [days, today, initialIndex, scale, stride, styles],
  );

  return (
    <View role="tablist" aria-label={t('day.strip')} style={styles.strip}>
      <OverviewCell width={OVERVIEW_CELL_WIDTH * scale} isSelected={pageIndex === OVERVIEW_PAGE} />
      <SelectedPageContext value={pageIndex}>{dayList}</SelectedPageContext>
    </View>
  );
});

const useStyles = makeStyles(({ color }) => ({
  strip: { flexDirection: 'row', paddingStart: space.lg, paddingBottom: space.sm },
  list: { paddingEnd: space.lg - CELL_GAP },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    marginEnd: CELL_GAP,
    paddingVertical: CELL_GAP,
    borderRadius: radius.md + space.xs,
    borderWidth: 1.5,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  today: { borderColor: color.accent },
  selected: { borderColor: color.accent, backgroundColor: color.accent },
}));
