import { createUser } from '../support/backend';
import { TEST_ACCOUNTS } from '../../dev/accounts';
import { createBooking, createGuide, getDates } from '../support/bookings';
import { getButton, getVisibleText, signIn } from '../support/browser';
import { defineScreenTest } from '../support/screen-test';

defineScreenTest('Finding a guide', async ({ page, captureScreen, selectLabel }) => {
  await page.goto('/guides');
  await getButton(page, selectLabel('Dates', 'Tarikh')).waitFor();
  await captureScreen('guides-list');
  await getButton(page, selectLabel('Dates', 'Tarikh')).click();
  await captureScreen('guides-date-filter');

  const { start, end } = getDates(10, 12);
  await page.goto(`/guides/${TEST_ACCOUNTS.guide.uid}?start=${start}&end=${end}`);
  await getVisibleText(page, 'Rosnah').waitFor();
  await captureScreen('guides-profile');
  await page.getByRole('button', { name: selectLabel(/^Request /, /^Mohon /) }).click();
  await getButton(page, selectLabel('Send request', 'Hantar permintaan')).waitFor();
  await captureScreen('guides-request');
});

defineScreenTest("A pilgrim's bookings", async ({ page, captureScreen, selectLabel }) => {
  const [pilgrim, guide] = await Promise.all([createUser(), createGuide()]);
  const acceptedId = await createBooking(pilgrim, guide, 'accepted');
  const paidId = await createBooking(pilgrim, guide, 'paid', { dates: getDates(25, 27) });
  const completedId = await createBooking(pilgrim, guide, 'completed', { dates: getDates(30, 32) });

  await signIn(page, pilgrim, '/');
  await getVisibleText(page, selectLabel(/^Deposit due/, /^Deposit perlu/)).waitFor();
  await captureScreen('booking-home');
  await page.goto(`/bookings/${acceptedId}`);
  await getVisibleText(page, guide.name).waitFor();
  await captureScreen('booking-accepted');

  await page.goto(`/bookings/${paidId}`);
  await getButton(page, 'WhatsApp').waitFor();
  await captureScreen('booking-paid');
  await getButton(page, selectLabel('Cancel booking', 'Batalkan tempahan')).click();
  await captureScreen('booking-cancel');
  await getButton(page, selectLabel('Yes, cancel it', 'Ya, batalkan')).click();
  await getButton(page, selectLabel('Find another guide', 'Cari mutawwif lain')).waitFor();
  await captureScreen('booking-cancelled');

  await page.goto(`/bookings/${completedId}`);
  await getButton(page, selectLabel('Review your guide', 'Nilai mutawwif anda')).click();
  await page.getByRole('radio', { name: /^4/ }).click();
  await captureScreen('booking-review');
});

defineScreenTest('The Mutawwif Console', async ({ page, captureScreen, selectLabel }) => {
  const [pilgrim, guide] = await Promise.all([createUser(), createGuide()]);
  await createBooking(pilgrim, guide);
  await createBooking(pilgrim, guide, 'paid', { dates: getDates(3, 5) });
  await createBooking(pilgrim, guide, 'completed', { dates: getDates(30, 32) });

  await signIn(page, guide, '/guide-console');
  await getButton(page, selectLabel('Accept', 'Terima')).waitFor();
  await captureScreen('guide-console');
  await page.goto('/guide-console/calendar');
  await page.getByRole('checkbox', { disabled: false }).last().click();
  await captureScreen('guide-console-calendar');
  await page.goto('/guide-console/history');
  await getVisibleText(page, pilgrim.name).waitFor();
  await captureScreen('guide-console-history');
  await page.goto('/guide-console/profile');
  await getButton(page, selectLabel('Save', 'Simpan')).waitFor();
  await captureScreen('guide-console-profile');
});

defineScreenTest('Staff queues for guides', async ({ page, captureScreen, selectLabel }) => {
  await signIn(page, TEST_ACCOUNTS.staff, '/staff/guides');
  await getVisibleText(page, 'Ridwan Nasution').waitFor();
  await captureScreen('staff-guides');
  await getVisibleText(page, 'Ridwan Nasution').click();
  await getButton(page, 'WhatsApp').waitFor();
  await captureScreen('staff-guide-verification');

  await page.goto('/staff/bookings');
  const firstBooking = page.getByRole('button', { name: /Deposit RM/ }).first();
  await firstBooking.waitFor();
  await captureScreen('staff-bookings');
  await firstBooking.click();
  await getButton(page, selectLabel('Cancel booking', 'Batalkan tempahan')).waitFor();
  await captureScreen('staff-booking');
});
