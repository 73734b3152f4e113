import { zodResolver } from '@hookform/resolvers/zod';
import { DONATION_RANGE, duaTextSchema, type Cause, type DuaRequest } from '@marhala/core/giving';
import { createAmountSchema, DEFAULT_CURRENCY } from '@marhala/core/money';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useServerAction } from '@/features/account';
import { PayButton, useOrderId, useOrderRedirect, usePayment } from '@/features/checkout';
import { useFormat, useLanguage } from '@/platform/i18n';
import { ActionButton, EmblemHero, FormField, GroupedList, Screen, SwitchRow, toast } from '@/ui';
import {
  createDuaFormSchema,
  DuaDonationFields,
  type DuaFormInput,
  type DuaFormOutput,
} from './dua-form';
import { submitDonation, submitDua } from './mutations';
import { useStrings } from './strings';

type NewDua = Pick<DuaRequest, 'id' | 'recipientName' | 'intention'>;

const DEFAULT_VALUES: DuaFormInput = {
  recipientName: '',
  intention: '',
  hasDonation: false,
  causeId: '',
  amount: '',
};

export function SendDuaScreen(): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const sendAction = useServerAction();
  const payment = usePayment();
  const scrollRef = useRef<ScrollView>(null);
  const getDuaId = useOrderId();
  const getDonationId = useOrderId();
  const [selectedCause, setSelectedCause] = useState<Cause>();
  const currency = selectedCause?.currency ?? DEFAULT_CURRENCY;
  const { control, handleSubmit, setValue } = useForm<DuaFormInput, unknown, DuaFormOutput>({
    resolver: zodResolver(createDuaFormSchema(language, currency)),
    defaultValues: DEFAULT_VALUES,
    mode: 'onChange',
  });
  const values = useWatch({ control });
  const amountSchema = createAmountSchema(DONATION_RANGE, language, currency);
  const { data: validAmountCents } = amountSchema.safeParse(values.amount);
  const redirectToOrder = useOrderRedirect(Boolean(values.recipientName || values.intention));

  // Choosing a cause adds the amount field, which may be below the viewport.
  useEffect(() => {
    if (selectedCause) scrollRef.current?.scrollToEnd();
  }, [selectedCause]);

  /** Resolves to whether the dua was saved. It is saved first, so no payment failure can lose it. */
  async function sendWithDonation(
    dua: NewDua,
    causeId: string,
    amountCents: number,
  ): Promise<boolean> {
    const donation = { causeId, amountCents, duaRequestId: dua.id };
    let isDuaSaved = false;
    const order = await payment.createAndPayOrder(async (profile) => {
      await submitDua({ ...dua, profileId: profile.id });
      isDuaSaved = true;
      return submitDonation({ ...donation, id: getDonationId(donation) });
    });
    if (isDuaSaved && !order) toast(t('dua.donationNotCreated'), { tone: 'danger' });
    return isDuaSaved;
  }

  const submitForm = handleSubmit(async (form) => {
    const text = { recipientName: form.recipientName, intention: form.intention };
    const dua = { ...text, id: getDuaId(text) };
    const isDuaSaved = form.hasDonation
      ? await sendWithDonation(dua, form.causeId, form.amount)
      : await sendAction.run((profile) => submitDua({ ...dua, profileId: profile.id }));
    if (!isDuaSaved) return;
    redirectToOrder(`/send-dua/${dua.id}`);
  });

  const payLabel = validAmountCents
    ? t('dua.sendAndPay', { amount: format.money(validAmountCents, currency) })
    : t('dua.send');
  const submitButton = values.hasDonation ? (
    <PayButton
      payment={payment}
      amountCents={validAmountCents}
      currency={currency}
      label={payLabel}
      onPress={submitForm}
    />
  ) : (
    <ActionButton action={sendAction} icon="send" label={t('dua.send')} onPress={submitForm} />
  );

  return (
    <Screen title={t('dua.title')} footer={submitButton} scrollRef={scrollRef}>
      <EmblemHero
        gradient="violet"
        icon="email-heart-outline"
        title={t('dua.heading')}
        detail={t('dua.intro')}
      />
      <FormField
        control={control}
        name="recipientName"
        label={t('dua.recipientName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="intention"
        label={t('dua.intention')}
        placeholder={t('dua.intentionPlaceholder')}
        limit={duaTextSchema.shape.intention.maxLength!}
        multiline
      />
      <GroupedList>
        <SwitchRow
          icon="hand-heart-outline"
          title={t('dua.addDonation')}
          detail={t('dua.optional')}
          disabled={payment.busy || sendAction.busy}
          value={Boolean(values.hasDonation)}
          onChange={(hasDonation) => setValue('hasDonation', hasDonation)}
        />
      </GroupedList>
      {values.hasDonation && (
        <DuaDonationFields
          control={control}
          selectedCause={selectedCause}
          onSelectCause={setSelectedCause}
        />
      )}
    </Screen>
  );
}
