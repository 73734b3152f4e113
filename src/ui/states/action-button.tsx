import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../controls/button';
import { Banner, OfflineBanner } from './banner';

interface ActionState {
  busy: boolean;
  offline: boolean;
  error: string | undefined;
}

/** Why a server action cannot run, or why it failed. */
export function ActionNotice({ action }: { action: ActionState }): ReactNode {
  if (action.offline) return <OfflineBanner />;
  return action.error ? <Banner tone="danger" message={action.error} /> : null;
}

/** The button of a server action: busy while it runs, disabled offline, under its last error. */
export function ActionButton({
  action,
  disabled,
  ...button
}: ComponentProps<typeof Button> & { action: ActionState }): ReactNode {
  return (
    <>
      <ActionNotice action={action} />
      <Button busy={action.busy} disabled={disabled || action.offline} {...button} />
    </>
  );
}
