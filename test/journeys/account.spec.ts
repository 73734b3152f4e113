import { db, signInToAuth, uniqueId } from '../support/backend';
import { button, expect, shown, signIn, test } from '../support/browser';

test('a newcomer signs in, gets a Profile, stays signed in, and signs out', async ({ page }) => {
  const account = { name: 'Budi', email: `${uniqueId()}@marhala.test` };
  await signIn(page, account, '/me');
  await button(page, 'Change your name').click();
  await page.getByLabel('Your name', { exact: true }).fill('<b>Budi</b> {{name}}');
  await button(page, 'Save').click();
  await expect(shown(page, '<b>Budi</b> {{name}}')).toBeVisible();

  const { uid } = await signInToAuth(account);
  expect((await db.doc(`profiles/${uid}`).get()).data()).toMatchObject({
    authId: uid,
    role: 'user',
  });

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(uid);
});

test('a refused sign-in leaves a guest, with Retry', async ({ page }) => {
  await page.goto('/me');
  await button(page, 'Sign in').click();
  await button(page, 'Continue with Google').click();
  await button(page, 'Refuse the sign-in').click();
  await expect(shown(page, /still a guest/)).toBeVisible();
  await expect(button(page, 'Retry')).toBeEnabled();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'Guest', { exact: true })).toBeVisible();
});

test.describe('on an Indonesian phone', () => {
  test.use({ locale: 'id-ID' });

  test('the app speaks Indonesian from the first screen', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('tab', { name: 'Beranda' })).toBeVisible();
  });
});
