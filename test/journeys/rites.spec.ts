import {
  expect,
  getButton,
  getVisibleText,
  goOffline,
  restartOffline,
  test,
} from '../support/browser';

function getCounter(page) {
  return getButton(page, /^\d of 7/);
}

test(
  'a guide loads with its duas when first opened in airplane mode',
  { tag: '@check-10' },
  async ({ page }) => {
    await page.goto('/');
    await goOffline(page);
    await getButton(page, 'Rite Guides').click();
    await getButton(page, /^2\. Tawaf/).click();
    await expect(getVisibleText(page, 'Walk seven rounds')).toBeVisible();
    await expect(getVisibleText(page, /^Rabbanā ātinā/)).toBeVisible();
  },
);

test('each Umrah rite opens the next at its top', async ({ page }) => {
  await page.goto('/rites/ihram');
  for (const firstStep of ['Enter with wudu', 'Go to Safa', "Finish Sa'i first"]) {
    await getButton(page, /^Next:/).click();
    await expect(page.getByRole('heading', { name: firstStep })).toBeInViewport();
  }
});

test('the Tawaf counter stays at 7', { tag: '@check-12' }, async ({ page }) => {
  await page.goto('/');
  await goOffline(page);
  await getButton(page, 'Rite Guides').click();
  await getButton(page, 'Count Tawaf').click();
  await getCounter(page).click({ clickCount: 7 });
  await getButton(page, '7 of 7 rounds done').click();
  await expect(getCounter(page)).toHaveAccessibleName('7 of 7 rounds done');
});

test('the round count survives a restart', async ({ page }) => {
  await page.goto('/rites/sai/counter');
  await getCounter(page).click({ clickCount: 3 });
  await restartOffline(page);
  await expect(getCounter(page)).toHaveAccessibleName('3 of 7 lengths done');
});

test('a confirmed reset clears the count', async ({ page }) => {
  await page.goto('/rites/tawaf/counter');
  await getCounter(page).click({ clickCount: 4 });
  await getButton(page, 'Reset').click();
  await getButton(page.getByRole('dialog'), 'Reset').click();
  await expect(getCounter(page)).toHaveAccessibleName('0 of 7 rounds done');
});

test.describe('on a small phone', () => {
  const viewport = { width: 320, height: 568 };
  test.use({ viewport });

  test('the counter button covers most of the screen', async ({ page }) => {
    await page.goto('/rites/tawaf/counter');
    const { width, height } = await getCounter(page).boundingBox();
    expect((width * height) / (viewport.width * viewport.height)).toBeGreaterThan(0.6);
  });

  test("the round's guidance is in view", async ({ page }) => {
    await page.goto('/rites/tawaf/counter');
    await expect(getVisibleText(page, /^Start at the Black Stone/)).toBeInViewport({ ratio: 1 });
  });
});
