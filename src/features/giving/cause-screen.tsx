import { zodResolver } from '@hookform/resolvers/zod';
import { documentId } from '@marhala/core/calls';
import { dedicationSchema, DONATION_RANGE, type Cause } from '@marhala/core/giving';
import { createAmountSchema, DEFAULT_CURRENCY } from '@marhala/core/money';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { LiveContent } from '@/features/account';
import {
  AmountField,
  PayButton,
  useOrderId,
  useOrderRedirect,
  usePayment,
} from '@/features/checkout';
import { useFormat, useLanguage } from '@/platform/i18n';
import { Badge, Banner, Column, FormField, Hero, NotFound, Ring, Row, Screen, Text } from '@/ui';
import { CAUSE_STYLES } from './cause-styles';
import { submitDonation } from './mutations';
import { useCause } from './queries';
import { useStrings } from './strings';
import { useSummaryStrings } from './strings/summary';

const SUGGESTED_CENTS = [1000, 2000, 5000, 10_000];

function CauseHero({ cause }: { cause: Cause }): ReactNode {
  const t = useStrings();
  const summary = useSummaryStrings();
  const format = useFormat();
  const { icon, gradient } = CAUSE_STYLES[cause.type];
  // Rounded down, so that 100% appears only when the goal is met.
  const percentRaised = Math.floor((cause.raisedCents * 100) / cause.goalCents);
  return (
    <Hero gradient={gradient}>
      <Badge tone="glass" icon={icon} label={summary(`type.${cause.type}`)} />
      <Text role="heading" aria-level={2} variant="title" color="onHero">
        {cause.title}
      </Text>
      <Row justify="space-between" wrap>
        <Column gap="xxs">
          <Text variant="eyebrow" color="heroGold">
            {t('cause.raised')}
          </Text>
          <Text variant="title" color="onHero">
            {format.money(cause.raisedCents, cause.currency)}
          </Text>
          <Text variant="detail" color="onHeroSoft" maxFontSizeMultiplier={1.5}>
            {t('cause.ofGoal', { goal: format.money(cause.goalCents, cause.currency) })}
          </Text>
        </Column>
        <Ring
          progress={percentRaised / 100}
          size={68}
          stroke={6}
          color="heroGold"
          track="heroShade"
        >
          <Text variant="heading" color="onHero" maxFontSizeMultiplier={1.2}>
            {percentRaised}%
          </Text>
        </Ring>
      </Row>
    </Hero>
  );
}

function DonationFormScreen({ causeId }: { causeId: string }): ReactNode {
  const t = useStrings();
  const liveCause = useCause(causeId);
  const isActive = liveCause.data?.active === true;
  const currency = liveCause.data?.currency ?? DEFAULT_CURRENCY;
  const payment = usePayment((reason) =>
    reason === 'causeClosed' ? t('cause.closed') : undefined,
  );
  const getOrderId = useOrderId();
  const amountSchema = createAmountSchema(DONATION_RANGE, useLanguage(), currency);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ amount: amountSchema, dedication: dedicationSchema })),
    defaultValues: { amount: '', dedication: '' },
    mode: 'onChange',
  });
  const values = useWatch({ control });
  const redirectToOrder = useOrderRedirect(isActive && Boolean(values.dedication));

  const submitForm = handleSubmit(async ({ amount, dedication }) => {
    const donation = { causeId, amountCents: amount, dedication };
    const order = await payment.createAndPayOrder(() =>
      submitDonation({ ...donation, id: getOrderId(donation) }),
    );
    if (!order) return;
    redirectToOrder(`/give/receipt/${order.orderId}`);
  });

  return (
    <Screen
      title={t('give.title')}
      parent="/give"
      footer={
        isActive && (
          <PayButton
            payment={payment}
            amountCents={amountSchema.safeParse(values.amount).data}
            currency={currency}
            disabled={Boolean(formState.errors.amount)}
            onPress={submitForm}
          />
        )
      }
    >
      <LiveContent live={liveCause}>
        {(cause) =>
          cause ? (
            <>
              <CauseHero cause={cause} />
              <Text color="soft">{cause.description}</Text>
            </>
          ) : (
            <NotFound />
          )
        }
      </LiveContent>
      {liveCause.data?.active === false && (
        <Banner
          title={t('cause.closed')}
          action={{ label: t('cause.seeOthers'), onPress: () => router.dismissTo('/give') }}
        />
      )}
      {isActive && (
        <>
          <AmountField
            control={control}
            name="amount"
            label={t('cause.amount')}
            currency={currency}
            range={DONATION_RANGE}
            suggestedCents={SUGGESTED_CENTS}
          />
          <FormField
            control={control}
            name="dedication"
            label={t('cause.dedication')}
            help={t('cause.dedicationHelp')}
            limit={dedicationSchema.maxLength!}
          />
        </>
      )}
    </Screen>
  );
}

export function CauseScreen(): ReactNode {
  const t = useStrings();
  const { data: causeId } = documentId.safeParse(useLocalSearchParams().id);
  if (causeId) return <DonationFormScreen key={causeId} causeId={causeId} />;
  return (
    <Screen title={t('give.title')} parent="/give">
      <NotFound />
    </Screen>
  );
}
