import { auth, createUser, db } from '../support/backend';
import { expect, getButton, getVisibleText, signIn, test } from '../support/browser';
import { saveUpcomingTrip } from '../support/visa-page';

const readProfileField = async (user, field) =>
  (await db.doc(`profiles/${user.uid}`).get()).get(field);

async function deleteAccount(page) {
  await page.goto('/settings');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete').click();
  await getVisibleText(page, 'Your account has been deleted.').waitFor();
}

test('the language follows the account to another device', async ({ page, openSecondDevice }) => {
  const user = await createUser();
  await signIn(page, user, '/settings');
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Bahasa Indonesia' }).click();
  await expect.poll(() => readProfileField(user, 'locale')).toBe('id');

  const secondPage = await openSecondDevice();
  await signIn(secondPage, user);
  await expect(secondPage.getByRole('button', { name: /^Pengaturan/ })).toBeVisible();
});

test('the prayer method follows the account to another device', async ({ page }) => {
  const user = await createUser();
  await db.doc(`profiles/${user.uid}`).update({ prayerMethod: 'isna' });
  await signIn(page, user, '/settings');
  await expect(page.getByRole('button', { name: /^Calculation method.*ISNA/ })).toBeVisible();
});

test('the theme choice survives a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(11, 20, 26)');
});

test('deleting the account removes its sign-in', async ({ page }) => {
  const user = await createUser();
  await signIn(page, user);
  await deleteAccount(page);
  await expect(auth.getUser(user.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('deleting the account clears the device', async ({ page }) => {
  const user = await createUser();
  const tripId = await saveUpcomingTrip(page);
  await signIn(page, user);
  await deleteAccount(page);
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect([user.uid, user.name, tripId].filter((text) => storedText.includes(text))).toEqual([]);
});
