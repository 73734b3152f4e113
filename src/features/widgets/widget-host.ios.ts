import { requireOptionalNativeModule } from 'expo';
import { IosWidget } from './ios-widget';
import { createTimeline } from './timelines';
import type { WidgetName } from './types';
import { widgetTheme } from './widget-theme';

/** WidgetKit renders the stored timeline without the app, so there is no task to register. */
export function registerWidgets(): void {}

export async function updateWidget(widgetName: WidgetName): Promise<void> {
  // Importing expo-widgets throws when its native module is missing, as it is in Expo Go.
  if (!requireOptionalNativeModule('ExpoWidgets')) return;
  const { createWidget } = await import('expo-widgets');
  createWidget(widgetName, IosWidget).updateTimeline(
    createTimeline(widgetName, Date.now()).map(({ startsAt, content }) => ({
      date: new Date(startsAt),
      props: { content, theme: widgetTheme },
    })),
  );
}
