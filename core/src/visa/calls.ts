import { z } from 'zod';
import { defineCall, documentId, requiredText } from '../calls';
import { createCentsSchema, type AmountRange } from '../money';

export const VISA_FEE_RANGE: AmountRange = { minCents: 100, maxCents: 1_000_000 };

export const rejectionReasonSchema = requiredText(300);

const applicationSchema = z.object({ applicationId: documentId });

/** `expectedFeeCents` is the fee that the user saw. It never sets the price. */
export const submitVisa = defineCall()(
  'submitVisa',
  'user',
  applicationSchema.extend({ expectedFeeCents: z.number().int() }),
);

export const deleteVisa = defineCall()('deleteVisa', 'user', applicationSchema);

/** Idempotent on `draftId`. */
export const copyRejectedVisa = defineCall()(
  'copyRejectedVisa',
  'user',
  applicationSchema.extend({ draftId: documentId }),
);

export const changeVisaStatus = defineCall()(
  'changeVisaStatus',
  'staff',
  z.discriminatedUnion('status', [
    applicationSchema.extend({ status: z.enum(['in_review', 'approved']) }),
    applicationSchema.extend({
      status: z.literal('rejected'),
      reason: rejectionReasonSchema,
      refundFee: z.boolean(),
    }),
  ]),
);

export const setVisaFee = defineCall()(
  'setVisaFee',
  'staff',
  z.object({ feeCents: createCentsSchema(VISA_FEE_RANGE) }),
);
