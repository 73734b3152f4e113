import { getScheduleId, SCHEDULES_COLLECTION, type ImamSchedule } from '@marhala/core/imams';
import { publishImamWeek } from '@marhala/core/imams/editor';
import { audit } from '../lib/audit';
import { db } from '../lib/database';
import { handle } from '../lib/handler';
import type { ServerModule } from '../lib/server-module';

export function createImamsModule(): ServerModule {
  return {
    handlers: [
      handle(publishImamWeek, ({ input: { mosque, weekStart, changes }, caller, now }) =>
        db.runTransaction(async (transaction) => {
          for (const change of changes) {
            const reference = db
              .collection(SCHEDULES_COLLECTION)
              .doc(getScheduleId(mosque, change));
            const fields: Omit<ImamSchedule, 'id'> = { ...change, mosque };
            if (change.imamName) transaction.set(reference, fields);
            else transaction.delete(reference);
          }
          audit(transaction, caller, {
            collection: SCHEDULES_COLLECTION,
            targetId: `${mosque}_${weekStart}`,
            action: 'published',
            at: now,
          });
        }),
      ),
    ],
  };
}
