import { readFile } from 'node:fs/promises';
import { getDayDate, getItemTitle } from '@marhala/core/trip-summary';
import ICAL from 'ical.js';
import { expect, getButton, getVisibleText, goOffline, test } from '../support/browser';
import { createPlan } from '../support/saved-plan';
import {
  addCustomItem,
  getDayTab,
  getItemCard,
  getSheet,
  openDay,
  openNewPlan,
  openSavedPlans,
  pickDates,
  pickTime,
} from '../support/trip-page';

const TIME_ZONES = ['Asia/Kuala_Lumpur', 'Asia/Riyadh', 'Europe/London', 'America/Los_Angeles'];

async function openFormWithDates(page, arrival, departure, path = '/trip/new') {
  await page.clock.setSystemTime('2027-02-20T12:00Z');
  await page.goto(path);
  await getButton(page, /^Arrival and departure/).click();
  await pickDates(page, arrival, departure);
}

/** Opens the default plan five minutes into the item with `itemId`. */
async function openPlanDuringItem(page, itemId, overrides) {
  const plan = createPlan(overrides);
  const item = plan.items.find(({ id }) => id === itemId);
  const start = Date.parse(
    `${getDayDate(plan.trip, item.day + item.dayOffset)}T${item.time}+03:00`,
  );
  await page.clock.setSystemTime(start + 5 * 60_000);
  await openSavedPlans(page, [plan]);
  return { ...plan, item };
}

test.describe('the form', () => {
  test('2 + 2 nights for a 3-night trip blocks saving', { tag: '@check-7' }, async ({ page }) => {
    await openFormWithDates(page, '2027-03-01', '2027-03-04');
    await getButton(page, 'Decrease Makkah nights').click();
    await getButton(page, 'Increase Madinah nights').click();
    await getButton(page, 'Increase Madinah nights').click();
    await expect(page.getByRole('group', { name: /nights$/ })).toContainText(['2', '2']);
    await expect(page.getByRole('alert')).toHaveText('1 night too many');
    await expect(getButton(page, 'Create my plan')).toBeDisabled();
  });

  test('dates and one tap make a plan, offline', async ({ page }) => {
    await openFormWithDates(page, '2027-03-15', '2027-03-24');
    await goOffline(page);
    await getButton(page, 'Create my plan').click();
    await expect(getButton(page, /^Madinah 4 nights/)).toBeVisible();
    await expect(getButton(page, /^Makkah 5 nights/)).toBeVisible();
  });

  test("a trip planned from Home's card opens in the Trip tab", async ({ page }) => {
    await page.clock.setSystemTime('2027-03-01T12:00Z');
    await page.goto('/');
    await getButton(page, 'Plan a trip').click();
    await getButton(page, /^Arrival and departure/).click();
    await pickDates(page, '2027-03-15', '2027-03-24');
    await getButton(page, 'Create my plan').click();
    await expect(page.getByRole('tab', { name: 'Overview', selected: true })).toBeVisible();
  });

  test("the summary's visit count is that of the saved plan", async ({ page }) => {
    await openFormWithDates(page, '2027-03-15', '2027-03-24');
    const summary = await page.getByText(/^10 days · \d+ visits$/).textContent();
    await getButton(page, 'Create my plan').click();
    await expect(getButton(page, /^Madinah 4 nights/)).toBeVisible();
    await expect(getVisibleText(page, summary.replace('10 days · ', ''))).toBeVisible();
  });

  test('a change just before saving is in the plan', async ({ page }) => {
    await openFormWithDates(page, '2027-03-15', '2027-03-24');
    await page.getByText(/^10 days · \d+ visits$/).waitFor();
    await page.getByRole('radio', { name: /Relaxed/ }).click();
    await getButton(page, 'Create my plan').click();
    const { items } = createPlan({ arrival: '2027-03-15', party: 'both', pace: 'relaxed' });
    const expectedCount = items.filter(({ kind }) => kind === 'visit').length;
    await expect(getVisibleText(page, `${expectedCount} visits`)).toBeVisible();
  });

  test('saving without dates asks for them', async ({ page }) => {
    await page.goto('/trip/new');
    await getButton(page, 'Create my plan').click();
    await expect(page.getByRole('alert')).toHaveText('Choose your arrival and departure dates');
  });

  test('a trip without Madinah does not ask which city is first', async ({ page }) => {
    await openFormWithDates(page, '2027-03-01', '2027-03-04');
    await expect(page.getByRole('group', { name: 'Madinah nights' })).toContainText('0');
    await expect(page.getByText('Which city first?')).toHaveCount(0);
  });

  test('flights that leave no time for Umrah are refused', async ({ page }) => {
    await openFormWithDates(page, '2027-03-15', '2027-03-16');
    await getButton(page, /^Flights and transport/).click();
    await getButton(page, /^Landing time/).click();
    await pickTime(page, '23:30');
    await getButton(page, /^Take-off time/).click();
    await pickTime(page, '08:00');
    await expect(page.getByRole('alert')).toHaveText('These flights leave no time for Umrah');
  });

  test('the Hajj closure warns and does not block', async ({ page }) => {
    await openFormWithDates(page, '2027-04-20', '2027-04-28');
    await expect(getVisibleText(page, /Hajj/)).toBeVisible();
    await expect(getButton(page, 'Create my plan')).toBeEnabled();
  });
});

for (const [index, timezoneId] of TIME_ZONES.entries()) {
  test.describe(`with the phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('27 to 30 March 2027 is 3 nights', async ({ page }) => {
      await openFormWithDates(page, '2027-03-27', '2027-03-30');
      await expect(getVisibleText(page, '3 nights, 4 days')).toBeVisible();
    });

    test('dates and times are the same after a restart in another zone', async ({
      page,
      context,
      openSecondDevice,
    }) => {
      await openFormWithDates(page, '2027-03-01', '2027-03-04');
      await getButton(page, 'Create my plan').click();
      await openDay(page, 1);
      await addCustomItem(page, 'Call home', '00:30');
      await openDay(page, 4);
      await addCustomItem(page, 'Take medicine', '23:30');
      await expect(getItemCard(page, 'Take medicine')).toBeVisible();

      const storageState = await context.storageState();
      const restarted = await openSecondDevice({
        storageState,
        timezoneId: TIME_ZONES.at(index - 1),
      });
      await restarted.goto('/trip');
      await expect(getVisibleText(restarted, '1 Mar – 4 Mar 2027')).toBeVisible();
      await openDay(restarted, 1);
      await expect(restarted.getByRole('tab', { name: /^Day \d/ })).toHaveCount(4);
      await expect(getItemCard(restarted, 'Call home')).toContainText('00:30 – 01:30');
      await openDay(restarted, 4);
      await expect(getItemCard(restarted, 'Take medicine')).toContainText('23:30 – 00:30');
    });
  });
}

test.describe('before the trip', () => {
  test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-01T12:00+03:00'));

  test("Home's card counts the days", async ({ page }) => {
    await openNewPlan(page);
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(getButton(page, /^Your Umrah .* 10 days to go$/)).toBeVisible();
  });

  test('a checklist tick survives a restart', async ({ page }) => {
    await openNewPlan(page);
    await page.getByRole('checkbox', { name: /^Vaccination/ }).check();
    await page.reload();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Vaccination/]);
  });

  test('a rite opens its guide', async ({ page }) => {
    await openNewPlan(page);
    await openDay(page, 5);
    await page.getByRole('link', { name: "Open the guide: Sa'i" }).click();
    await expect(page).toHaveURL('/rites/sai');
  });
});

test.describe('during the trip', () => {
  test('Trip opens on today', async ({ page }) => {
    const { item } = await openPlanDuringItem(page, 'visit-arafat');
    await expect(getDayTab(page, item.day)).toHaveAttribute('aria-selected', 'true');
    await expect(getDayTab(page, item.day)).toBeInViewport({ ratio: 1 });
  });

  test('Trip stays on the Umrah day while its rites run past midnight', async ({ page }) => {
    await openPlanDuringItem(page, 'sai', { firstCity: 'mecca', landingTime: '23:30' });
    await expect(getItemCard(page, "Sa'i")).toContainText('Now');
  });

  test("Home's card shows now and next", async ({ page }) => {
    const { items, item } = await openPlanDuringItem(page, 'visit-uhud');
    const nextTitle = getItemTitle(items[items.indexOf(item) + 1], 'en');
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(getButton(page, /^Your Umrah/)).toHaveText(
      new RegExp(`Now.*Uhud.*Next.*${nextTitle}`),
    );
  });

  test("Home's card says that its times are Saudi time on a phone in another zone", async ({
    page,
  }) => {
    const { item } = await openPlanDuringItem(page, 'visit-uhud');
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(getButton(page, /^Your Umrah/)).toContainText(`${item.time} Saudi time`);
  });

  test('a short trip opened on its last day shows every day in the strip', async ({ page }) => {
    await openPlanDuringItem(page, 'farewell-tawaf', { meccaNights: 3, medinaNights: 0 });
    await expect(page.getByRole('tab', { name: /^Day \d/ })).toHaveCount(4);
  });

  test('a long trip opened on its last day scrolls the strip to that day', async ({ page }) => {
    const { item } = await openPlanDuringItem(page, 'farewell-tawaf', { meccaNights: 40 });
    await expect(getDayTab(page, item.day)).toBeInViewport({ ratio: 1 });
  });

  test('a ticked item stays ticked after a restart', async ({ page }) => {
    await openPlanDuringItem(page, 'visit-quba');
    await page.getByRole('checkbox', { name: 'Done: Masjid Quba' }).check();
    await page.reload();
    await expect(page.getByRole('checkbox', { name: 'Done: Masjid Quba' })).toBeChecked();
  });
});

test.describe('several trips', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.setSystemTime('2027-01-01T12:00+03:00');
    await openSavedPlans(page, [createPlan(), createPlan({ arrival: '2025-11-03' })]);
    await getButton(page, 'Trip options').click();
  });

  test('a past trip can be opened', async ({ page }) => {
    await getButton(page, 'My trips').click();
    await getButton(page, /^3 Nov – 12 Nov 2025/).click();
    await expect(getVisibleText(page, 'May Allah accept your Umrah')).toBeVisible();
  });

  test('deleting one leaves the other', async ({ page }) => {
    await getButton(page, 'Delete trip').click();
    await getButton(page.getByRole('dialog', { name: 'Delete this trip?' }), 'Delete trip').click();
    await expect(getVisibleText(page, 'Trip deleted')).toBeVisible();
    await page.goto('/trips');
    await expect(getButton(page, /^Delete trip:/)).toHaveAccessibleName(/3 Nov – 12 Nov 2025/);
  });
});

test('the shared calendar file holds the rites', async ({ page }) => {
  await openNewPlan(page);
  await getButton(page, 'Share').click();
  const downloadPromise = page.waitForEvent('download');
  await getButton(getSheet(page), /^Calendar file/).click();
  const text = await readFile(await (await downloadPromise).path(), 'utf8');
  const events = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  expect(events.map((event) => event.getFirstPropertyValue('summary'))).toEqual(
    expect.arrayContaining(['Ihram', 'Tawaf', "Sa'i", 'Farewell Tawaf']),
  );
});
