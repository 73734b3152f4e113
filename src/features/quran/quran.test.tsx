import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';
import { usePreferences } from '@/features/preferences';
import { clearDevice } from '@/platform/storage';
import { readTextAsset } from '@/platform/text-asset';
import { getAyahText } from '../../../scripts/content/quran-source';
import { openApp } from '../../../test/support/phone';
import { useQuranStore } from './quran-store';

beforeEach(() => clearDevice('device'));

test('a link opens the reader at its ayah', async () => {
  await openApp('/quran/2?ayah=255');
  expect(await screen.findByText(getAyahText('en', 2, 255))).toBeOnTheScreen();
});

test('a link to another ayah of the open surah moves the reader', async () => {
  await openApp('/quran/2?ayah=255');
  await screen.findByText('2:255');
  act(() => router.navigate('/quran/2?ayah=30'));
  expect(await screen.findByText('2:30')).toBeOnTheScreen();
});

test('a link to an ayah that does not exist saves no position', async () => {
  await openApp('/quran/1?ayah=8');
  expect(screen.getByText("This page doesn't exist")).toBeOnTheScreen();
  expect(useQuranStore.getState().lastRead).toBeNull();
});

test('before any reading, Start reading opens Al-Fatihah', async () => {
  const user = await openApp('/quran');
  await user.press(await screen.findByText('Start reading'));
  expect(await screen.findByText(getAyahText('en', 1, 1))).toBeOnTheScreen();
});

test('sharing an ayah sends its Arabic, translation and source to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const user = await openApp('/quran/112');
  await user.press(await screen.findByRole('button', { name: 'Share 112:1' }));
  expect(share).toHaveBeenCalledWith({
    message: [
      getAyahText('ar', 112, 1),
      getAyahText('en', 112, 1),
      'Al-Ikhlas 112:1 (Saheeh International)',
    ].join('\n\n'),
  });
});

test("a change of the app's language keeps the position", async () => {
  await openApp('/quran/2?ayah=255');
  await screen.findByText('2:255');
  act(() => usePreferences.setState({ language: 'id' }));
  expect(await screen.findByText(getAyahText('id', 2, 255))).toBeOnTheScreen();
});

test('text that failed to load can be retried', async () => {
  readTextAsset.mockRejectedValueOnce(new Error('Read failed'));
  const user = await openApp('/quran/36');
  await user.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByText(getAyahText('en', 36, 2))).toBeOnTheScreen();
});
