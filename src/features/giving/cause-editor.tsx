import { zodResolver } from '@hookform/resolvers/zod';
import { CAUSE_TYPES, causeSchema, GOAL_RANGE, saveCause, type Cause } from '@marhala/core/giving';
import { createAmountSchema, DEFAULT_CURRENCY } from '@marhala/core/money';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useServerAction } from '@/features/account';
import { AmountField, CurrencyField } from '@/features/checkout';
import { callServer } from '@/platform/backend';
import { useCommon, useFormat, useLanguage } from '@/platform/i18n';
import {
  ActionButton,
  FieldFrame,
  FormField,
  GroupedList,
  Segments,
  Sheet,
  SwitchRow,
  toast,
} from '@/ui';
import { useStrings } from './strings';
import { useSummaryStrings } from './strings/summary';

interface CauseEditorProps {
  /** Undefined creates a cause. */
  cause: Cause | undefined;
  onClose(): void;
}

export function CauseEditor({ cause, onClose }: CauseEditorProps): ReactNode {
  const t = useStrings();
  const summary = useSummaryStrings();
  const common = useCommon();
  const format = useFormat();
  const saveAction = useServerAction((reason) =>
    reason === 'immutableField' ? t('causes.immutableHelp') : undefined,
  );
  const [causeId] = useState(() => cause?.id ?? randomUUID());
  const [currency, setCurrency] = useState(cause?.currency ?? DEFAULT_CURRENCY);
  const formSchema = causeSchema
    .omit({ goalCents: true, currency: true })
    .extend({ goal: createAmountSchema(GOAL_RANGE, useLanguage(), currency) });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      type: cause?.type ?? 'sedekah',
      title: cause?.title ?? '',
      description: cause?.description ?? '',
      goal: cause ? format.number(cause.goalCents / 100, 2) : '',
      active: cause?.active ?? true,
    },
  });

  const submitForm = handleSubmit(async ({ goal, ...fields }) => {
    const input = { ...fields, id: causeId, goalCents: goal, currency };
    if (!(await saveAction.run(() => callServer(saveCause, input)))) return;
    onClose();
    toast(t('causes.saved'));
  });

  return (
    <Sheet
      title={t(cause ? 'causes.edit' : 'causes.new')}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={
        <ActionButton action={saveAction} label={common('action.save')} onPress={submitForm} />
      }
    >
      {!cause && (
        <>
          <Controller
            control={control}
            name="type"
            render={({ field }) => (
              <FieldFrame label={t('donation.type')}>
                <Segments
                  label={t('donation.type')}
                  options={CAUSE_TYPES.map((value) => ({ value, label: summary(`type.${value}`) }))}
                  value={field.value}
                  onChange={field.onChange}
                />
              </FieldFrame>
            )}
          />
          <CurrencyField help={t('causes.immutableHelp')} value={currency} onChange={setCurrency} />
        </>
      )}
      <FormField
        control={control}
        name="title"
        label={t('causes.titleField')}
        limit={causeSchema.shape.title.maxLength!}
      />
      <FormField
        control={control}
        name="description"
        label={t('causes.description')}
        limit={causeSchema.shape.description.maxLength!}
        multiline
      />
      <AmountField
        control={control}
        name="goal"
        label={t('causes.goal')}
        currency={currency}
        range={GOAL_RANGE}
      />
      <Controller
        control={control}
        name="active"
        render={({ field }) => (
          <GroupedList>
            <SwitchRow
              title={t('causes.active')}
              detail={t('causes.activeHelp')}
              value={field.value}
              onChange={field.onChange}
            />
          </GroupedList>
        )}
      />
    </Sheet>
  );
}
