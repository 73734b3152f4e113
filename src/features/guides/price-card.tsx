import {
  countDays,
  DEPOSIT_PERCENT,
  type BookingPrice,
  type DateRange,
} from '@marhala/core/guides';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { Card, Divider, Fact } from '@/ui';
import { useStrings } from './strings';

export function PriceCard({ dates, price }: { dates: DateRange; price: BookingPrice }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const formatAmount = (cents: number): string => format.money(cents, price.currency);
  return (
    <Card>
      <Fact label={t('price.dates')} value={format.dateRange(dates.start, dates.end)} />
      <Fact label={t('price.dailyRate')} value={formatAmount(price.dailyRateCents)} />
      <Fact
        strong
        label={t('price.total', { count: countDays(dates) })}
        value={formatAmount(price.totalCents)}
      />
      <Divider />
      <Fact
        label={t('price.deposit', { percent: DEPOSIT_PERCENT })}
        value={formatAmount(price.depositCents)}
      />
      <Fact
        label={t('price.balance')}
        value={formatAmount(price.totalCents - price.depositCents)}
      />
    </Card>
  );
}
