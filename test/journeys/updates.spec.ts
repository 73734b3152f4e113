import { createUniqueId, createUser, db } from '../support/backend';
import {
  expect,
  getButton,
  getVisibleText,
  restartOffline,
  signIn,
  test,
} from '../support/browser';
import { createUpdateFields, insertDocuments } from '../support/updates';

// These tests assert on the newest item of one shared feed, so they must not interleave.
test.describe.configure({ mode: 'default' });

const getPushSwitch = (page) => page.getByRole('switch', { name: /Alerts and order news/ });
const getUpdateCards = (page) => page.getByRole('button', { name: /^Masjid/ });

function waitForCall(page, name) {
  return page.waitForResponse((response) => response.request().postData()?.includes(`"${name}"`));
}

async function enablePush(page) {
  await getPushSwitch(page).click();
  await Promise.all([waitForCall(page, 'registerPushToken'), getButton(page, 'Allow').click()]);
}

async function addUpdate(fields = {}) {
  const update = createUpdateFields({ title: createUniqueId('Update'), ...fields });
  return { ...update, id: (await db.collection('haramainUpdates').add(update)).id };
}

/** Signs in, enables push, and returns the reference of the device's registration. */
async function registerSignedInDevice(page) {
  const user = await createUser();
  await signIn(page, user, '/updates');
  await enablePush(page);
  return (await db.collection('pushTokens').where('profileId', '==', user.uid).get()).docs[0].ref;
}

test(
  'a published alert is pushed to a guest and tops their feed',
  { tag: '@check-11' },
  async ({ page, openSecondDevice }) => {
    const title = createUniqueId('Gate closed');
    const guestPage = await openSecondDevice();
    await guestPage.goto('/updates');
    await enablePush(guestPage);

    await signIn(page, await createUser('staff'), '/staff/updates');
    await getButton(page, 'New update').click();
    await page.getByRole('radio', { name: 'Alert' }).click();
    await page.getByLabel('Title').fill(title);
    await getButton(page, 'Preview').click();
    await getButton(page, 'Publish').click();
    await getButton(page, 'Send alert').click();

    await expect(getUpdateCards(guestPage).first()).toContainText(title);
    await expect(guestPage.getByRole('status')).toHaveText(`Masjid al-Haram: ${title}`);
    await getButton(guestPage, 'Open').click();
    await expect(guestPage).toHaveURL(/\/updates\/[\w-]+$/);
    await expect(getVisibleText(guestPage, title)).toBeVisible();
  },
);

test('with permission refused, the feed still shows an alert', async ({ page }) => {
  await page.goto('/updates');
  await getPushSwitch(page).click();
  await getButton(page, "Don't allow").click();
  await expect(getPushSwitch(page)).toContainText('has not allowed notifications');
  const { title } = await addUpdate({ severity: 'alert' });
  await expect(getUpdateCards(page).first()).toContainText(title);
});

test('turning notifications off deletes the registration', async ({ page }) => {
  const registration = await registerSignedInDevice(page);
  await getPushSwitch(page).click();
  await expect.poll(async () => (await registration.get()).exists).toBe(false);
});

test('signing out detaches the token from the account', async ({ page }) => {
  const registration = await registerSignedInDevice(page);
  await page.goto('/me');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect.poll(async () => (await registration.get()).get('profileId')).toBeNull();
});

test('Home shows the latest update, with markup as text', async ({ page }) => {
  const { title } = await addUpdate({ title: `<b>${createUniqueId()}</b> {{age}} **bold**` });
  await page.goto('/');
  await expect(getVisibleText(page, title)).toBeVisible();
});

test('the mosque filter hides the other mosque', async ({ page }) => {
  const { title } = await addUpdate({ mosque: 'masjid_nabawi' });
  await addUpdate({ mosque: 'masjid_al_haram' });
  await page.goto('/updates');
  await page.getByRole('radio', { name: 'Madinah' }).click();
  await expect(getUpdateCards(page).first()).toContainText(title);
});

test("the hero shows a mosque's latest crowd level and its age", async ({ page }) => {
  await addUpdate({ mosque: 'masjid_nabawi', kind: 'crowd', crowdLevel: 'full' });
  await page.goto('/updates');
  await expect(
    getVisibleText(page, /Masjid an-NabawiFullReported (just now|1 min ago)/),
  ).toBeVisible();
});

test('scrolling loads older pages', async ({ page }) => {
  const deleteUpdates = await insertDocuments('haramainUpdates', 45, (index) =>
    createUpdateFields({ title: `Archived ${index}`, publishedAt: index }),
  );
  await page.goto('/updates');
  await getUpdateCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getVisibleText(page, 'Archived 0')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await deleteUpdates();
});

test('a cold start offline opens a saved update and says when it was saved', async ({ page }) => {
  const { id, title } = await addUpdate();
  await page.goto('/updates');
  await getVisibleText(page, title).waitFor();
  await restartOffline(page);
  await getVisibleText(page, title).click();
  await expect(page).toHaveURL(`/updates/${id}`);
  await expect(getButton(page, 'Share')).toBeVisible();
  await expect(getVisibleText(page, 'Showing what was saved on')).toBeVisible();
});

test.describe('with an update open on another device', () => {
  let guestPage;
  test.beforeEach(async ({ page, openSecondDevice }) => {
    const { id, title } = await addUpdate();
    guestPage = await openSecondDevice();
    await guestPage.goto(`/updates/${id}`);
    await signIn(page, await createUser('staff'), '/staff/updates');
    await getVisibleText(page, title).click();
  });

  test('a correction replaces its text', async ({ page }) => {
    await page.getByLabel('Details').fill('Use gate 2 instead.');
    await getButton(page, 'Preview').click();
    await getButton(page, 'Publish correction').click();
    await expect(getVisibleText(guestPage, 'Use gate 2 instead.')).toBeVisible();
  });

  test('a withdrawal removes it', async ({ page }) => {
    await getButton(page, 'Withdraw').click();
    await getButton(
      page.getByRole('dialog', { name: 'Withdraw this update?' }),
      'Withdraw',
    ).click();
    await expect(getVisibleText(guestPage, 'This update is not available')).toBeVisible();
  });
});
