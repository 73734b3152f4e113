import type { Language } from '@marhala/core/account';
import { isAwaitingPayment } from '@marhala/core/checkout';
import { hasTripEnded, type VisaApplication } from '@marhala/core/visa';
import type { ActivitySource, OrderSummary } from '@/features/checkout';
import { formatIn } from '@/platform/i18n';
import { getStrings } from './strings';

const STATUS_TONES = {
  draft: 'muted',
  feeDue: 'warning',
  submitted: 'info',
  in_review: 'info',
  approved: 'accent',
  rejected: 'danger',
} as const;

export function describeVisa(
  application: VisaApplication,
  language: Language,
  now: number,
): OrderSummary {
  const t = getStrings(language);
  const format = formatIn(language);
  const isDraft = application.status === 'draft';
  const status = !isDraft && isAwaitingPayment(application) ? 'feeDue' : application.status;
  const needsAction = status === 'draft' || status === 'feeDue' || status === 'rejected';
  const name = application.fullName || t('list.traveller', { number: application.travellerNumber });
  return {
    icon: 'passport',
    title: t('orderTitle', { name }),
    detail: format.dateRange(application.arrival, application.departure),
    amount: isDraft ? undefined : format.money(application.feeCents, application.currency),
    status: { label: t(`status.${status}`), tone: STATUS_TONES[status] },
    nextAction:
      needsAction && !hasTripEnded(application, now) ? t(`nextAction.${status}`) : undefined,
  };
}

export const visaActivity: ActivitySource<VisaApplication> = {
  collection: 'visaApplications',
  isCachedOnDevice: true,
  getHref: ({ id }) => `/visa/${id}`,
  describeOrder: describeVisa,
};
