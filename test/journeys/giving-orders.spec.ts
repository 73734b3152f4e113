import { createUser, db } from '../support/backend';
import {
  expect,
  getButton,
  getVisibleText,
  goOffline,
  restartOffline,
  signIn,
  test,
} from '../support/browser';
import {
  createCause,
  createDuaRequest,
  createPendingDonation,
  createPendingSacrifice,
  listDocuments,
} from '../support/giving';
import { submitTestCard } from '../support/gateway-sheet';
import { payOrder } from '../support/payments';

let user;
test.beforeEach(async () => {
  user = await createUser();
});

test.describe('Send a Dua', () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, user, '/send-dua');
    await page.getByLabel('Their first name').fill('Khadijah');
    await page.getByLabel('Your intention').fill('For a full recovery.');
  });

  async function attachDonation(page, cause) {
    await page.getByRole('switch', { name: /Add a donation/ }).click();
    await page.getByRole('radio', { name: cause.title }).click();
    await page.getByLabel('Amount (MYR)').fill('10');
  }

  test('a dua without a donation is submitted', async ({ page }) => {
    await getButton(page, 'Send dua').click();
    await expect(getVisibleText(page, 'Waiting to be recited')).toBeVisible();
    expect(await listDocuments('duaRequests', 'profileId', user.uid)).toMatchObject([
      { recipientName: 'Khadijah', intention: 'For a full recovery.', donationId: null },
    ]);
  });

  test('a 301-character intention is counted and rejected', async ({ page }) => {
    await page.getByLabel('Your intention').fill('x'.repeat(301));
    await expect(getVisibleText(page, '301 / 300')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveText('Use at most 300 characters.');
  });

  test('the dua stays submitted when its donation is declined', async ({ page }) => {
    await attachDonation(page, await createCause());
    await getButton(page, 'Send and pay RM 10.00').click();
    await submitTestCard(page, 'declined');
    await expect(getVisibleText(page, 'Waiting to be recited')).toBeVisible();
    await expect(getButton(page, 'Retry')).toBeEnabled();
  });

  test('the dua stays submitted when its cause has closed', async ({ page }) => {
    const cause = await createCause();
    await attachDonation(page, cause);
    await db.doc(`causes/${cause.id}`).update({ active: false });
    await getButton(page, 'Send and pay RM 10.00').click();
    await expect(page.getByRole('status')).toContainText("the donation couldn't be made");
    await expect(getVisibleText(page, 'Waiting to be recited')).toBeVisible();
  });

  test('offline, sending is disabled', async ({ page }) => {
    await goOffline(page);
    await expect(getButton(page, 'Send dua')).toBeDisabled();
    await expect(getVisibleText(page, "You're offline")).toBeVisible();
  });
});

test.describe('Aqiqah & Qurban', () => {
  test("a boy's Aqiqah is ordered and paid as two goats", async ({ page }) => {
    await signIn(page, user, '/sacrifice');
    await page.getByRole('radio', { name: 'For a boy' }).click();
    await page.getByLabel('Name 1').fill('Adam bin Irfan');
    await getButton(page, 'Pay RM 1,100.00').click();
    await submitTestCard(page, 'approved');
    await expect(getButton(page, 'Share receipt')).toBeVisible();
    expect(await listDocuments('sacrificeOrders', 'profileId', user.uid)).toMatchObject([
      { status: 'paid', count: 2, amountCents: 110_000, beneficiaries: ['Adam bin Irfan'] },
    ]);
  });

  test("a cow share for Aqiqah shows the schools' difference", async ({ page }) => {
    await page.goto('/sacrifice');
    await page.getByRole('radio', { name: /Cow share/ }).click();
    await expect(getVisibleText(page, /not in the Maliki or Hanbali/)).toBeVisible();
  });

  test.describe('with three names on three shares', () => {
    test.beforeEach(async ({ page }) => {
      await page.goto('/sacrifice');
      await page.getByRole('radio', { name: 'Qurban' }).click();
      await page.getByRole('radio', { name: /Cow share/ }).click();
      await page.getByRole('textbox').fill('Ali');
      for (const name of ['Siti', 'Omar']) {
        await getButton(page, 'Increase Shares').click();
        await getButton(page, 'Add another name').click();
        await page.getByRole('textbox').last().fill(name);
      }
    });

    test('removing the second name keeps the third', async ({ page }) => {
      await getButton(page, 'Remove name 2').click();
      await expect(page.getByRole('textbox')).toHaveCount(2);
      await expect(page.getByRole('textbox').last()).toHaveValue('Omar');
    });

    test('fewer shares than names disables Pay until a name is removed', async ({ page }) => {
      await getButton(page, 'Decrease Shares').click();
      await expect(getButton(page, /^Pay/)).toBeDisabled();
      await getButton(page, 'Remove name 3').click();
      await expect(getButton(page, /^Pay/)).toBeEnabled();
    });
  });
});

test.describe('My Activity', () => {
  test('a filter lists only its kind of order', async ({ page }) => {
    await Promise.all([createDuaRequest(user), createPendingSacrifice(user)]);
    await signIn(page, user, '/activity');
    await expect(getVisibleText(page, 'Aqiqah, 2 goats')).toBeVisible();
    await page.getByRole('radio', { name: 'Dua', exact: true }).click();
    await expect(getVisibleText(page, 'Dua for Khadijah')).toBeVisible();
    await expect(getVisibleText(page, 'Aqiqah, 2 goats')).toBeHidden();
  });

  test("an order's status updates while the list is open", async ({ page }) => {
    const order = await createPendingSacrifice(user);
    await signIn(page, user, '/activity');
    await expect(getVisibleText(page, 'Not paid')).toBeVisible();
    await payOrder(user, order);
    await expect(getVisibleText(page, 'Paid', { exact: true })).toBeVisible();
  });

  test('scrolling loads pages up to the oldest order', async ({ page }) => {
    const createNumberedDua = (_, index) =>
      createDuaRequest(user, {
        recipientName: `Person ${index}`,
        createdAt: Date.now() + index * 1000,
      });
    await Promise.all(Array.from({ length: 40 }, createNumberedDua));
    await signIn(page, user, '/activity');
    await getVisibleText(page, 'Dua for Person 39').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(getVisibleText(page, 'Dua for Person 0')).toBeVisible({ timeout: 500 });
    }).toPass();
  });

  test('after an offline restart, a listed receipt opens with its cache time', async ({ page }) => {
    const cause = await createCause();
    const paymentId = await payOrder(user, await createPendingDonation(user, cause));
    await signIn(page, user, '/activity');
    await getVisibleText(page, cause.title).waitFor();
    await restartOffline(page);
    await expect(getVisibleText(page, /Showing what was saved on/)).toBeVisible();
    await getVisibleText(page, cause.title).click();
    await expect(getVisibleText(page, paymentId)).toBeVisible();
  });
});
