import { db, signInToAuth, createUniqueId } from '../support/backend';
import { getButton, expect, getVisibleText, signIn, test } from '../support/browser';

test('a newcomer signs in, gets a Profile, stays signed in, and signs out', async ({ page }) => {
  const account = { name: 'Budi', email: `${createUniqueId()}@marhala.test` };
  await signIn(page, account, '/me');
  await getButton(page, 'Change your name').click();
  await page.getByLabel('Your name', { exact: true }).fill('<b>Budi</b> {{name}}');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '<b>Budi</b> {{name}}')).toBeVisible();

  const { uid } = await signInToAuth(account);
  expect((await db.doc(`profiles/${uid}`).get()).data()).toMatchObject({
    authId: uid,
    role: 'user',
  });

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(uid);
});

test('a refused sign-in leaves a guest, with Retry', async ({ page }) => {
  await page.goto('/me');
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Continue with Google').click();
  await getButton(page, 'Refuse the sign-in').click();
  await expect(getVisibleText(page, /still a guest/)).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeEnabled();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, 'Guest', { exact: true })).toBeVisible();
});

test.describe('on an Indonesian phone', () => {
  test.use({ locale: 'id-ID' });

  test('the app speaks Indonesian from the first screen', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('tab', { name: 'Beranda' })).toBeVisible();
  });
});
