import type { Subject } from '../lib/subject';

export function staffSubject(): Subject {
  return { handlers: [] };
}
