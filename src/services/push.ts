import type { PushToken } from '@marhala/core/push';

export type PushPermission = 'granted' | 'denied' | 'unsupported';

/** An implementation displays incoming messages itself, including in the foreground. */
export interface Push {
  requestPermission(): Promise<PushPermission>;
  /** Resolves to null without permission. Never prompts. */
  getToken(): Promise<PushToken | null>;
  /**
   * Emits the `link` of each message that the user opens, including the one that launched the app.
   * Returns the unsubscribe function.
   */
  onMessage(listener: (link: string) => void): () => void;
}
