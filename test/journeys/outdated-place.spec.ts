import { expect, getButton, getVisibleText, test } from '../support/browser';

test.use({ timezoneId: 'Asia/Riyadh' });

test('Home warns when a phone on Saudi time still shows a picked home city', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Choose a city').click();
  await page.getByRole('textbox').fill('Ipoh');
  await page.getByRole('button', { name: /^Ipoh/ }).first().click();
  await expect(
    getVisibleText(page, /on Saudi time, but prayer times.* are for Ipoh/),
  ).toBeVisible();
});
