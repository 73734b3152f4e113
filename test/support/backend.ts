// First, so that the Admin SDK is pointed at the emulators before it loads.
import { ports } from './ports';
import { randomUUID } from 'node:crypto';
import { unsignedGoogleToken } from '../../dev/accounts';
import { functionUrl, LOOPBACK } from '../../dev/addresses';
import { createAccount } from '../../dev/seed/accounts';

export { auth, db } from '@marhala/functions/lib/database';

export const getFunctionUrl = (name) => functionUrl(LOOPBACK, ports, name);
export const createUniqueId = (prefix = 'id') => `${prefix}-${randomUUID().slice(0, 13)}`;

/** Signs in with Google on the Auth emulator. It makes no Profile. */
export async function signInToAuth(account) {
  const postBody = new URLSearchParams({
    providerId: 'google.com',
    id_token: unsignedGoogleToken(account),
  }).toString();
  const response = await fetch(
    `http://${LOOPBACK}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=emulator`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ postBody, requestUri: 'http://localhost', returnSecureToken: true }),
    },
  );
  const { localId, idToken } = await response.json();
  return { ...account, uid: localId, token: idToken };
}

/** A new signed-in user with a Profile. Tests share the emulators, so each makes its own. */
export async function createUser(role = 'user', name = 'Siti Hajar') {
  const uid = createUniqueId(role);
  const account = { uid, email: `${uid}@marhala.test`, name, role };
  await createAccount(account, Date.now());
  return signInToAuth(account);
}

/** Makes a call as a user, or as a guest. A refusal rejects with its `status` and `reason`. */
export async function callAs(user, call, input = {}) {
  const response = await fetch(getFunctionUrl('api'), {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(user && { authorization: `Bearer ${user.token}` }),
    },
    body: JSON.stringify({ data: { name: call.name, input } }),
  });
  const { result, error } = await response.json();
  if (error) throw Object.assign(new Error(error.message), { status: error.status }, error.details);
  return result;
}

/** One user for each access level that a rule or callable distinguishes. `guest` is null. */
export async function createUsersByRole() {
  const [owner, otherUser, guide, staff] = await Promise.all(
    ['user', 'user', 'mutawwif', 'staff'].map((role) => createUser(role)),
  );
  return { guest: null, owner, otherUser, guide, staff };
}
