import { isDepositPayable, isReviewable, type Booking } from '@marhala/core/guides';
import type { ActivitySource } from '@/features/checkout';
import { formatIn } from '@/platform/i18n';
import { STATUS_APPEARANCE } from './booking-status';
import { getSummaryStrings } from './strings/summary';

function getNextAction(booking: Booking, now: number): 'payDeposit' | 'review' | null {
  if (isDepositPayable(booking, now)) return 'payDeposit';
  return isReviewable(booking) ? 'review' : null;
}

export const bookingActivity: ActivitySource<Booking> = {
  collection: 'bookings',
  isCachedOnDevice: true,
  getHref: (booking) => `/bookings/${booking.id}`,
  describeOrder(booking, language, now) {
    const t = getSummaryStrings(language);
    const format = formatIn(language);
    const { status, paymentStatus } = booking;
    const dates = format.dateRange(booking.startDate, booking.endDate);
    const hasRefund = paymentStatus === 'refund_due' || paymentStatus === 'refunded';
    const nextAction = getNextAction(booking, now);
    return {
      icon: 'account-star-outline',
      title: t('activity.title', { name: booking.guideName ?? t('deletedAccount') }),
      detail: hasRefund ? `${dates}\n${t(`activity.${paymentStatus}`)}` : dates,
      amount: t('activity.deposit', {
        amount: format.money(booking.depositCents, booking.currency),
      }),
      status: { label: t(`status.${status}`), tone: STATUS_APPEARANCE[status].tone },
      nextAction: nextAction ? t(`activity.${nextAction}`) : undefined,
    };
  },
};
