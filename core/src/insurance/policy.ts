import { isAwaitingPayment, type PayableOrder } from '../checkout';
import { countDates, getSaudiDate, type IsoDate } from '../time';

export const BENEFITS = ['medical', 'evacuation', 'cancellation', 'baggage'] as const;

/** The limit of each benefit for one traveller. 0 means not covered. */
type CoverLimits = Record<(typeof BENEFITS)[number], number>;

/** `insurancePlans/{planCode}`. */
export interface InsurancePlan {
  id: string;
  name: string;
  /** For one traveller and one calendar day. */
  dailyRateCents: number;
  currency: string;
  coverCents: CoverLimits;
  active: boolean;
}

/** Both dates are covered. */
interface CoverPeriod {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** `insurancePolicies/{id}`. It copies its plan's terms, so editing the plan does not alter it. */
export interface InsurancePolicy extends PayableOrder, CoverPeriod {
  tripId: string;
  planCode: string;
  planName: string;
  coverCents: CoverLimits;
  travellerNames: string[];
  premiumCents: number;
  policyNo: string | null;
  status: 'pending' | 'active' | 'failed';
  /** The staff's reason for not issuing a paid policy. */
  reason: string | null;
}

export function countCoveredDays({ startDate, endDate }: CoverPeriod): number {
  return countDates(startDate, endDate);
}

export function calculatePremiumCents(
  plan: InsurancePlan,
  period: CoverPeriod,
  travellerCount: number,
): number {
  return plan.dailyRateCents * countCoveredDays(period) * travellerCount;
}

export function startsInPast({ startDate }: CoverPeriod, now: number): boolean {
  return startDate < getSaudiDate(now);
}

export function isPremiumDue(policy: InsurancePolicy, now: number): boolean {
  return isAwaitingPayment(policy) && !startsInPast(policy, now);
}

export function isAwaitingPolicyNumber({ status, paymentStatus }: InsurancePolicy): boolean {
  return status === 'pending' && paymentStatus === 'paid';
}

/** The days of `trip` that can still be insured at `now`. */
export function getRemainingPeriod(
  trip: { arrival: IsoDate; departure: IsoDate },
  now: number,
): CoverPeriod {
  const today = getSaudiDate(now);
  return { startDate: trip.arrival < today ? today : trip.arrival, endDate: trip.departure };
}
