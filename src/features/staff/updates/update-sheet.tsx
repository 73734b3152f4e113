import { zodResolver } from '@hookform/resolvers/zod';
import { MINUTE_MS } from '@marhala/core/time';
import {
  correctUpdate,
  publishUpdate,
  requiresPush,
  updateContentSchema,
  withdrawUpdate,
  type HaramainUpdate,
  type SaveUpdateResult,
  type UpdateContent,
} from '@marhala/core/updates';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useServerAction } from '@/features/account';
import { UpdateCard } from '@/features/updates';
import { callServer } from '@/platform/backend';
import { useNow } from '@/platform/visibility';
import { ActionButton, ActionNotice, Button, confirm, Row, Section, Sheet, toast } from '@/ui';
import { useStrings } from './strings';
import { UpdateFields } from './update-fields';

const DEFAULT_CONTENT: UpdateContent = {
  mosque: 'masjid_al_haram',
  kind: 'announcement',
  crowdLevel: null,
  severity: 'info',
  title: '',
  body: '',
};

function UpdatePreview({
  content,
  existing,
}: {
  content: UpdateContent;
  existing: HaramainUpdate | null;
}): ReactNode {
  const t = useStrings();
  const now = useNow(MINUTE_MS);
  const update: HaramainUpdate = existing
    ? { ...existing, ...content, correctedAt: now }
    : { ...content, id: 'preview', publishedAt: now, correctedAt: null, alertedAt: null };
  return (
    <Section title={t('previewTitle')}>
      <UpdateCard update={update} now={now} />
    </Section>
  );
}

interface UpdateSheetProps {
  /** Null for a new update. */
  existing: HaramainUpdate | null;
  onSaved(result: SaveUpdateResult): void;
  onClose(): void;
}

export function UpdateSheet({ existing, onSaved, onClose }: UpdateSheetProps): ReactNode {
  const t = useStrings();
  const action = useServerAction((reason) =>
    reason === 'withdrawn' ? t('alreadyWithdrawn') : undefined,
  );
  const [updateId] = useState(() => existing?.id ?? randomUUID());
  const [previewContent, setPreviewContent] = useState<UpdateContent>();
  const { control, handleSubmit, formState } = useForm<UpdateContent>({
    resolver: zodResolver(updateContentSchema),
    defaultValues: existing ?? DEFAULT_CONTENT,
  });

  async function saveContent(content: UpdateContent): Promise<void> {
    const isConfirmed =
      !requiresPush(content, existing) ||
      (await confirm({
        title: t('confirmAlert.title'),
        message: t('confirmAlert.message'),
        confirmLabel: t('confirmAlert.action'),
        destructive: true,
      }));
    if (!isConfirmed) return;
    const call = existing ? correctUpdate : publishUpdate;
    await action.run(async () => onSaved(await callServer(call, { updateId, content })));
  }

  async function withdrawExisting(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('confirmWithdraw.title'),
      message: t('confirmWithdraw.message'),
      confirmLabel: t('withdraw'),
      destructive: true,
    });
    if (!isConfirmed || !(await action.run(() => callServer(withdrawUpdate, { updateId })))) return;
    onClose();
    toast(t('withdrawn'));
  }

  const footer = previewContent ? (
    <>
      <ActionButton
        action={action}
        icon="publish"
        label={t(existing ? 'publishCorrection' : 'publish')}
        onPress={() => saveContent(previewContent)}
      />
      <Button
        variant="text"
        label={t('backToEditing')}
        disabled={action.busy}
        onPress={() => setPreviewContent(undefined)}
      />
    </>
  ) : (
    <>
      <ActionNotice action={action} />
      <Row wrap>
        {existing && (
          <Button
            variant="dangerText"
            label={t('withdraw')}
            busy={action.busy}
            disabled={action.offline}
            onPress={withdrawExisting}
          />
        )}
        <Button
          grow
          icon="eye-outline"
          label={t('preview')}
          onPress={handleSubmit((content) => setPreviewContent(content))}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      tall
      title={t(existing ? 'correctUpdate' : 'newUpdate')}
      unsaved={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      {previewContent ? (
        <UpdatePreview content={previewContent} existing={existing} />
      ) : (
        <UpdateFields control={control} />
      )}
    </Sheet>
  );
}
