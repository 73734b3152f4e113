import { zodResolver } from '@hookform/resolvers/zod';
import {
  calculatePremiumCents,
  countCoveredDays,
  coverPeriodSchema,
  createPolicy,
  getRemainingPeriod,
  MAX_COVERED_DAYS,
  MAX_INSURED_TRAVELLERS,
  travellerNamesSchema,
  type InsurancePlan,
} from '@marhala/core/insurance';
import { getSaudiDate, HOUR_MS } from '@marhala/core/time';
import type { Trip } from '@marhala/core/trip';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { PayButton, useOrderId, useOrderRedirect, usePayment } from '@/features/checkout';
import { callServer } from '@/platform/backend';
import { useFormat } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Card, DateRangeField, Fact, FormField, Screen, Section, Stepper, Text } from '@/ui';
import { PlanComparison } from './plan-comparison';
import { useStrings } from './strings';

const formSchema = z.object({ period: coverPeriodSchema, travellerNames: travellerNamesSchema });

const REFUSAL_REASONS = ['planUnavailable', 'priceChanged', 'startsInPast'] as const;

function resizeNames(names: string[], length: number): string[] {
  return Array.from({ length }, (_, index) => names[index] ?? '');
}

interface PolicyFormProps {
  trip: Trip;
  /** The active plans; at least one. */
  plans: InsurancePlan[];
}

export function PolicyForm({ trip, plans }: PolicyFormProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const now = useNow(HOUR_MS);
  const getOrderId = useOrderId();
  const payment = usePayment((reason) => {
    const knownReason = REFUSAL_REASONS.find((candidate) => candidate === reason);
    return knownReason && t(`error.${knownReason}`);
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      period: getRemainingPeriod(trip, now),
      travellerNames: resizeNames([], trip.travellers),
    },
  });
  const { field: period } = useController({ control, name: 'period' });
  const { field: names } = useController({ control, name: 'travellerNames', exact: false });
  const redirectToOrder = useOrderRedirect(formState.isDirty);
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0]!;
  const premiumCents = calculatePremiumCents(plan, period.value, names.value.length);

  const buyPolicy = handleSubmit(async (values) => {
    const input = {
      ...values,
      tripId: trip.id,
      planCode: plan.id,
      expectedPremiumCents: premiumCents,
    };
    const orderId = getOrderId(input);
    const order = await payment.createAndPayOrder(async () => {
      await callServer(createPolicy, { ...input, id: orderId });
      return { collection: 'insurancePolicies', orderId };
    });
    if (!order) return;
    redirectToOrder(`/insurance/${orderId}`);
  });

  const premiumFactors = [
    format.money(plan.dailyRateCents, plan.currency),
    t('dayCount', { count: countCoveredDays(period.value) }),
    t('travellerCount', { count: names.value.length }),
  ];

  return (
    <Screen
      title={t('plans.title')}
      parent="/insurance"
      footer={
        <PayButton
          payment={payment}
          amountCents={premiumCents}
          currency={plan.currency}
          onPress={buyPolicy}
        />
      }
    >
      <Section title={t('cover')}>
        <PlanComparison plans={plans} selectedPlanId={plan.id} onSelect={setSelectedPlanId} />
      </Section>
      <DateRangeField
        label={t('dates')}
        help={t('datesHelp')}
        min={getSaudiDate(now)}
        value={{ start: period.value.startDate, end: period.value.endDate }}
        error={formState.errors.period && t('error.periodTooLong', { count: MAX_COVERED_DAYS })}
        onChange={({ start, end }) => period.onChange({ startDate: start, endDate: end })}
      />
      <Section title={t('insured')}>
        <Card>
          <Stepper
            label={t('travellers')}
            value={names.value.length}
            min={1}
            max={MAX_INSURED_TRAVELLERS}
            onChange={(count) => names.onChange(resizeNames(names.value, count))}
          />
        </Card>
        {names.value.map((_, index) => (
          <FormField
            key={index}
            control={control}
            name={`travellerNames.${index}`}
            label={t('travellerName', { number: index + 1 })}
            help={index === 0 ? t('namesHelp') : undefined}
            autoCapitalize="words"
            autoCorrect={false}
          />
        ))}
      </Section>
      <Card>
        <Fact strong label={t('premium')} value={format.money(premiumCents, plan.currency)} />
        <Text variant="detail" color="muted">
          {premiumFactors.join(' × ')}
        </Text>
      </Card>
    </Screen>
  );
}
