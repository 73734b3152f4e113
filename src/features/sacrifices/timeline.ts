import type { Language } from '@marhala/core/account';
import { getEidDate, type SacrificeOrder } from '@marhala/core/sacrifices';
import { describePaymentStatus } from '@/features/checkout';
import { formatIn } from '@/platform/i18n';
import type { TimelineStep } from '@/ui';
import { getStrings } from './strings';

export function listTimelineSteps(order: SacrificeOrder, language: Language): TimelineStep[] {
  const t = getStrings(language);
  const format = formatIn(language);
  const { status, paymentStatus, paidAt, performedAt, proofSentAt, eidYear } = order;
  const paymentLabel = describePaymentStatus(paymentStatus, language).label;

  function createRecordedStep(
    title: string,
    recordedAt: number,
    note: string | null,
  ): TimelineStep {
    const timestamp = t('order.recordedAt', { moment: format.moment(recordedAt) });
    return { title, detail: note ? `${timestamp}\n${note}` : timestamp, state: 'done' };
  }

  const expectedDetail = eidYear
    ? t('order.expectedFrom', { date: format.date(getEidDate(eidYear), 'long') })
    : undefined;
  const steps: TimelineStep[] = [
    { title: t('order.created'), detail: format.moment(order.createdAt), state: 'done' },
    paidAt
      ? { title: t('status.paid'), detail: format.moment(paidAt), state: 'done' }
      : { title: paymentLabel, state: paymentStatus === 'failed' ? 'failed' : 'current' },
    performedAt
      ? createRecordedStep(t('status.performed'), performedAt, order.performedNote)
      : {
          title: t('order.toPerform'),
          detail: expectedDetail,
          state: status === 'paid' ? 'current' : 'upcoming',
        },
    proofSentAt
      ? createRecordedStep(t('status.proof_sent'), proofSentAt, order.proofNote)
      : { title: t('order.proofToSend'), state: status === 'performed' ? 'current' : 'upcoming' },
  ];

  const isCancelled = paymentStatus === 'refund_due' || paymentStatus === 'refunded';
  if (!isCancelled) return steps;
  const completedSteps = steps.filter(({ state }) => state === 'done');
  return [...completedSteps, { title: paymentLabel, state: 'failed' }];
}
