import { daysBetween } from '@marhala/core/time';
import { getSeasonNotices, splitNights } from '@marhala/core/trip';
import type { ReactNode } from 'react';
import { Column, DateRangeField, type DateRange } from '@/ui';
import { SeasonBanners } from '../season-banners';
import { useStrings } from '../strings';
import type { TripFieldProps } from './field-props';

export function DateFields({ details, error, onChange }: TripFieldProps): ReactNode {
  const t = useStrings();
  const { arrival, departure, meccaNights, medinaNights } = details;
  const range = arrival ? { start: arrival, end: departure } : undefined;
  const nightCount = daysBetween(arrival, departure);

  function changeRange({ start, end }: DateRange): void {
    const totalNights = daysBetween(start, end);
    const keepsSplit = totalNights === meccaNights + medinaNights;
    onChange({ arrival: start, departure: end, ...(keepsSplit ? {} : splitNights(totalNights)) });
  }

  return (
    <Column>
      <DateRangeField
        label={t('form.dates')}
        placeholder={t('form.datesPlaceholder')}
        help={
          range
            ? `${t('nights', { count: nightCount })}, ${t('days', { count: nightCount + 1 })}`
            : t('form.datesHelp')
        }
        error={error}
        value={range}
        onChange={changeRange}
      />
      {range && !error && <SeasonBanners seasons={getSeasonNotices(arrival, departure)} />}
    </Column>
  );
}
