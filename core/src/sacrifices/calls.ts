import { z } from 'zod';
import { defineCall, documentId, optionalText, requiredText } from '../calls';
import { createCentsSchema, currencySchema, type AmountRange } from '../money';
import { ANIMALS, SACRIFICE_KINDS } from './order';

export const MAX_ANIMAL_COUNT = 14;
export const PRICE_RANGE: AmountRange = { minCents: 100, maxCents: 2_000_000 };

export const selectionSchema = z
  .object({
    kind: z.enum(SACRIFICE_KINDS),
    animal: z.enum(ANIMALS),
    count: z.number().int().min(1).max(MAX_ANIMAL_COUNT),
    beneficiaries: z.array(requiredText(80)).min(1, 'required'),
  })
  .refine(({ count, beneficiaries }) => beneficiaries.length <= count, {
    path: ['count'],
    message: 'tooManyBeneficiaries',
  });

/**
 * Creates a pending order at the server's price. Idempotent on `id`. It is refused with
 * `quoteChanged` unless `displayedQuote` equals the server's quote.
 */
export const createSacrificeOrder = defineCall()(
  'createSacrificeOrder',
  'user',
  z.object({
    id: documentId,
    selection: selectionSchema,
    displayedQuote: z.object({
      amountCents: z.number().int(),
      currency: z.string().length(3),
      eidYear: z.number().int().nullable(),
    }),
  }),
);

/** The staff note for each status. `proof_sent` requires one, to say where the proof is. */
export const NOTE_SCHEMAS = { performed: optionalText(300), proof_sent: requiredText(300) };

export const advanceSacrifice = defineCall()(
  'advanceSacrifice',
  'staff',
  z.discriminatedUnion('status', [
    z.object({ orderId: documentId, status: z.literal('performed'), note: NOTE_SCHEMAS.performed }),
    z.object({
      orderId: documentId,
      status: z.literal('proof_sent'),
      note: NOTE_SCHEMAS.proof_sent,
    }),
  ]),
);

export const saveAnimalPrice = defineCall()(
  'saveAnimalPrice',
  'staff',
  z.object({
    animal: z.enum(ANIMALS),
    priceCents: createCentsSchema(PRICE_RANGE),
    currency: currencySchema,
    active: z.boolean(),
  }),
);
