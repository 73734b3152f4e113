import type { Profile } from '@marhala/core/account';
import type { Access, CallRequest } from '@marhala/core/calls';
import { HttpsError, onCall, type CallableFunction } from 'firebase-functions/https';
import { db, rowOf } from './database';
import { denial, type Handler } from './handler';

async function admit(access: Access, uid?: string): Promise<Profile | { id: string } | null> {
  if (!uid) {
    if (access === 'guest') return null;
    throw new HttpsError('unauthenticated', 'Sign in first.');
  }
  if (access === 'token') return { id: uid };
  // A token outlives a revoked role or a deleted account, so the Profile decides.
  const profile = rowOf<Profile>(await db.doc(`profiles/${uid}`).get());
  if (access === 'guest') return profile;
  if (!profile || (access !== 'user' && profile.role !== access)) throw denial();
  return profile;
}

/** All calls share one function, so a rare one never waits for a cold start of its own. */
export function createApi(handlers: Handler[]): CallableFunction<CallRequest | null, unknown> {
  const byName = new Map(handlers.map((handler) => [handler.call.name, handler]));
  return onCall<CallRequest | null>({ memory: '512MiB', timeoutSeconds: 300 }, async (request) => {
    const handler = request.data && byName.get(request.data.name);
    if (!handler) throw new HttpsError('not-found', 'There is no such call.');
    const caller = await admit(handler.call.access, request.auth?.uid);
    const parsed = handler.call.input.safeParse(request.data?.input);
    if (!parsed.success) {
      const { path, message } = parsed.error.issues[0]!;
      const field = path.join('.');
      throw new HttpsError('invalid-argument', `${field}: ${message}`, { field, reason: message });
    }
    return handler.run({ input: parsed.data, caller, now: Date.now() });
  });
}
