import { UNCHOSEN_SETTINGS, type Profile, type Role } from '@marhala/core/account';
import { auth, db } from '@marhala/functions/lib/database';
import type { TestAccount } from '../accounts';

/** A Google sign-in on the Auth emulator, with its Profile. */
export async function createAccount(
  { uid, email, name, role }: TestAccount & { uid: string; role: Role },
  now: number,
): Promise<void> {
  const person = { email, displayName: name };
  await auth.importUsers([
    {
      uid,
      ...person,
      emailVerified: true,
      providerData: [{ providerId: 'google.com', uid: email, ...person }],
    },
  ]);
  const profile: Omit<Profile, 'id'> = {
    authId: uid,
    displayName: name,
    role,
    ...UNCHOSEN_SETTINGS,
    createdAt: now,
  };
  await db.doc(`profiles/${uid}`).set(profile);
}
