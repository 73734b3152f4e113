import type { Profile, Role } from '@marhala/core/account';
import type { Transaction } from 'firebase-admin/firestore';
import { cancelGuideBookings, unlistGuide } from '../bookings';
import { audit, type Actor } from '../lib/audit';
import { auth, db, rowOf } from '../lib/database';
import { refusal } from '../lib/handler';

export async function getProfileByEmail(email: string): Promise<Profile | null> {
  const [user] = (await auth.getUsers([{ email }])).users;
  return user ? rowOf<Profile>(await db.doc(`profiles/${user.uid}`).get()) : null;
}

/**
 * Refuses with `lastStaff` if `profile` is the only staff member. The query runs in `transaction`,
 * so two concurrent removals cannot both pass.
 */
export async function assertNotLastStaff(
  transaction: Transaction,
  profile: Profile,
): Promise<void> {
  if (profile.role !== 'staff') return;
  const staff = await transaction.get(
    db.collection('profiles').where('role', '==', 'staff').limit(2),
  );
  if (staff.docs.every(({ id }) => id === profile.id)) throw refusal('lastStaff');
}

/** Sets a Profile's role and writes an audit entry. Idempotent. */
export async function changeRole(
  actor: Actor,
  profileId: string,
  role: Role,
  now: number,
): Promise<void> {
  const reference = db.doc(`profiles/${profileId}`);
  await db.runTransaction(async (transaction) => {
    const profile = rowOf<Profile>(await transaction.get(reference));
    if (!profile) throw refusal('profileNotFound');
    if (profile.role === role) return;
    await assertNotLastStaff(transaction, profile);
    if (profile.role === 'mutawwif') await unlistGuide(transaction, profileId);
    transaction.update(reference, { role });
    audit(transaction, actor, {
      collection: 'profiles',
      targetId: profileId,
      action: 'status',
      from: profile.role,
      to: role,
      at: now,
    });
  });
  // Independent of the previous role, so that a retry completes an interrupted revocation.
  if (role !== 'mutawwif') await cancelGuideBookings(profileId, now);
}
