import { parseAmount, type AmountError, type AmountRange } from '@marhala/core/money';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useFormat, useLanguage } from '@/platform/i18n';
import { ChipGroup, Column, Field } from '@/ui';
import { useStrings } from './strings';

interface AmountFieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  /** A field that the form validates with `createAmountSchema`. */
  name: FieldPath<Values>;
  label: string;
  help?: string;
  currency: string;
  range: AmountRange;
  /** Whole amounts offered as chips. */
  suggestedCents?: readonly number[];
}

export function AmountField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  help,
  currency,
  range,
  suggestedCents,
}: AmountFieldProps<Values, Parsed>): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text: string = value ?? '';
  const parsed = parseAmount(text, useLanguage(), currency);
  const errorCode = fieldState.error?.message as AmountError | undefined;
  const errorMessage =
    errorCode &&
    t(`amount.${errorCode}`, {
      currency,
      minimum: format.money(range.minCents, currency),
      maximum: format.money(range.maxCents, currency),
    });

  return (
    <Column>
      <Field
        ref={ref}
        label={`${label} (${currency})`}
        help={help}
        error={errorMessage}
        inputMode="decimal"
        autoComplete="off"
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {suggestedCents && (
        <ChipGroup
          label={t('amount.suggestions')}
          options={suggestedCents.map((cents) => ({
            value: cents,
            label: format.money(cents, currency, 0),
          }))}
          value={parsed.ok ? parsed.cents : undefined}
          onChange={(cents) => onChange(String(cents / 100))}
        />
      )}
    </Column>
  );
}
