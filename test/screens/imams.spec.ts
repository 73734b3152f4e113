import { TEST_ACCOUNTS } from '../../dev/accounts';
import { getButton, getVisibleText, restartOffline, signIn } from '../support/browser';
import { defineScreenTest } from '../support/screen-test';

defineScreenTest('Imam schedule', async ({ page, captureScreen, selectLabel }) => {
  await page.goto('/imams?mosque=masjid_nabawi&date=2025-03-07');
  await getVisibleText(page, selectLabel('Taraweeh', 'Tarawih')).waitFor();
  await captureScreen('imams-ramadan');
  await page.goto('/imams');
  await getVisibleText(page, '(sample)').first().waitFor();
  await captureScreen('imams');
  await getVisibleText(page, '(sample)').last().scrollIntoViewIfNeeded();
  await captureScreen('imams-by-imam');
  await restartOffline(page);
  await getVisibleText(page, '(sample)').first().waitFor();
  await captureScreen('imams-offline');
});

defineScreenTest('Imam editor', async ({ page, captureScreen, selectLabel }) => {
  await signIn(page, TEST_ACCOUNTS.staff, '/staff/imams');
  await getButton(page, /^Maghrib/).click();
  await captureScreen('imam-editor-slot');
  await page.getByLabel('Imam', { exact: true }).fill('Sheikh Abdurrahman bin Abdulaziz (sample)');
  await getButton(page, selectLabel('Done', 'Selesai')).click();
  await captureScreen('imam-editor');

  await getButton(page, selectLabel(/^Paste/, /^Tampal/)).click();
  await captureScreen('imam-paste');
  await page
    .getByRole('textbox')
    .fill('Hari,Subuh,Magirb\nAhad,Idris,Harun\nEsok,Yunus\nRabu,#REF!');
  await captureScreen('imam-paste-issues');
  await page.getByRole('textbox').fill('Hari,Subuh,Zohor\nKhamis,Idris,Harun\nJumaat,Yunus,Ilyas');
  await captureScreen('imam-paste-preview');
});
