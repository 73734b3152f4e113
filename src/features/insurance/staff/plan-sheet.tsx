import { zodResolver } from '@hookform/resolvers/zod';
import {
  BENEFITS,
  COVER_LIMIT_RANGE,
  DAILY_RATE_RANGE,
  planNameSchema,
  saveInsurancePlan,
  type InsurancePlan,
} from '@marhala/core/insurance';
import { createAmountSchema, DEFAULT_CURRENCY } from '@marhala/core/money';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useServerAction } from '@/features/account';
import { AmountField } from '@/features/checkout';
import { callServer } from '@/platform/backend';
import { useCommon, useFormat, useLanguage } from '@/platform/i18n';
import { ActionButton, FormField, GroupedList, Section, Sheet, SwitchRow, Text } from '@/ui';
import { useStrings } from '../strings';

interface PlanSheetProps {
  planId: string;
  /** Undefined for a new plan. */
  plan: InsurancePlan | undefined;
  onClose(): void;
}

export function PlanSheet({ planId, plan, onClose }: PlanSheetProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const language = useLanguage();
  const action = useServerAction();

  const limitSchema = createAmountSchema(COVER_LIMIT_RANGE, language, DEFAULT_CURRENCY);
  const formatCents = (cents?: number): string =>
    cents === undefined ? '' : format.number(cents / 100, 2);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        name: planNameSchema,
        dailyRateCents: createAmountSchema(DAILY_RATE_RANGE, language, DEFAULT_CURRENCY),
        coverCents: z.object({
          medical: limitSchema,
          evacuation: limitSchema,
          cancellation: limitSchema,
          baggage: limitSchema,
        }),
        active: z.boolean(),
      }),
    ),
    defaultValues: {
      name: plan?.name ?? '',
      dailyRateCents: formatCents(plan?.dailyRateCents),
      coverCents: {
        medical: formatCents(plan?.coverCents.medical),
        evacuation: formatCents(plan?.coverCents.evacuation),
        cancellation: formatCents(plan?.coverCents.cancellation),
        baggage: formatCents(plan?.coverCents.baggage),
      },
      active: plan?.active ?? true,
    },
  });

  const savePlan = handleSubmit(async (values) => {
    if (await action.run(() => callServer(saveInsurancePlan, { ...values, id: planId }))) onClose();
  });

  return (
    <Sheet
      title={plan?.name ?? t('staff.addPlan')}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={<ActionButton action={action} label={common('action.save')} onPress={savePlan} />}
    >
      <FormField control={control} name="name" label={t('staff.planName')} />
      <AmountField
        control={control}
        name="dailyRateCents"
        label={t('staff.dailyRate')}
        currency={DEFAULT_CURRENCY}
        range={DAILY_RATE_RANGE}
      />
      <Section title={t('cover')}>
        <Text variant="detail" color="muted">
          {t('staff.limitHelp')}
        </Text>
        {BENEFITS.map((benefit) => (
          <AmountField
            key={benefit}
            control={control}
            name={`coverCents.${benefit}`}
            label={t(`benefit.${benefit}`)}
            currency={DEFAULT_CURRENCY}
            range={COVER_LIMIT_RANGE}
          />
        ))}
      </Section>
      <GroupedList>
        <Controller
          control={control}
          name="active"
          render={({ field }) => (
            <SwitchRow title={t('staff.offered')} value={field.value} onChange={field.onChange} />
          )}
        />
      </GroupedList>
    </Sheet>
  );
}
