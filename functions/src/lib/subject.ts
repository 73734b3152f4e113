import type { Handler } from './handler';

/** One area of the server. */
export interface Subject {
  handlers: Handler[];
  /** Triggers, schedules and webhooks, by the name that they are deployed under. */
  functions?: Record<string, unknown>;
  /** Removes or anonymises what this area holds of a user. Safe to run twice. */
  forget?(profileId: string, now: number): Promise<void>;
}
