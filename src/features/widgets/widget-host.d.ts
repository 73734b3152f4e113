import type { WidgetName } from './types';

/** Call this while the bundle is evaluated: Android can start it for a widget, with no UI. */
export function registerWidgets(): void;

/** Redraws `widgetName` from the saved state. Does nothing without the native modules. */
export function updateWidget(widgetName: WidgetName): Promise<void>;
