import type { Donation } from '@marhala/core/giving';
import { getLocalMonth } from '@marhala/core/impact';
import { FieldValue, type DocumentData } from 'firebase-admin/firestore';

type CountedDonation = Pick<
  Donation,
  'amountCents' | 'currency' | 'causeType' | 'utcOffsetMinutes'
>;

/** The merge into `givingTotals/{profileId}` that adds (`sign` 1) or removes (-1) a donation. */
export function createTotalsIncrement(
  { amountCents, currency, causeType, utcOffsetMinutes }: CountedDonation,
  paidAt: number,
  sign: 1 | -1,
): DocumentData {
  const centsIncrement = FieldValue.increment(sign * amountCents);
  return {
    byCurrency: {
      [currency]: {
        currency,
        totalCents: centsIncrement,
        donationCount: FieldValue.increment(sign),
        centsByType: { [causeType]: centsIncrement },
        centsByMonth: { [getLocalMonth(paidAt, utcOffsetMinutes)]: centsIncrement },
      },
    },
  };
}
