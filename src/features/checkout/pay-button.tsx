import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { ActionButton, Banner, type IconName } from '@/ui';
import { useStrings } from './strings';
import type { PaymentAction } from './use-payment';

interface PayButtonProps {
  payment: PaymentAction;
  /** Undefined while the form has no valid amount. */
  amountCents: number | undefined;
  currency: string;
  /** Replaces the default label, "Pay" with the amount. */
  label?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress(): void;
}

export function PayButton({
  payment,
  amountCents,
  currency,
  label,
  icon = 'lock-outline',
  disabled,
  onPress,
}: PayButtonProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const hasAmount = amountCents !== undefined;
  const defaultLabel = hasAmount
    ? t('payAmount', { amount: format.money(amountCents, currency) })
    : t('pay');
  return (
    <>
      {!payment.isAvailable && !payment.offline && (
        <Banner title={t('unavailable.title')} message={t('unavailable.message')} />
      )}
      <ActionButton
        action={payment}
        icon={icon}
        label={label ?? defaultLabel}
        disabled={disabled || !payment.isAvailable}
        onPress={onPress}
      />
    </>
  );
}
