import { createUser } from '../support/backend';
import { signIn } from '../support/browser';
import { defineScreenTest } from '../support/screen-test';

defineScreenTest('Settings and Credits', async ({ page, captureScreen }) => {
  await signIn(page, await createUser());
  for (const path of ['settings', 'settings/storage', 'settings/delete-account', 'credits']) {
    await page.goto(`/${path}`);
    await page.getByRole('heading').first().waitFor();
    await captureScreen(path.replace('/', '-'));
  }
});
