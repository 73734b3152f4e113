import {
  expect,
  getButton,
  getVisibleText,
  goOffline,
  inKualaLumpur,
  test,
} from '../support/browser';
import { setHeading } from '../support/compass';

function getNeedleDegrees(page) {
  return page
    .getByRole('img', { name: 'Qibla needle' })
    .evaluate((needle) => Math.round(Number(needle.style.transform.match(/-?[\d.]+/)[0])));
}

test.describe('in Kuala Lumpur', () => {
  test.use(inKualaLumpur);

  test('the bearing is 293 degrees', { tag: '@check-2' }, async ({ page }) => {
    await page.goto('/qibla');
    await expect(getVisibleText(page, '293°')).toBeVisible();
  });

  test('the bearing shows when first opened offline', { tag: '@check-2' }, async ({ page }) => {
    await page.goto('/');
    await goOffline(page);
    await getButton(page, 'Qibla').click();
    await expect(getVisibleText(page, '293°')).toBeVisible();
  });

  test('the needle takes the short way across north', async ({ page }) => {
    await page.goto('/qibla');
    await setHeading(page, 355);
    await expect.poll(() => getNeedleDegrees(page)).toBe(-62);
    await setHeading(page, 5);
    await expect.poll(() => getNeedleDegrees(page)).toBe(-72);
  });
});

test.describe('in Makkah', () => {
  test.use({
    geolocation: { latitude: 21.4228, longitude: 39.8262, accuracy: 10 },
    permissions: ['geolocation'],
  });

  test('beside the Kaaba, the screen says to face it', async ({ page }) => {
    await page.goto('/qibla');
    await expect(getVisibleText(page, /^You are beside it/)).toBeVisible();
  });

  test('the bearing follows a walk of one kilometre to the east', async ({ page, context }) => {
    await page.goto('/qibla');
    await getVisibleText(page, /^You are beside it/).waitFor();
    await context.setGeolocation({ latitude: 21.4225, longitude: 39.836, accuracy: 10 });
    await expect(getVisibleText(page, '270°')).toBeVisible();
  });
});

test('without the location permission, a picked city gives the bearing', async ({ page }) => {
  await page.goto('/qibla');
  await page.getByRole('dialog').getByRole('textbox').fill('Jakarta');
  await getButton(page, /^Jakarta/)
    .first()
    .click();
  await expect(getVisibleText(page, '295°')).toBeVisible();
});
