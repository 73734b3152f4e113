import { CURRENCIES, type Currency } from '@marhala/core/money';
import type { ReactNode } from 'react';
import { FieldFrame, Segments } from '@/ui';
import { useStrings } from './strings';

const OPTIONS = CURRENCIES.map((currency) => ({ value: currency, label: currency }));

interface CurrencyFieldProps {
  help?: string;
  value: Currency;
  onChange(currency: Currency): void;
}

export function CurrencyField({ help, value, onChange }: CurrencyFieldProps): ReactNode {
  const t = useStrings();
  return (
    <FieldFrame label={t('currency')} help={help}>
      <Segments label={t('currency')} options={OPTIONS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
