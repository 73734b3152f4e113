import type { Subject } from '../lib/subject';
import type { Services } from '../services';

export function pushSubject(_services: Services): Subject {
  return { handlers: [] };
}
