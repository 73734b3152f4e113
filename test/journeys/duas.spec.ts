import generatedDuas from '../../src/features/duas/content/duas.generated.json';
import {
  expect,
  getButton,
  getVisibleText,
  goOffline,
  restartOffline,
  test,
} from '../support/browser';

test('a dua loads when first opened in airplane mode', { tag: '@check-10' }, async ({ page }) => {
  await page.goto('/');
  await goOffline(page);
  await getButton(page, 'Dua & Dzikir').click();
  await getButton(page, 'Umrah').click();
  await getButton(page, /Talbiyah/).click();
  await expect(getVisibleText(page, generatedDuas.talbiyah.arabic)).toBeVisible();
  await expect(getVisibleText(page, /^Labbaikallāhumma labbaik/)).toBeVisible();
  await expect(getVisibleText(page, /^I answer Your call/)).toBeVisible();
  await expect(getVisibleText(page, 'Source: Bukhari 1549; Muslim 1184')).toBeVisible();
});

test('a dzikir count resumes after a restart', async ({ page }) => {
  await page.goto('/duas/after-prayer/prayer-tasbih');
  await getButton(page, /^Count:/).click({ clickCount: 12 });
  await restartOffline(page, '/duas/after-prayer');
  await getButton(page, 'Continue reciting').click();
  await expect(getButton(page, 'Count: 12 of 33')).toBeVisible();
});

test('33 rapid taps complete the tasbih and open the tahmid at zero', async ({ page }) => {
  await page.goto('/duas/after-prayer/prayer-tasbih');
  await getButton(page, /^Count:/).click({ clickCount: 33 });
  await expect(page).toHaveURL('/duas/after-prayer/prayer-tahmid');
  await expect(getButton(page, 'Count: 0 of 33')).toBeVisible();
});

test('a count in the morning set leaves the evening set at zero', async ({ page }) => {
  await page.goto('/duas/morning/ikhlas');
  await getButton(page, 'Count: 0 of 3').click();
  await page.goto('/duas/evening/ikhlas');
  await expect(getButton(page, 'Count: 0 of 3')).toBeVisible();
});

test('a favourite found by search survives a restart', async ({ page }) => {
  await page.goto('/duas');
  await page.getByLabel('Search the duas').fill('hotel');
  await getButton(page, /^Arriving at your hotel/).click();
  await getButton(page, 'Add to favourites').click();
  await restartOffline(page, '/duas/favourites');
  await expect(getButton(page, /Arriving at your hotel/)).toBeVisible();
});
