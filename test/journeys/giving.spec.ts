import { createUser, db } from '../support/backend';
import {
  expect,
  finishSignIn,
  getButton,
  getVisibleText,
  goOffline,
  restartOffline,
  signIn,
  test,
} from '../support/browser';
import {
  createCause,
  createPendingDonation,
  listDocuments,
  readRaisedCents,
} from '../support/giving';
import { submitTestCard } from '../support/gateway-sheet';
import { declineOrder, payOrder, sendPaymentNotice } from '../support/payments';

let donor, cause;
test.beforeEach(async () => {
  [donor, cause] = await Promise.all([createUser(), createCause({ type: 'sabil' })]);
});

const listDonations = () => listDocuments('donations', 'profileId', donor.uid);
const getPaidBadge = (page) => getVisibleText(page, 'Paid', { exact: true });

async function openDonationForm(page, amountText) {
  await signIn(page, donor, `/give/${cause.id}`);
  await page.getByLabel('Amount (MYR)').fill(amountText);
}

async function createPaidDonation(overrides) {
  const order = await createPendingDonation(donor, cause, overrides);
  return { ...order, paymentId: await payOrder(donor, order) };
}

test('0.50 disables Pay with the minimum amount', { tag: '@check-4' }, async ({ page }) => {
  await openDonationForm(page, '0.50');
  await expect(page.getByRole('alert')).toHaveText('The minimum amount is RM 1.00.');
  await expect(getButton(page, 'Pay')).toBeDisabled();
});

test('a paid donation raises My Impact and its cause', { tag: '@check-5' }, async ({ page }) => {
  await createPaidDonation({ amountCents: 500 });
  await openDonationForm(page, '20.00');
  await getButton(page, 'Pay RM 20.00').click();
  await submitTestCard(page, 'approved');
  await expect(getPaidBadge(page)).toBeVisible();

  await getButton(page, 'See My Impact').click();
  await expect(page.getByRole('group', { name: 'Sabil: RM 25.00' })).toBeVisible();
  await page.goto(`/give/${cause.id}`);
  await expect(getVisibleText(page, 'RM 25.00')).toBeVisible();
});

test(
  'a declined donation fails, offers Retry and raises nothing',
  { tag: '@check-6' },
  async ({ page }) => {
    await openDonationForm(page, '20');
    await getButton(page, 'Pay RM 20.00').click();
    await submitTestCard(page, 'declined');
    await expect(getVisibleText(page, 'Payment failed')).toBeVisible();
    await expect(getButton(page, 'Retry')).toBeEnabled();
    expect(await listDonations()).toMatchObject([{ status: 'failed' }]);
    expect(await readRaisedCents(cause)).toBe(0);
    await page.goto('/impact');
    await expect(getVisibleText(page, 'No giving yet')).toBeVisible();
  },
);

test(
  'offline, Pay is disabled with the offline message',
  { tag: '@check-10' },
  async ({ page }) => {
    await openDonationForm(page, '20');
    await goOffline(page);
    await expect(getButton(page, 'Pay RM 20.00')).toBeDisabled();
    await expect(getVisibleText(page, "You're offline").last()).toBeInViewport();
  },
);

test('a guest signs in at Pay and continues with what was typed', async ({ page }) => {
  await page.goto(`/give/${cause.id}`);
  await page.getByRole('radio', { name: 'RM 50' }).click();
  await page.getByLabel('Dedication (optional)').fill('For <b>Mak</b>');
  await getButton(page, 'Pay RM 50.00').click();
  await finishSignIn(page, donor);
  await submitTestCard(page, 'approved');
  await expect(getPaidBadge(page)).toBeVisible();
  await expect(getVisibleText(page, 'For <b>Mak</b>')).toBeVisible();
});

test('a double tap on Pay creates one donation and one attempt', async ({ page }) => {
  await openDonationForm(page, '20');
  await getButton(page, 'Pay RM 20.00').dblclick();
  await submitTestCard(page, 'approved');
  await expect(getPaidBadge(page)).toBeVisible();
  expect(await listDonations()).toHaveLength(1);
  expect(await listDocuments('payments', 'profileId', donor.uid)).toHaveLength(1);
});

test('closing the payment sheet leaves the donation pending with Retry', async ({ page }) => {
  await openDonationForm(page, '20');
  await getButton(page, 'Pay RM 20.00').click();
  await getButton(page, 'Close').click();
  await expect(getVisibleText(page, 'Payment pending')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeEnabled();
});

test('a payment interrupted by a restart is retried from My Activity', async ({ page }) => {
  await openDonationForm(page, '20');
  await getButton(page, 'Pay RM 20.00').click();
  await getButton(page, 'Confirm payment').waitFor();
  await page.goto('/activity');
  await getButton(page, /Complete the payment/).click();
  await getButton(page, 'Retry').click();
  await submitTestCard(page, 'approved');
  await expect(getPaidBadge(page)).toBeVisible();
  expect(await listDonations()).toMatchObject([{ status: 'paid' }]);
});

test('a payment that settles after the form is left does not navigate', async ({ page }) => {
  // Accepts the card without notifying the server, so the test controls when the notice arrives.
  await page.route('**/chargeTestCard', (route) =>
    route.fulfill({ status: 202, headers: { 'access-control-allow-origin': '*' } }),
  );
  await openDonationForm(page, '20');
  await getButton(page, 'Pay RM 20.00').click();
  await submitTestCard(page, 'approved');
  await getButton(page, 'Back').click();
  const [{ paymentId }] = await listDonations();
  await sendPaymentNotice(paymentId, 'paid');
  await expect(getButton(page, `${cause.title}. RM 20.00 of RM 1,000.00`)).toBeVisible();
  await expect(page).toHaveURL('/give');
});

test('a failed donation to a cause that has closed has no Retry', async ({ page }) => {
  const order = await createPendingDonation(donor, cause);
  await declineOrder(donor, order);
  await db.doc(`causes/${cause.id}`).update({ active: false });
  await signIn(page, donor, `/give/receipt/${order.orderId}`);
  await expect(getVisibleText(page, 'This cause is no longer taking donations.')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeHidden();
});

test('a shared receipt has its number, total and status', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { orderId, paymentId } = await createPaidDonation({ amountCents: 2050 });
  await signIn(page, donor, `/give/receipt/${orderId}`);
  await getButton(page, 'Share receipt').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`Receipt no.: ${paymentId}\nTotal: RM\u00A020.50\nStatus: Paid`);
});

test("a cause's progress updates while it is open", async ({ page }) => {
  await page.goto(`/give/${cause.id}`);
  await expect(getVisibleText(page, '0%')).toBeVisible();
  await createPaidDonation({ amountCents: cause.goalCents / 4 });
  await expect(getVisibleText(page, '25%')).toBeVisible();
});

test('the type filter lists only causes of that type', async ({ page }) => {
  const waqafCause = await createCause({ type: 'waqaf' });
  await page.goto('/give');
  await page.getByRole('radio', { name: 'Waqaf' }).click();
  await expect(getVisibleText(page, waqafCause.title)).toBeVisible();
  await expect(getVisibleText(page, cause.title)).toBeHidden();
});

test('after an offline restart, a listed cause opens with its cache time', async ({ page }) => {
  await page.goto('/give');
  await getVisibleText(page, cause.title).waitFor();
  await restartOffline(page);
  await getVisibleText(page, cause.title).click();
  await expect(getVisibleText(page, cause.description)).toBeVisible();
  await expect(getVisibleText(page, /Showing what was saved on/)).toBeVisible();
});

test("the chart labels this month's bar with its amount, net of refunds", async ({ page }) => {
  await createPaidDonation({ amountCents: 1250 });
  const { paymentId } = await createPaidDonation({ amountCents: 4000 });
  await sendPaymentNotice(paymentId, 'refunded');
  await signIn(page, donor, '/impact');
  await expect(page.getByRole('radio', { name: /^\w+ \d{4}: RM\s12\.50$/ })).toBeVisible();
});

test('Home summarises giving', async ({ page }) => {
  await createPaidDonation({ amountCents: 1250 });
  await signIn(page, donor, '/');
  await expect(getButton(page, /My Impact/)).toContainText('RM 12.50');
});

for (const path of [
  '/give/unknown',
  '/give/receipt/unknown',
  '/send-dua/a%2Fb',
  '/sacrifice/unknown',
]) {
  test(`${path} shows the not-found state`, async ({ page }) => {
    await signIn(page, donor, path);
    await expect(getVisibleText(page, "This page doesn't exist")).toBeVisible();
  });
}

test.describe('in Indonesian', () => {
  test.use({ locale: 'id-ID' });

  test('"1.000,50" is a thousand and fifty cents', async ({ page }) => {
    await page.goto(`/give/${cause.id}`);
    await page.getByLabel('Nominal (MYR)').fill('1.000,50');
    await expect(getButton(page, 'Bayar RM 1.000,50')).toBeEnabled();
  });
});
