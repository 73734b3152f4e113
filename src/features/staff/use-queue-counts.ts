import { useEffect, useReducer, useState } from 'react';
import { BackendError, countRows, type Live } from '@/platform/backend';
import { useOnline } from '@/platform/network';
import { useVisible } from '@/platform/visibility';
import { QUEUES } from './destinations';

type CountsState = Omit<Live<number[]>, 'refresh'>;

/**
 * The number of waiting items in each of `QUEUES`, by index. Firestore cannot listen to an
 * aggregation, so the counts are fetched whenever the screen becomes visible.
 */
export function useQueueCounts(): Live<number[]> {
  const isOnline = useOnline();
  const isVisible = useVisible();
  const [refreshCount, refresh] = useReducer((count: number) => count + 1, 0);
  const [state, setState] = useState<CountsState>({
    status: 'loading',
    data: undefined,
    savedAt: undefined,
  });

  useEffect(() => {
    if (!isOnline || !isVisible) return;
    let isCurrent = true;
    Promise.all(QUEUES.map(({ query }) => countRows(query))).then(
      (data) => isCurrent && setState({ status: 'live', data, savedAt: Date.now() }),
      (error: unknown) => {
        const status = BackendError.from(error).kind === 'denied' ? 'denied' : 'unreachable';
        if (isCurrent) setState({ status, data: undefined, savedAt: undefined });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [isOnline, isVisible, refreshCount]);

  return { ...state, status: isOnline ? state.status : 'offline', refresh };
}
