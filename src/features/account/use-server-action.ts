import type { Profile } from '@marhala/core/account';
import { useRef, useState } from 'react';
import { BackendError } from '@/platform/backend';
import { haptics } from '@/platform/haptics';
import { useCommon } from '@/platform/i18n';
import { useOnline } from '@/platform/network';
import { promptSignIn, requireSignIn } from './sign-in-sheet';
import { useStrings } from './strings';

interface ServerAction {
  /** Signs in if needed, then does the work. Resolves to whether it finished, and never rejects. */
  run(work: (profile: Profile) => Promise<unknown>): Promise<boolean>;
  busy: boolean;
  offline: boolean;
  /** Why the last run failed, in the user's language. */
  error: string | undefined;
}

/** For any button that changes something on the server. A second tap while busy does nothing. */
export function useServerAction(
  explainRefusal?: (reason: string) => string | undefined,
): ServerAction {
  const t = useStrings();
  const common = useCommon();
  const offline = !useOnline();
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });

  function explain(error: unknown): string {
    if (!(error instanceof BackendError)) return common('failed');
    const general = {
      offline: common('offline'),
      unreachable: `${common('unreachable')}. ${common('unreachableHelp')}`,
      denied: t('denied.message'),
      invalid: common('invalid'),
      refused: common('failed'),
    };
    return (error.reason && explainRefusal?.(error.reason)) || general[error.kind];
  }

  async function run(work: (profile: Profile) => Promise<unknown>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setState({ busy: true });
    try {
      const profile = await requireSignIn();
      if (profile) await work(profile);
      setState({ busy: false });
      return profile !== null;
    } catch (error) {
      haptics.warning();
      setState({ busy: false, error: explain(error) });
      if (!(error instanceof BackendError)) console.error(error);
      else if (error.kind === 'denied') void promptSignIn();
      return false;
    } finally {
      running.current = false;
    }
  }

  return { run, offline, busy: state.busy, error: state.error };
}
