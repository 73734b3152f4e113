import { screen } from '@testing-library/react-native';
import { saveSnapshot } from '@/platform/storage';
import { openApp } from '../../../test/support/phone';

const PRICES = [
  { id: 'goat', priceCents: 55_000, currency: 'MYR', active: true },
  { id: 'sheep', priceCents: 68_000, currency: 'MYR', active: false },
];

beforeEach(() => {
  saveSnapshot(JSON.stringify({ path: 'animalPrices' }), { data: PRICES, savedAt: Date.now() });
});

test('an Aqiqah for a boy is priced as two animals', async () => {
  const user = await openApp('/sacrifice');
  await user.press(await screen.findByRole('radio', { name: 'For a boy' }));
  expect(await screen.findByRole('button', { name: 'Pay RM 1,100.00' })).toBeOnTheScreen();
});

test('an inactive animal is not offered', async () => {
  await openApp('/sacrifice');
  expect(await screen.findByText('Goat')).toBeOnTheScreen();
  expect(screen.queryByText('Sheep')).toBeNull();
});

test('a Qurban names its Eid', async () => {
  const user = await openApp('/sacrifice');
  await user.press(await screen.findByRole('radio', { name: 'Qurban' }));
  expect(await screen.findByRole('heading', { name: /^Eid al-Adha \d{4}\sAH$/ })).toBeOnTheScreen();
});
