import type { Language } from '@marhala/core/account';
import { isAwaitingPayment } from '@marhala/core/checkout';
import {
  isAwaitingPolicyNumber,
  isPremiumDue,
  type InsurancePolicy,
} from '@marhala/core/insurance';
import { getSaudiDate } from '@marhala/core/time';
import type { ActivitySource, OrderSummary } from '@/features/checkout';
import { formatIn } from '@/platform/i18n';
import { getStrings } from './strings';

const STATUS_TONES = {
  unpaid: 'warning',
  issuing: 'info',
  active: 'accent',
  ended: 'muted',
  failed: 'danger',
} as const;

/** Combines `status`, `paymentStatus` and the end date into the one status that users see. */
export function getDisplayStatus(policy: InsurancePolicy, now: number): keyof typeof STATUS_TONES {
  if (isAwaitingPayment(policy)) return 'unpaid';
  if (isAwaitingPolicyNumber(policy)) return 'issuing';
  if (policy.status !== 'active') return 'failed';
  return policy.endDate < getSaudiDate(now) ? 'ended' : 'active';
}

export function describePolicy(
  policy: InsurancePolicy,
  language: Language,
  now: number,
): OrderSummary {
  const t = getStrings(language);
  const format = formatIn(language);
  const status = getDisplayStatus(policy, now);
  const dates = format.dateRange(policy.startDate, policy.endDate);
  return {
    icon: 'shield-check-outline',
    title: t('orderTitle', { plan: policy.planName }),
    detail: [dates, ...policy.travellerNames].join(' · '),
    amount: format.money(policy.premiumCents, policy.currency),
    status: { label: t(`status.${status}`), tone: STATUS_TONES[status] },
    nextAction: isPremiumDue(policy, now) ? t('payPremium') : undefined,
  };
}

export const policyActivity: ActivitySource<InsurancePolicy> = {
  collection: 'insurancePolicies',
  isCachedOnDevice: true,
  getHref: ({ id }) => `/insurance/${id}`,
  describeOrder: describePolicy,
};
