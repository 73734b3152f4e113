import { expect, getButton, getVisibleText, test } from '../support/browser';
import {
  addCustomItem,
  changeDates,
  getDayTab,
  getItemCard,
  getSheet,
  openDay,
  openNewPlan,
  pickDates,
  pickTime,
  previewNewDates,
  saveNote,
} from '../support/trip-page';

const UHUD = 'Uhud and its martyrs';
const QIBLATAYN = 'Masjid al-Qiblatayn';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-01T12:00+03:00'));

async function openDayOfItem(page, itemId, overrides) {
  const { items } = await openNewPlan(page, overrides);
  const item = items.find(({ id }) => id === itemId);
  await openDay(page, item.day);
  return item;
}

async function dragRow(page, fromIndex, toIndex) {
  const handles = page.getByTestId('drag-handle');
  // The grid accepts a drag only after it has measured its rows and positioned them absolutely.
  await page
    .locator('[style*="position: absolute"][style*="width"]', { has: handles })
    .first()
    .waitFor();
  await handles.nth(fromIndex).hover();
  const target = await handles.nth(toIndex).boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 40 });
  await page.mouse.up();
}

test('an edited title, time, length and note survive a restart', async ({ page }) => {
  const { day } = await openDayOfItem(page, 'visit-uhud');
  await getItemCard(page, UHUD).click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Title').fill('<b>Uhud</b> {{day}}');
  await getButton(page, /^Time:/).click();
  await pickTime(page, '07:00');
  await getButton(page, 'Increase Length').click();
  await page.getByLabel('Note').fill('Bus at gate 25');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Saved', { exact: true })).toBeVisible();
  await page.reload();
  await openDay(page, day);
  await expect(getItemCard(page, '<b>Uhud</b> {{day}}')).toHaveText(
    /07:00 – 08:15.*Bus at gate 25/,
  );
});

test('closing the editor with typed text asks first', async ({ page }) => {
  await openDayOfItem(page, 'visit-uhud');
  await getItemCard(page, UHUD).click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Note').fill('Bus at gate 25');
  await getButton(getSheet(page), 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Note')).toHaveValue('Bus at gate 25');
});

test('an item that clashes is saved with a warning', async ({ page }) => {
  const { time } = await openDayOfItem(page, 'visit-uhud');
  await addCustomItem(page, 'Breakfast', time);
  await expect(getItemCard(page, 'Breakfast')).toContainText(`Overlaps with “${UHUD}”`);
});

test('a visit moves to another day', async ({ page }) => {
  await openDayOfItem(page, 'visit-uhud');
  await getItemCard(page, UHUD).click();
  await getButton(page, 'Move').click();
  await getButton(getSheet(page), /^Day 2 /).click();
  await expect(getDayTab(page, 2)).toHaveAttribute('aria-selected', 'true');
  await expect(getItemCard(page, UHUD)).toBeVisible();
});

test('a visit is swapped for a suggested one', async ({ page }) => {
  await openDayOfItem(page, 'visit-uhud');
  await getItemCard(page, UHUD).click();
  await getButton(page, 'Swap').click();
  await getButton(getSheet(page), / · /).first().click();
  await getButton(page, 'Visit this instead').waitFor();
  const placeName = await getSheet(page).getAttribute('aria-label');
  await getButton(page, 'Visit this instead').click();
  await expect(getItemCard(page, placeName)).toBeVisible();
  await expect(getItemCard(page, UHUD)).toHaveCount(0);
});

test('a climb is added from the catalogue', async ({ page }) => {
  await openDayOfItem(page, 'visit-arafat');
  await getButton(page, 'Add').click();
  await page.getByLabel('Search places').fill('gua hira');
  await getButton(page, /^Climb to Hira cave/).click();
  await getButton(page, 'Add to this day').click();
  await expect(getItemCard(page, 'Climb to Hira cave')).toBeVisible();
});

test('Undo restores a deleted visit', async ({ page }) => {
  await openDayOfItem(page, 'visit-uhud');
  await getItemCard(page, UHUD).click();
  await getButton(page, 'Delete').click();
  await expect(getItemCard(page, UHUD)).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(getItemCard(page, UHUD)).toBeVisible();
});

test('a rite of Umrah cannot be deleted', async ({ page }) => {
  await openDayOfItem(page, 'tawaf');
  await getItemCard(page, 'Tawaf').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(getButton(page, 'Delete')).toHaveCount(0);
});

test("postponing moves Tawaf, Sa'i and the hair cut together", async ({ page }) => {
  await openDayOfItem(page, 'tawaf');
  await getItemCard(page, 'Tawaf').click();
  await getButton(page, 'Postpone my Umrah').click();
  await getButton(getSheet(page), /^Day 8 /).click();
  await expect(getDayTab(page, 8)).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('list')).toHaveText(/Tawaf.*Sa'i.*Hair cut/);
});

test('a late landing offers to sleep first', async ({ page }) => {
  await openDayOfItem(page, 'tawaf', { firstCity: 'mecca', landingTime: '23:30' });
  await getButton(page, 'Sleep first').click();
  await openDay(page, 2);
  await expect(getItemCard(page, 'Tawaf')).toBeVisible();
});

test.describe('reordering', () => {
  test('times follow a drag', async ({ page }) => {
    await openDayOfItem(page, 'visit-uhud');
    await getButton(page, 'Reorder').click();
    await dragRow(page, 0, 1);
    await expect(getButton(page, 'Undo last change')).toBeVisible();
    await getButton(page, 'Done').click();
    const readStartTime = async (title) =>
      (await getItemCard(page, title).textContent()).slice(0, 5);
    const startTimes = [await readStartTime(QIBLATAYN), await readStartTime(UHUD)];
    expect(startTimes).toEqual(startTimes.toSorted());
  });

  test('the rites keep their order', async ({ page }) => {
    await openDayOfItem(page, 'tawaf');
    await getButton(page, 'Reorder').click();
    await getButton(page, "Move up: Sa'i").click();
    await expect(page.getByRole('status')).toHaveText(/The rites keep their order/);
  });

  test('the order, with an untimed item, holds after a restart in the plan, the shared text and Home', async ({
    page,
  }) => {
    const { day } = await openDayOfItem(page, 'visit-uhud');
    await addCustomItem(page, 'Buy water');
    await getButton(page, 'Reorder').click();
    await getButton(page, `Move down: ${UHUD}`).click();
    const moveUpButton = getButton(page, 'Move up: Buy water');
    while (await moveUpButton.isEnabled()) await moveUpButton.click();

    await page.clock.setSystemTime(`2027-01-${10 + day}T06:00+03:00`);
    await page.goto('/trip');
    const expectedOrder = new RegExp(`Buy water.*${QIBLATAYN}.*${UHUD}`, 's');
    await expect(page.getByRole('list')).toHaveText(expectedOrder);
    await getButton(page, 'Share').click();
    await getButton(page, /^The whole trip/).click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toMatch(expectedOrder);
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(getButton(page, /^Your Umrah/)).toHaveText(/NextBuy water/);
  });

  test('a link to a day outside the trip offers a way home', async ({ page }) => {
    await openNewPlan(page);
    await page.goto('/trip/reorder?day=40');
    await expect(getButton(page, 'Go to Home')).toBeVisible();
  });
});

test.describe('changing the trip', () => {
  test('edits survive a move by a week and a cut to 5 nights', async ({ page }) => {
    await openDayOfItem(page, 'visit-rawdah');
    await saveNote(page, 'Rawdah', 'Gate 37');
    await openDay(page, 9);
    await addCustomItem(page, 'Dinner with Aisyah');
    await previewNewDates(page, '2027-01-18', '2027-01-23');
    await expect(getSheet(page)).toHaveText(/No longer fits.*Dinner with Aisyah.*kept.*Rawdah/);
    await getButton(page, 'Apply changes').click();
    await expect(page.getByRole('heading', { name: 'Unscheduled' })).toBeVisible();
    await expect(getButton(page, 'Dinner with Aisyah')).toBeVisible();
    await openDay(page, 2);
    await expect(getItemCard(page, 'Rawdah').first()).toContainText('Gate 37');
  });

  test('one undo restores the dates and every item', async ({ page }) => {
    await openNewPlan(page);
    await openDay(page, 9);
    await addCustomItem(page, 'Dinner with Aisyah');
    await getItemCard(page, 'Dinner with Aisyah').waitFor();
    const expectedTimeline = await page.getByRole('list').textContent();
    await changeDates(page, '2027-01-18', '2027-01-23');
    await getButton(page, 'Undo').click();
    await expect(getVisibleText(page, '11 Jan – 20 Jan 2027')).toBeVisible();
    await openDay(page, 9);
    await expect(page.getByRole('list')).toHaveText(expectedTimeline);
  });

  test('a pinned permit keeps its date when the trip starts a day earlier', async ({ page }) => {
    await openDayOfItem(page, 'visit-rawdah', { arrival: '2027-03-08', party: 'women' });
    await getItemCard(page, 'Rawdah').click();
    await getButton(page, 'Pin').click();
    await getButton(page, /^Date:/).click();
    await pickDates(page, '2027-03-10');
    await getButton(page, /^Time:/).click();
    await pickTime(page, '21:40');
    await getButton(page, 'Pin').click();
    await changeDates(page, '2027-03-07', '2027-03-17');
    await page.getByRole('tab', { name: /10 March 2027/ }).click();
    await expect(getItemCard(page, 'Rawdah')).toHaveText(/^21:40.*Pinned/);
  });

  test('after a cut from 7 days to 5, nothing stored points at day 6', async ({ page }) => {
    await openNewPlan(page, { meccaNights: 3, medinaNights: 3 });
    await openDay(page, 6);
    await addCustomItem(page, 'Laundry');
    await changeDates(page, '2027-01-11', '2027-01-15');
    await expect(page.getByRole('tab', { name: /^Day \d/ })).toHaveCount(5);
    const storedText = await page.evaluate(() => Object.values(localStorage).join());
    expect(storedText).toContain('"day":5');
    expect(storedText).not.toMatch(/"day":[67]/);
  });
});
