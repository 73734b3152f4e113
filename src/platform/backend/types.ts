import type { WhereFilterOp } from 'firebase/firestore';
import type { CallRequest } from '@marhala/core/calls';
import type { GoogleSignIn } from '@/services/identity';
import type { BackendError } from './backend-error';

/** A Firestore query as plain data, so that features need not load the SDK to describe one. */
export interface QuerySpec {
  path: string;
  where?: [field: string, operator: WhereFilterOp, value: unknown][];
  orderBy?: [field: string, direction: 'asc' | 'desc'][];
  limit?: number;
}

/** As a top-level field's value, stores the server's time. It reads back as milliseconds. */
export const SERVER_TIME = Symbol('server time');

export type Write =
  { path: string; set: object } | { path: string; update: object } | { path: string; remove: true };

export interface Watcher<Data> {
  /** Only ever given what the server has confirmed. */
  onData(data: Data): void;
  /** The connection dropped. The listener carries on by itself when it returns. */
  onStale?(): void;
  /** The listener has ended. */
  onError(error: BackendError): void;
}

export interface Backend {
  google: GoogleSignIn;
  signOut(): Promise<void>;
  call(request: CallRequest, timeoutMs: number): Promise<unknown>;
  watchDoc(path: string, watcher: Watcher<unknown>): () => void;
  watchQuery(spec: QuerySpec, watcher: Watcher<unknown[]>): () => void;
  readRows(spec: QuerySpec): Promise<unknown[]>;
  countRows(spec: QuerySpec): Promise<number>;
  write(writes: Write[]): Promise<void>;
}
