import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Push, PushEvent } from '@/services/push';
import { currentLanguage } from '../i18n';

/** A push sender must set this as the FCM channel id. */
const ANDROID_CHANNEL_ID = 'push';
const ANDROID_CHANNEL_NAMES = {
  en: 'Alerts and order news',
  ms: 'Amaran dan berita pesanan',
  id: 'Peringatan dan kabar pesanan',
};

/** Returns undefined for a notification without a `link`, such as a local prayer alert. */
function toPushEvent(
  { request }: Notifications.Notification,
  type: PushEvent['type'],
): PushEvent | undefined {
  const { title, body, data } = request.content;
  const link = data?.link;
  return typeof link === 'string'
    ? { type, title: title ?? '', body: body ?? '', link }
    : undefined;
}

export const devicePush: Push = {
  async requestPermission() {
    // Android 13 and later show the permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: ANDROID_CHANNEL_NAMES[currentLanguage()],
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async getToken() {
    if (!(await Notifications.getPermissionsAsync()).granted) return null;
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  onMessage(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const event = response && toPushEvent(response.notification, 'opened');
      if (!event) return;
      // Otherwise the next subscription would handle the same tap again.
      Notifications.clearLastNotificationResponse();
      listener(event);
    }

    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleResponse),
      Notifications.addNotificationReceivedListener((notification) => {
        const event = toPushEvent(notification, 'received');
        if (event) listener(event);
      }),
    ];
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
