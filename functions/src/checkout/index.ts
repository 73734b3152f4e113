import type { Subject } from '../lib/subject';
import type { Services } from '../services';

export function checkoutSubject(_services: Services, _sellers: Subject[]): Subject {
  return { handlers: [] };
}
