import type { Language } from '@marhala/core/account';
import type { PushToken } from '@marhala/core/push';
import { FieldPath, type DocumentReference } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { db, rowOf } from '../lib/database';
import { MAX_BATCH_SIZE } from './sender';

/** `pushTokens/{id}`. A device has one only while its notifications are on. */
interface PushRegistration extends PushToken {
  /** SHA-256 of `token`, which may contain characters that a document id cannot. */
  id: string;
  language: Language;
  profileId: string | null;
  updatedAt: number;
}

const registrations = db.collection('pushTokens');

function getRegistrationReference(token: string): DocumentReference {
  return registrations.doc(createHash('sha256').update(token).digest('hex'));
}

export async function saveRegistration(fields: Omit<PushRegistration, 'id'>): Promise<void> {
  await getRegistrationReference(fields.token).set(fields);
}

export async function deleteRegistrations(tokens: string[]): Promise<void> {
  await Promise.all(tokens.map((token) => getRegistrationReference(token).delete()));
}

export async function deleteProfileRegistrations(profileId: string): Promise<void> {
  const snapshot = await registrations.where('profileId', '==', profileId).get();
  await Promise.all(snapshot.docs.map(({ ref }) => ref.delete()));
}

/** The page of registrations after the id `cursor`. A null `profileId` selects every device. */
export async function listRegistrations(
  profileId: string | null,
  cursor: string | null,
): Promise<PushRegistration[]> {
  let query = registrations.orderBy(FieldPath.documentId()).limit(MAX_BATCH_SIZE);
  if (profileId !== null) query = query.where('profileId', '==', profileId);
  if (cursor !== null) query = query.startAfter(cursor);
  return (await query.get()).docs.map((snapshot) => rowOf<PushRegistration>(snapshot)!);
}
