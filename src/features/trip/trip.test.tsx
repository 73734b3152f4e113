import { act, screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { clearDevice } from '@/platform/storage';
import { openApp } from '../../../test/support/phone';
import { createPlan } from '../../../test/support/saved-plan';
import { savePlan } from './store/mutations';
import { selectPage } from './store/selection';

async function openDayOfItem(itemId) {
  const { trip, items } = createPlan({ arrival: '2025-01-06' });
  savePlan(trip, items);
  const user = await openApp('/trip', { online: false });
  await screen.findByRole('tab', { name: 'Overview' });
  act(() => selectPage(items.find(({ id }) => id === itemId).day));
  // This button is drawn with the last of the timeline.
  await screen.findByRole('button', { name: 'Add' });
  return user;
}

beforeEach(() => clearDevice('account'));

test('without a trip, the tab leads to the form', async () => {
  const user = await openApp('/trip');
  await user.press(await screen.findByRole('button', { name: 'Plan a trip' }));
  expect(await screen.findByRole('button', { name: 'Create my plan' })).toBeOnTheScreen();
});

test('a day shows the five prayers in order', async () => {
  await openDayOfItem('visit-uhud');
  const names = screen
    .getAllByText(/^(Fajr|Dhuhr|Asr|Maghrib|Isha)$/)
    .map(({ props }) => props.children);
  expect(names).toEqual(['Fajr', 'Dhuhr', 'Asr', 'Maghrib', 'Isha']);
});

test("Directions opens the phone's own maps app with the place's name", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const user = await openDayOfItem('visit-quba');
  await user.press(screen.getByRole('button', { name: /Masjid Quba/ }));
  await user.press(screen.getByRole('button', { name: 'Directions' }));
  const expectedUrl = Platform.select({
    ios: /^https:\/\/maps\.apple\.com\/\?daddr=.*Quba/,
    android: /^geo:0,0\?q=.*Quba/,
  });
  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(expectedUrl));
});

test('a note typed offline shows on the timeline', async () => {
  const user = await openDayOfItem('visit-quba');
  await user.press(screen.getByRole('button', { name: /Masjid Quba/ }));
  await user.press(screen.getByRole('button', { name: 'Edit' }));
  await user.type(screen.getByLabelText('Note'), 'Gate 4');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('button', { name: /Gate 4/ })).toBeOnTheScreen();
});

test("a day is shared through the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const user = await openDayOfItem('visit-quba');
  await user.press(screen.getByRole('button', { name: 'Share' }));
  await user.press(screen.getByRole('button', { name: /^This day/ }));
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/^\d\d:\d\d Masjid Quba$/m),
  });
});

test('reorder mode moves an item with its arrow button', async () => {
  const user = await openDayOfItem('visit-uhud');
  await user.press(screen.getByRole('button', { name: 'Reorder' }));
  await user.press(await screen.findByRole('button', { name: /^Move down: Uhud/ }));
  expect(
    await screen.findByRole('button', { name: /^Move up: Uhud/, disabled: false }),
  ).toBeOnTheScreen();
});
