import { readWidget } from '../../../test/support/widget-host';
import { MADINAH, MAKKAH } from '@marhala/core/prayer';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { LanguageProvider, setLanguage } from '@/platform/i18n';
import { saveManualPlace } from '../prayer/place/place-store';
import { saveLastRead } from '../quran/quran-store';
import { useWidgetSync } from './use-widget-sync';

const flushUpdates = () => act(() => jest.runOnlyPendingTimersAsync());

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-01T10:00+03:00') });
  setLanguage('en');
  saveManualPlace(MAKKAH);
  saveLastRead({ surah: 1, ayah: 1 });
  renderHook(useWidgetSync, { wrapper: LanguageProvider });
  await flushUpdates();
});

test('the prayer widget follows a change of place', async () => {
  act(() => saveManualPlace(MADINAH));
  await flushUpdates();
  expect(readWidget('NextPrayer').texts).toContain('Mon, 1 Mar\nMadinah');
});

test('both widgets follow a change of language', async () => {
  act(() => setLanguage('ms'));
  await flushUpdates();
  expect(readWidget('NextPrayer').texts.slice(0, 2)).toEqual(['Solat seterusnya', 'Zohor']);
  expect(readWidget('LastRead').texts).toContain('Bacaan terakhir');
});

test('leaving the app updates the widgets without waiting for a timer', async () => {
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  act(() => saveLastRead({ surah: 2, ayah: 270 }));
  await act(async () => onAppStateChange('background'));
  expect(readWidget('LastRead').texts).toContain('2:270');
});
