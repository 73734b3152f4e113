import { isPushLink } from '@marhala/core/push';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Push } from '@/services/push';
import { currentLanguage } from '../i18n';
import {
  addResponseListener,
  configureNotifications,
  requestNotificationPermission,
} from '../notifications';

/** A push sender must set this as the FCM channel id. */
const CHANNEL_ID = 'push';
const CHANNEL_NAMES = {
  en: 'Alerts and order news',
  ms: 'Amaran dan berita pesanan',
  id: 'Peringatan dan kabar pesanan',
};

export const devicePush: Push = {
  async requestPermission() {
    const channel = { id: CHANNEL_ID, name: CHANNEL_NAMES[currentLanguage()] };
    return (await requestNotificationPermission(channel)) === 'granted' ? 'granted' : 'denied';
  },

  async getToken() {
    if (!(await Notifications.getPermissionsAsync()).granted) return null;
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  onMessage(listener) {
    configureNotifications();
    return addResponseListener(
      ({ content }) => isPushLink(content.data?.link),
      ({ content }) => listener(String(content.data?.link)),
    );
  },
};
