import { getButton } from '../support/browser';
import { defineScreenTest } from '../support/screen-test';

defineScreenTest("the Qur'an tab", async ({ page, captureScreen, selectLabel }) => {
  const bookmarksSegment = page.getByRole('radio', { name: selectLabel('Bookmarks', 'Penanda') });
  await page.goto('/quran');
  await getButton(page, /Al-Baqarah/).waitFor();
  await captureScreen('quran-surahs');
  await bookmarksSegment.click();
  await captureScreen('quran-bookmarks-empty');

  await page.goto('/quran/2?ayah=255');
  await getButton(page, selectLabel('Bookmark 2:255', 'Tandakan 2:255')).click();
  await getButton(page, selectLabel('Back', 'Kembali')).click();
  await bookmarksSegment.click();
  await captureScreen('quran-bookmarks');
  await page.getByRole('radio', { name: 'Juz' }).click();
  await captureScreen('quran-juz');
  await page.getByRole('textbox').fill('mu');
  await captureScreen('quran-search');
  await page.getByRole('textbox').fill('2:300');
  await captureScreen('quran-search-empty');
});

defineScreenTest("the Qur'an reader", async ({ page, captureScreen, selectLabel }) => {
  await page.goto('/quran/60');
  await page.getByTestId('ayah-60:1').waitFor();
  await captureScreen('quran-reader-start');
  await page.goto('/quran/96?ayah=19');
  await page.getByTestId('ayah-96:19').waitFor();
  await captureScreen('quran-reader-end');
  await getButton(page, selectLabel('Text size', 'Saiz teks')).click();
  await captureScreen('quran-reader-options');
  await getButton(page, selectLabel('Close', 'Tutup')).click();
  await getButton(page, selectLabel('Go to ayah', 'Pergi ke ayat')).click();
  await getButton(page, selectLabel('Go', 'Pergi')).click();
  await captureScreen('quran-reader-go-to');
});
