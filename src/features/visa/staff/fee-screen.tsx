import { zodResolver } from '@hookform/resolvers/zod';
import { createAmountSchema, DEFAULT_CURRENCY } from '@marhala/core/money';
import { setVisaFee, VISA_FEE_RANGE } from '@marhala/core/visa';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { LiveContent, RoleOnly, useServerAction } from '@/features/account';
import { AmountField } from '@/features/checkout';
import { callServer } from '@/platform/backend';
import { useCommon, useFormat, useLanguage } from '@/platform/i18n';
import { ActionButton, Hero, Screen, Text, toast, useLeaveGuard } from '@/ui';
import { useVisaFee } from '../queries';
import { useStrings } from '../strings';

function FeeEditor(): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const currentFee = useVisaFee();
  const action = useServerAction();
  const amountSchema = createAmountSchema(VISA_FEE_RANGE, useLanguage(), DEFAULT_CURRENCY);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(z.object({ feeCents: amountSchema })),
    defaultValues: { feeCents: '' },
  });
  useLeaveGuard(formState.isDirty);

  const saveFee = handleSubmit(async (input) => {
    if (!(await action.run(() => callServer(setVisaFee, input)))) return;
    reset();
    toast(t('staff.feeSaved'));
  });

  return (
    <Screen
      title={t('field.fee')}
      parent="/staff"
      footer={<ActionButton action={action} label={common('action.save')} onPress={saveFee} />}
    >
      <LiveContent live={currentFee}>
        {(fee) => (
          <Hero gradient="blue">
            <Text variant="eyebrow" color="onHeroSoft">
              {t('staff.currentFee')}
            </Text>
            <Text variant="headline" color="onHero">
              {fee ? format.money(fee.feeCents, fee.currency) : t('staff.noFee')}
            </Text>
          </Hero>
        )}
      </LiveContent>
      <AmountField
        control={control}
        name="feeCents"
        label={t('field.fee')}
        help={t('staff.feeHelp')}
        currency={DEFAULT_CURRENCY}
        range={VISA_FEE_RANGE}
      />
    </Screen>
  );
}

export function VisaFeeScreen(): ReactNode {
  const t = useStrings();
  return (
    <RoleOnly only="staff" title={t('field.fee')}>
      <FeeEditor />
    </RoleOnly>
  );
}
