import { MINUTE_MS } from '@marhala/core/time';
import type { StoreApi } from 'zustand';
import {
  BackendError,
  SERVER_TIME,
  watchQuery,
  writeDocs,
  type QuerySpec,
  type Write,
} from '@/platform/backend';
import {
  applyRemotePatch,
  applyWriteResult,
  listPendingIds,
  type Collection,
  type ConflictResolver,
  type Identified,
  type Patch,
} from './collection';

const BATCH_SIZE = 100;
const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 2 * MINUTE_MS;
// `updatedAt` is a request's arrival time, so a write can commit after one with a later value.
const CURSOR_OVERLAP_MS = MINUTE_MS;

/** The fields that a Firestore document has in addition to its record's. */
interface DocumentMetadata {
  id: string;
  updatedAt: number;
  /** A tombstone. It has no record fields. */
  removed?: true;
}

interface CollectionSyncOptions<Entity> {
  store: StoreApi<Collection<Entity>>;
  path: string;
  /** For a top-level collection: written to each document and used as the query filter. */
  profileId?: string;
  resolveConflict: ConflictResolver<Entity>;
  onAccessChange?(isDenied: boolean): void;
}

function parseDocument<Entity>(document: DocumentMetadata): Entity | undefined {
  const { updatedAt, removed, ...record } = document;
  return removed ? undefined : (record as Entity);
}

function isRejection(error: unknown): boolean {
  const { kind } = BackendError.from(error);
  return kind === 'denied' || kind === 'invalid';
}

/**
 * Keeps `store` and the Firestore collection at `path` in sync until the returned function is
 * called. It writes only while its listener is current: conflicts are then resolved before a
 * write, and a rejected write means an invalid document, not an expired session.
 */
export function startCollectionSync<Entity extends Identified>({
  store,
  path,
  profileId,
  resolveConflict,
  onAccessChange,
}: CollectionSyncOptions<Entity>): () => void {
  let isStopped = false;
  let isListenerCurrent = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let stopListener: (() => void) | undefined;

  function scheduleRetry(): void {
    const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    failureCount += 1;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      if (stopListener) void sendPending();
      else startListener();
    }, delayMs);
  }

  function receiveDocuments(documents: DocumentMetadata[]): void {
    const patch: Patch<Entity> = new Map(
      documents.map((document) => [document.id, parseDocument<Entity>(document)]),
    );
    isListenerCurrent = true;
    onAccessChange?.(false);
    store.setState((collection) => ({
      ...applyRemotePatch(collection, patch, resolveConflict),
      cursor: Math.max(collection.cursor, ...documents.map(({ updatedAt }) => updatedAt)),
    }));
  }

  function startListener(): void {
    const since = new Date(Math.max(0, store.getState().cursor - CURSOR_OVERLAP_MS));
    const where: QuerySpec['where'] = [['updatedAt', '>', since]];
    if (profileId) where.push(['profileId', '==', profileId]);
    stopListener = watchQuery<DocumentMetadata>(
      { path, where },
      {
        onData: receiveDocuments,
        onStale() {
          isListenerCurrent = false;
        },
        onError({ kind }) {
          isListenerCurrent = false;
          stopListener = undefined;
          onAccessChange?.(kind === 'denied');
          scheduleRetry();
        },
      },
    );
  }

  /** A batch is atomic, so a rejected one is bisected until the invalid documents are isolated. */
  async function sendBatch(ids: string[]): Promise<void> {
    if (!isListenerCurrent) return;
    const { records } = store.getState();
    const patch: Patch<Entity> = new Map(ids.map((id) => [id, records[id]]));
    const writes = ids.map((id): Write => ({
      path: `${path}/${id}`,
      set: { ...(records[id] ?? { id, removed: true }), profileId, updatedAt: SERVER_TIME },
    }));
    const result = await writeDocs(writes).then(
      () => 'accepted' as const,
      (error: unknown) => (isRejection(error) ? ('rejected' as const) : Promise.reject(error)),
    );
    if (isStopped) return;
    if (result === 'rejected' && ids.length > 1) {
      const middleIndex = Math.ceil(ids.length / 2);
      await sendBatch(ids.slice(0, middleIndex));
      await sendBatch(ids.slice(middleIndex));
    } else {
      store.setState((collection) => applyWriteResult(collection, patch, result));
    }
  }

  async function sendPending(): Promise<void> {
    if (isSending || retryTimer) return;
    isSending = true;
    try {
      while (isListenerCurrent) {
        const ids = listPendingIds(store.getState()).slice(0, BATCH_SIZE);
        if (ids.length === 0) break;
        await sendBatch(ids);
        failureCount = 0;
      }
    } catch {
      if (!isStopped) scheduleRetry();
    } finally {
      isSending = false;
    }
  }

  const unsubscribeFromStore = store.subscribe(() => void sendPending());
  startListener();

  return function stopCollectionSync() {
    isStopped = true;
    isListenerCurrent = false;
    clearTimeout(retryTimer);
    unsubscribeFromStore();
    stopListener?.();
  };
}
