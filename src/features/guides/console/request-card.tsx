import {
  countDays,
  getBookingDates,
  isRangeFree,
  type Booking,
  type Mutawwif,
} from '@marhala/core/guides';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { Avatar, Card, Column, Divider, Fact, Row, Text } from '@/ui';
import { RequestActions } from '../booking/request-actions';
import { useStrings } from '../strings';
import { useSummaryStrings } from '../strings/summary';

export function RequestCard({ booking, guide }: { booking: Booking; guide: Mutawwif }): ReactNode {
  const t = useStrings();
  const summary = useSummaryStrings();
  const format = useFormat();
  const dates = getBookingDates(booking);
  const pilgrimName = booking.pilgrimName ?? summary('deletedAccount');
  return (
    <Card>
      <Row>
        <Avatar name={pilgrimName} />
        <Column gap={0} grow>
          <Text variant="heading">{pilgrimName}</Text>
          <Text variant="detail" color="muted">
            {t('booking.partySize', { count: booking.partySize })}
          </Text>
        </Column>
      </Row>
      {booking.note ? <Text color="soft">{booking.note}</Text> : null}
      <Divider />
      <Fact label={t('price.dates')} value={format.dateRange(dates.start, dates.end)} />
      <Fact
        label={t('price.total', { count: countDays(dates) })}
        value={format.money(booking.totalCents, booking.currency)}
      />
      <RequestActions booking={booking} hasConflict={!isRangeFree(guide.freeRanges, dates)} />
    </Card>
  );
}
