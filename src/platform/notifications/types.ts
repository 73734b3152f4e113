/** `denied` means that only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface ScheduledNotification {
  /** Unique within its channel. */
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  firesAt: number;
}

/** An Android notification channel. On both platforms, `id` prefixes the notification ids. */
export interface Channel {
  id: string;
  name: string;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channel: Channel): Promise<NotificationPermission>;
  /** Makes `notifications` the only pending notifications of `channel`. */
  replaceScheduled(channel: Channel, notifications: ScheduledNotification[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that removes the listener. */
  addTapListener(channelId: string, listener: () => void): () => void;
  /** Null where exact delivery needs no permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
