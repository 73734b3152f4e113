import { screen } from '@testing-library/react-native';
import { haptics } from '@/platform/haptics';
import { clearDevice } from '@/platform/storage';
import { openApp } from '../../../test/support/phone';
import { toggleFavourite } from './favourites-store';

jest.mock('@/platform/haptics');

beforeEach(async () => {
  jest.clearAllMocks();
  await clearDevice('device');
});

function getCounter() {
  return screen.getByRole('button', { name: /^Count:/ });
}

async function openAndCount(link, tapCount) {
  const user = await openApp(link);
  for (let tap = 0; tap < tapCount; tap++) await user.press(getCounter());
  return user;
}

test('the last tap of a dua has its own haptic', async () => {
  await openAndCount('/duas/after-prayer/prayer-istighfar', 3);
  expect(haptics.count).toHaveBeenCalledTimes(2);
  expect(haptics.success).toHaveBeenCalledTimes(1);
});

test('a completed dua advances to the next in its set', async () => {
  await openAndCount('/duas/after-prayer/prayer-istighfar', 3);
  expect(await screen.findByRole('heading', { name: 'You are Peace' })).toBeOnTheScreen();
});

test('the count stops at the repeat count', async () => {
  await openAndCount('/duas/sacrifice/slaughter', 2);
  expect(getCounter()).toHaveAccessibleName('Count: 1 of 1');
});

test('Undo removes one tap', async () => {
  const user = await openAndCount('/duas/after-prayer/prayer-tasbih', 2);
  await user.press(screen.getByRole('button', { name: 'Undo' }));
  expect(getCounter()).toHaveAccessibleName('Count: 1 of 33');
});

test('a dua stays open when it is removed from the favourites being read', async () => {
  toggleFavourite('sleep');
  const user = await openApp('/duas/favourites/sleep');
  await user.press(screen.getByRole('button', { name: 'Remove from favourites' }));
  expect(screen.getByRole('heading', { name: 'Before sleep' })).toBeOnTheScreen();
});

test.each(['/duas/constructor', '/duas/umrah/sleep'])('%s is not found', async (link) => {
  await openApp(link);
  expect(screen.getByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
});

test('a search result opens its dua', async () => {
  const user = await openApp('/duas');
  await user.paste(screen.getByLabelText('Search the duas'), 'sleep');
  await user.press(await screen.findByText('Before sleep'));
  expect(await screen.findByRole('heading', { name: 'Before sleep' })).toBeOnTheScreen();
});
