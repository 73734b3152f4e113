import { UNPAID_FIELDS } from '@marhala/core/checkout';
import { createDonation, type Donation, type DuaRequest } from '@marhala/core/giving';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { isOrderCreated, type PaymentHooks } from '../checkout';
import { db, rowOf } from '../lib/database';
import { denial, handle, refusal } from '../lib/handler';
import { findActiveCause } from './causes';
import { createTotalsIncrement } from './totals';

export const createDonationHandler = handle(createDonation, async ({ input, caller, now }) => {
  const cause = await findActiveCause(input.causeId);
  if (!cause) throw refusal('causeClosed');
  const reference = db.doc(`donations/${input.id}`);
  const donation: Omit<Donation, 'id'> = {
    ...UNPAID_FIELDS,
    profileId: caller.id,
    causeId: cause.id,
    causeTitle: cause.title,
    causeType: cause.type,
    amountCents: input.amountCents,
    currency: cause.currency,
    dedication: input.dedication || null,
    status: 'pending',
    utcOffsetMinutes: input.utcOffsetMinutes,
    createdAt: now,
  };

  await db.runTransaction(async (transaction) => {
    if (await isOrderCreated(transaction, reference, caller.id)) return;
    if (input.duaRequestId) {
      const duaReference = db.doc(`duaRequests/${input.duaRequestId}`);
      const dua = rowOf<DuaRequest>(await transaction.get(duaReference));
      if (dua?.profileId !== caller.id) throw denial();
      if (dua.donationId) throw refusal('duaHasDonation');
      transaction.update(duaReference, { donationId: input.id });
    }
    transaction.create(reference, donation);
  });
});

/** Adds `donation` to (`sign` 1) or removes it from (-1) its cause's and its donor's totals. */
function adjustTotals(
  transaction: Transaction,
  donation: Donation,
  paidAt: number,
  sign: 1 | -1,
): void {
  transaction.update(db.doc(`causes/${donation.causeId}`), {
    raisedCents: FieldValue.increment(sign * donation.amountCents),
  });
  if (!donation.profileId) return;
  const increment = createTotalsIncrement(donation, paidAt, sign);
  transaction.set(db.doc(`givingTotals/${donation.profileId}`), increment, { merge: true });
}

export const donationHooks: PaymentHooks<Donation> = {
  collection: 'donations',
  getAmountCents: (donation) => donation.amountCents,
  // A charge that was in flight when its cause closed is still credited; `onStarted` stops new ones.
  isPayable: () => true,
  async onStarted({ order }) {
    if (!(await findActiveCause(order.causeId))) throw refusal('notPayable');
    return { status: 'pending' };
  },
  onFailed: () => ({ status: 'failed' }),
  onPaid({ transaction, order, now }) {
    adjustTotals(transaction, order, now, 1);
    return { status: 'paid' };
  },
  onRefunded({ transaction, order }) {
    adjustTotals(transaction, order, order.paidAt!, -1);
    return { status: 'refunded' };
  },
};
