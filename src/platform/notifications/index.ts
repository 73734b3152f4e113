import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  Channel,
  LocalNotifications,
  NotificationPermission,
  ScheduledNotification,
} from './types';

export type { Channel, NotificationPermission, ScheduledNotification };

const EXACT_ALARM_MIN_API_LEVEL = 31;

/** Makes local and remote notifications visible while the app is in the foreground. Idempotent. */
export function configureNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'denied';
}

async function createChannel({ id, name }: Channel): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function requestNotificationPermission(
  channel: Channel,
): Promise<NotificationPermission> {
  // Android 13 shows the prompt only once a channel exists.
  await createChannel(channel);
  return toPermission(await Notifications.requestPermissionsAsync());
}

/**
 * Reports taps on the notifications that match `predicate`, including the tap that launched the
 * app. Returns a function that removes the listener.
 */
export function addResponseListener(
  predicate: (request: Notifications.NotificationRequest) => boolean,
  listener: (request: Notifications.NotificationRequest) => void,
): () => void {
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    if (!response || !predicate(response.notification.request)) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request);
  };
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

async function writeSchedule(
  channel: Channel,
  notifications: ScheduledNotification[],
): Promise<void> {
  const prefix = `${channel.id}:`;
  const identifiers = new Set(notifications.map(({ id }) => prefix + id));
  // Scheduling replaces a notification with the same identifier, so only the others are cancelled.
  // If the app is killed midway, the alerts that are still valid remain scheduled.
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(prefix) && !identifiers.has(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  if (notifications.length > 0) await createChannel(channel);
  for (const { id, title, body, firesAt } of notifications) {
    // iOS rejects a trigger date in the past, which would abort the remaining notifications.
    if (firesAt <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: prefix + id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: firesAt,
        channelId: channel.id,
      },
    });
  }
}

let lastWrite: Promise<void> = Promise.resolve();

/** Null in index.web.ts. */
export const localNotifications: LocalNotifications | null = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: requestNotificationPermission,
  replaceScheduled(channel, notifications) {
    // Writes are serialised, so that an older schedule cannot overwrite a newer one.
    const startWrite = (): Promise<void> => writeSchedule(channel, notifications);
    lastWrite = lastWrite.then(startWrite, startWrite);
    return lastWrite;
  },
  addTapListener: (channelId, listener) =>
    addResponseListener(({ identifier }) => identifier.startsWith(`${channelId}:`), listener),
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_MIN_API_LEVEL
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
};
