import { createUser, db } from '../support/backend';
import {
  expect,
  getButton,
  getVisibleText,
  restartOffline,
  signIn,
  submitTestAccount,
  test,
} from '../support/browser';
import { createPendingSacrifice } from '../support/giving';
import { createPlan } from '../support/saved-plan';
import {
  addCustomItem,
  changeDates,
  getSheet,
  openDay,
  openSavedPlans,
  saveNote,
} from '../support/trip-page';

// A past trip, so that its items have checkboxes on whatever date the tests run.
const PAST_TRIP = { arrival: '2025-01-06' };

async function waitUntilSynced(page) {
  await page.getByRole('tab', { name: 'Overview' }).click();
  await expect(getVisibleText(page, 'Saved to your account', { exact: true })).toBeVisible({
    timeout: 60_000,
  });
}

async function signInWithPlan(page, plan = createPlan(PAST_TRIP)) {
  const user = await createUser();
  await openSavedPlans(page, [plan]);
  await signIn(page, user, '/trip');
  return { ...plan, user, itemCollection: db.collection(`trips/${plan.trip.id}/items`) };
}

async function openTwoSyncedDevices(page, openSecondDevice) {
  const plan = await signInWithPlan(page);
  await waitUntilSynced(page);
  const secondPage = await openSecondDevice();
  await signIn(secondPage, plan.user, '/trip');
  await expect(getButton(secondPage, /^Farewell Tawaf/)).toBeVisible();
  return { ...plan, secondPage };
}

async function startSignOut(page) {
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await getButton(page, 'Sign out').click();
}

test("a guest's trip is added to the account on sign-in", async ({ page }) => {
  const { trip, items, user, itemCollection } = await signInWithPlan(page);
  await waitUntilSynced(page);
  expect((await db.doc(`trips/${trip.id}`).get()).get('profileId')).toBe(user.uid);
  expect((await itemCollection.get()).size).toBe(items.length);
});

test("the next account on the phone sees nothing of the last one's trip", async ({ page }) => {
  const { trip } = await signInWithPlan(page);
  await waitUntilSynced(page);
  await startSignOut(page);
  await getButton(getSheet(page), 'Sign out').click();
  await getButton(page, 'Sign in').waitFor();
  await signIn(page, await createUser(), '/trip');
  await expect(getVisibleText(page, 'Your Umrah, day by day')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(trip.id);
});

test('signing out with unsent edits warns that they will be lost', async ({ page }) => {
  await signInWithPlan(page);
  await waitUntilSynced(page);
  await restartOffline(page);
  await openDay(page, 2);
  await addCustomItem(page, 'Laundry');
  await startSignOut(page);
  await expect(getSheet(page)).toContainText('Some trip edits have not reached your account');
});

test('200 edits made offline across 20 restarts each reach the server once', async ({ page }) => {
  test.setTimeout(600_000);
  const plan = createPlan({
    ...PAST_TRIP,
    arrival: '2024-10-07',
    meccaNights: 70,
    medinaNights: 0,
    pace: 'intensive',
  });
  const { itemCollection } = await signInWithPlan(page, plan);
  await waitUntilSynced(page);
  const writtenIds = [];
  // Firestore sends each write as a form field of a WebChannel request.
  page.on('request', (request) => {
    if (!request.url().includes('/Write/')) return;
    const body = decodeURIComponent(request.postData() ?? '');
    writtenIds.push(...[...body.matchAll(/\/items\/([\w-]+)/g)].map(([, id]) => id));
  });

  let day = 1;
  let reconnect;
  const uncheckedBoxes = page.getByRole('checkbox', { checked: false });
  for (let restartCount = 0; restartCount < 20; restartCount++) {
    reconnect = await restartOffline(page);
    await openDay(page, day);
    for (let editCount = 0; editCount < 10; editCount++) {
      if ((await uncheckedBoxes.count()) === 0) await openDay(page, ++day);
      await uncheckedBoxes.first().click();
    }
  }
  await reconnect();
  await waitUntilSynced(page);

  const tickedIds = (await itemCollection.where('done', '==', true).get()).docs.map(({ id }) => id);
  expect(tickedIds).toHaveLength(200);
  expect(writtenIds.toSorted()).toEqual(tickedIds.toSorted());
});

test('an item that the rules reject is shown, and blocks no other', async ({ page }) => {
  const plan = createPlan(PAST_TRIP);
  plan.items.find(({ id }) => id === 'visit-quba').note = 'x'.repeat(501);
  const { itemCollection } = await signInWithPlan(page, plan);
  await expect(getVisibleText(page, /Still on this phone: Masjid Quba\./)).toBeVisible();
  await expect.poll(async () => (await itemCollection.get()).size).toBe(plan.items.length - 1);
});

test.describe('two devices', () => {
  test.describe.configure({ timeout: 240_000 });

  test('that edit different items offline keep both edits', async ({ page, openSecondDevice }) => {
    const { secondPage } = await openTwoSyncedDevices(page, openSecondDevice);
    const reconnectFirst = await restartOffline(page);
    const reconnectSecond = await restartOffline(secondPage);
    await openDay(page, 5);
    await saveNote(page, 'Tawaf', 'Meet at gate 1');
    await openDay(secondPage, 5);
    await saveNote(secondPage, "Sa'i", 'Rent a wheelchair');
    await reconnectFirst();
    await reconnectSecond();
    for (const device of [page, secondPage]) {
      await expect(device.getByRole('list')).toHaveText(/Meet at gate 1.*Rent a wheelchair/);
    }
  });

  test('show a reordered day in the same order', async ({ page, openSecondDevice }) => {
    const { secondPage } = await openTwoSyncedDevices(page, openSecondDevice);
    await openDay(page, 3);
    await addCustomItem(page, 'Buy water');
    await getButton(page, 'Reorder').click();
    await getButton(page, 'Move up: Buy water').click();
    await getButton(page, /^Move down/)
      .first()
      .click();
    await getButton(page, 'Done').click();
    await openDay(secondPage, 3);
    await expect(secondPage.getByRole('list')).toHaveText(
      await page.getByRole('list').textContent(),
    );
  });

  test('that both change the trip offline end with one plan and every edit', async ({
    page,
    openSecondDevice,
  }) => {
    const { secondPage } = await openTwoSyncedDevices(page, openSecondDevice);
    const reconnect = await restartOffline(secondPage);
    await changeDates(page, '2025-01-06', '2025-01-20');
    await openDay(page, 12);
    await addCustomItem(page, 'Dinner with Aisyah');
    await waitUntilSynced(page);
    await changeDates(secondPage, '2025-01-07', '2025-01-13');
    await reconnect();

    const expectedPlan = createPlan({ arrival: '2025-01-07', meccaNights: 3, medinaNights: 3 });
    const expectedVisitCount = expectedPlan.items.filter(({ kind }) => kind === 'visit').length;
    for (const device of [page, secondPage]) {
      await expect(getVisibleText(device, '7 Jan – 13 Jan 2025')).toBeVisible();
      await expect(getButton(device, 'Dinner with Aisyah')).toBeVisible();
      await expect(
        getVisibleText(device, `${expectedVisitCount} visits`, { exact: true }),
      ).toBeVisible();
    }
  });

  test('both lose a trip that one deletes', async ({ page, openSecondDevice }) => {
    const { secondPage, itemCollection } = await openTwoSyncedDevices(page, openSecondDevice);
    await page.goto('/trips');
    await getButton(page, /^Delete trip:/).click();
    await getButton(getSheet(page), 'Delete trip').click();
    await expect(getVisibleText(secondPage, 'Your Umrah, day by day')).toBeVisible();
    await expect.poll(async () => (await itemCollection.get()).size).toBe(0);
  });
});

test('signing in to another account asks before discarding unsent edits', async ({ page }) => {
  await page.route('**/google.firestore.v1.Firestore/Write/**', (route) => route.abort());
  await signInWithPlan(page);
  const otherUser = await createUser();
  const { orderId } = await createPendingSacrifice(otherUser);
  await page.goto(`/sacrifice/${orderId}`);
  await getButton(page, 'Sign in').click();
  await submitTestAccount(page, otherUser);
  await expect(page.getByRole('dialog', { name: 'This is another account' })).toBeVisible();
});
