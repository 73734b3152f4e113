import type { IsoDate } from '@marhala/core/time';
import { getEarliestPassportExpiry, type TravellerDetails } from '@marhala/core/visa';
import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useFormat } from '@/platform/i18n';
import { DateField, FormField, useFieldMessage } from '@/ui';
import { useStrings } from '../strings';
import { NationalityField } from './nationality-field';

interface DetailsStepProps {
  control: Control<TravellerDetails>;
  arrival: IsoDate;
}

export function DetailsStep({ control, arrival }: DetailsStepProps): ReactNode {
  const t = useStrings();
  const getMessage = useFieldMessage();
  const earliestExpiry = useFormat().date(getEarliestPassportExpiry(arrival), 'long');
  const messages = {
    passportNumberFormat: t('error.passportNumberFormat'),
    passportExpiresTooSoon: t('error.passportExpiresTooSoon', { date: earliestExpiry }),
  };
  return (
    <>
      <FormField
        control={control}
        name="fullName"
        label={t('field.fullName')}
        help={t('field.fullNameHelp')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="passportNo"
        label={t('field.passportNo')}
        messages={messages}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="nationality"
        render={({ field, fieldState }) => (
          <NationalityField
            value={field.value}
            error={getMessage(fieldState.error?.message)}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="passportExpiry"
        render={({ field, fieldState }) => (
          <DateField
            label={t('field.passportExpiry')}
            value={field.value || undefined}
            error={getMessage(fieldState.error?.message, messages)}
            onChange={(date) => {
              field.onChange(date);
              // A picker has no blur event, and the form validates on blur.
              field.onBlur();
            }}
          />
        )}
      />
    </>
  );
}
