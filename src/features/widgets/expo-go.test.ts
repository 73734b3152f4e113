import { registerWidgets, updateWidget } from './widget-host';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: () => null,
}));
jest.mock('expo-widgets', () => {
  throw new Error("Cannot find native module 'ExpoWidgets'");
});

test('without the native modules, updating a widget does nothing', async () => {
  registerWidgets();
  await expect(updateWidget('LastRead')).resolves.toBeUndefined();
});
