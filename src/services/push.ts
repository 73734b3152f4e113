import type { PushContent, PushToken } from '@marhala/core/push';

export type PushPermission = 'granted' | 'denied' | 'unsupported';

export interface PushEvent extends PushContent {
  /** `received`: it arrived while the app was in the foreground. `opened`: the user tapped it. */
  type: 'received' | 'opened';
}

export interface Push {
  requestPermission(): Promise<PushPermission>;
  /** Resolves to null without permission. Never prompts. */
  getToken(): Promise<PushToken | null>;
  /** Also emits the tap that launched the app. Returns the unsubscribe function. */
  onMessage(listener: (event: PushEvent) => void): () => void;
}
