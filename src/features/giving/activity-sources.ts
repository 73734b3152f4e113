import { isAwaitingPayment } from '@marhala/core/checkout';
import type { Donation, DuaRequest } from '@marhala/core/giving';
import { describePaymentStatus, type ActivitySource, type OrderSummary } from '@/features/checkout';
import { formatIn } from '@/platform/i18n';
import { CAUSE_STYLES } from './cause-styles';
import { getSummaryStrings } from './strings/summary';

export const donationActivity = {
  collection: 'donations',
  isCachedOnDevice: true,
  getHref: ({ id }) => `/give/receipt/${id}`,
  describeOrder(donation, language): OrderSummary {
    const t = getSummaryStrings(language);
    return {
      icon: CAUSE_STYLES[donation.causeType].icon,
      title: donation.causeTitle,
      detail: donation.dedication ?? undefined,
      amount: formatIn(language).money(donation.amountCents, donation.currency),
      status: describePaymentStatus(donation.paymentStatus, language),
      nextAction: isAwaitingPayment(donation) ? t('completePayment') : undefined,
    };
  },
} satisfies ActivitySource<Donation>;

export const duaActivity = {
  collection: 'duaRequests',
  isCachedOnDevice: true,
  getHref: ({ id }) => `/send-dua/${id}`,
  describeOrder(dua, language): OrderSummary {
    const t = getSummaryStrings(language);
    return {
      icon: 'email-heart-outline',
      title: t('duaFor', { name: dua.recipientName }),
      detail: dua.intention,
      status: {
        label: t(`duaStatus.${dua.status}`),
        tone: dua.status === 'recited' ? 'accent' : 'violet',
      },
    };
  },
} satisfies ActivitySource<DuaRequest>;
