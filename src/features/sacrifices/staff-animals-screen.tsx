import { zodResolver } from '@hookform/resolvers/zod';
import { createAmountSchema, DEFAULT_CURRENCY } from '@marhala/core/money';
import {
  ANIMALS,
  PRICE_RANGE,
  saveAnimalPrice,
  type Animal,
  type AnimalPrice,
} from '@marhala/core/sacrifices';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { LiveContent, RoleOnly, useServerAction } from '@/features/account';
import { AmountField, CurrencyField } from '@/features/checkout';
import { callServer } from '@/platform/backend';
import { useCommon, useFormat, useLanguage } from '@/platform/i18n';
import { ActionButton, Banner, GroupedList, ListRow, Screen, Sheet, SwitchRow, toast } from '@/ui';
import { useAnimalPrices } from './queries';
import { useStrings } from './strings';

interface PriceProps {
  animal: Animal;
  /** Undefined until staff first price the animal. */
  price: AnimalPrice | undefined;
}

function PriceEditor({ animal, price, onClose }: PriceProps & { onClose(): void }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const saveAction = useServerAction();
  const [currency, setCurrency] = useState(price?.currency ?? DEFAULT_CURRENCY);
  const amountSchema = createAmountSchema(PRICE_RANGE, useLanguage(), currency);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ amount: amountSchema, active: z.boolean() })),
    defaultValues: {
      amount: price ? format.number(price.priceCents / 100, 2) : '',
      active: price?.active ?? true,
    },
  });
  const { field: activeField } = useController({ control, name: 'active' });

  const submitForm = handleSubmit(async ({ amount, active }) => {
    const input = { animal, priceCents: amount, currency, active };
    if (!(await saveAction.run(() => callServer(saveAnimalPrice, input)))) return;
    onClose();
    toast(t('prices.saved'));
  });

  return (
    <Sheet
      title={t(`animal.${animal}`)}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={
        <ActionButton action={saveAction} label={common('action.save')} onPress={submitForm} />
      }
    >
      <CurrencyField value={currency} onChange={setCurrency} />
      <AmountField
        control={control}
        name="amount"
        label={t('prices.price')}
        currency={currency}
        range={PRICE_RANGE}
      />
      <GroupedList>
        <SwitchRow
          title={t('prices.active')}
          value={activeField.value}
          onChange={activeField.onChange}
        />
      </GroupedList>
    </Sheet>
  );
}

function PriceRow({ animal, price }: PriceProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const availability = t(price?.active ? 'prices.active' : 'prices.inactive');
  return (
    <>
      <ListRow
        icon={animal === 'cow_share' ? 'cow' : 'sheep'}
        tone={price?.active ? 'gold' : 'muted'}
        title={t(`animal.${animal}`)}
        detail={
          price
            ? `${format.money(price.priceCents, price.currency)} · ${availability}`
            : availability
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <PriceEditor animal={animal} price={price} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

export function StaffAnimalsScreen(): ReactNode {
  const t = useStrings();
  const livePrices = useAnimalPrices();
  return (
    <RoleOnly only="staff" title={t('prices.title')}>
      <Screen title={t('prices.title')} parent="/staff">
        <LiveContent live={livePrices}>
          {(prices) => (
            <GroupedList>
              {ANIMALS.map((animal) => (
                <PriceRow
                  key={animal}
                  animal={animal}
                  price={prices.find(({ id }) => id === animal)}
                />
              ))}
            </GroupedList>
          )}
        </LiveContent>
        <Banner message={t('prices.help')} />
      </Screen>
    </RoleOnly>
  );
}
