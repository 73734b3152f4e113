import { screen } from '@testing-library/react-native';
import { cacheDocument } from '@/platform/backend';
import { openApp } from '../../../test/support/phone';

const CAUSE = {
  id: 'well',
  type: 'sabil',
  title: 'A village well',
  description: 'Clean water for a village.',
  goalCents: 100_000,
  raisedCents: 99_999,
  currency: 'MYR',
  active: true,
};
const services = { payments: { presentPaymentSheet: jest.fn() } };

beforeEach(() => cacheDocument('causes/well', { data: CAUSE, savedAt: Date.now() }, {}));

test('a cause one cent short of its goal shows 99%', async () => {
  await openApp('/give/well', { services });
  expect(await screen.findByText('99%')).toBeOnTheScreen();
});

test('a suggested amount appears on the Pay button', async () => {
  const user = await openApp('/give/well', { services });
  await user.press(await screen.findByRole('radio', { name: 'RM 50' }));
  expect(await screen.findByRole('button', { name: 'Pay RM 50.00' })).toBeEnabled();
});

test.each([
  ['0.50', /minimum amount is RM\s1\.00/],
  ['10000.01', /maximum amount is RM\s10,000\.00/],
  ['1.000', /more than one amount/],
  ['Rp 20', /another currency/],
])('the amount %j disables Pay with its reason', async (amountText, expectedMessage) => {
  const user = await openApp('/give/well', { services });
  await user.paste(await screen.findByLabelText('Amount (MYR)'), amountText);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

test('without a Payments service, Pay is disabled with an explanation', async () => {
  await openApp('/give/well', { services: { payments: null } });
  expect(await screen.findByText('Payments are not available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

test('an empty dua shows an error at both fields', async () => {
  const user = await openApp('/send-dua');
  await user.press(await screen.findByRole('button', { name: 'Send dua' }));
  expect(await screen.findAllByText('This is needed.')).toHaveLength(2);
});

test('offline, Send dua is disabled', async () => {
  await openApp('/send-dua', { online: false });
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send dua' })).toBeDisabled();
});
