import { startPayment } from '@marhala/core/checkout';
import { callAs, createUniqueId, createUser, db } from '../support/backend';
import { expect, getButton, getVisibleText, signIn, submitDialog, test } from '../support/browser';
import {
  createCause,
  createDuaRequest,
  createPendingDonation,
  createPendingSacrifice,
} from '../support/giving';
import { payOrder, sendPaymentNotice } from '../support/payments';

let staff, owner;
test.beforeEach(async () => {
  [staff, owner] = await Promise.all([createUser('staff'), createUser()]);
});

/** Resolves to a paid order that is first in its queue, which sorts by ascending `createdAt`. */
async function createQueuedSacrifice(selection) {
  const name = createUniqueId('name');
  const order = await createPendingSacrifice(owner, { ...selection, beneficiaries: [name] });
  await payOrder(owner, order);
  await db.doc(`sacrificeOrders/${order.orderId}`).update({ createdAt: 0 });
  return { ...order, name };
}

test('a cause that staff create is listed under Give', async ({ page }) => {
  const title = createUniqueId('Library');
  await signIn(page, staff, '/staff/causes');
  await getButton(page, 'New cause').click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Description').fill('Books for a village school.');
  await page.getByLabel('Goal (MYR)').fill('25,000');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('status')).toHaveText('Cause saved.');
  await page.goto('/give');
  await expect(getButton(page, `${title}. RM 0.00 of RM 25,000.00`)).toBeVisible();
});

test('a cause that staff close has no Pay button', async ({ page }) => {
  const cause = await createCause({ createdAt: Date.now() });
  await signIn(page, staff, '/staff/causes');
  await getVisibleText(page, cause.title).click();
  await page.getByRole('switch', { name: /Open for donations/ }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('status')).toHaveText('Cause saved.');
  await page.goto(`/give/${cause.id}`);
  await expect(getVisibleText(page, 'This cause is no longer taking donations.')).toBeVisible();
  await expect(getButton(page, 'Pay')).toBeHidden();
});

test('a price that staff save is offered on the order form', async ({ page }) => {
  await signIn(page, staff, '/staff/animals');
  await getButton(page, /Sheep/).click();
  await page.getByLabel('Price (MYR)').fill('712.50');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('status')).toHaveText('Price saved.');
  await page.goto('/sacrifice');
  await page.getByRole('radio', { name: /Sheep/ }).click();
  await expect(getButton(page, 'Pay RM 712.50')).toBeVisible();
});

test('a dua that staff mark recited updates for its owner', async ({ page, openSecondDevice }) => {
  const recipientName = createUniqueId('name');
  await createDuaRequest(owner, { recipientName, createdAt: 0 });
  const ownerPage = await openSecondDevice();
  await signIn(ownerPage, owner, '/activity');
  await signIn(page, staff, '/staff/duas');
  await getVisibleText(page, recipientName).click();
  await getButton(page, 'Mark as recited').click();
  await expect(getVisibleText(ownerPage, 'Recited')).toBeVisible();
});

test("an Aqiqah's proof note reaches its owner's timeline", async ({ page, openSecondDevice }) => {
  const { orderId, name } = await createQueuedSacrifice({ kind: 'aqiqah' });
  await signIn(page, staff, '/staff/sacrifices');
  await getVisibleText(page, name).click();
  await getButton(page, 'Mark as performed').click();
  await submitDialog(page, 'Mark as performed');
  await expect(getVisibleText(page, name)).toBeHidden();
  await page.getByRole('radio', { name: 'Proof to send' }).click();
  await getVisibleText(page, name).click();
  await getButton(page, 'Mark proof as sent').click();
  await page.getByLabel('How the proof was sent').fill('Video sent by email');
  await submitDialog(page, 'Mark proof as sent');

  const ownerPage = await openSecondDevice();
  await signIn(ownerPage, owner, `/sacrifice/${orderId}`);
  await expect(getVisibleText(ownerPage, 'Video sent by email')).toBeVisible();
});

test('a Qurban is not offered as performed before its Eid', async ({ page }) => {
  const { name } = await createQueuedSacrifice({ kind: 'qurban' });
  await signIn(page, staff, '/staff/sacrifices');
  await page.getByRole('radio', { name: 'Qurban to do' }).click();
  await getVisibleText(page, name).click();
  await expect(getVisibleText(page, /can be recorded only from/)).toBeVisible();
  await expect(getButton(page, 'Mark as performed')).toBeHidden();
});

test('a duplicate charge is refunded from the queue and shown to its payer', async ({
  page,
  openSecondDevice,
}) => {
  const order = await createPendingDonation(owner, await createCause(), { amountCents: 2000 });
  const { paymentId } = await callAs(owner, startPayment, order);
  await payOrder(owner, order);
  await sendPaymentNotice(paymentId, 'paid');
  await signIn(page, staff, '/staff/refunds');
  await getVisibleText(page, paymentId).click();
  await getButton(page, 'Refund RM 20.00').click();
  await getButton(page.getByRole('dialog', { name: /^Refund/ }), 'Refund RM 20.00').click();

  const ownerPage = await openSecondDevice();
  await signIn(ownerPage, owner, `/give/receipt/${order.orderId}`);
  await expect(getVisibleText(ownerPage, 'The extra RM 20.00 has been refunded.')).toBeVisible();
});

test('staff find a payment by the start of its receipt number', async ({ page }) => {
  const paymentId = await payOrder(owner, await createPendingDonation(owner, await createCause()));
  await signIn(page, staff, '/staff/refunds');
  await page.getByRole('radio', { name: 'Find a payment' }).click();
  await page.getByLabel('Receipt no.').pressSequentially(paymentId.slice(0, 9).toLowerCase());
  await expect(getButton(page, /Paid/)).toHaveText([new RegExp(paymentId)]);
});
