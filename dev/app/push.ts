import type { PushContent } from '@marhala/core/push';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { isOnline } from '@/platform/network';
import { createSavedStore } from '@/platform/storage';
import type { Push } from '@/services/push';
import { confirm, toast } from '@/ui';
import { LOCAL_TOKEN_PREFIX } from '../push-token';
import { devFunctionUrl } from './connection';

const POLL_INTERVAL_MS = 2_000;

/** The token exists once the simulated permission has been granted. */
const useLocalToken = createSavedStore<{ token: string | null }>({
  name: 'localPush',
  owner: 'device',
  initial: { token: null },
});

async function drainInbox(): Promise<PushContent[]> {
  const { token } = useLocalToken.getState();
  if (!token || !isOnline()) return [];
  const response = await fetch(`${devFunctionUrl('drainPushInbox')}?token=${token}`, {
    method: 'POST',
  });
  return response.json();
}

/** Polls `localPushSender` while the app is open, and displays each message as a toast. */
export const localPush: Push = {
  async requestPermission() {
    if (useLocalToken.getState().token) return 'granted';
    const isGranted = await confirm({
      title: 'Allow test notifications?',
      message: "This stands in for the phone's own permission prompt.",
      confirmLabel: 'Allow',
      cancelLabel: "Don't allow",
    });
    if (!isGranted) return 'denied';
    useLocalToken.setState({ token: `${LOCAL_TOKEN_PREFIX}${randomUUID()}` });
    return 'granted';
  },
  async getToken() {
    const { token } = useLocalToken.getState();
    const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
    return token ? { token, platform } : null;
  },
  onMessage(listener) {
    const timer = setInterval(async () => {
      // The emulator is unreachable while it reloads. The next poll retries.
      const messages = await drainInbox().catch(() => []);
      for (const { title, body, link } of messages) {
        toast(`${title}\n${body}`.trim(), {
          icon: 'bell-ring',
          action: { label: 'Open', onPress: () => listener(link) },
        });
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
