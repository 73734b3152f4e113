import { start } from '@/start';
import Constants from 'expo-constants';
import { googleIdentity } from '@/platform/identity/google-identity';
import { devicePush } from '@/platform/push/device-push';

const options = Constants.expoConfig?.extra?.firebase;

start({
  connection: options?.projectId ? { options } : null,
  identity: googleIdentity,
  // A publisher hands in its gateway's payment sheet here: see docs/deploying.md.
  payments: null,
  push: devicePush,
});
