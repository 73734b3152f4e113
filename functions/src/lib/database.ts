import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type DocumentSnapshot } from 'firebase-admin/firestore';

const app = initializeApp();

export const db = getFirestore(app);
export const auth = getAuth(app);

/** A document with its id, or null if it does not exist. */
export function rowOf<Row extends { id: string }>(snapshot: DocumentSnapshot): Row | null {
  return snapshot.exists ? ({ ...snapshot.data(), id: snapshot.id } as Row) : null;
}
