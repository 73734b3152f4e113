import {
  expect,
  getButton,
  getVisibleText,
  goOffline,
  inKualaLumpur,
  KUALA_LUMPUR,
  signIn,
  test,
} from '../support/browser';

/** At the latitude of Kuala Lumpur. */
const KM_PER_LONGITUDE_DEGREE = 111.03;
const JEDDAH = { latitude: 21.5, longitude: 39.17 };

const getPlaceHeading = (page) => page.getByTestId('prayer-place').filter({ visible: true });
const getNextPrayer = (page) => page.getByTestId('next-prayer').filter({ visible: true });
const getTimeRow = (page, name) => page.getByTestId(`time-${name}`);
const getPicker = (page) => page.getByRole('dialog', { name: 'Choose a city' });
const selectView = (page, name) =>
  page.getByRole('radiogroup', { name: 'Place' }).getByRole('radio', { name }).click();

async function openAt(page, isoTime, path = '/prayer') {
  await page.clock.install({ time: new Date(isoTime) });
  await page.goto(path);
  await expect(getVisibleText(page, /^Kuala Lumpur/)).toBeVisible();
}

async function pickCity(page, query, name) {
  await getPicker(page).getByRole('textbox').fill(query);
  await getPicker(page).getByRole('button', { name }).first().click();
}

/** Positions more than 5 km to the west are in Selangor, which has other JAKIM zones. */
function moveWest(page, distanceKm) {
  const longitude = KUALA_LUMPUR.longitude - distanceKm / KM_PER_LONGITUDE_DEGREE;
  return page.context().setGeolocation({ ...KUALA_LUMPUR, longitude });
}

function setVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { configurable: true, value });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

async function selectMethod(page, name) {
  await page.goto('/prayer/settings');
  await page.getByRole('button', { name: 'Calculation method' }).click();
  await page.getByRole('radio', { name }).click();
}

test.describe('without location permission', () => {
  test(
    'a city picker appears, and times show after picking',
    { tag: '@check-3' },
    async ({ page }) => {
      await page.clock.install({ time: new Date('2026-02-18T09:00:00+08:00') });
      await page.goto('/prayer');
      await getPicker(page).getByRole('button', { name: 'Makkah' }).click();
      await expect(getTimeRow(page, 'fajr')).toContainText('05:33');
      await expect(getVisibleText(page, 'Makkah time (UTC+3)')).toBeVisible();
    },
  );

  test('the picker lists recent cities after the holy cities', async ({ page }) => {
    await page.goto('/prayer');
    await pickCity(page, 'jogja', 'Yogyakarta');
    await getButton(page, 'Change place').click();
    await expect(getPicker(page)).toContainText(/Makkah.*Madinah.*Recent.*Yogyakarta/);
  });

  test('times under the midnight sun are labelled as estimated', async ({ page }) => {
    await page.clock.install({ time: new Date('2026-06-21T12:00:00Z') });
    await page.goto('/prayer');
    await pickCity(page, 'tromso', 'Tromsø');
    await expect(getVisibleText(page, /Some times are estimated/)).toBeVisible();
  });
});

test.describe('in Kuala Lumpur', () => {
  test.use({ ...inKualaLumpur, permissions: ['geolocation', 'clipboard-read', 'clipboard-write'] });

  test('the day advances at midnight', async ({ page }) => {
    await openAt(page, '2026-01-01T23:50:00+08:00');
    await expect(getTimeRow(page, 'isha')).toHaveAccessibleName('Isha, 20:31, Now');
    await page.clock.fastForward('11:00');
    await expect(page.getByRole('heading', { name: 'Friday, 2 Jan 2026' })).toBeVisible();
    await expect(getTimeRow(page, 'fajr')).toHaveAccessibleName('Fajr, 06:07, Next');
  });

  test("Friday's Dhuhr is named Jumu'ah", async ({ page }) => {
    await openAt(page, '2026-01-02T10:00:00+08:00');
    await expect(getNextPrayer(page)).toContainText("Jumu'ah");
  });

  test('the countdown moves to the following prayer when it reaches zero', async ({ page }) => {
    await openAt(page, '2026-01-02T06:00:00+08:00', '/');
    await page.clock.pauseAt(new Date('2026-01-02T06:06:58+08:00'));
    await expect(page.getByTestId('countdown')).toHaveText('0:00:02');
    await page.clock.runFor(2000);
    await expect(getNextPrayer(page)).toContainText("Jumu'ah");
  });

  test('a 9 km move keeps the place', async ({ page }) => {
    await openAt(page, '2027-01-10T10:00:00+08:00');
    await moveWest(page, 9);
    await page.reload();
    // This waits for all start-up work, which includes the location refresh.
    await goOffline(page);
    await expect(getPlaceHeading(page)).toContainText('JAKIM zone WLY01');
  });

  test('an 11 km move updates the place', async ({ page }) => {
    await openAt(page, '2027-01-10T10:00:00+08:00');
    await moveWest(page, 11);
    await expect(getPlaceHeading(page)).toContainText('JAKIM zone SGR03');
  });

  test('after a flight to Jeddah, returning to the app offline shows Saudi times', async ({
    page,
  }) => {
    await openAt(page, '2026-01-01T09:00:00+08:00');
    await goOffline(page);
    await setVisibility(page, 'hidden');
    await page.clock.fastForward('09:00:00');
    await page.context().setGeolocation(JEDDAH);
    await setVisibility(page, 'visible');
    await expect(getPlaceHeading(page)).toHaveText('JeddahUmm al-Qura');
    await expect(getNextPrayer(page)).toContainText('Asr15:32');
    await expect(getVisibleText(page, 'Jeddah time (UTC+3)')).toBeVisible();
  });

  test('the last place shows after the permission is revoked', async ({ page }) => {
    await openAt(page, '2027-01-10T10:00:00+08:00');
    await page.context().clearPermissions();
    await page.reload();
    await expect(
      getVisibleText(page, /these times are for Kuala Lumpur, your last place/),
    ).toBeVisible();
  });

  test('a picked city stays until "Use my location"', async ({ page }) => {
    await openAt(page, '2027-01-10T10:00:00+08:00');
    await getButton(page, 'Change place').click();
    await pickCity(page, 'surabya', 'Surabaya');
    await page.context().setGeolocation(JEDDAH);
    await page.reload();
    await goOffline(page);
    await expect(getPlaceHeading(page)).toContainText('Surabaya');
    await getButton(page, 'Change place').click();
    await getButton(page, 'Use my location').click();
    await expect(getPlaceHeading(page)).toContainText('Jeddah');
  });

  test('"Use my location" closes the picker when the location is already in use', async ({
    page,
  }) => {
    await openAt(page, '2027-01-10T10:00:00+08:00');
    await goOffline(page);
    await getButton(page, 'Change place').click();
    await getButton(page, 'Use my location').click();
    await expect(getPicker(page)).toBeHidden();
  });

  test("another method shows the mosque's time in Makkah, and one tap adopts it", async ({
    page,
  }) => {
    await openAt(page, '2026-02-18T12:00:00+08:00');
    await selectMethod(page, 'JAKIM');
    await getButton(page, 'Back').click();
    await selectView(page, 'Makkah');
    await expect(getTimeRow(page, 'isha')).toContainText('Mosque: 20:20');
    await getButton(page, "Use the mosque's times").click();
    await expect(getTimeRow(page, 'isha')).toHaveAccessibleName('Isha, 20:20');
  });

  test("the first day of Ramadan explains Makkah's later Isha", async ({ page }) => {
    await openAt(page, '2026-02-17T12:00:00+08:00');
    await selectView(page, 'Makkah');
    await expect(getTimeRow(page, 'isha')).toContainText('19:50');
    await getButton(page, 'Next day').click();
    await expect(getTimeRow(page, 'isha')).toContainText('20:20');
    await expect(getVisibleText(page, /sets Isha 2 hours after Maghrib/)).toBeVisible();
  });

  test('a chosen JAKIM zone changes the times', async ({ page }) => {
    await openAt(page, '2027-01-01T12:00:00+08:00');
    await getButton(page, 'Prayer settings').click();
    await page.getByRole('button', { name: 'JAKIM zone' }).click();
    await page.getByRole('textbox').fill('sabak');
    await page.getByRole('radio', { name: 'SGR06' }).click();
    await getButton(page, 'Back').click();
    await expect(getTimeRow(page, 'fajr')).toContainText('06:08');
  });

  test('the shared month names its source and has every day', async ({ page }) => {
    await openAt(page, '2026-01-15T12:00:00+08:00', '/prayer/month');
    await getButton(page, 'Share this month').click();
    const lines = (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
    expect(lines.slice(0, 5)).toEqual([
      'Prayer times for Kuala Lumpur, January 2026',
      'JAKIM zone WLY01 · UTC+8',
      '',
      'Date | Fajr | Sunrise | Dhuhr | Asr | Maghrib | Isha',
      expect.stringMatching(/^01 .* 16:42 \| 19:17 \| 20:31$/),
    ]);
    expect(lines).toHaveLength(4 + 31);
  });

  test('a month link with an invalid month is not found', async ({ page }) => {
    await page.goto('/prayer/month?month=2027-13');
    await expect(getButton(page, 'Go to Home')).toBeVisible();
  });

  test('the method follows the account to a second device', async ({ page, openSecondDevice }) => {
    const user = { name: 'Aminah', email: `aminah-${crypto.randomUUID()}@example.com` };
    await selectMethod(page, 'ISNA');
    await signIn(page, user);
    const secondPage = await openSecondDevice();
    await signIn(secondPage, user, '/prayer/settings');
    await expect(secondPage.getByRole('button', { name: 'Calculation method' })).toContainText(
      'ISNA',
    );
  });
});
