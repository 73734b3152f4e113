import {
  addMonths,
  hasGivingBefore,
  listMonthlyTotals,
  type CurrencyTotals,
} from '@marhala/core/impact';
import { MINUTE_MS } from '@marhala/core/time';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { useFormat } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Card, Column, IconButton, radius, Row, space, Text, Touchable, useTheme } from '@/ui';
import { useStrings } from './strings';

const MONTH_COUNT = 6;
const CHART_HEIGHT = 120;
const BAR_WIDTH = 28;
/** Keeps a small non-zero month visible beside a large one. */
const MIN_BAR_HEIGHT = 6;
const EMPTY_BAR_HEIGHT = 2;

function Bar({ fraction, isSelected }: { fraction: number; isSelected: boolean }): ReactNode {
  const { color } = useTheme();
  const isEmpty = fraction === 0;
  const height = isEmpty ? EMPTY_BAR_HEIGHT : Math.max(MIN_BAR_HEIGHT, fraction * CHART_HEIGHT);
  return (
    <Svg width={BAR_WIDTH} height={CHART_HEIGHT}>
      <Rect
        y={CHART_HEIGHT - height}
        width={BAR_WIDTH}
        height={height}
        rx={Math.min(radius.sm, height / 2)}
        fill={isEmpty ? color.outline : color.accent}
        fillOpacity={isSelected ? 1 : 0.6}
      />
    </Svg>
  );
}

/** Each bar is a labelled control, so a screen reader announces its month and amount. */
export function MonthlyChart({ totals }: { totals: CurrencyTotals }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { tint } = useTheme();
  const currentMonth = dayjs(useNow(MINUTE_MS)).format('YYYY-MM');
  const [pageIndex, setPageIndex] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(MONTH_COUNT - 1);
  const lastMonth = addMonths(currentMonth, -pageIndex * MONTH_COUNT);
  const monthlyTotals = listMonthlyTotals(totals, lastMonth, MONTH_COUNT);
  const selectedTotal = monthlyTotals[selectedIndex]!;
  const maxCents = Math.max(1, ...monthlyTotals.map(({ cents }) => cents));

  return (
    <Card>
      <Row gap={0}>
        <Column gap={0} grow aria-live="polite">
          <Text variant="detail" color="muted">
            {format.date(`${selectedTotal.month}-01`, 'month')}
          </Text>
          <Text variant="title">{format.money(selectedTotal.cents, totals.currency)}</Text>
        </Column>
        <IconButton
          icon="chevron-left"
          label={t('impact.earlierMonths')}
          disabled={!hasGivingBefore(totals, monthlyTotals[0]!.month)}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('impact.laterMonths')}
          disabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </Row>
      <Row role="radiogroup" aria-label={t('impact.byMonth')} gap={0} style={styles.chart}>
        {monthlyTotals.map(({ month, cents }, index) => {
          const isSelected = index === selectedIndex;
          const firstDate = `${month}-01`;
          return (
            <Touchable
              key={month}
              role="radio"
              aria-checked={isSelected}
              label={`${format.date(firstDate, 'month')}: ${format.money(cents, totals.currency)}`}
              onPress={() => setSelectedIndex(index)}
              style={[styles.column, isSelected && { backgroundColor: tint.accent }]}
            >
              <Bar fraction={cents / maxCents} isSelected={isSelected} />
              <Text
                variant="caption"
                color={isSelected ? 'accent' : 'muted'}
                maxFontSizeMultiplier={1.3}
              >
                {format.date(firstDate, 'monthShort')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps each column at least 44 points wide on a 320-point screen.
  chart: { marginHorizontal: -space.sm },
  column: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});
