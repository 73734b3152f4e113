import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { openApp } from '../../../test/support/phone';

const pressSystemBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

test("Back after a widget's cold link opens the Qur'an tab", async () => {
  await openApp('/quran/114?ayah=1');
  pressSystemBack();
  expect(await screen.findByRole('tab', { name: "Qur'an", selected: true })).toBeOnTheScreen();
});

test('Back on Home exits the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await openApp('/');
  pressSystemBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
