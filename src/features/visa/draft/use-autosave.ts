import { useCallback, useEffect, useState } from 'react';
import { writeDocs, type Write } from '@/platform/backend';
import { useOnline } from '@/platform/network';

const DEBOUNCE_MS = 500;
const RETRY_DELAY_MS = 3000;

export interface Autosave {
  status: 'saved' | 'saving' | 'unsaved';
  /** Replaces any pending write to the same path. */
  enqueueWrite(write: Write): void;
  /** Sends the pending writes now. Rejects if the server does not confirm them. */
  flushWrites(): Promise<void>;
}

/** Debounces and retries a draft's writes. They hold passport data, so they stay in memory. */
export function useAutosave(): Autosave {
  const isOnline = useOnline();
  const [pendingWrites, setPendingWrites] = useState<Write[]>([]);
  const [failureCount, setFailureCount] = useState(0);

  const enqueueWrite = useCallback((write: Write) => {
    setPendingWrites((writes) => [...writes.filter(({ path }) => path !== write.path), write]);
  }, []);

  const flushWrites = useCallback(async () => {
    if (pendingWrites.length === 0) return;
    await writeDocs(pendingWrites);
    setPendingWrites((latest) => latest.filter((write) => !pendingWrites.includes(write)));
    setFailureCount(0);
  }, [pendingWrites]);

  useEffect(() => {
    if (!isOnline) return;
    const timeout = setTimeout(
      () => flushWrites().catch(() => setFailureCount((count) => count + 1)),
      failureCount > 0 ? RETRY_DELAY_MS : DEBOUNCE_MS,
    );
    return () => clearTimeout(timeout);
  }, [flushWrites, isOnline, failureCount]);

  const pendingStatus = isOnline && failureCount === 0 ? 'saving' : 'unsaved';
  return { status: pendingWrites.length > 0 ? pendingStatus : 'saved', enqueueWrite, flushWrites };
}
