import { TEST_ACCOUNTS } from '../../dev/accounts';
import { getButton, finishSignIn, getVisibleText } from '../support/browser';
import { defineScreenTest } from '../support/screen-test';

defineScreenTest('Home, Me and sign-in', async ({ page, captureScreen, selectLabel }) => {
  await page.goto('/no/such/page');
  await getButton(page, selectLabel('Go to Home', 'Ke halaman utama')).waitFor();
  await captureScreen('not-found');
  await getButton(page, selectLabel('Go to Home', 'Ke halaman utama')).click();
  await getButton(page, 'Visa').waitFor();
  await captureScreen('home-guest');

  await page.getByRole('tab', { name: selectLabel('Me', 'Saya'), exact: true }).click();
  await captureScreen('me-guest');
  await getButton(page, selectLabel('Sign in', 'Log masuk')).click();
  await captureScreen('sign-in');
  await finishSignIn(page, TEST_ACCOUNTS.pilgrim);
  await getVisibleText(page, TEST_ACCOUNTS.pilgrim.name).waitFor();
  await captureScreen('me');
});
