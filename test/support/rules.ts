import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { LOOPBACK, PROJECT_ID } from '../../dev/addresses';
import { ports } from './ports';

let environment;
const clients = new Map();

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: LOOPBACK, port: ports.firestore },
  });
});
afterAll(() => environment.cleanup());

/** Firestore as a person's app sees it, behind the rules. Null is a guest. */
export function clientOf(person) {
  if (!clients.has(person)) {
    const context = person
      ? environment.authenticatedContext(person.uid)
      : environment.unauthenticatedContext();
    clients.set(person, context.firestore());
  }
  return clients.get(person);
}

const DENIALS = ['permission-denied', 'PERMISSION_DENIED', 'UNAUTHENTICATED'];

/** Tries something as each of `people`, in order, and returns the names of those not denied. */
export async function whoMay(people, attempt) {
  const allowed = [];
  for (const [name, person] of Object.entries(people)) {
    try {
      await attempt(clientOf(person), person);
      allowed.push(name);
    } catch (error) {
      if (!DENIALS.includes(error.code ?? error.status)) throw error;
    }
  }
  return allowed;
}
