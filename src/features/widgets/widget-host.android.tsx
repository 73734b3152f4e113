import type { JSX } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { usePreferences } from '@/features/preferences';
import { setLanguage } from '@/platform/i18n';
import { loadDeviceState } from '@/platform/storage';
import { widgetAlarm } from '../../../modules/widget-alarm';
import { AndroidWidget } from './android-widget';
import { createTimeline } from './timelines';
import type { WidgetName } from './types';

/** Renders the timeline's current entry, and sets an alarm for the start of the next one. */
function renderAndSchedule({ widgetName, width }: WidgetInfo): JSX.Element {
  const [currentEntry, nextEntry] = createTimeline(widgetName as WidgetName, Date.now());
  if (nextEntry) widgetAlarm?.scheduleUpdate(widgetName, nextEntry.startsAt);
  return <AndroidWidget content={currentEntry!.content} width={width} />;
}

async function handleWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  if (task.widgetAction === 'WIDGET_DELETED') return;
  // A headless task has no root layout to restore the saved state.
  await loadDeviceState();
  setLanguage(usePreferences.getState().language);
  task.renderWidget(renderAndSchedule(task.widgetInfo));
}

export function registerWidgets(): void {
  if (widgetAlarm) registerWidgetTaskHandler(handleWidgetTask);
}

export async function updateWidget(widgetName: WidgetName): Promise<void> {
  if (widgetAlarm) await requestWidgetUpdate({ widgetName, renderWidget: renderAndSchedule });
}
