import { db } from '@marhala/functions/lib/database';
import { TEST_ACCOUNTS } from '../accounts';
import { createAccount } from './accounts';
import { seedGiving } from './giving';
import { seedGuides } from './guides';
import { seedImams } from './imams';
import { seedServices } from './services';
import { seedUpdates } from './updates';

/** Fills empty emulators with sample data. Data from an earlier run is left alone. */
export async function seedOnce(now: number): Promise<void> {
  const marker = db.doc('devState/seeded');
  if ((await marker.get()).exists) return;
  await Promise.all(Object.values(TEST_ACCOUNTS).map((account) => createAccount(account, now)));
  await Promise.all(
    [seedImams, seedUpdates, seedGiving, seedServices, seedGuides].map((seed) => seed(now)),
  );
  await marker.set({ at: now });
}
