import type { PushContent, PushToken } from '@marhala/core/push';

export const MAX_BATCH_SIZE = 500;

type PushMessage = PushToken & PushContent;

export interface PushSender {
  /**
   * Sends up to `MAX_BATCH_SIZE` messages and returns the tokens that the service no longer
   * accepts. Must reject only if no message was sent, because a rejected batch is retried whole.
   */
  send(messages: PushMessage[]): Promise<{ invalidTokens: string[] }>;
}
