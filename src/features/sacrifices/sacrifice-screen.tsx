import { zodResolver } from '@hookform/resolvers/zod';
import {
  ANIMALS,
  createSacrificeOrder,
  getEidDate,
  getQurbanYear,
  quoteSacrifice,
  SACRIFICE_KINDS,
  selectionSchema,
  type AnimalPrice,
  type SacrificeSelection,
} from '@marhala/core/sacrifices';
import { MINUTE_MS } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { LiveContent } from '@/features/account';
import { PayButton, useOrderId, useOrderRedirect, usePayment } from '@/features/checkout';
import { callServer } from '@/platform/backend';
import { useFormat } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Card, Divider, EmblemHero, Fact, Screen, Section, Segments, StateView, Text } from '@/ui';
import { useAnimalPrices } from './queries';
import { AnimalField, BeneficiaryFields, CountField } from './selection-fields';
import { useStrings } from './strings';

const DEFAULT_SELECTION: SacrificeSelection = {
  kind: 'aqiqah',
  animal: 'goat',
  count: 1,
  beneficiaries: [''],
};

/** The active prices, in the order of `ANIMALS`. */
function listActivePrices(prices: AnimalPrice[] = []): AnimalPrice[] {
  return ANIMALS.flatMap((animal) => prices.filter(({ id, active }) => id === animal && active));
}

function GuidanceHero({ kind, now }: { kind: SacrificeSelection['kind']; now: number }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const isQurban = kind === 'qurban';
  const year = getQurbanYear(now);
  return (
    <EmblemHero
      gradient="amber"
      icon={isQurban ? 'star-crescent' : 'cradle'}
      eyebrow={t(`kind.${kind}`)}
      title={isQurban ? t('eid', { year }) : t('guidance.aqiqahTitle')}
      detail={t(`guidance.${kind}`, { date: format.date(getEidDate(year), 'long') })}
    />
  );
}

export function SacrificeScreen(): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const livePrices = useAnimalPrices();
  const getOrderId = useOrderId();
  const payment = usePayment((reason) =>
    reason === 'quoteChanged' ? t('form.quoteChanged') : undefined,
  );
  const form = useForm<SacrificeSelection>({
    resolver: zodResolver(selectionSchema),
    defaultValues: DEFAULT_SELECTION,
    mode: 'onChange',
  });
  const { control } = form;
  const [kind, animal, count, beneficiaries] = useWatch({
    control,
    name: ['kind', 'animal', 'count', 'beneficiaries'],
  });
  const redirectToOrder = useOrderRedirect(beneficiaries.some(Boolean));
  const activePrices = listActivePrices(livePrices.data);
  const price = activePrices.find(({ id }) => id === animal);
  const quote = quoteSacrifice({ kind, count }, price, now);

  const submitForm = form.handleSubmit(async (selection) => {
    if (!quote) return;
    const order = await payment.createAndPayOrder(async () => {
      const input = { selection, displayedQuote: quote };
      const orderId = getOrderId(input);
      await callServer(createSacrificeOrder, { ...input, id: orderId });
      return { collection: 'sacrificeOrders', orderId };
    });
    if (!order) return;
    redirectToOrder(`/sacrifice/${order.orderId}`);
  });

  return (
    <Screen
      title={t('title')}
      footer={
        quote && (
          <PayButton
            payment={payment}
            amountCents={quote.amountCents}
            currency={quote.currency}
            disabled={Boolean(form.formState.errors.count)}
            onPress={submitForm}
          />
        )
      }
    >
      <Segments
        label={t('form.kind')}
        options={SACRIFICE_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
        value={kind}
        onChange={(value) => form.setValue('kind', value)}
      />
      <GuidanceHero kind={kind} now={now} />
      <LiveContent live={livePrices}>
        {() =>
          activePrices.length === 0 ? (
            <StateView
              icon="sheep"
              title={t('form.unavailable')}
              message={t('form.unavailableHelp')}
            />
          ) : (
            <>
              <AnimalField control={control} prices={activePrices} />
              <CountField control={control} />
              <BeneficiaryFields form={form} />
            </>
          )
        }
      </LiveContent>
      {quote && (
        <Section title={t('form.summary')}>
          <Card>
            <Fact label={t(`kind.${kind}`)} value={t(`quantity.${animal}`, { count })} />
            {quote.eidYear !== null && (
              <Fact label={t('order.occasion')} value={t('eid', { year: quote.eidYear })} />
            )}
            <Divider />
            <Fact
              strong
              label={t('form.total')}
              value={format.money(quote.amountCents, quote.currency)}
            />
          </Card>
          <Text variant="detail" color="muted">
            {t('form.proofHelp')}
          </Text>
        </Section>
      )}
    </Screen>
  );
}
