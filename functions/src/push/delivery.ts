import type { Language } from '@marhala/core/account';
import type { Notice } from '@marhala/core/notices';
import type { PushContent } from '@marhala/core/push';
import { HOUR_MS } from '@marhala/core/time';
import { UPDATES_COLLECTION, type HaramainUpdate } from '@marhala/core/updates';
import type { DocumentReference } from 'firebase-admin/firestore';
import { db, rowOf } from '../lib/database';
import { formatAlertContent, formatPersonalContent } from './content';
import { MAX_BATCH_SIZE, type PushSender } from './sender';
import { deleteRegistrations, listRegistrations } from './tokens';

/** Also the lease duration, so a lease cannot expire while its invocation is running. */
export const DELIVERY_TIMEOUT_SECONDS = 540;

// Retries continue for up to a day, by when a crowd or door alert would be misleading.
const MAX_ALERT_AGE_MS = 2 * HOUR_MS;

/** `notices/{id}`, with the state of its delivery. */
type QueuedNotice = Notice & {
  /** Id of the last registration that was passed to the sender. */
  cursor?: string | null;
  leaseExpiresAt?: number | null;
};

type ContentFormatter = (language: Language) => PushContent;

/** Returns null if the notice was already delivered. Throws while another invocation holds it. */
function acquireLease(reference: DocumentReference, now: number): Promise<QueuedNotice | null> {
  return db.runTransaction(async (transaction) => {
    const notice = (await transaction.get(reference)).data() as QueuedNotice | undefined;
    if (!notice) return null;
    if (notice.leaseExpiresAt && notice.leaseExpiresAt > now) {
      throw new Error(`${reference.path} is leased until ${notice.leaseExpiresAt}.`);
    }
    transaction.update(reference, { leaseExpiresAt: now + DELIVERY_TIMEOUT_SECONDS * 1000 });
    return notice;
  });
}

/** Returns null for an alert that has been withdrawn, downgraded or has exceeded its maximum age. */
async function loadContentFormatter(notice: Notice, now: number): Promise<ContentFormatter | null> {
  if (notice.kind !== 'alert') return (language) => formatPersonalContent(notice, language);
  const snapshot = await db.collection(UPDATES_COLLECTION).doc(notice.updateId).get();
  const update = rowOf<HaramainUpdate>(snapshot);
  if (update?.severity !== 'alert' || now - (update.alertedAt ?? 0) > MAX_ALERT_AGE_MS) return null;
  return (language) => formatAlertContent(update, language);
}

async function sendBatches(
  reference: DocumentReference,
  notice: QueuedNotice,
  sender: PushSender,
  now: number,
): Promise<void> {
  const profileId = notice.kind === 'alert' ? null : notice.profileId;
  let cursor = notice.cursor ?? null;
  let hasMore = true;
  while (hasMore) {
    const formatContent = await loadContentFormatter(notice, now);
    const registrations = await listRegistrations(profileId, cursor);
    const nextCursor = registrations.at(-1)?.id;
    if (!formatContent || !nextCursor) return;
    const messages = registrations.map(({ token, platform, language }) => ({
      token,
      platform,
      ...formatContent(language),
    }));

    // The cursor advances before the send, so a crash can skip one batch but never repeat it.
    await reference.update({ cursor: nextCursor });
    const { invalidTokens } = await sender.send(messages).catch(async (error: unknown) => {
      await reference.update({ cursor });
      throw error;
    });
    await deleteRegistrations(invalidTokens);

    cursor = nextCursor;
    hasMore = registrations.length === MAX_BATCH_SIZE;
  }
}

/**
 * Sends the notice at `reference` at most once to each device, then deletes it. Safe to invoke
 * repeatedly or concurrently. After a rejection, the next invocation resumes at the failed batch.
 */
export async function deliverNotice(
  reference: DocumentReference,
  sender: PushSender | null,
  now: number,
): Promise<void> {
  const notice = await acquireLease(reference, now);
  if (!notice) return;
  try {
    if (sender) await sendBatches(reference, notice, sender, now);
  } catch (error) {
    await reference.update({ leaseExpiresAt: null });
    throw error;
  }
  await reference.delete();
}
