import { z } from 'zod';
import { LANGUAGES } from '../account';
import { defineCall, requiredText } from '../calls';

const PUSH_PLATFORMS = ['ios', 'android', 'web'] as const;
const MAX_TOKEN_LENGTH = 1024;

/** `token` is an APNs device token on iOS and an FCM registration token on Android. */
export interface PushToken {
  token: string;
  platform: (typeof PUSH_PLATFORMS)[number];
}

export interface PushContent {
  title: string;
  body: string;
  /** The in-app route that a tap opens. */
  link: string;
}

/** Whether `value` is one of the routes that a push may open. */
export function isPushLink(value: unknown): value is string {
  return typeof value === 'string' && /^\/(updates|bookings|visa)\/[\w-]{1,128}$/.test(value);
}

const token = requiredText(MAX_TOKEN_LENGTH);

/**
 * Creates or replaces a device's registration. With `linkToAccount` false the token is detached
 * from any account, even if the request still carries credentials, as it can during sign-out.
 */
export const registerPushToken = defineCall()(
  'registerPushToken',
  'guest',
  z.object({
    token,
    platform: z.enum(PUSH_PLATFORMS),
    language: z.enum(LANGUAGES),
    linkToAccount: z.boolean(),
  }),
);

export const unregisterPushToken = defineCall()(
  'unregisterPushToken',
  'guest',
  z.object({ token }),
);
