import { screen } from '@testing-library/react-native';
import { readingScale } from '@/ui';
import { openApp } from '../../../test/support/phone';

test('a step shows its dua in place', async () => {
  await openApp('/rites/ihram');
  expect(await screen.findByText(/^Labbaikallāhumma labbaik/)).toBeOnTheScreen();
});

test('guide text follows the reading size', async () => {
  const user = await openApp('/rites/ghusl');
  await user.press(screen.getByRole('button', { name: 'Text size' }));
  await user.press(await screen.findByRole('radio', { name: 'Largest' }));
  const stepText = screen.getByText('Make wudu as you would for prayer.', {
    includeHiddenElements: true,
  });
  expect(stepText).toHaveStyle(readingScale.largest.text);
});

test.each(['/rites/constructor', '/rites/wudu/counter'])('%s is not found', async (link) => {
  await openApp(link);
  expect(screen.getByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
});
