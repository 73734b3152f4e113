import { zodResolver } from '@hookform/resolvers/zod';
import { displayName, type Profile } from '@marhala/core/account';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useServerAction } from '@/features/account';
import { writeDocs } from '@/platform/backend';
import { useCommon } from '@/platform/i18n';
import { ActionButton, FormField, Sheet } from '@/ui';
import { useStrings } from './strings';

const schema = z.object({ displayName });

export function NameSheet({ profile, onClose }: { profile: Profile; onClose(): void }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const action = useServerAction();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: profile.displayName },
  });
  const save = handleSubmit(async (update) => {
    if (await action.run(({ id }) => writeDocs([{ path: `profiles/${id}`, update }]))) onClose();
  });
  return (
    <Sheet
      title={t('name.change')}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={<ActionButton action={action} label={common('action.save')} onPress={save} />}
    >
      <FormField
        control={control}
        name="displayName"
        label={t('name.label')}
        help={t('name.help')}
        autoComplete="name"
        autoCapitalize="words"
      />
    </Sheet>
  );
}
