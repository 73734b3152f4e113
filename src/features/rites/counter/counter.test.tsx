import { DAY_MS } from '@marhala/core/time';
import { screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { haptics } from '@/platform/haptics';
import { clearDevice } from '@/platform/storage';
import { openApp } from '../../../../test/support/phone';
import { addRound } from './rounds-store';

jest.mock('@/platform/haptics');
jest.mock('expo-keep-awake');

beforeEach(async () => {
  await clearDevice('device');
  jest.clearAllMocks();
});

function getCounter() {
  return screen.getByRole('button', { name: /^\d of 7/ });
}

async function countRounds(riteId, roundCount) {
  const user = await openApp(`/rites/${riteId}/counter`);
  for (let round = 0; round < roundCount; round++) await user.press(getCounter());
  return user;
}

test('an eighth tap leaves the count at 7', async () => {
  await countRounds('tawaf', 8);
  expect(getCounter()).toHaveAccessibleName('7 of 7 rounds done');
});

test('the seventh round has a different haptic from the first six', async () => {
  await countRounds('tawaf', 7);
  expect(haptics.count).toHaveBeenCalledTimes(6);
  expect(haptics.success).toHaveBeenCalledTimes(1);
});

test('Undo after an eighth tap returns to 6', async () => {
  const user = await countRounds('tawaf', 8);
  await user.press(screen.getByRole('button', { name: 'Undo' }));
  expect(getCounter()).toHaveAccessibleName('6 of 7 rounds done');
});

test('two taps in quick succession show a warning', async () => {
  await countRounds('tawaf', 2);
  expect(screen.getByText(/last two taps were moments apart/)).toBeOnTheScreen();
});

test('a count from an earlier day shows a warning', async () => {
  addRound('tawaf', Date.now() - 2.5 * DAY_MS);
  await openApp('/rites/tawaf/counter');
  expect(screen.getByText(/This count is from 2 days ago/)).toBeOnTheScreen();
});

test('a cancelled reset keeps the count', async () => {
  const user = await countRounds('tawaf', 2);
  await user.press(screen.getByRole('button', { name: 'Reset' }));
  await user.press(await screen.findByRole('button', { name: 'Keep my count' }));
  expect(getCounter()).toHaveAccessibleName('2 of 7 rounds done');
});

test("the second length of Sa'i leads back to Safa", async () => {
  await countRounds('sai', 1);
  expect(screen.getByText('Now: Marwah to Safa')).toBeOnTheScreen();
});

test('the counter keeps the screen awake', async () => {
  await countRounds('tawaf', 1);
  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);
});

test('leaving the counter releases the wake lock', async () => {
  const user = await countRounds('tawaf', 1);
  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(tag));
});
