import { EMPTY_ASSIGNMENT } from '@marhala/core/imams';
import { MAKKAH, prayerDay } from '@marhala/core/prayer';
import { clockIn, DAY_MS, getSaudiDate, SAUDI_ZONE } from '@marhala/core/time';
import { screen } from '@testing-library/react-native';
import { saveSnapshot } from '@/platform/storage';
import { openApp } from '../../../test/support/phone';

test("the mosque's times are shown without a schedule", async () => {
  await openApp('/imams?date=2025-03-07', { online: false });
  const fajrTime = clockIn(prayerDay(MAKKAH, '2025-03-07').fajr, SAUDI_ZONE);
  expect(await screen.findByText(fajrTime)).toBeOnTheScreen();
});

test('a schedule that could not be loaded is not described as unannounced', async () => {
  await openApp('/imams?date=2025-01-07', { online: false });
  expect(await screen.findAllByText('Name not loaded')).toHaveLength(5);
});

test('invalid link parameters fall back to today at Masjid al-Haram', async () => {
  await openApp('/imams?mosque=quba&date=2027-02-30');
  expect(await screen.findByText(/^Today at the mosque/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Masjid al-Haram' })).toBeChecked();
});

test("switching mosque offline shows that mosque's saved names", async () => {
  const entry = {
    ...EMPTY_ASSIGNMENT,
    date: getSaudiDate(Date.now()),
    prayer: 'asr',
    imamName: 'Sheikh Dawud',
  };
  saveSnapshot('imamSchedules/masjid_nabawi', { data: [entry], savedAt: Date.now() });
  const user = await openApp('/imams', { online: false });
  await user.press(await screen.findByRole('radio', { name: 'Masjid an-Nabawi' }));
  expect(screen.getByRole('listitem', { name: /Sheikh Dawud/ })).toHaveTextContent(/^Asr/);
});

test('a saved copy that ends before today counts as not loaded', async () => {
  saveSnapshot('imamSchedules/masjid_al_haram', { data: [], savedAt: Date.now() - 14 * DAY_MS });
  await openApp('/imams', { online: false });
  expect(await screen.findByRole('listitem', { name: /Asr/ })).toHaveTextContent(/Name not loaded/);
});
