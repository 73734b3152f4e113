import { screen } from '@testing-library/react-native';
import { openApp } from '../../../test/support/phone';

test('offline with nothing saved, the feed says so', async () => {
  await openApp('/updates', { online: false });
  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});

test('a malformed update id is not found', async () => {
  await openApp('/updates/a.b');
  expect(await screen.findByText("This page doesn't exist")).toBeOnTheScreen();
});

test("a refused permission offers the phone's settings", async () => {
  const user = await openApp('/updates');
  await user.press(await screen.findByRole('switch'));
  expect(await screen.findByRole('button', { name: /Open phone settings/ })).toBeOnTheScreen();
});
