import {
  createProfile,
  deleteAccount,
  displayName,
  UNCHOSEN_SETTINGS,
  type Profile,
} from '@marhala/core/account';
import { auth, db, rowOf } from '../lib/database';
import { denial, handle } from '../lib/handler';
import type { ServerModule } from '../lib/server-module';
import { assertNotLastStaff } from '../staff';

async function ensureProfile(uid: string, now: number): Promise<Profile> {
  // A deleted user's token stays valid for up to an hour, and must not bring the Profile back.
  const [user] = (await auth.getUsers([{ uid }])).users;
  if (!user || user.disabled) throw denial();
  const reference = db.doc(`profiles/${uid}`);
  return db.runTransaction(async (transaction) => {
    const existing = rowOf<Profile>(await transaction.get(reference));
    if (existing) return existing;
    const fields: Omit<Profile, 'id'> = {
      authId: uid,
      displayName: (user.displayName || user.email || uid).slice(0, displayName.maxLength!),
      role: 'user',
      ...UNCHOSEN_SETTINGS,
      createdAt: now,
    };
    transaction.create(reference, fields);
    return { ...fields, id: uid };
  });
}

/** Refuses with `lastStaff`, before anything is deleted, if `uid` is the only staff member. */
async function deleteProfile(uid: string): Promise<void> {
  const reference = db.doc(`profiles/${uid}`);
  await db.runTransaction(async (transaction) => {
    const profile = rowOf<Profile>(await transaction.get(reference));
    if (profile) await assertNotLastStaff(transaction, profile);
    transaction.delete(reference);
  });
  await db.recursiveDelete(reference);
}

async function deleteUser(uid: string, serverModules: ServerModule[], now: number): Promise<void> {
  // The Profile goes first, which stops all new writes. The sign-in goes last, so that the
  // user can ask again if this is cut off.
  await deleteProfile(uid);
  for (const serverModule of serverModules) await serverModule.deleteUserData?.(uid, now);
  await auth.deleteUsers([uid]);
}

export function createAccountModule(featureModules: ServerModule[]): ServerModule {
  return {
    handlers: [
      handle(createProfile, ({ caller, now }) => ensureProfile(caller.id, now)),
      handle(deleteAccount, ({ caller, now }) => deleteUser(caller.id, featureModules, now)),
    ],
  };
}
