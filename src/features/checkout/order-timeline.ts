import type { Language } from '@marhala/core/account';
import type { PayableOrder } from '@marhala/core/checkout';
import { formatIn } from '@/platform/i18n';
import type { TimelineStep } from '@/ui';
import { getStrings } from './strings';

/** Creation, payment and `fulfilmentSteps`. A refund replaces the steps that are not done. */
export function createOrderTimeline(
  { createdAt, paidAt, paymentStatus }: PayableOrder,
  language: Language,
  fulfilmentSteps: TimelineStep[] = [],
): TimelineStep[] {
  const t = getStrings(language);
  const format = formatIn(language);
  const statusLabel = t(`status.${paymentStatus}`);
  const steps: TimelineStep[] = [
    { title: t('created'), detail: format.moment(createdAt), state: 'done' },
    paidAt
      ? { title: t('received'), detail: format.moment(paidAt), state: 'done' }
      : { title: t('awaitingPayment'), state: 'current' },
    ...fulfilmentSteps,
  ];
  if (paymentStatus !== 'refund_due' && paymentStatus !== 'refunded') return steps;
  return [
    ...steps.filter(({ state }) => state === 'done'),
    { title: statusLabel, state: paymentStatus === 'refunded' ? 'done' : 'current' },
  ];
}
