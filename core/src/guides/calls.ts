import { z } from 'zod';
import type { Language } from '../account';
import { defineCall, documentId, isoDate, optionalText, requiredText } from '../calls';
import { createAmountSchema } from '../money';
import { DEPOSIT_OUTCOMES, MAX_PARTY_SIZE } from './booking';
import {
  DAILY_RATE_RANGE,
  GUIDE_CURRENCY,
  GUIDE_LANGUAGES,
  MAX_BIO_LENGTH,
  MAX_STARS,
} from './guide';

const PHONE_SEPARATORS = /[\s().-]/g;
const E164_NUMBER = /^\+[1-9]\d{7,14}$/;

/** Parses to E.164. The country code is required because the two parties are in different countries. */
const phoneNumber = requiredText(30)
  .transform((text) => text.replace(PHONE_SEPARATORS, '').replace(/^00/, '+'))
  .pipe(z.string().regex(E164_NUMBER, 'invalidPhone'));

const dateRange = z
  .object({ start: isoDate, end: isoDate })
  .refine(({ start, end }) => start <= end, 'endBeforeStart');

const guideTextFields = {
  name: requiredText(80),
  bio: requiredText(MAX_BIO_LENGTH),
  languages: z.array(z.enum(GUIDE_LANGUAGES)).min(1, 'required'),
  phone: phoneNumber,
};

type GuideProfileShape = typeof guideTextFields & {
  dailyRateCents: ReturnType<typeof createAmountSchema>;
};

/** The profile form, with the rate parsed in `language`. The Firestore rules repeat its limits. */
export function createGuideProfileSchema(language: Language): z.ZodObject<GuideProfileShape> {
  return z.object({
    ...guideTextFields,
    dailyRateCents: createAmountSchema(DAILY_RATE_RANGE, language, GUIDE_CURRENCY),
  });
}

export const bookingDetailsSchema = z.object({
  pilgrimName: requiredText(80),
  pilgrimPhone: phoneNumber,
  partySize: z.number().int().min(1).max(MAX_PARTY_SIZE),
  note: optionalText(300),
});

export const reviewSchema = z.object({
  stars: z.number().int().min(1, 'required').max(MAX_STARS),
  comment: optionalText(500),
});

const bookingIdInput = z.object({ bookingId: documentId });

/** Marks `dates` as free or not free. Dates that a booking holds are skipped. */
export const setAvailability = defineCall()(
  'setAvailability',
  'mutawwif',
  z.object({ dates: dateRange, free: z.boolean() }),
);

/** Setting `verified` to false also cancels the guide's open bookings. */
export const setGuideVerified = defineCall()(
  'setGuideVerified',
  'staff',
  z.object({ mutawwifId: documentId, verified: z.boolean() }),
);

/** Fails with `rateChanged` unless `expectedDailyRateCents` equals the guide's current rate. */
export const requestBooking = defineCall<{ bookingId: string }>()(
  'requestBooking',
  'user',
  bookingDetailsSchema.extend({
    mutawwifId: documentId,
    tripId: documentId.nullable(),
    dates: dateRange,
    expectedDailyRateCents: z.number().int(),
  }),
);

export const acceptBooking = defineCall()('acceptBooking', 'mutawwif', bookingIdInput);

export const declineBooking = defineCall()('declineBooking', 'mutawwif', bookingIdInput);

/** Fails with `termsChanged` unless `expectedDepositOutcome`, which the caller confirmed, applies. */
export const cancelBooking = defineCall()(
  'cancelBooking',
  'user',
  bookingIdInput.extend({ expectedDepositOutcome: z.enum(DEPOSIT_OUTCOMES) }),
);

export const reviewBooking = defineCall()(
  'reviewBooking',
  'user',
  bookingIdInput.merge(reviewSchema),
);
