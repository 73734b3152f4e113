import type { AuditEntry } from '@marhala/core/audit';
import { findProfileByEmail, setRole } from '@marhala/core/staff';
import { db } from '../lib/database';
import { handle } from '../lib/handler';
import type { ServerModule } from '../lib/server-module';
import { changeRole, getProfileByEmail } from './roles';

export { assertNotLastStaff } from './roles';

const PAGE_SIZE = 500;

/** Applies `patch` to every entry whose `field` equals `profileId`. `patch` must clear `field`. */
async function anonymiseAuditEntries(
  field: 'actorId' | 'targetId',
  profileId: string,
  patch: Partial<AuditEntry>,
): Promise<void> {
  const query = db.collection('auditLog').where(field, '==', profileId).limit(PAGE_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = db.batch();
    for (const { ref } of page.docs) batch.update(ref, patch);
    await batch.commit();
  }
}

export function createStaffModule(): ServerModule {
  return {
    handlers: [
      handle(findProfileByEmail, ({ input }) => getProfileByEmail(input.email)),
      handle(setRole, ({ input, caller, now }) =>
        changeRole(caller, input.profileId, input.role, now),
      ),
    ],
    async deleteUserData(profileId) {
      await anonymiseAuditEntries('actorId', profileId, { actorId: null, actorName: null });
      await anonymiseAuditEntries('targetId', profileId, { targetId: null });
    },
  };
}
