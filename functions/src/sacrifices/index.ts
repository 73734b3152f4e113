import { isAwaitingPayment, UNPAID_FIELDS } from '@marhala/core/checkout';
import {
  advanceSacrifice,
  createSacrificeOrder,
  getNextSacrificeStatuses,
  isQuoteCurrent,
  isSacrificePayable,
  quoteSacrifice,
  saveAnimalPrice,
  type Animal,
  type AnimalPrice,
  type SacrificeOrder,
} from '@marhala/core/sacrifices';
import type { Transaction } from 'firebase-admin/firestore';
import {
  anonymizeOrders,
  changeOrderStatus,
  isOrderCreated,
  markRefundDue,
  type OrderModule,
  type PaymentHooks,
} from '../checkout';
import { audit } from '../lib/audit';
import { auth, db, rowOf } from '../lib/database';
import { handle, refusal } from '../lib/handler';

async function readPrice(transaction: Transaction, animal: Animal): Promise<AnimalPrice | null> {
  return rowOf<AnimalPrice>(await transaction.get(db.doc(`animalPrices/${animal}`)));
}

const createOrderHandler = handle(createSacrificeOrder, async ({ input, caller, now }) => {
  const { email } = await auth.getUser(caller.id);
  await db.runTransaction(async (transaction) => {
    const { id, selection, displayedQuote } = input;
    const reference = db.doc(`sacrificeOrders/${id}`);
    if (await isOrderCreated(transaction, reference, caller.id)) return;

    const quote = quoteSacrifice(selection, await readPrice(transaction, selection.animal), now);
    if (!quote || !isQuoteCurrent(displayedQuote, quote)) throw refusal('quoteChanged');
    const order: Omit<SacrificeOrder, 'id'> = {
      ...selection,
      ...quote,
      ...UNPAID_FIELDS,
      profileId: caller.id,
      status: 'pending',
      contactEmail: email ?? null,
      performedAt: null,
      performedNote: null,
      proofSentAt: null,
      proofNote: null,
      createdAt: now,
    };
    transaction.create(reference, order);
  });
});

const advanceOrderHandler = handle(advanceSacrifice, ({ input, caller, now }) =>
  changeOrderStatus<SacrificeOrder>({
    collection: 'sacrificeOrders',
    orderId: input.orderId,
    status: input.status,
    actor: caller,
    now,
    getNextStatuses: getNextSacrificeStatuses,
    applyChange: () =>
      input.status === 'performed'
        ? { performedAt: now, performedNote: input.note || null }
        : { proofSentAt: now, proofNote: input.note },
  }),
);

const savePriceHandler = handle(saveAnimalPrice, ({ input: { animal, ...price }, caller, now }) =>
  db.runTransaction(async (transaction) => {
    transaction.set(db.doc(`animalPrices/${animal}`), price);
    audit(transaction, caller, {
      collection: 'animalPrices',
      targetId: animal,
      action: 'edited',
      at: now,
    });
  }),
);

const paymentHooks: PaymentHooks<SacrificeOrder> = {
  collection: 'sacrificeOrders',
  getAmountCents: (order) => order.amountCents,
  isPayable: isSacrificePayable,
  async onStarted({ transaction, order, now }) {
    const quote = quoteSacrifice(order, await readPrice(transaction, order.animal), now);
    if (!isQuoteCurrent(order, quote)) throw refusal('notPayable');
    return {};
  },
  onPaid: () => ({ status: 'paid' }),
  onRefunded: () => ({}),
};

function deleteUserData(profileId: string): Promise<void> {
  return anonymizeOrders<SacrificeOrder>('sacrificeOrders', profileId, (transaction, order) => {
    if (isAwaitingPayment(order)) return 'delete';
    if (order.status === 'paid') {
      markRefundDue(transaction, 'sacrificeOrders', order, 'accountDeleted');
    }
    // Staff notes can contain names and contact details.
    return { beneficiaries: [], contactEmail: null, performedNote: null, proofNote: null };
  });
}

export function createSacrificesModule(): OrderModule {
  return {
    handlers: [createOrderHandler, advanceOrderHandler, savePriceHandler],
    paymentHooks,
    deleteUserData,
  };
}
