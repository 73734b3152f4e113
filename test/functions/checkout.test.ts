import { refundPayment, startPayment } from '@marhala/core/checkout';
import { SIGNATURE_HEADER, signBody } from '../../dev/functions/gateway-notices';
import { callAs, createUser, getFunctionUrl } from '../support/backend';
import {
  createCause,
  createPendingDonation,
  listDocuments,
  readDocument,
  readOrder,
  readRaisedCents,
} from '../support/giving';
import { declineOrder, payOrder, sendPaymentNotice } from '../support/payments';

let donor, staff, cause, order;
beforeAll(async () => {
  [donor, staff] = await Promise.all([createUser(), createUser('staff')]);
});
beforeEach(async () => {
  cause = await createCause();
  order = await createPendingDonation(donor, cause, { amountCents: 2000 });
});

const startAttempt = async () => (await callAs(donor, startPayment, order)).paymentId;
const readPayment = (paymentId) => readDocument(`payments/${paymentId}`);

describe('startPayment', () => {
  test("uses the order's amount, not the client's", async () => {
    const intent = await callAs(donor, startPayment, { ...order, amountCents: 1 });
    expect(intent).toMatchObject({ amountCents: 2000, currency: 'MYR' });
  });

  test('returns a declined order to pending with a new attempt', async () => {
    const declinedId = await declineOrder(donor, order);
    const retryId = await startAttempt();
    expect(retryId).not.toBe(declinedId);
    expect(await readOrder(order)).toMatchObject({ status: 'pending', paymentId: retryId });
  });

  test('refuses a paid order', async () => {
    await payOrder(donor, order);
    await expect(startAttempt()).rejects.toMatchObject({ reason: 'alreadyPaid' });
  });

  test('refuses a refunded order', async () => {
    await sendPaymentNotice(await payOrder(donor, order), 'refunded');
    await expect(startAttempt()).rejects.toMatchObject({ reason: 'notPayable' });
  });
});

describe('the webhook', () => {
  test.each([
    ['no signature', {}],
    ["another body's signature", { [SIGNATURE_HEADER]: signBody('{}') }],
  ])('refuses a notice with %s', async (_description, headers) => {
    const response = await fetch(getFunctionUrl('paymentWebhook'), {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify({ paymentId: await startAttempt(), outcome: 'paid' }),
    });
    expect(response.status).toBe(401);
    expect(await readOrder(order)).toMatchObject({ paymentStatus: 'pending' });
  });

  test('responds 404 to an unknown paymentId', async () => {
    await expect(sendPaymentNotice('unknown', 'paid')).rejects.toThrow('status 404');
  });

  test.each([
    [['failed'], 'failed', 0],
    [['paid', 'paid'], 'paid', 2000],
    [['paid', 'failed'], 'paid', 2000],
    [['failed', 'paid'], 'paid', 2000],
    [['paid', 'refunded', 'refunded'], 'refunded', 0],
    [['refunded', 'paid'], 'refunded', 0],
  ])('settles notices %j as %s, raising %i cents', async (outcomes, status, raisedCents) => {
    const paymentId = await startAttempt();
    for (const outcome of outcomes) await sendPaymentNotice(paymentId, outcome);
    expect(await readOrder(order)).toMatchObject({ status, paymentStatus: status });
    expect(await readRaisedCents(cause)).toBe(raisedCents);
  });
});

describe('an order with two attempts', () => {
  let firstId, secondId;
  beforeEach(async () => {
    firstId = await startAttempt();
    secondId = await startAttempt();
  });

  test('stays pending when the earlier attempt fails', async () => {
    await sendPaymentNotice(firstId, 'failed');
    expect(await readOrder(order)).toMatchObject({ status: 'pending', paymentId: secondId });
  });

  test('is paid by a late charge of the earlier attempt', async () => {
    await sendPaymentNotice(firstId, 'paid');
    await sendPaymentNotice(secondId, 'failed');
    expect(await readOrder(order)).toMatchObject({ status: 'paid', paymentId: firstId });
  });

  test('credits one of two concurrent charges and marks the other refund-due', async () => {
    await Promise.all([firstId, secondId].map((id) => sendPaymentNotice(id, 'paid')));
    const payments = await Promise.all([firstId, secondId].map(readPayment));
    expect(payments.map(({ status }) => status).sort()).toEqual(['paid', 'refund_due']);
    expect(await readRaisedCents(cause)).toBe(2000);
  });

  test('stays paid when its duplicate charge is refunded', async () => {
    await sendPaymentNotice(firstId, 'paid');
    await sendPaymentNotice(secondId, 'paid');
    await callAs(staff, refundPayment, { paymentId: secondId });
    expect(await readOrder(order)).toMatchObject({ status: 'paid', paymentStatus: 'paid' });
    expect(await readRaisedCents(cause)).toBe(2000);
  });
});

describe('refundPayment', () => {
  test('asks the gateway for the full amount', async () => {
    const paymentId = await payOrder(donor, order);
    await callAs(staff, refundPayment, { paymentId });
    expect(await readDocument(`devGatewayRefunds/${paymentId}`)).toEqual({
      amountCents: 2000,
      currency: 'MYR',
    });
  });

  test('is audited with its actor', async () => {
    const paymentId = await payOrder(donor, order);
    await callAs(staff, refundPayment, { paymentId });
    expect(await listDocuments('auditLog', 'targetId', paymentId)).toMatchObject([
      { actorId: staff.uid, from: 'paid', to: 'refunded' },
    ]);
  });

  test.each(['failed', 'refunded'])('refuses a %s attempt', async (outcome) => {
    const paymentId = await startAttempt();
    await sendPaymentNotice(paymentId, outcome);
    await expect(callAs(staff, refundPayment, { paymentId })).rejects.toMatchObject({
      reason: 'invalidStatusChange',
    });
  });
});
