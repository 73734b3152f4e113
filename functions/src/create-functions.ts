import { accountSubject } from './account';
import { bookingsSubject } from './bookings';
import { checkoutSubject } from './checkout';
import { givingSubject } from './giving';
import { imamsSubject } from './imams';
import { insuranceSubject } from './insurance';
import { createApi } from './lib/api';
import type { Subject } from './lib/subject';
import { pushSubject } from './push';
import { sacrificesSubject } from './sacrifices';
import type { Services } from './services';
import { staffSubject } from './staff';
import { tripsSubject } from './trips';
import { updatesSubject } from './updates';
import { visasSubject } from './visas';

/** Every Cloud Function, by name. */
export function createFunctions(services: Services): Record<string, unknown> {
  const sellers = [
    givingSubject(services),
    sacrificesSubject(services),
    visasSubject(services),
    insuranceSubject(services),
    bookingsSubject(services),
  ];
  const areas: Subject[] = [
    ...sellers,
    checkoutSubject(services, sellers),
    tripsSubject(),
    imamsSubject(),
    updatesSubject(services),
    pushSubject(services),
    staffSubject(),
  ];
  const subjects = [...areas, accountSubject(areas)];
  return Object.assign(
    { api: createApi(subjects.flatMap((subject) => subject.handlers)) },
    ...subjects.map((subject) => subject.functions),
  );
}
