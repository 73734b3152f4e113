import { UNPAID_FIELDS } from '@marhala/core/checkout';
import { calculatePrice, NEW_BOOKING_FIELDS, NEW_GUIDE_FIELDS } from '@marhala/core/guides';
import { addDays, getSaudiDate, HOUR_MS } from '@marhala/core/time';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { clearDevice, saveSnapshot } from '@/platform/storage';
import { openApp } from '../../../test/support/phone';
import { useAccount } from '../account/account-store';
import { VERIFIED_GUIDES } from './queries';

const TODAY = getSaudiDate(Date.now());
const DATES = { start: addDays(TODAY, 10), end: addDays(TODAY, 12) };
const GUIDE = {
  ...NEW_GUIDE_FIELDS,
  id: 'guide',
  name: 'Ustaz Harun',
  bio: 'I guide families.',
  languages: ['ms'],
  dailyRateCents: 30_000,
  verified: true,
  freeRanges: [DATES],
};
const BOOKING = {
  ...NEW_BOOKING_FIELDS,
  ...UNPAID_FIELDS,
  ...calculatePrice(GUIDE, DATES),
  id: 'booking',
  profileId: 'pilgrim',
  pilgrimName: 'Siti Hajar',
  mutawwifId: GUIDE.id,
  guideName: GUIDE.name,
  partySize: 2,
  startDate: DATES.start,
  endDate: DATES.end,
  createdAt: Date.now(),
};

function cacheSnapshot(source, data) {
  saveSnapshot(JSON.stringify(source), { data, savedAt: Date.now() });
}

function signInAs(id, role) {
  useAccount.setState({
    profile: { id, role, displayName: id, locale: 'system', prayerMethod: 'auto' },
  });
}

function openCachedBooking(overrides) {
  cacheSnapshot('bookings/booking', { ...BOOKING, ...overrides });
  return openApp('/bookings/booking', { online: false });
}

beforeEach(() => clearDevice('account'));

test('a guide from the cached list opens offline', async () => {
  cacheSnapshot(VERIFIED_GUIDES, [GUIDE]);
  await openApp('/guides/guide', { online: false });
  expect(await screen.findByText(GUIDE.bio)).toBeOnTheScreen();
});

test("the list's dates are preselected and priced on the profile", async () => {
  cacheSnapshot('mutawwifs/guide', GUIDE);
  await openApp(`/guides/guide?start=${DATES.start}&end=${DATES.end}`, { online: false });
  expect(await screen.findByLabelText(/^Deposit \(20%\): RM\s180.00/)).toBeOnTheScreen();
});

test.each(['Accept', 'Decline'])('%s is disabled offline', async (name) => {
  signInAs('guide', 'mutawwif');
  await openCachedBooking();
  await screen.findAllByText("You're offline");
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test("Call opens the dialler with the guide's number", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  signInAs('pilgrim', 'user');
  const user = await openCachedBooking({ status: 'paid', guidePhone: '+966000000001' });
  await user.press(await screen.findByRole('button', { name: 'Call' }));
  expect(openUrl).toHaveBeenCalledWith('tel:+966000000001');
});

test('Pay is withdrawn at the deadline, before the sweep has run', async () => {
  signInAs('pilgrim', 'user');
  await openCachedBooking({ status: 'accepted', payBy: Date.now() - HOUR_MS });
  await screen.findByText('The time to pay the deposit has passed.');
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});

test('the profile form explains a phone number without a country code', async () => {
  signInAs('guide', 'mutawwif');
  cacheSnapshot('mutawwifs/guide', GUIDE);
  cacheSnapshot('guideContacts/guide', null);
  const user = await openApp('/guide-console/profile');
  await user.type(await screen.findByLabelText('Phone number'), '050 123 4567');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText(/^Start with \+ and your country code/)).toBeOnTheScreen();
});

test('the console rejects a user without the mutawwif role', async () => {
  signInAs('pilgrim', 'user');
  await openApp('/guide-console');
  expect(await screen.findByText('This area is for Mutawwif guides')).toBeOnTheScreen();
});
