import { callAs, createUniqueId, createUser, db } from '../support/backend';
import { setAvailability } from '@marhala/core/guides';
import { HOUR_MS, MINUTE_MS } from '@marhala/core/time';
import { sweepBookings } from '@marhala/functions/bookings/sweep';
import dayjs from 'dayjs';
import { SAMPLE_GUIDE_PHONE } from '../../dev/seed/guides';
import {
  backdateAcceptance,
  createBooking,
  createGuide,
  getDate,
  getDates,
  moveBookingIntoPast,
} from '../support/bookings';
import {
  expect,
  finishSignIn,
  getButton,
  getVisibleText,
  goOffline,
  restartOffline,
  signIn,
  submitDialog,
  test,
} from '../support/browser';
import { submitTestCard } from '../support/gateway-sheet';
import { openNewPlan } from '../support/trip-page';

/** Pages the calendar forward to the day `dayOffset` days from today, and returns its locator. */
async function findCalendarDay(page, dayOffset) {
  const day = page.getByRole('checkbox', {
    name: dayjs(getDate(dayOffset)).format('dddd, D MMMM YYYY'),
  });
  await getButton(page, 'Next month').waitFor();
  while ((await day.count()) === 0) await getButton(page, 'Next month').click();
  return day;
}

async function selectDays(page, startOffset, endOffset) {
  await (await findCalendarDay(page, startOffset)).click();
  await (await findCalendarDay(page, endOffset)).click();
}

const getRequestButton = (page) => page.getByRole('button', { name: /^Request \d/ });
const getGuideCards = (page) => page.getByRole('button', { name: /a day$/ });

async function selectOption(page, controlName, optionName) {
  await getButton(page, controlName).click();
  await page.getByRole('radio', { name: optionName }).click();
}

test('a booking goes from a new guide profile, through verification and payment, to a review', async ({
  page,
  openSecondDevice,
}) => {
  test.slow();
  const [pilgrim, guide, staff] = await Promise.all([
    createUser('user', 'Rosmah Ali'),
    createUser('mutawwif', createUniqueId('Abbas')),
    createUser('staff'),
  ]);
  const guidePage = await openSecondDevice();

  await test.step('the guide creates a profile and opens days', async () => {
    await signIn(guidePage, guide, '/guide-console');
    await getButton(guidePage, 'Create your profile').click();
    await guidePage.getByLabel('About you').fill('Ten years in <b>Makkah</b>.');
    await guidePage.getByRole('checkbox', { name: 'Sundanese' }).click();
    await guidePage.getByLabel('Daily rate (MYR)').fill('250');
    await guidePage.getByLabel('Phone number').fill('+966 00 000 0007');
    await getButton(guidePage, 'Save').click();
    await getButton(guidePage, 'Open some days').click();
    await selectDays(guidePage, 20, 30);
    await getButton(guidePage, 'Mark free').click();
    await expect(await findCalendarDay(guidePage, 30)).toHaveAccessibleName(/, Free$/);
    await guidePage.goto('/');
  });

  await test.step('staff verify the guide', async () => {
    const staffPage = await openSecondDevice();
    await signIn(staffPage, staff, '/staff/guides');
    await getVisibleText(staffPage, guide.name).click();
    await getButton(staffPage, 'Verify guide').click();
    await expect(getVisibleText(staffPage, 'is now on the public list')).toBeVisible();
  });

  await test.step('a guest finds the guide, and signs in to send a request', async () => {
    await page.goto('/guides');
    await selectOption(page, 'Language', 'Sundanese');
    await getVisibleText(page, guide.name).click();
    await expect(getVisibleText(page, 'Ten years in <b>Makkah</b>.')).toBeVisible();
    await selectDays(page, 21, 23);
    await expect(page.getByRole('group', { name: /^Total for 3 days: RM\s750.00/ })).toBeVisible();
    await getRequestButton(page).click();
    await page.getByLabel('Your name').fill(pilgrim.name);
    await page.getByLabel('Phone number').fill('+60 00-000 0008');
    await getButton(page, 'Increase People').click();
    await page.getByLabel(/^Note to the guide/).fill('We walk slowly.');
    await getButton(page, 'Send request').click();
    await finishSignIn(page, pilgrim);
    await expect(getVisibleText(page, "Waiting for the guide's answer")).toBeVisible();
  });

  await test.step('the guide accepts from Home', async () => {
    await getVisibleText(guidePage, '1 new booking request').click();
    await expect(getVisibleText(guidePage, 'We walk slowly.')).toBeVisible();
    await expect(getVisibleText(guidePage, '2 people')).toBeVisible();
    await getButton(guidePage, 'Accept').click();
  });

  await test.step("the pilgrim pays, and each sees the other's number", async () => {
    await getButton(page, /^Pay RM\s150.00/).click();
    await submitTestCard(page);
    await expect(getVisibleText(page, '+966000000007')).toBeVisible();
    await guidePage.getByRole('button', { name: /Rosmah Ali.*Confirmed/ }).click();
    await expect(getVisibleText(guidePage, '+60000000008')).toBeVisible();
  });

  await test.step('the pilgrim reviews the completed booking', async () => {
    await moveBookingIntoPast(page.url().split('/').at(-1));
    await sweepBookings(Date.now());
    await getButton(page, 'Review your guide').click();
    await page.getByRole('radio', { name: '4 stars' }).click();
    await page.getByLabel('Your review (optional)').fill('Kind and punctual.');
    await getButton(page, 'Send review').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await getButton(page, "See the guide's profile").click();
    await expect(getVisibleText(page, '4.0', { exact: true })).toBeVisible();
    await expect(getVisibleText(page, 'Kind and punctual.')).toBeVisible();
  });
});

test(
  'a booking unpaid 48 h after acceptance is cancelled and its dates show as free',
  { tag: '@check-9' },
  async ({ page, openSecondDevice }) => {
    const [pilgrim, guide] = await Promise.all([createUser(), createGuide()]);
    const bookingId = await createBooking(pilgrim, guide, 'requested', { dates: getDates(20, 22) });
    const guestPage = await openSecondDevice();
    await guestPage.goto(`/guides/${guide.uid}`);
    const bookedDay = await findCalendarDay(guestPage, 21);
    await signIn(page, guide, `/bookings/${bookingId}`);
    await getButton(page, 'Accept').click();
    await expect(getVisibleText(page, /^Deposit due by/)).toBeVisible();

    await backdateAcceptance(bookingId, 47 * HOUR_MS + 55 * MINUTE_MS);
    await sweepBookings(Date.now());
    await expect(bookedDay).toHaveAccessibleName(/, Not free$/);

    await backdateAcceptance(bookingId, 5 * MINUTE_MS);
    await sweepBookings(Date.now());
    await expect(getVisibleText(page, 'Cancelled', { exact: true })).toBeVisible();
    await expect(bookedDay).toHaveAccessibleName(/, Free$/);
  },
);

test('a declined deposit can be retried', async ({ page }) => {
  const [pilgrim, guide] = await Promise.all([createUser(), createGuide()]);
  await createBooking(pilgrim, guide, 'accepted');
  await signIn(page, pilgrim, '/');
  await getVisibleText(page, /^Deposit due: RM\s180.00/).click();
  await getButton(page, /^Pay RM/).click();
  await submitTestCard(page, 'declined');
  await getButton(page, 'Retry').click();
  await submitTestCard(page);
  await expect(getVisibleText(page, 'Confirmed', { exact: true })).toBeVisible();
});

for (const [daysAhead, expectedWarning, expectedResult] of [
  [20, /RM\s180.00 will be owed back to you/, 'Refund due'],
  [3, /will not get your deposit of RM\s180.00 back/, /^The deposit is not returned/],
]) {
  test(`a pilgrim cancelling ${daysAhead} days ahead is told the deposit's outcome first`, async ({
    page,
  }) => {
    const [pilgrim, guide] = await Promise.all([createUser(), createGuide()]);
    const bookingId = await createBooking(pilgrim, guide, 'paid', {
      dates: getDates(daysAhead, daysAhead + 2),
    });
    await signIn(page, pilgrim, `/bookings/${bookingId}`);
    await getButton(page, 'Cancel booking').click();
    await expect(page.getByRole('dialog')).toContainText(expectedWarning);
    await getButton(page, 'Yes, cancel it').click();
    await expect(getVisibleText(page, expectedResult)).toBeVisible();
  });
}

test("a declined request shows in the pilgrim's activity", async ({ page, openSecondDevice }) => {
  const [pilgrim, guide] = await Promise.all([createUser(), createGuide()]);
  await createBooking(pilgrim, guide);
  const guidePage = await openSecondDevice();
  await signIn(guidePage, guide, '/guide-console');
  await getButton(guidePage, 'Decline').click();
  await getButton(guidePage, 'Decline request').click();
  await signIn(page, pilgrim, '/activity');
  await expect(page.getByRole('button', { name: /Mutawwif: Ustaz Harun.*Declined/ })).toBeVisible();
});

test("the trip's checklist shows the booking's status", async ({ page }) => {
  const [pilgrim, guide] = await Promise.all([createUser(), createGuide()]);
  await createBooking(pilgrim, guide, 'paid', { dates: getDates(20, 22) });
  await openNewPlan(page, { arrival: getDate(18) });
  await signIn(page, pilgrim, '/trip');
  await expect(page.getByRole('button', { name: /^Mutawwif Confirmed · \d/ })).toBeVisible();
});

test('staff cancel a confirmed booking from the queue', async ({ page }) => {
  const [pilgrim, guide, staff] = await Promise.all([
    createUser('user', createUniqueId('Siti')),
    createGuide(),
    createUser('staff'),
  ]);
  await createBooking(pilgrim, guide, 'paid');
  await signIn(page, staff, '/staff/bookings');
  await page.getByRole('radio', { name: 'Confirmed' }).click();
  await getVisibleText(page, pilgrim.name).click();
  await getButton(page, 'Cancel booking').click();
  await submitDialog(page, 'Cancel booking');
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await expect(page.getByRole('button', { name: pilgrim.name })).toContainText(
    'The deposit is owed back',
  );
});

test.describe('the list', () => {
  test('sorts the guides that match a language by price', async ({ page }) => {
    await page.goto('/guides');
    await selectOption(page, 'Language', 'Thai');
    await expect(getGuideCards(page)).toHaveText([/Zulkifli/, /Ismail Waehama.*New/]);
    await selectOption(page, 'Sort by: Top rated', 'Lowest price');
    await expect(getGuideCards(page)).toHaveText([/Ismail Waehama/, /Zulkifli/]);
  });

  test('combines the rating and price filters', async ({ page }) => {
    await page.goto('/guides');
    await selectOption(page, 'Language', 'Arabic');
    await selectOption(page, 'Rating', '4.5 and above');
    await selectOption(page, 'Daily price', /^Up to RM\s300/);
    await expect(getGuideCards(page)).toHaveText([/Ahmad Fauzi/]);
  });

  test('keeps only guides who are free on every chosen day', async ({ page }) => {
    await page.goto('/guides');
    await selectOption(page, 'Language', 'Thai');
    await getButton(page, 'Dates').click();
    await selectDays(page, 25, 35);
    await getButton(page, /^Search /).click();
    await expect(getGuideCards(page)).toHaveText([/Ismail Waehama/]);
  });

  test("filters by the trip's dates by default", async ({ page }) => {
    await openNewPlan(page, { arrival: getDate(205) });
    await page.goto('/guides');
    await expect(getGuideCards(page)).toHaveText([/Hafiz Rahman.*Available on your dates/]);
  });

  test('offers to clear filters that match nobody', async ({ page }) => {
    await page.goto('/guides');
    await selectOption(page, 'Language', 'Urdu');
    await selectOption(page, 'Rating', '4.8 and above');
    await getButton(page, 'Show all guides').click();
    await expect(getVisibleText(page, 'Maryam Abdullah')).toBeVisible();
  });
});

test.describe("a guide's profile", () => {
  test('blocks a range that includes a day that is not free', async ({ page }) => {
    const guide = await createGuide();
    await callAs(guide, setAvailability, { dates: getDates(11, 11), free: false });
    await page.goto(`/guides/${guide.uid}`);
    await selectDays(page, 10, 12);
    await expect(page.getByRole('alert')).toContainText('Some of these days are not free');
    await expect(getRequestButton(page)).toBeDisabled();
  });

  test('withholds Send until a changed rate is acknowledged', async ({ page }) => {
    const guide = await createGuide();
    await page.goto(`/guides/${guide.uid}`);
    await selectDays(page, 10, 11);
    await getRequestButton(page).click();
    await db.doc(`mutawwifs/${guide.uid}`).update({ dailyRateCents: 40_000 });
    await expect(getVisibleText(page, /The total is now RM\s800.00/)).toBeVisible();
    await expect(getButton(page, 'Send request')).toBeHidden();
    await getButton(page, 'Continue at this price').click();
    await expect(getButton(page, 'Send request')).toBeEnabled();
  });

  test('is not found while the guide is unverified', async ({ page }) => {
    const guide = await createGuide({ awaitingReview: true });
    await page.goto(`/guides/${guide.uid}`);
    await expect(getButton(page, 'Go to Home')).toBeVisible();
  });
});

test('a link to a missing booking is not found', async ({ page }) => {
  await signIn(page, await createUser(), '/bookings/missing');
  await expect(getButton(page, 'Go to Home')).toBeVisible();
});

test.describe('offline', () => {
  test('requesting is disabled', async ({ page }) => {
    const guide = await createGuide();
    await page.goto(`/guides/${guide.uid}`);
    await selectDays(page, 10, 12);
    await goOffline(page);
    await expect(getRequestButton(page)).toBeDisabled();
    await expect(getVisibleText(page, "You're offline").last()).toBeInViewport();
  });

  test('a confirmed booking that was never opened still opens after a restart', async ({
    page,
  }) => {
    const [pilgrim, guide] = await Promise.all([createUser(), createGuide()]);
    const bookingId = await createBooking(pilgrim, guide, 'paid');
    await signIn(page, pilgrim, '/');
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(bookingId);
    await restartOffline(page, `/bookings/${bookingId}`);
    await expect(getVisibleText(page, SAMPLE_GUIDE_PHONE)).toBeVisible();
  });
});
