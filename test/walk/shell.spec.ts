import { TEST_ACCOUNTS } from '../../dev/accounts';
import { button, finishSignIn, shown } from '../support/browser';
import { walk } from '../support/walk';

walk('Home, Me and sign-in', async ({ page, look, say }) => {
  await page.goto('/no/such/page');
  await button(page, say('Go to Home', 'Ke halaman utama')).waitFor();
  await look('not-found');
  await button(page, say('Go to Home', 'Ke halaman utama')).click();
  await button(page, 'Visa').waitFor();
  await look('home-guest');

  await page.getByRole('tab', { name: say('Me', 'Saya'), exact: true }).click();
  await look('me-guest');
  await button(page, say('Sign in', 'Log masuk')).click();
  await look('sign-in');
  await finishSignIn(page, TEST_ACCOUNTS.pilgrim);
  await shown(page, TEST_ACCOUNTS.pilgrim.name).waitFor();
  await look('me');
});
