import {
  MAX_ANIMAL_COUNT,
  type AnimalPrice,
  type SacrificeSelection,
} from '@marhala/core/sacrifices';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useFormat } from '@/platform/i18n';
import {
  Banner,
  Button,
  Card,
  ChipGroup,
  ChoiceList,
  Column,
  FieldError,
  FormField,
  Section,
  Stepper,
  Text,
} from '@/ui';
import { useStrings } from './strings';

const AQIQAH_COUNTS = { boy: 2, girl: 1 };
type ChildSex = keyof typeof AQIQAH_COUNTS;

interface SelectionFieldProps {
  control: Control<SacrificeSelection>;
}

export function AnimalField({
  control,
  prices,
}: SelectionFieldProps & { prices: AnimalPrice[] }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const kind = useWatch({ control, name: 'kind' });
  const { field } = useController({ control, name: 'animal' });
  const options = prices.map(({ id, priceCents, currency }) => ({
    value: id,
    label: t(`animal.${id}`),
    detail: t('form.unitPrice', { price: format.money(priceCents, currency) }),
  }));
  return (
    <Section title={t('form.animal')}>
      <ChoiceList
        label={t('form.animal')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      {kind === 'aqiqah' && field.value === 'cow_share' && (
        <Banner message={t('guidance.aqiqahCowShare')} />
      )}
    </Section>
  );
}

export function CountField({ control }: SelectionFieldProps): ReactNode {
  const t = useStrings();
  const [kind, animal] = useWatch({ control, name: ['kind', 'animal'] });
  const { field, fieldState } = useController({ control, name: 'count' });
  // Only suggests a count: the order does not store it.
  const [childSex, setChildSex] = useState<ChildSex>();
  return (
    <Section title={t('form.countSection')}>
      <Card>
        <Text variant="detail" color="soft">
          {t(`guidance.${kind}Count`)}
        </Text>
        {kind === 'aqiqah' && (
          <ChipGroup<ChildSex>
            label={t('form.child')}
            options={[
              { value: 'boy', label: t('form.boy') },
              { value: 'girl', label: t('form.girl') },
            ]}
            value={childSex}
            onChange={(selectedSex) => {
              setChildSex(selectedSex);
              field.onChange(AQIQAH_COUNTS[selectedSex]);
            }}
          />
        )}
        <Stepper
          label={t(animal === 'cow_share' ? 'form.shareCount' : 'form.animalCount')}
          min={1}
          max={MAX_ANIMAL_COUNT}
          value={field.value}
          onChange={field.onChange}
        />
        {fieldState.error && <FieldError message={t('form.tooManyBeneficiaries')} />}
      </Card>
    </Section>
  );
}

export function BeneficiaryFields({
  form,
}: {
  form: UseFormReturn<SacrificeSelection>;
}): ReactNode {
  const t = useStrings();
  const { control, setValue, clearErrors, trigger } = form;
  const [kind, count, names] = useWatch({ control, name: ['kind', 'count', 'beneficiaries'] });

  function removeName(removedIndex: number): void {
    const remainingNames = names.filter((_, index) => index !== removedIndex);
    setValue('beneficiaries', remainingNames, { shouldDirty: true });
    clearErrors('beneficiaries');
    void trigger('count');
  }

  return (
    <Section title={t('form.beneficiaries')}>
      {names.map((_, index) => (
        <Column key={index} gap="xs">
          <FormField
            control={control}
            name={`beneficiaries.${index}`}
            label={t('form.name', { number: index + 1 })}
            help={index === 0 ? t(`form.nameHelp.${kind}`) : undefined}
            autoCapitalize="words"
            autoCorrect={false}
          />
          {index > 0 && (
            <Button
              compact
              variant="dangerText"
              icon="close"
              label={t('form.removeName', { number: index + 1 })}
              onPress={() => removeName(index)}
            />
          )}
        </Column>
      ))}
      {names.length < count && (
        <Button
          compact
          variant="tonal"
          icon="plus"
          label={t('form.addName')}
          onPress={() => setValue('beneficiaries', [...names, ''])}
        />
      )}
    </Section>
  );
}
