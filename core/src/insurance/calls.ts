import { z } from 'zod';
import { defineCall, documentId, isoDate, requiredText } from '../calls';
import { createCentsSchema, type AmountRange } from '../money';
import { countCoveredDays } from './policy';

export const MAX_INSURED_TRAVELLERS = 50;
export const MAX_COVERED_DAYS = 120;

export const DAILY_RATE_RANGE: AmountRange = { minCents: 100, maxCents: 100_000 };
export const COVER_LIMIT_RANGE: AmountRange = { minCents: 0, maxCents: 999_999_900 };

export const planNameSchema = requiredText(24);
export const policyNumberSchema = requiredText(40);
export const failureReasonSchema = requiredText(300);

export const coverPeriodSchema = z
  .object({ startDate: isoDate, endDate: isoDate })
  .refine((period) => countCoveredDays(period) >= 1, 'endsBeforeStart')
  .refine((period) => countCoveredDays(period) <= MAX_COVERED_DAYS, 'periodTooLong');

export const travellerNamesSchema = z.array(requiredText(100)).min(1).max(MAX_INSURED_TRAVELLERS);

/** Idempotent on `id`. `expectedPremiumCents` is what the user saw; it never sets the price. */
export const createPolicy = defineCall()(
  'createPolicy',
  'user',
  z.object({
    id: documentId,
    tripId: documentId,
    planCode: documentId,
    period: coverPeriodSchema,
    travellerNames: travellerNamesSchema,
    expectedPremiumCents: z.number().int(),
  }),
);

export const changePolicyStatus = defineCall()(
  'changePolicyStatus',
  'staff',
  z.discriminatedUnion('status', [
    z.object({ policyId: documentId, status: z.literal('active'), policyNo: policyNumberSchema }),
    z.object({ policyId: documentId, status: z.literal('failed'), reason: failureReasonSchema }),
  ]),
);

const coverLimitSchema = createCentsSchema(COVER_LIMIT_RANGE);

export const saveInsurancePlan = defineCall()(
  'saveInsurancePlan',
  'staff',
  z.object({
    id: documentId,
    name: planNameSchema,
    dailyRateCents: createCentsSchema(DAILY_RATE_RANGE),
    coverCents: z.object({
      medical: coverLimitSchema,
      evacuation: coverLimitSchema,
      cancellation: coverLimitSchema,
      baggage: coverLimitSchema,
    }),
    active: z.boolean(),
  }),
);
