import type { Subject } from '../lib/subject';
import type { Services } from '../services';

export function insuranceSubject(_services: Services): Subject {
  return { handlers: [] };
}
