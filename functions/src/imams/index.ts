import type { Subject } from '../lib/subject';

export function imamsSubject(): Subject {
  return { handlers: [] };
}
