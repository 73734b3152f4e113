import {
  cancelBooking,
  getDepositOutcome,
  isCancellable,
  type Booking,
  type BookingStatus,
} from '@marhala/core/guides';
import { MINUTE_MS } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { OrderQueue, type OrderSummary, type QueueAction } from '@/features/checkout';
import { callServer } from '@/platform/backend';
import { useFormat, useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Divider, Fact } from '@/ui';
import { bookingActivity } from '../booking-activity';
import { PilgrimDetails } from '../booking/booking-details';
import { BookingTimeline } from '../booking/booking-timeline';
import { useStrings } from '../strings';
import { useSummaryStrings } from '../strings/summary';
import { useBookingErrorMessage } from '../use-booking-action';

const TAB_STATUSES: BookingStatus[] = [
  'requested',
  'accepted',
  'paid',
  'completed',
  'declined',
  'cancelled',
];

export function StaffBookingsScreen(): ReactNode {
  const t = useStrings();
  const summary = useSummaryStrings();
  const format = useFormat();
  const language = useLanguage();
  const now = useNow(MINUTE_MS);

  function describeBooking(booking: Booking): OrderSummary {
    const names = [booking.guideName, booking.pilgrimName];
    return {
      ...bookingActivity.describeOrder(booking, language, now),
      title: names.map((name) => name ?? summary('deletedAccount')).join(' · '),
      nextAction: undefined,
    };
  }

  function getActions(booking: Booking): QueueAction[] {
    if (!isCancellable(booking, now)) return [];
    const expectedDepositOutcome = getDepositOutcome(booking, 'staff', now);
    return [
      {
        label: t('cancel.action'),
        destructive: true,
        confirmMessage: t(
          expectedDepositOutcome === 'refund' ? 'cancel.refundToPilgrim' : 'cancel.unpaid',
          {
            amount: format.money(booking.depositCents, booking.currency),
          },
        ),
        submit: () => callServer(cancelBooking, { bookingId: booking.id, expectedDepositOutcome }),
      },
    ];
  }

  return (
    <OrderQueue<Booking>
      title={t('staff.bookings')}
      tabs={TAB_STATUSES.map((status) => ({
        label: summary(`status.${status}`),
        emptyMessage: t('staff.noBookingsHelp'),
        query: {
          path: 'bookings',
          where: [['status', '==', status]],
          orderBy: [['createdAt', 'desc']],
        },
      }))}
      describeOrder={describeBooking}
      renderDetails={(booking) => (
        <>
          {booking.guidePhone ? (
            <Fact label={t('contact.guide')} value={booking.guidePhone} />
          ) : null}
          {booking.pilgrimPhone ? (
            <Fact label={t('contact.pilgrim')} value={booking.pilgrimPhone} />
          ) : null}
          <PilgrimDetails booking={booking} />
          <Divider />
          <BookingTimeline booking={booking} />
        </>
      )}
      getActions={getActions}
      explainRefusal={useBookingErrorMessage()}
    />
  );
}
