import type { Place } from '@marhala/core/prayer';
import { instantAt } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { useCommon, useFormat } from '@/platform/i18n';
import { Button, shareText } from '@/ui';
import { formatTimeZone, joinLabels, useSourceLabel } from '../labels';
import { useStrings } from '../strings';
import { listColumns, type MonthRow } from './month-table';

interface ShareMonthButtonProps {
  place: Place;
  month: string;
  rows: MonthRow[];
}

const EMPTY_CLOCK = '--:--';

/** Shares the month as plain text, which every messaging app shows without a download. */
export function ShareMonthButton({ place, month, rows }: ShareMonthButtonProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const sourceLabel = useSourceLabel(place, `${month}-01`);

  const formatTimetable = (): string => {
    const columns = listColumns(rows);
    // A month with a daylight saving transition has two offsets.
    const zones = new Set(
      rows.map(({ date }) =>
        formatTimeZone(place.timeZone, instantAt(date, '12:00', place.timeZone)),
      ),
    );
    return [
      t('month.shareTitle', { place: place.name, month: format.date(`${month}-01`, 'month') }),
      joinLabels(
        sourceLabel,
        [...zones].join(' / '),
        rows.some((row) => row.isEstimated) && t('hero.estimated'),
      ),
      '',
      [t('month.date'), ...columns.map((name) => common(`prayer.${name}`))].join(' | '),
      ...rows.map(({ date, clocks }) =>
        [date.slice(8), ...columns.map((name) => clocks[name] ?? EMPTY_CLOCK)].join(' | '),
      ),
    ].join('\n');
  };

  return (
    <Button
      icon="share-variant-outline"
      label={t('month.share')}
      onPress={() => shareText(formatTimetable())}
    />
  );
}
