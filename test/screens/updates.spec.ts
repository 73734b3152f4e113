import { getButton, getVisibleText } from '../support/browser';
import { defineScreenTest } from '../support/screen-test';

defineScreenTest('Haramain Updates', async ({ page, captureScreen, selectLabel }) => {
  await page.goto('/updates');
  await getButton(page, /^Masjid/)
    .first()
    .waitFor();
  await captureScreen('updates');
  await page.goto('/updates/sample-3');
  await getVisibleText(page, 'King Fahd Gate').waitFor();
  await captureScreen('update');
  await page.goto('/updates/withdrawn');
  await getButton(page, selectLabel('See all updates', 'Lihat semua berita')).waitFor();
  await captureScreen('update-withdrawn');
});
