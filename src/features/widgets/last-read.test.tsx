import { readWidget } from '../../../test/support/widget-host';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { clearDevice } from '@/platform/storage';
import { openApp } from '../../../test/support/phone';

const AYAH_URL = 'marhala://quran/2?ayah=255';

beforeEach(() => clearDevice('device'));

test('before any reading, the widget says Start reading', async () => {
  await openApp('/quran');
  await waitFor(() => expect(readWidget('LastRead').texts).toContain('Start reading'));
  expect(readWidget('LastRead').url).toBe('marhala://quran/1?ayah=1');
});

test('after reading 2:255, the widget shows it and links to it @check-1', async () => {
  const user = await openApp('/quran');
  await user.press(await screen.findByRole('button', { name: 'Ayat al-Kursi' }));
  await waitFor(() => expect(readWidget('LastRead').texts).toContain('2:255'));
  expect(readWidget('LastRead').url).toBe(AYAH_URL);
});

test("the widget's link launches the app at its ayah @check-1", async () => {
  // The router reads the launch URL from expo-linking on iOS, and from React Native on Android.
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(AYAH_URL);
  Linking.getInitialURL.mockResolvedValue(AYAH_URL);
  await openApp();
  expect(await screen.findByRole('button', { name: 'Bookmark 2:255' })).toBeOnTheScreen();
});
