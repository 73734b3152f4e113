import { deleteVisa } from '@marhala/core/visa';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServerAction } from '@/features/account';
import { callServer } from '@/platform/backend';
import { useCommon } from '@/platform/i18n';
import { Button, confirm, FieldError } from '@/ui';
import { useStrings } from './strings';

interface DeleteButtonProps {
  applicationId: string;
  label: string;
  /** Called after the deletion, before navigating away. */
  onDeleted?(): void;
}

export function DeleteButton({ applicationId, label, onDeleted }: DeleteButtonProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const action = useServerAction();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: label,
      message: t('draft.deleteMessage'),
      confirmLabel: common('action.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await action.run(async () => {
      await callServer(deleteVisa, { applicationId });
      onDeleted?.();
      router.dismissTo('/visa');
    });
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="delete-outline"
        label={label}
        busy={action.busy}
        disabled={action.offline}
        onPress={confirmAndDelete}
      />
      {action.error ? <FieldError message={action.error} /> : null}
    </>
  );
}
