import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  GoogleAuthProvider,
  signInWithCredential,
  signOut,
} from 'firebase/auth';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getCountFromServer,
  getDocsFromServer,
  initializeFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setLogLevel,
  Timestamp,
  where,
  writeBatch,
  type DocumentData,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import type { Connection } from '@/services/connection';
import { BackendError } from '../backend-error';
import { SERVER_TIME, type Backend, type QuerySpec, type Watcher } from '../types';
import { createAuth, openGooglePopup } from './auth';

function mapValues(fields: object, change: (value: unknown) => unknown): DocumentData {
  return Object.fromEntries(Object.entries(fields).map(([key, value]) => [key, change(value)]));
}

function toStored(fields: object): DocumentData {
  return mapValues(fields, (value) => (value === SERVER_TIME ? serverTimestamp() : value));
}

function toRow(snapshot: DocumentSnapshot): object | null {
  const fields = snapshot.data({ serverTimestamps: 'estimate' });
  if (!fields) return null;
  const plain = (value: unknown): unknown =>
    value instanceof Timestamp ? value.toMillis() : value;
  return { ...mapValues(fields, plain), id: snapshot.id };
}

function toRows(snapshot: QuerySnapshot): unknown[] {
  return snapshot.docs.map(toRow);
}

function observe<Snapshot extends DocumentSnapshot | QuerySnapshot, Data>(
  watcher: Watcher<Data>,
  read: (snapshot: Snapshot) => Data,
): { next(snapshot: Snapshot): void; error(error: Error): void } {
  return {
    next(snapshot) {
      // After a cold start offline the cache is empty, and would pass for "there is nothing".
      if (snapshot.metadata.fromCache) watcher.onStale?.();
      else if (!snapshot.metadata.hasPendingWrites) watcher.onData(read(snapshot));
    },
    error: (error) => watcher.onError(BackendError.from(error)),
  };
}

/** The only module that touches the Firebase SDK. It is large, so it is loaded on first use. */
export function openFirebase({ options, address }: Connection): Backend {
  const app = initializeApp(options);
  const auth = createAuth(app);
  const db = initializeFirestore(app, { ignoreUndefinedProperties: true });
  const functions = getFunctions(app);
  // Having no signal is normal for our users, and the SDK would log it as an error.
  setLogLevel('silent');

  if (address) {
    connectAuthEmulator(auth, `http://${address.host}:${address.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(db, address.host, address.firestore);
    connectFunctionsEmulator(functions, address.host, address.functions);
  }

  const withMetadata = { includeMetadataChanges: true };
  const toQuery = (spec: QuerySpec): Query =>
    query(
      collection(db, spec.path),
      ...(spec.where ?? []).map((filter) => where(...filter)),
      ...(spec.orderBy ?? []).map((order) => orderBy(...order)),
      ...(spec.limit ? [limit(spec.limit)] : []),
    );

  return {
    google: {
      withPopup: () => openGooglePopup(auth),
      async withIdToken(idToken) {
        await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
      },
    },
    signOut: () => signOut(auth),
    async call(request, timeout) {
      // The SDK would send an undefined field as null, which an optional field refuses.
      const payload: unknown = JSON.parse(JSON.stringify(request));
      return (await httpsCallable(functions, 'api', { timeout })(payload)).data;
    },
    watchDoc: (path, watcher) => onSnapshot(doc(db, path), withMetadata, observe(watcher, toRow)),
    watchQuery: (spec, watcher) =>
      onSnapshot(toQuery(spec), withMetadata, observe(watcher, toRows)),
    readRows: async (spec) => toRows(await getDocsFromServer(toQuery(spec))),
    countRows: async (spec) => (await getCountFromServer(toQuery(spec))).data().count,
    write(writes) {
      const batch = writeBatch(db);
      for (const write of writes) {
        const reference = doc(db, write.path);
        if ('set' in write) batch.set(reference, toStored(write.set));
        else if ('update' in write) batch.update(reference, toStored(write.update));
        else batch.delete(reference);
      }
      return batch.commit();
    },
  };
}
