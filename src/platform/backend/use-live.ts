import { useEffect, useReducer, useState } from 'react';
import { create } from 'zustand';
import { useOnline } from '../network';
import {
  onClear,
  readSnapshot,
  recallSnapshot,
  saveSnapshot,
  type Owner,
  type Snapshot,
} from '../storage';
import { useVisible } from '../visibility';
import { watchDoc, watchQuery } from './client';
import type { QuerySpec, Watcher } from './types';

type Status = 'loading' | 'live' | 'offline' | 'unreachable' | 'denied';

export interface Live<Data> {
  /** What the server last said, perhaps in an earlier run. Undefined until there is any. */
  data: Data | undefined;
  savedAt: number | undefined;
  status: Status;
  refresh(): void;
}

export interface Paged<Row> extends Live<Row[]> {
  hasMore: boolean;
  /** True from `loadMore` until the larger query first responds. */
  isLoadingMore: boolean;
  loadMore(): void;
}

interface LiveOptions {
  /** Keeps a copy on the device for when there is no signal. Never for passport data. */
  saveFor?: Owner;
}

interface LiveQueryOptions extends LiveOptions {
  /** A stable key for the saved copy, for a query whose bounds move with the current date. */
  snapshotName?: string;
}

interface Heard<Data> {
  key: string;
  status: Status;
  snapshot?: Snapshot<Data>;
}

const FIRST_ANSWER_MS = 12_000;

// Mounted screens must drop what they hold of an account when it signs out.
const useSignOutCount = create(() => 0);
onClear('account', () => useSignOutCount.setState((count) => count + 1, true));

/** `source` is a path or a query. `name` stays the same while a paged query grows. */
function useLive<Data>(
  source: string | QuerySpec | null,
  { saveFor }: LiveOptions,
  name = JSON.stringify(source),
): Live<Data> {
  const online = useOnline();
  const visible = useVisible();
  const key = `${useSignOutCount()}:${name}`;
  const sourceJson = JSON.stringify(source);
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [heard, setHeard] = useState<Heard<Data>>();

  useEffect(() => {
    const target = JSON.parse(sourceJson) as string | QuerySpec | null;
    if (!target || !visible) return;
    let active = true;
    let live = false;
    const hear = (change: (known: Heard<Data>) => Partial<Heard<Data>>): void => {
      if (!active) return;
      setHeard((last) => {
        const known: Heard<Data> =
          last?.key === key ? last : { key, status: 'loading', snapshot: recallSnapshot(name) };
        return { ...known, ...change(known) };
      });
    };
    const giveUp = (): void => hear(() => ({ status: 'unreachable' }));

    if (saveFor && !recallSnapshot(name)) {
      void readSnapshot<Data>(name, saveFor).then((saved) => {
        if (saved) hear((known) => ({ snapshot: known.snapshot ?? saved }));
      });
    }
    const deadline = online ? setTimeout(giveUp, FIRST_ANSWER_MS) : undefined;
    const watcher: Watcher<unknown> = {
      onData(data) {
        live = true;
        clearTimeout(deadline);
        const snapshot = { data: data as Data, savedAt: Date.now() };
        saveSnapshot(name, snapshot, saveFor);
        hear(() => ({ status: 'live', snapshot }));
      },
      onStale() {
        if (live) giveUp();
      },
      onError({ kind }) {
        clearTimeout(deadline);
        if (kind === 'denied') hear(() => ({ status: 'denied', snapshot: undefined }));
        else giveUp();
      },
    };
    const listen = (): (() => void) =>
      typeof target === 'string' ? watchDoc(target, watcher) : watchQuery(target, watcher);
    const stop = online ? listen() : undefined;
    return () => {
      active = false;
      clearTimeout(deadline);
      stop?.();
    };
  }, [sourceJson, key, name, saveFor, online, visible, attempt]);

  const known = heard?.key === key ? heard : undefined;
  const snapshot = known ? known.snapshot : recallSnapshot<Data>(name);
  return {
    data: snapshot?.data,
    savedAt: snapshot?.savedAt,
    status: online ? (known?.status ?? 'loading') : 'offline',
    refresh() {
      setHeard((last) => last && { ...last, status: 'loading' });
      retry();
    },
  };
}

/** A document, or null if there is none, kept current while the screen is visible. */
export function useLiveDoc<Row>(path: string | null, options: LiveOptions = {}): Live<Row | null> {
  return useLive(path, options);
}

/** Stores a row from a query as the cached value of `useLiveDoc(path)`, so that it opens offline. */
export function cacheDocument(
  path: string,
  snapshot: Snapshot<unknown>,
  { saveFor }: LiveOptions,
): void {
  saveSnapshot(JSON.stringify(path), snapshot, saveFor);
}

export function useLiveQuery<Row>(
  spec: QuerySpec | null,
  options: LiveQueryOptions = {},
): Live<Row[]> {
  return useLive(spec, options, options.snapshotName);
}

/** A live query that grows by `spec.limit` rows at a time. */
export function usePagedQuery<Row>(
  spec: (QuerySpec & { limit: number }) | null,
  options: LiveOptions = {},
): Paged<Row> {
  const name = JSON.stringify(spec);
  const [shown, setShown] = useState<{ name: string; pages: number; previousRows?: Row[] }>({
    name,
    pages: 1,
  });
  const pages = shown.name === name ? shown.pages : 1;
  const limit = (spec?.limit ?? 0) * pages;
  const live = useLive<Row[]>(spec && { ...spec, limit }, pages === 1 ? options : {}, name);
  const hasMore = live.status === 'live' && (live.data?.length ?? 0) >= limit;
  return {
    ...live,
    hasMore,
    isLoadingMore: pages > 1 && shown.previousRows === live.data,
    loadMore() {
      if (hasMore) setShown({ name, pages: pages + 1, previousRows: live.data });
    },
  };
}
