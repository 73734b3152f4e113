/** These match the widget names in app.json. */
export const WIDGET_NAMES = ['NextPrayer', 'LastRead'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

/** iOS stores this in a property list, so an absent text is an empty string, never null. */
export interface WidgetContent {
  eyebrow: string;
  title: string;
  value: string;
  detail: string;
  /** Shown only when the widget is wide. */
  rows: { label: string; value: string }[];
  /** The link that a tap opens. */
  url: string;
}

export interface TimelineEntry {
  /** Epoch milliseconds. `content` is shown from then until the next entry starts. */
  startsAt: number;
  content: WidgetContent;
}
