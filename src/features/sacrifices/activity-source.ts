import { isAwaitingPayment } from '@marhala/core/checkout';
import type { SacrificeOrder } from '@marhala/core/sacrifices';
import { describePaymentStatus, type ActivitySource, type OrderSummary } from '@/features/checkout';
import { formatIn } from '@/platform/i18n';
import { getStrings } from './strings';

export const sacrificeActivity = {
  collection: 'sacrificeOrders',
  isCachedOnDevice: true,
  getHref: ({ id }) => `/sacrifice/${id}`,
  describeOrder(order, language): OrderSummary {
    const t = getStrings(language);
    const { kind, animal, count, status, paymentStatus } = order;
    return {
      icon: animal === 'cow_share' ? 'cow' : 'sheep',
      title: `${t(`kind.${kind}`)}, ${t(`quantity.${animal}`, { count })}`,
      detail: order.beneficiaries.join(', '),
      amount: formatIn(language).money(order.amountCents, order.currency),
      status:
        paymentStatus === 'paid' && status !== 'pending'
          ? { label: t(`status.${status}`), tone: 'accent' }
          : describePaymentStatus(paymentStatus, language),
      nextAction: isAwaitingPayment(order) ? t('completePayment') : undefined,
    };
  },
} satisfies ActivitySource<SacrificeOrder>;
