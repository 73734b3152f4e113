import { randomInt } from 'node:crypto';
import type { Insurer } from '@marhala/functions/insurance/insurer';

export const localInsurer: Insurer = {
  issuePolicy: async () => `TEST-${randomInt(10_000_000, 100_000_000)}`,
};
