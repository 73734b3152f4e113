import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePlace, usePrayerSettings } from '@/features/prayer';
import { useQuranStore } from '@/features/quran';
import { useLanguage } from '@/platform/i18n';
import { WIDGET_NAMES, type WidgetName } from './types';
import { updateWidget } from './widget-host';

const DEBOUNCE_MS = 1000;

/** Returns a function that cancels the update. */
function scheduleUpdate(widgetName: WidgetName): () => void {
  const timer = setTimeout(() => void updateWidget(widgetName), DEBOUNCE_MS);
  return () => clearTimeout(timer);
}

/** Updates each widget when the state that it shows changes. */
export function useWidgetSync(): void {
  const language = useLanguage();
  const place = usePlace();
  const prayerSettings = usePrayerSettings();
  const lastRead = useQuranStore((state) => state.lastRead);

  useEffect(() => scheduleUpdate('NextPrayer'), [language, place, prayerSettings]);
  useEffect(() => scheduleUpdate('LastRead'), [language, lastRead]);

  // Timers stop in the background, so leaving the app updates at once. Returning to it extends
  // the iOS timeline.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      for (const widgetName of WIDGET_NAMES) void updateWidget(widgetName);
    });
    return () => subscription.remove();
  }, []);
}
