import { getAyahText } from '../../scripts/content/quran-source';
import { expect, getButton, getVisibleText, goOffline, test } from '../support/browser';

const getAyah = (page, reference) => page.getByTestId(`ayah-${reference}`);
const getSearchField = (page) => page.getByLabel("Search the Qur'an");

/** Returns the distance in pixels from the top of the list down to the ayah. */
async function measureAyahOffset(page, reference) {
  const ayahBox = await getAyah(page, reference).boundingBox();
  const listBox = await page.getByTestId('ayah-list').boundingBox();
  return ayahBox && listBox ? ayahBox.y - listBox.y : Infinity;
}

async function expectAyahAtTop(page, reference) {
  await expect(getAyah(page, reference)).toBeInViewport();
  await expect(page.getByTestId(/^cover-/)).toHaveCount(0);
  // The list renders its off-screen rows afterwards, which must not move the ayah.
  await page.waitForTimeout(1000);
  await expect.poll(async () => Math.abs(await measureAyahOffset(page, reference))).toBeLessThan(3);
}

async function scrollToAyah(page, surah, ayah, stepPixels = 400) {
  const reference = `${surah}:${ayah}`;
  await page.getByTestId('ayah-list').hover();
  await expect(async () => {
    const isRendered = (await getAyah(page, reference).count()) > 0;
    const offset = isRendered ? await measureAyahOffset(page, reference) : stepPixels;
    await page.mouse.wheel(0, offset);
    expect(Math.abs(offset)).toBeLessThan(3);
  }).toPass({ intervals: [150] });
  await expect(page).toHaveURL(`/quran/${surah}?ayah=${ayah}`);
}

async function chooseReaderOption(page, name) {
  await getButton(page, 'Text size').click();
  await page.getByRole('radio', { name }).click();
  await getButton(page, 'Close').click();
}

test("the widget's link opens 2:255 cold", { tag: '@check-1' }, async ({ page }) => {
  await page.goto('/quran/2?ayah=255');
  await expectAyahAtTop(page, '2:255');
  await expect(getAyah(page, '2:255')).toContainText(getAyahText('ar', 2, 255));
});

test('a linked ayah stays in place on every frame while the list loads', async ({ page }) => {
  await page.addInitScript(() => {
    window.ayahTops = new Set();
    const recordAyahTop = () => {
      const ayah =
        document.querySelector('[data-testid="cover-2:255"]') ??
        document.querySelector('[data-testid="ayah-2:255"]');
      if (ayah) window.ayahTops.add(Math.round(ayah.getBoundingClientRect().top));
      requestAnimationFrame(recordAyahTop);
    };
    recordAyahTop();
  });
  await page.goto('/quran/2?ayah=255');
  await expectAyahAtTop(page, '2:255');
  const ayahTops = await page.evaluate(() => [...window.ayahTops]);
  expect(Math.max(...ayahTops) - Math.min(...ayahTops)).toBeLessThan(3);
});

for (const [surah, ayah] of [
  [2, 2],
  [2, 282],
  [2, 283],
  [26, 200],
  [114, 6],
]) {
  test(`${surah}:${ayah} opens cold at the top of the reader`, async ({ page }) => {
    await page.goto(`/quran/${surah}?ayah=${ayah}`);
    await expectAyahAtTop(page, `${surah}:${ayah}`);
    await expect(page).toHaveURL(`/quran/${surah}?ayah=${ayah}`);
  });
}

for (const [surah, ayah] of [
  [14, 13],
  [29, 21],
  [32, 21],
]) {
  test(`opening ${surah}:${ayah} leaves no gap before the next ayah`, async ({ page }) => {
    await page.goto(`/quran/${surah}?ayah=${ayah}`);
    await expectAyahAtTop(page, `${surah}:${ayah}`);
    const ayahBox = await getAyah(page, `${surah}:${ayah}`).boundingBox();
    const nextAyahBox = await getAyah(page, `${surah}:${ayah + 1}`).boundingBox();
    expect(Math.abs(nextAyahBox.y - ayahBox.y - ayahBox.height)).toBeLessThan(2);
  });
}

test.describe('after opening 2:255 and scrolling to 2:270', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/quran/2?ayah=255');
    await expectAyahAtTop(page, '2:255');
    await scrollToAyah(page, 2, 270);
  });

  test('leaving and returning stays at 2:270', async ({ page }) => {
    await getButton(page, 'Back').click();
    await getButton(page, /Continue reading/).click();
    await expectAyahAtTop(page, '2:270');
  });

  test('restoring the route stays at 2:270', async ({ page }) => {
    await page.reload();
    await expectAyahAtTop(page, '2:270');
  });

  test('a restart offers to continue from 2:270', async ({ page }) => {
    await page.goto('/quran');
    await expect(getButton(page, /Continue reading/)).toContainText('Ayah 270 of 286');
  });

  test('a change of size stays at 2:270', async ({ page }) => {
    await chooseReaderOption(page, 'Largest');
    await expectAyahAtTop(page, '2:270');
  });

  test('a change of translation stays at 2:270', async ({ page }) => {
    await chooseReaderOption(page, 'Bahasa Melayu');
    await expect(getAyah(page, '2:270')).toContainText(getAyahText('ms', 2, 270));
    await expectAyahAtTop(page, '2:270');
  });
});

test('scrolling up from a linked ayah moves the position back', async ({ page }) => {
  await page.goto('/quran/2?ayah=255');
  await expectAyahAtTop(page, '2:255');
  await scrollToAyah(page, 2, 250, -400);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Continue reading/)).toContainText('Ayah 250 of 286');
});

test('a search result opens its ayah', async ({ page }) => {
  await page.goto('/quran');
  await getSearchField(page).fill('ayat kursi');
  await getButton(page, /Al-Baqarah 2:255/).click();
  await expectAyahAtTop(page, '2:255');
});

test('submitting a search opens its first result', async ({ page }) => {
  await page.goto('/quran');
  await getSearchField(page).fill('Yasin');
  await getSearchField(page).press('Enter');
  await expect(getAyah(page, '36:1')).toBeInViewport();
});

test('a juz opens at its first ayah', async ({ page }) => {
  await page.goto('/quran');
  await page.getByRole('radio', { name: 'Juz' }).click();
  await getButton(page, /Al-Baqarah 2:142/).click();
  await expectAyahAtTop(page, '2:142');
});

test.describe('with 36:58 bookmarked before a restart', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/quran/36?ayah=58');
    await getButton(page, 'Bookmark 36:58').click();
    await page.goto('/quran');
    await page.getByRole('radio', { name: 'Bookmarks' }).click();
  });

  test('the bookmark opens its ayah', async ({ page }) => {
    await getButton(page, /^36 Ya-Sin 36:58/).click();
    await expectAyahAtTop(page, '36:58');
  });

  test('removing the bookmark can be undone', async ({ page }) => {
    await getButton(page, 'Remove bookmark 36:58').click();
    await expect(getVisibleText(page, 'No bookmarks yet')).toBeVisible();
    await getButton(page, 'Undo').click();
    await expect(getButton(page, /^36 Ya-Sin 36:58/)).toBeVisible();
  });
});

test('Go to ayah moves the reader', async ({ page }) => {
  await page.goto('/quran/18');
  await getButton(page, 'Go to ayah').click();
  await page.getByLabel('Ayah number').fill('107');
  await getButton(page, 'Go').click();
  await expectAyahAtTop(page, '18:107');
});

test('Go to ayah rejects a number beyond the surah', async ({ page }) => {
  await page.goto('/quran/18');
  await getButton(page, 'Go to ayah').click();
  await page.getByLabel('Ayah number').fill('111');
  await getButton(page, 'Go').click();
  await expect(getVisibleText(page, 'Enter a number from 1 to 110.')).toBeVisible();
});

test('Arabic only hides the translation', async ({ page }) => {
  await page.goto('/quran/112');
  await chooseReaderOption(page, 'Arabic only');
  await expect(getAyah(page, '112:1')).toContainText(getAyahText('ar', 112, 1));
  await expect(getAyah(page, '112:1')).not.toContainText(getAyahText('en', 112, 1));
});

test('a surah opens under the basmalah', async ({ page }) => {
  await page.goto('/quran/8');
  const basmalah = page.getByTestId('ayah-list').getByTestId('basmalah');
  await expect(basmalah).toHaveText(getAyahText('ar', 1, 1));
});

test('At-Tawbah opens without the basmalah', async ({ page }) => {
  await page.goto('/quran/9');
  await expect(getAyah(page, '9:1')).toBeInViewport();
  await expect(page.getByTestId('basmalah')).toHaveCount(0);
});

test('the end of a surah leads to the next', async ({ page }) => {
  await page.goto('/quran/113?ayah=5');
  await getButton(page, 'Next surah: An-Nas').click();
  await expect(getAyah(page, '114:1')).toBeInViewport();
});

test('the end of a surah leads back to the list', async ({ page }) => {
  await page.goto('/quran/113?ayah=5');
  await getButton(page, 'All surahs').click();
  await expect(getSearchField(page)).toBeVisible();
});

test('a sajdah ayah is marked', async ({ page }) => {
  await page.goto('/quran/32?ayah=15');
  await expect(getAyah(page, '32:15').getByText('Sajdah', { exact: true })).toBeVisible();
});

test('copying an ayah keeps its Arabic unchanged', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/quran/2?ayah=255');
  await getButton(page, 'Copy 2:255').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(getAyahText('ar', 2, 255));
});

test('the reader first opens after the network drops', { tag: '@check-10' }, async ({ page }) => {
  await page.goto('/');
  await goOffline(page);
  await page.getByRole('tab', { name: "Qur'an" }).click();
  await getButton(page, 'Al-Mulk').click();
  await chooseReaderOption(page, 'Bahasa Indonesia');
  await expect(getAyah(page, '67:1')).toContainText(getAyahText('id', 67, 1));
});

test.describe('on a Malay phone', () => {
  test.use({ locale: 'ms-MY' });

  test('the translation is Malay by default', async ({ page }) => {
    await page.goto('/quran/1');
    await expect(getAyah(page, '1:1')).toContainText(getAyahText('ms', 1, 1));
  });
});

test('loading the Arabic font does not reload the fonts on screen', async ({ page }) => {
  const fontUrls = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'font') fontUrls.push(request.url());
  });
  await page.goto('/me');
  await goOffline(page);
  expect(fontUrls).toContainEqual(expect.stringContaining('AmiriQuran'));
  expect(fontUrls).toEqual([...new Set(fontUrls)]);
});
