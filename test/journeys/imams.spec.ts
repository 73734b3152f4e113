import { createUser, db } from '../support/backend';
import { addWeeks, EMPTY_ASSIGNMENT, getScheduleId } from '@marhala/core/imams';
import { MADINAH, MAKKAH, prayerDay } from '@marhala/core/prayer';
import { clockIn, instantAt, SAUDI_ZONE } from '@marhala/core/time';
import {
  expect,
  getButton,
  getVisibleText,
  restartOffline,
  signIn,
  test,
} from '../support/browser';

// Tests run in parallel on shared emulators, so each sets the clock to a past week of its own.

async function deleteWeek(weekStart) {
  const { docs } = await db
    .collection('imamSchedules')
    .where('date', '>=', weekStart)
    .where('date', '<', addWeeks(weekStart, 1))
    .get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

function setSaudiTime(page, date, clock = '04:00') {
  return page.clock.setSystemTime(instantAt(date, clock, SAUDI_ZONE));
}

function saveEntry(fields) {
  const entry = { ...EMPTY_ASSIGNMENT, mosque: 'masjid_al_haram', prayer: 'fajr', ...fields };
  return db.doc(`imamSchedules/${getScheduleId(entry.mosque, entry)}`).set(entry);
}

function getPrayerRow(page, prayerName) {
  return page
    .getByRole('list', { name: /^Masjid/ })
    .getByRole('listitem')
    .filter({ hasText: new RegExp(`^${prayerName}`) });
}

async function openEditor(page, weekStart) {
  await deleteWeek(weekStart);
  await setSaudiTime(page, weekStart);
  await signIn(page, await createUser('staff'), '/staff/imams');
}

async function pasteTable(page, text) {
  await getButton(page, 'Paste from a spreadsheet').click();
  await page.getByLabel('Copied cells').fill(text);
}

test('staff publish a pasted week, and a guest sees it without reloading', async ({
  page,
  openSecondDevice,
}) => {
  await openEditor(page, '2024-01-07');
  const guestPage = await openSecondDevice();
  await guestPage.goto('/imams?date=2024-01-12');
  await expect(getPrayerRow(guestPage, "Jumu'ah")).toContainText('Not announced yet');

  await pasteTable(
    page,
    'Jadual imam\n\nHARI;SUBUH;ZOHOR\nKhamis;Idris;Harun\nJumaat;Yunus;<b>Ilyas</b>',
  );
  await expect(getVisibleText(page, 'Found 4 prayers')).toBeVisible();
  await getButton(page, 'Add to this week').click();
  await getButton(page, 'Publish 4 changes').click();

  await expect(getPrayerRow(guestPage, "Jumu'ah")).toContainText('Khatib<b>Ilyas</b>');
});

test('an unreadable pasted cell is named, and nothing can be added', async ({ page }) => {
  await openEditor(page, '2024-01-21');
  await pasteTable(page, 'Day,Fajr\nSunday,Idris\nSomeday,Harun');
  await expect(getVisibleText(page, 'Row 3, column 1: “Someday”')).toBeVisible();
  await expect(getButton(page, 'Add to this week')).toBeDisabled();
});

test('an oversized paste is rejected with the limit', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openEditor(page, '2024-01-14');
  await pasteTable(page, '');
  await page.evaluate(() => navigator.clipboard.writeText('Sunday,Idris,Harun\n'.repeat(100_000)));
  await page.getByLabel('Copied cells').press('ControlOrMeta+V');
  await expect(page.getByRole('alert')).toContainText('at most 30,000 characters');
});

test('a suggested name fills a prayer across the week', async ({ page }) => {
  await saveEntry({ date: '2024-01-28', imamName: 'Sheikh Zakaria' });
  await openEditor(page, '2024-02-11');
  await getButton(page, /^Asr/).click();
  await page.getByLabel('Imam', { exact: true }).fill('zak');
  await getButton(page, 'Sheikh Zakaria').first().click();
  await page.getByRole('switch', { name: 'Use for every Asr this week' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Publish 7 changes').click();
  await getVisibleText(page, 'Published.').waitFor();

  await page.goto('/imams?date=2024-02-17');
  await expect(getPrayerRow(page, 'Asr')).toContainText('Sheikh Zakaria');
});

test('copying last week can be undone', async ({ page }) => {
  await saveEntry({ date: '2024-05-05', imamName: 'Sheikh Luqman' });
  await openEditor(page, '2024-05-12');
  await getButton(page, 'Copy last week').click();
  await expect(getButton(page, /^Fajr/)).toContainText('Sheikh Luqman');
  await getButton(page, 'Undo').click();
  await expect(getButton(page, /^Fajr/)).toContainText('Not announced yet');
});

test('switching mosque asks before it discards edits', async ({ page }) => {
  await openEditor(page, '2024-06-02');
  await pasteTable(page, 'Day,Fajr\nSunday,Idris');
  await getButton(page, 'Add to this week').click();
  await page.getByRole('radio', { name: 'Masjid an-Nabawi' }).click();
  await getButton(page, 'Keep editing').click();
  await expect(getButton(page, 'Publish 1 change')).toBeEnabled();
});

test("after midnight in Kuala Lumpur, today is still the mosque's day", async ({ page }) => {
  await setSaudiTime(page, '2024-07-07', '20:00');
  await page.goto('/imams');
  await expect(page.getByRole('radio', { name: 'Sunday, 7 July 2024' })).toBeChecked();
});

test("a row abroad shows the mosque's time and the viewer's", async ({ page }) => {
  const { isha } = prayerDay(MADINAH, '2024-07-07');
  await page.goto('/imams?mosque=masjid_nabawi&date=2024-07-07');
  await expect(getPrayerRow(page, 'Isha')).toContainText(clockIn(isha, SAUDI_ZONE));
  await expect(getPrayerRow(page, 'Isha')).toContainText(
    `${clockIn(isha, 'Asia/Kuala_Lumpur')} Monday, your time`,
  );
});

test('a cold start offline in the following week shows the saved names and their time', async ({
  page,
}) => {
  await saveEntry({ date: '2024-08-11', imamName: 'Sheikh Yahya' });
  await setSaudiTime(page, '2024-08-10');
  await page.goto('/imams');
  await getPrayerRow(page, 'Fajr').waitFor();

  await setSaudiTime(page, '2024-08-11');
  await restartOffline(page);
  await expect(getPrayerRow(page, 'Fajr')).toContainText('Sheikh Yahya');
  await expect(getVisibleText(page, 'Showing what was saved on 10 Aug 2024')).toBeVisible();
});

test.describe('in Makkah', () => {
  test.use({
    geolocation: { latitude: MAKKAH.latitude, longitude: MAKKAH.longitude },
    permissions: ['geolocation'],
    timezoneId: SAUDI_ZONE,
  });

  test("Home names the next prayer's imam", async ({ page }) => {
    await saveEntry({ date: '2024-09-06', prayer: 'jumuah', imamName: 'Sheikh Ayyub' });
    await setSaudiTime(page, '2024-09-06', '10:00');
    await page.goto('/');
    await expect(getVisibleText(page, 'Sheikh Ayyub')).toBeVisible();
  });
});
