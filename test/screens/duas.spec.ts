import { getButton, getVisibleText } from '../support/browser';
import { defineScreenTest } from '../support/screen-test';

defineScreenTest('Dua & Dzikir', async ({ page, captureScreen, selectLabel }) => {
  await page.goto('/duas');
  const searchField = page.getByLabel(selectLabel('Search the duas', 'Cari doa'));
  await searchField.waitFor();
  await captureScreen('duas');
  await searchField.fill(selectLabel('forgive', 'ampun'));
  await captureScreen('duas-search');
  await searchField.fill('xyzxyz');
  await captureScreen('duas-search-empty');
  await searchField.clear();

  await page.getByRole('button', { name: selectLabel('Favourites', 'Kegemaran') }).click();
  await getButton(page, selectLabel('Browse the duas', 'Lihat senarai doa')).waitFor();
  await captureScreen('duas-favourites-empty');

  const counter = getButton(page, /^(Count|Kiraan):/);
  await page.goto('/duas/after-prayer/prayer-tasbih');
  await counter.click({ clickCount: 12 });
  await captureScreen('duas-counter');
  await getButton(page, selectLabel('Back', 'Kembali')).click();
  await getVisibleText(page, 'Tahmid').waitFor();
  await captureScreen('duas-set');

  await page.goto('/duas/umrah/talbiyah');
  await counter.waitFor();
  await captureScreen('duas-reader');
  await page.goto('/duas/sacrifice/slaughter');
  await counter.click();
  await captureScreen('duas-complete');
});
