import { getButton, getVisibleText } from '../support/browser';
import { setHeading } from '../support/compass';
import { defineScreenTest } from '../support/screen-test';

defineScreenTest('Qibla', async ({ page, captureScreen, selectLabel }) => {
  await page.goto('/qibla');
  await getVisibleText(page, '293°').waitFor();
  await captureScreen('qibla-bearing-only');
  await setHeading(page, 0);
  await captureScreen('qibla-compass');
  await setHeading(page, 292.5);
  await captureScreen('qibla-aligned');

  await getButton(page, selectLabel('Change place', 'Tukar tempat')).click();
  await getButton(page, /^Makkah/).click();
  await getVisibleText(page, selectLabel('Face the Kaaba', 'Menghadaplah ke Kaabah')).waitFor();
  await captureScreen('qibla-makkah');
});
