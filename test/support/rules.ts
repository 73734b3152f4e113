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

/** Firestore as a user's app sees it, behind the rules. Null is a guest. */
export function getClientFirestore(user) {
  if (!clients.has(user)) {
    const context = user
      ? environment.authenticatedContext(user.uid)
      : environment.unauthenticatedContext();
    clients.set(user, context.firestore());
  }
  return clients.get(user);
}

const DENIAL_CODES = ['permission-denied', 'PERMISSION_DENIED', 'UNAUTHENTICATED'];

/** Tries something as each of `users`, in order, and returns the names of those not denied. */
export async function listAllowedUsers(users, attempt) {
  const allowed = [];
  for (const [name, user] of Object.entries(users)) {
    try {
      await attempt(getClientFirestore(user), user);
      allowed.push(name);
    } catch (error) {
      if (!DENIAL_CODES.includes(error.code ?? error.status)) throw error;
    }
  }
  return allowed;
}
