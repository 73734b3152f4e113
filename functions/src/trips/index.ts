import type { Subject } from '../lib/subject';

export function tripsSubject(): Subject {
  return { handlers: [] };
}
