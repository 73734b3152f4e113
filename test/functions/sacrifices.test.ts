import { deleteAccount } from '@marhala/core/account';
import { refundPayment, startPayment } from '@marhala/core/checkout';
import {
  advanceSacrifice,
  createSacrificeOrder,
  getQurbanYear,
  saveAnimalPrice,
} from '@marhala/core/sacrifices';
import { callAs, createUser, db } from '../support/backend';
import {
  createPendingSacrifice,
  createSacrificeInput,
  listDocuments,
  readDocument,
  readOrder,
} from '../support/giving';
import { payOrder, sendPaymentNotice } from '../support/payments';

const SHEEP_PRICE = { animal: 'sheep', priceCents: 68_000, currency: 'MYR', active: true };
const INVALID_CHANGE = { reason: 'invalidStatusChange' };

let staff, owner;
beforeAll(async () => {
  staff = await createUser('staff');
});
beforeEach(async () => {
  owner = await createUser();
});

const advanceOrder = ({ orderId }, status, note = '') =>
  callAs(staff, advanceSacrifice, { orderId, status, note });

async function createPaidSacrifice(selection) {
  const order = await createPendingSacrifice(owner, selection);
  return { ...order, paymentId: await payOrder(owner, order) };
}

describe('pricing', () => {
  const saveSheepPrice = (changes) =>
    callAs(staff, saveAnimalPrice, { ...SHEEP_PRICE, ...changes });
  afterEach(() => saveSheepPrice({}));

  test('an order costs the staff price times the count', async () => {
    await saveSheepPrice({ priceCents: 70_050 });
    const order = await createPendingSacrifice(owner, { animal: 'sheep', count: 3 });
    expect(await readOrder(order)).toMatchObject({ amountCents: 210_150, currency: 'MYR' });
  });

  test.each([{ amountCents: 100 }, { currency: 'SAR' }, { eidYear: 1400 }])(
    'a displayed quote with %j is refused',
    async (change) => {
      const input = await createSacrificeInput({ kind: 'qurban' });
      const displayedQuote = { ...input.displayedQuote, ...change };
      await expect(
        callAs(owner, createSacrificeOrder, { ...input, displayedQuote }),
      ).rejects.toMatchObject({ reason: 'quoteChanged' });
    },
  );

  test('an inactive animal cannot be ordered', async () => {
    const input = await createSacrificeInput({ animal: 'sheep' });
    await saveSheepPrice({ active: false });
    await expect(callAs(owner, createSacrificeOrder, input)).rejects.toMatchObject({
      reason: 'quoteChanged',
    });
  });

  test('an unpaid order cannot be paid at a superseded price', async () => {
    const order = await createPendingSacrifice(owner, { animal: 'sheep' });
    await saveSheepPrice({ priceCents: 99_900 });
    await expect(payOrder(owner, order)).rejects.toMatchObject({ reason: 'notPayable' });
  });
});

test('a charge that arrives after its Eid is refund-due', async () => {
  const order = await createPendingSacrifice(owner, { kind: 'qurban' });
  const { paymentId } = await callAs(owner, startPayment, order);
  await db
    .doc(`sacrificeOrders/${order.orderId}`)
    .update({ eidYear: getQurbanYear(Date.now()) - 1 });
  await sendPaymentNotice(paymentId, 'paid');
  expect(await readOrder(order)).toMatchObject({ status: 'pending', paymentStatus: 'refund_due' });
});

describe('advanceSacrifice', () => {
  test('stores the note of each step', async () => {
    const order = await createPaidSacrifice();
    await advanceOrder(order, 'performed', 'Shared among ten families');
    await advanceOrder(order, 'proof_sent', 'Sent by email');
    expect(await readOrder(order)).toMatchObject({
      status: 'proof_sent',
      performedNote: 'Shared among ten families',
      proofNote: 'Sent by email',
    });
  });

  test('is audited with its actor', async () => {
    const order = await createPaidSacrifice();
    await advanceOrder(order, 'performed');
    expect(await listDocuments('auditLog', 'targetId', order.orderId)).toMatchObject([
      { actorId: staff.uid, from: 'paid', to: 'performed' },
    ]);
  });

  test('requires a note for proof_sent', async () => {
    const order = await createPaidSacrifice();
    await advanceOrder(order, 'performed');
    await expect(advanceOrder(order, 'proof_sent', ' ')).rejects.toMatchObject({ field: 'note' });
  });

  test('refuses an unpaid order', async () => {
    const order = await createPendingSacrifice(owner);
    await expect(advanceOrder(order, 'performed')).rejects.toMatchObject(INVALID_CHANGE);
  });

  test('refuses a refunded order', async () => {
    const order = await createPaidSacrifice();
    await callAs(staff, refundPayment, { paymentId: order.paymentId });
    await expect(advanceOrder(order, 'performed')).rejects.toMatchObject(INVALID_CHANGE);
  });

  test('refuses proof_sent before performed', async () => {
    const order = await createPaidSacrifice();
    await expect(advanceOrder(order, 'proof_sent', 'Sent')).rejects.toMatchObject(INVALID_CHANGE);
  });

  test('refuses a Qurban before its Eid', async () => {
    const order = await createPaidSacrifice({ kind: 'qurban' });
    await expect(advanceOrder(order, 'performed')).rejects.toMatchObject(INVALID_CHANGE);
  });
});

describe('account deletion', () => {
  test('deletes an unpaid order', async () => {
    const order = await createPendingSacrifice(owner);
    await callAs(owner, deleteAccount);
    expect(await readOrder(order)).toBeUndefined();
  });

  test('makes a paid, unperformed order refund-due', async () => {
    const { paymentId } = await createPaidSacrifice();
    await callAs(owner, deleteAccount);
    expect(await readDocument(`payments/${paymentId}`)).toMatchObject({
      status: 'refund_due',
      refundReason: 'accountDeleted',
    });
  });

  test('keeps a performed order paid, without personal data', async () => {
    const order = await createPaidSacrifice();
    await advanceOrder(order, 'performed', 'For Adam');
    await callAs(owner, deleteAccount);
    expect(await readOrder(order)).toMatchObject({
      paymentStatus: 'paid',
      profileId: null,
      beneficiaries: [],
      contactEmail: null,
      performedNote: null,
    });
  });
});
