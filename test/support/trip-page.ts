import { expect, getButton } from './browser';
import { createPlan } from './saved-plan';

function serializeUnsentCollection(records) {
  const mark = { changedFields: [], isReplaced: true, isRejected: false };
  const state = {
    records: Object.fromEntries(records.map((record) => [record.id, record])),
    unsent: Object.fromEntries(records.map(({ id }) => [id, mark])),
    cursor: 0,
  };
  return JSON.stringify({ version: 1, state });
}

/** Saves plans on the device as the form would for a guest, and opens the Trip tab. */
export async function openSavedPlans(page, plans) {
  const entries = [
    ['account/state/trips', serializeUnsentCollection(plans.map(({ trip }) => trip))],
    ...plans.map(({ trip, items }) => [
      `account/state/trips/${trip.id}/items`,
      serializeUnsentCollection(items),
    ]),
  ];
  await page.addInitScript((storageEntries) => {
    if (sessionStorage.getItem('hasSavedPlans')) return;
    sessionStorage.setItem('hasSavedPlans', 'true');
    for (const [key, value] of storageEntries) localStorage.setItem(key, value);
  }, entries);
  // A click on a sheet that is still rising can start on one row and end on another.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/trip');
}

export async function openNewPlan(page, overrides) {
  const plan = createPlan(overrides);
  await openSavedPlans(page, [plan]);
  return plan;
}

export const getDayTab = (page, day) =>
  page.getByRole('tab', { name: new RegExp(`^(Day|Hari) ${day},`) });

export const getItemCard = (page, text) =>
  page
    .getByRole('listitem')
    .getByRole('button')
    .filter({ has: page.getByText(text, { exact: true }) });

/** The topmost sheet or dialog. */
export const getSheet = (page) => page.getByRole('dialog').last();

/** The strip renders only the days near the selected one, so a distant day takes several steps. */
export async function openDay(page, day) {
  const dayTabs = page.getByRole('tab', { name: /^(Day|Hari) \d+,/ });
  await expect(async () => {
    const labels = await dayTabs.evaluateAll((tabs) => tabs.map((tab) => tab.ariaLabel));
    const renderedDays = labels.map((label) => Number(label.match(/\d+/)[0]));
    expect(renderedDays).not.toEqual([]);
    const nearestDay = Math.min(Math.max(day, renderedDays[0]), renderedDays.at(-1));
    await getDayTab(page, nearestDay).click({ timeout: 3_000 });
    await expect(getDayTab(page, day)).toHaveAttribute('aria-selected', 'true', { timeout: 500 });
  }).toPass({ intervals: [100], timeout: 60_000 });
  // This button is drawn with the last of the timeline.
  await getButton(page, /^(Add|Tambah)$/).waitFor();
}

/** Picks dates in the open calendar, which renders later months as it is scrolled. */
export async function pickDates(page, ...dates) {
  // The calendar gets its dialog role only when it has finished sliding in.
  const doneButton = page.getByRole('dialog').getByTestId('react-native-paper-dates-save');
  await doneButton.waitFor();
  for (const date of dates) {
    const [year, month, day] = date.split('-').map(Number);
    const dayButton = page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`);
    await expect(async () => {
      const isRendered = (await dayButton.count()) > 0;
      const lastButton = page.getByTestId(/^react-native-paper-dates-day-/).last();
      await (isRendered ? dayButton : lastButton).scrollIntoViewIfNeeded();
      // A scroll makes the calendar reuse its elements for other months on a later frame.
      await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))),
      );
      await expect(dayButton).toBeInViewport({ ratio: 0.9, timeout: 500 });
    }).toPass({ intervals: [100], timeout: 30_000 });
    await dayButton.click();
  }
  await doneButton.click();
}

export async function pickTime(page, time) {
  await getButton(page, 'toggle keyboard').click();
  for (const [index, digits] of time.split(':').entries()) {
    const input = getSheet(page).locator('input').nth(index);
    // Focus reformats the input's value, so it must happen before the fill.
    await input.click();
    await input.fill(digits);
  }
  await getButton(getSheet(page), 'Done').click();
}

export async function addCustomItem(page, title, time) {
  await getButton(page, 'Add').click();
  await page.getByRole('button', { name: /^Something of my own/ }).click();
  await page.getByLabel('Title').fill(title);
  if (time) {
    await page.getByRole('button', { name: /^Time:/ }).click();
    await pickTime(page, time);
  }
  await getButton(page, 'Save').click();
}

export async function saveNote(page, title, note) {
  await getItemCard(page, title).first().click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Note').fill(note);
  await getButton(page, 'Save').click();
}

/** Opens the preview of a change of dates. */
export async function previewNewDates(page, arrival, departure) {
  await getButton(page, 'Trip options').click();
  await getButton(page, /^Change trip/).click();
  await getButton(page, /^Arrival and departure/).click();
  await pickDates(page, arrival, departure);
  await getButton(page, 'Preview changes').click();
}

export async function changeDates(page, arrival, departure) {
  await previewNewDates(page, arrival, departure);
  await getButton(page, 'Apply changes').click();
  await getButton(page, 'Trip options').waitFor();
}
