import { isAwaitingPayment } from '@marhala/core/checkout';
import {
  getNextDuaStatuses,
  markDuaRecited,
  type Donation,
  type DuaRequest,
} from '@marhala/core/giving';
import { anonymizeOrders, changeOrderStatus, type OrderModule } from '../checkout';
import { db } from '../lib/database';
import { handle } from '../lib/handler';
import { saveCauseHandler } from './causes';
import { createDonationHandler, donationHooks } from './donations';

const markDuaRecitedHandler = handle(markDuaRecited, ({ input, caller, now }) =>
  changeOrderStatus<DuaRequest>({
    collection: 'duaRequests',
    orderId: input.duaRequestId,
    status: 'recited',
    actor: caller,
    now,
    getNextStatuses: getNextDuaStatuses,
    applyChange: () => ({ recitedAt: now }),
  }),
);

async function deleteUserData(profileId: string): Promise<void> {
  await anonymizeOrders<DuaRequest>('duaRequests', profileId, () => 'delete');
  await anonymizeOrders<Donation>('donations', profileId, (_transaction, donation) =>
    isAwaitingPayment(donation) ? 'delete' : { dedication: null },
  );
  // Last, because settling a donation that still has its profileId would recreate this document.
  await db.doc(`givingTotals/${profileId}`).delete();
}

export function createGivingModule(): OrderModule {
  return {
    handlers: [saveCauseHandler, createDonationHandler, markDuaRecitedHandler],
    paymentHooks: donationHooks,
    deleteUserData,
  };
}
