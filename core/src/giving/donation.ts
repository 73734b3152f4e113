import { z } from 'zod';
import { defineCall, documentId, optionalText } from '../calls';
import type { PayableOrder } from '../checkout';
import { createCentsSchema, type AmountRange } from '../money';
import type { CauseType } from './cause';

/** `donations/{id}`. It copies the cause's title, so a later edit does not alter the receipt. */
export interface Donation extends PayableOrder {
  causeId: string;
  causeTitle: string;
  causeType: CauseType;
  amountCents: number;
  dedication: string | null;
  status: 'pending' | 'paid' | 'failed' | 'refunded';
  /** The donor's UTC offset, which determines the calendar month of `paidAt`. */
  utcOffsetMinutes: number;
}

export const DONATION_RANGE: AmountRange = { minCents: 100, maxCents: 1_000_000 };

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export const dedicationSchema = optionalText(120);

/** Creates a pending donation. Idempotent on `id`. */
export const createDonation = defineCall()(
  'createDonation',
  'user',
  z.object({
    id: documentId,
    causeId: documentId,
    amountCents: createCentsSchema(DONATION_RANGE),
    dedication: dedicationSchema.optional(),
    duaRequestId: documentId.optional(),
    utcOffsetMinutes: z.number().int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  }),
);
