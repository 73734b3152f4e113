import { randomBytes } from 'node:crypto';

/** A random id such as `7F3A-91C2-0B44`, short enough to read out as a receipt number. */
export function generatePaymentId(): string {
  const groups = Array.from({ length: 3 }, () => randomBytes(2).toString('hex'));
  return groups.join('-').toUpperCase();
}
