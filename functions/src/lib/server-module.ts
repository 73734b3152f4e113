import type { Handler } from './handler';

/** One feature's server code. */
export interface ServerModule {
  handlers: Handler[];
  /** Triggers, schedules and webhooks, keyed by deployed function name. */
  functions?: Record<string, unknown>;
  /** Deletes or anonymises this module's documents for `profileId`. Must be idempotent. */
  deleteUserData?(profileId: string, now: number): Promise<void>;
}
