import type { Push } from '@/services/push';

/** Web push requires a service worker and VAPID keys, which the web build does not have. */
export const devicePush: Push = {
  requestPermission: () => Promise.resolve('unsupported'),
  getToken: () => Promise.resolve(null),
  onMessage: () => () => {},
};
