import { z } from 'zod';
import { defineCall, documentId, requiredText } from '../calls';
import { createCentsSchema, currencySchema, type AmountRange, type Currency } from '../money';

export const CAUSE_TYPES = ['sedekah', 'waqaf', 'sabil'] as const;
export type CauseType = (typeof CAUSE_TYPES)[number];

/** `causes/{id}`. `type` and `currency` are immutable, because donations are totalled by them. */
export interface Cause {
  id: string;
  type: CauseType;
  title: string;
  description: string;
  goalCents: number;
  raisedCents: number;
  currency: Currency;
  active: boolean;
  createdAt: number;
}

export const GOAL_RANGE: AmountRange = { minCents: 100, maxCents: 10_000_000_000 };

export const causeSchema = z.object({
  type: z.enum(CAUSE_TYPES),
  title: requiredText(80),
  description: requiredText(1000),
  goalCents: createCentsSchema(GOAL_RANGE),
  currency: currencySchema,
  active: z.boolean(),
});

/** Creates the cause `id`, or updates it if it exists. */
export const saveCause = defineCall()('saveCause', 'staff', causeSchema.extend({ id: documentId }));
