import type { Booking } from '@marhala/core/guides';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { StatusTimeline, type TimelineStep } from '@/ui';
import { useStrings } from '../strings';

export function BookingTimeline({ booking }: { booking: Booking }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { status, cancelReason, acceptedAt, confirmedAt, closedAt } = booking;
  const milestones = [
    { title: t('step.requested'), reachedAt: booking.createdAt },
    { title: t(acceptedAt ? 'step.accepted' : 'step.awaitingResponse'), reachedAt: acceptedAt },
    {
      title: t(confirmedAt ? 'step.paid' : 'step.awaitingDeposit'),
      reachedAt: confirmedAt,
      hint: t('step.paidHelp'),
    },
    {
      title: t('step.completed'),
      reachedAt: status === 'completed' ? closedAt : null,
      detail: format.dateRange(booking.startDate, booking.endDate),
    },
  ];
  const currentIndex = milestones.findIndex(({ reachedAt }) => reachedAt === null);
  const steps = milestones.map(({ title, reachedAt, hint, detail }, index): TimelineStep => {
    if (reachedAt !== null)
      return { title, detail: detail ?? format.moment(reachedAt), state: 'done' };
    return {
      title,
      detail: detail ?? hint,
      state: index === currentIndex ? 'current' : 'upcoming',
    };
  });
  if (closedAt === null || status === 'completed') return <StatusTimeline steps={steps} />;

  const failedStep: TimelineStep = {
    title: cancelReason ? t(`cancelReason.${cancelReason}`) : t('step.declined'),
    detail: format.moment(closedAt),
    state: 'failed',
  };
  return <StatusTimeline steps={[...steps.slice(0, currentIndex), failedStep]} />;
}
