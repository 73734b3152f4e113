import type { Call, CallInput, CallOutput } from '@marhala/core/calls';
import type { Connection } from '@/services/connection';
import type { GoogleSignIn } from '@/services/identity';
import { isOnline } from '../network';
import { BackendError } from './backend-error';
import type { Backend, QuerySpec, Watcher, Write } from './types';

const DEADLINE_MS = 20_000;

let connection: Connection | null = null;
let backend: Backend | undefined;

export function connectBackend(given: Connection | null): void {
  connection = given;
}

async function openBackend(): Promise<Backend> {
  if (!connection) throw new BackendError('unreachable');
  const { openFirebase } = await import('./firebase');
  return (backend ??= openFirebase(connection));
}

/** On a stalled network the SDK waits far longer than a person will, so we set our own limit. */
function request<Result>(
  send: (backend: Backend) => Promise<unknown>,
  deadlineMs = DEADLINE_MS,
): Promise<Result> {
  if (!isOnline()) return Promise.reject(new BackendError('offline'));
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BackendError('unreachable')), deadlineMs);
    openBackend()
      .then(send)
      .then((result) => resolve(result as Result))
      .catch((error: unknown) => reject(BackendError.from(error)))
      .finally(() => clearTimeout(timer));
  });
}

function watch(listen: (backend: Backend) => () => void, watcher: Watcher<never>): () => void {
  let stopped = false;
  let stop: (() => void) | undefined;
  openBackend()
    .then((opened) => {
      if (!stopped) stop = listen(opened);
    })
    .catch((error: unknown) => {
      if (!stopped) watcher.onError(BackendError.from(error));
    });
  return () => {
    stopped = true;
    stop?.();
  };
}

export function callServer<C extends Call>(
  call: C,
  input: CallInput<C>,
  deadlineMs = DEADLINE_MS,
): Promise<CallOutput<C>> {
  return request((opened) => opened.call({ name: call.name, input }, deadlineMs), deadlineMs);
}

/** One atomic batch. It resolves when the server has it; after a timeout it may still arrive. */
export function writeDocs(writes: Write[]): Promise<void> {
  return request((opened) => opened.write(writes));
}

export function readRows<Row>(spec: QuerySpec): Promise<Row[]> {
  return request((opened) => opened.readRows(spec));
}

export function countRows(spec: QuerySpec): Promise<number> {
  return request((opened) => opened.countRows(spec));
}

export function watchDoc<Row>(path: string, watcher: Watcher<Row | null>): () => void {
  return watch((opened) => opened.watchDoc(path, watcher), watcher);
}

export function watchQuery<Row>(spec: QuerySpec, watcher: Watcher<Row[]>): () => void {
  return watch((opened) => opened.watchQuery(spec, watcher), watcher);
}

export const googleSignIn: GoogleSignIn = {
  withIdToken: (idToken) => request((opened) => opened.google.withIdToken(idToken)),
  // No deadline: the user is typing a password.
  withPopup: async () => (await openBackend()).google.withPopup(),
};

export async function signOutOfBackend(): Promise<void> {
  if (connection) await (await openBackend()).signOut();
}
