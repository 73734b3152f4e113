import { deleteAccount } from '@marhala/core/account';
import { startPayment } from '@marhala/core/checkout';
import { markDuaRecited, saveCause } from '@marhala/core/giving';
import { callAs, createUniqueId, createUser } from '../support/backend';
import {
  createCause,
  createDuaRequest,
  createPendingDonation,
  listDocuments,
  readDocument,
  readOrder,
  readRaisedCents,
} from '../support/giving';
import { declineOrder, payOrder, sendPaymentNotice } from '../support/payments';

let staff, donor, cause;
beforeAll(async () => {
  staff = await createUser('staff');
});
beforeEach(async () => {
  [donor, cause] = await Promise.all([createUser(), createCause()]);
});

describe('createDonation', () => {
  test.each([100, 1_000_000])('accepts %i cents', async (amountCents) => {
    const order = await createPendingDonation(donor, cause, { amountCents });
    expect(await readOrder(order)).toMatchObject({ amountCents });
  });

  test.each([
    ['amountCents', 99],
    ['amountCents', 1_000_001],
    ['amountCents', 100.5],
    ['amountCents', '2000'],
    ['dedication', 'x'.repeat(121)],
  ])('rejects %s of %j', async (field, value) => {
    await expect(createPendingDonation(donor, cause, { [field]: value })).rejects.toMatchObject({
      status: 'INVALID_ARGUMENT',
      field,
    });
  });

  test('ignores a status or currency from the client', async () => {
    const clientFields = { status: 'paid', paymentStatus: 'paid', currency: 'USD' };
    expect(await readOrder(await createPendingDonation(donor, cause, clientFields))).toMatchObject({
      status: 'pending',
      paymentStatus: 'unpaid',
      currency: 'MYR',
    });
  });

  test('does not reset a paid donation when it is repeated', async () => {
    const order = await createPendingDonation(donor, cause);
    await payOrder(donor, order);
    await createPendingDonation(donor, cause, { id: order.orderId });
    expect(await listDocuments('donations', 'profileId', donor.uid)).toMatchObject([
      { status: 'paid' },
    ]);
  });

  test("denies the id of another user's donation", async () => {
    const { orderId } = await createPendingDonation(await createUser(), cause);
    await expect(createPendingDonation(donor, cause, { id: orderId })).rejects.toMatchObject({
      status: 'PERMISSION_DENIED',
    });
  });
});

test("a donor's totals keep currencies separate", async () => {
  const riyalCause = await createCause({ currency: 'SAR' });
  await payOrder(donor, await createPendingDonation(donor, cause, { amountCents: 2000 }));
  await payOrder(donor, await createPendingDonation(donor, riyalCause, { amountCents: 500 }));
  expect(await readDocument(`givingTotals/${donor.uid}`)).toMatchObject({
    byCurrency: { MYR: { totalCents: 2000 }, SAR: { totalCents: 500 } },
  });
});

describe('a closed cause', () => {
  const closeCause = () => callAs(staff, saveCause, { ...cause, active: false });

  test('refuses a new donation', async () => {
    await closeCause();
    await expect(createPendingDonation(donor, cause)).rejects.toMatchObject({
      reason: 'causeClosed',
    });
  });

  test('refuses a retry of an earlier donation', async () => {
    const order = await createPendingDonation(donor, cause);
    await declineOrder(donor, order);
    await closeCause();
    await expect(payOrder(donor, order)).rejects.toMatchObject({ reason: 'notPayable' });
  });

  test('is credited with a charge that was already in flight', async () => {
    const order = await createPendingDonation(donor, cause, { amountCents: 2000 });
    const { paymentId } = await callAs(donor, startPayment, order);
    await closeCause();
    await sendPaymentNotice(paymentId, 'paid');
    expect(await readRaisedCents(cause)).toBe(2000);
  });
});

describe('saveCause', () => {
  test('creates a cause with nothing raised', async () => {
    const newCause = { ...cause, id: createUniqueId('cause'), raisedCents: 500 };
    await callAs(staff, saveCause, newCause);
    expect(await readRaisedCents(newCause)).toBe(0);
  });

  test('edits a cause without changing its total', async () => {
    await callAs(staff, saveCause, { ...cause, title: 'Two wells', raisedCents: 500 });
    expect(await readDocument(`causes/${cause.id}`)).toMatchObject({
      title: 'Two wells',
      raisedCents: 0,
    });
  });

  test.each([{ currency: 'SAR' }, { type: 'waqaf' }])('refuses the change %j', async (change) => {
    await expect(callAs(staff, saveCause, { ...cause, ...change })).rejects.toMatchObject({
      reason: 'immutableField',
    });
  });

  test('is audited with its actor', async () => {
    await callAs(staff, saveCause, { ...cause, active: false });
    expect(await listDocuments('auditLog', 'targetId', cause.id)).toMatchObject([
      { actorId: staff.uid, action: 'withdrawn' },
    ]);
  });
});

describe('a dua request', () => {
  let duaRequestId;
  beforeEach(async () => {
    duaRequestId = await createDuaRequest(donor);
  });

  test('stays submitted when its donation is declined', async () => {
    const order = await createPendingDonation(donor, cause, { duaRequestId });
    await declineOrder(donor, order);
    expect(await readDocument(`duaRequests/${duaRequestId}`)).toMatchObject({
      status: 'submitted',
      donationId: order.orderId,
    });
  });

  test('refuses a second donation', async () => {
    await createPendingDonation(donor, cause, { duaRequestId });
    await expect(createPendingDonation(donor, cause, { duaRequestId })).rejects.toMatchObject({
      reason: 'duaHasDonation',
    });
  });

  test("denies another user's donation", async () => {
    await expect(
      createPendingDonation(await createUser(), cause, { duaRequestId }),
    ).rejects.toMatchObject({
      status: 'PERMISSION_DENIED',
    });
  });

  test('is audited when it is marked recited', async () => {
    await callAs(staff, markDuaRecited, { duaRequestId });
    expect(await listDocuments('auditLog', 'targetId', duaRequestId)).toMatchObject([
      { actorId: staff.uid, from: 'submitted', to: 'recited' },
    ]);
  });

  test('cannot be marked recited twice', async () => {
    await callAs(staff, markDuaRecited, { duaRequestId });
    await expect(callAs(staff, markDuaRecited, { duaRequestId })).rejects.toMatchObject({
      reason: 'invalidStatusChange',
    });
  });
});

describe('account deletion', () => {
  let paidOrder, paidPaymentId, pendingPaymentId;
  beforeEach(async () => {
    paidOrder = await createPendingDonation(donor, cause, {
      amountCents: 2000,
      dedication: 'For Mak',
    });
    paidPaymentId = await payOrder(donor, paidOrder);
    const pendingOrder = await createPendingDonation(donor, cause);
    pendingPaymentId = (await callAs(donor, startPayment, pendingOrder)).paymentId;
    await createDuaRequest(donor, { recipientName: donor.uid });
    await callAs(donor, deleteAccount);
  });

  test('keeps only the paid donation, without its owner or dedication', async () => {
    expect(await listDocuments('donations', 'causeId', cause.id)).toMatchObject([
      { id: paidOrder.orderId, status: 'paid', profileId: null, dedication: null },
    ]);
  });

  test('keeps payment attempts without their owner', async () => {
    expect(await readDocument(`payments/${paidPaymentId}`)).toMatchObject({
      status: 'paid',
      profileId: null,
    });
  });

  test('deletes dua requests', async () => {
    expect(await listDocuments('duaRequests', 'recipientName', donor.uid)).toEqual([]);
  });

  test("does not change the cause's total", async () => {
    expect(await readRaisedCents(cause)).toBe(2000);
  });

  test('makes a later charge refund-due', async () => {
    await sendPaymentNotice(pendingPaymentId, 'paid');
    expect(await readDocument(`payments/${pendingPaymentId}`)).toMatchObject({
      status: 'refund_due',
      refundReason: 'accountDeleted',
    });
  });

  test('leaves no totals, even after a later refund', async () => {
    await sendPaymentNotice(paidPaymentId, 'refunded');
    expect(await readDocument(`givingTotals/${donor.uid}`)).toBeUndefined();
  });
});
