import { screen } from '@testing-library/react-native';
import { openApp } from '../../../test/support/phone';

test('a bad link offers a way home', async () => {
  const user = await openApp('/no/such/page');
  await user.press(screen.getByRole('button', { name: 'Go to Home' }));
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('the tabs lead to their screens', async () => {
  const user = await openApp('/');
  await user.press(screen.getByRole('tab', { name: 'Me' }));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
