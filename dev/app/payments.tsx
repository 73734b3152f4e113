import type { PaymentIntent } from '@marhala/core/checkout';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import type { Payments } from '@/services/payments';
import { Banner, Button, ChoiceList, Hero, present, Sheet, Text, type Option } from '@/ui';
import { TEST_CARDS } from '../test-cards';
import { devFunctionUrl } from './connection';

const CARD_OPTIONS: Option<string>[] = [
  {
    value: TEST_CARDS.approved,
    label: 'Test card that pays',
    detail: TEST_CARDS.approved,
    icon: 'credit-card-check-outline',
  },
  {
    value: TEST_CARDS.declined,
    label: 'Test card that is declined',
    detail: TEST_CARDS.declined,
    icon: 'credit-card-remove-outline',
  },
];

interface CardSheetProps {
  intent: PaymentIntent;
  onClose(result: 'submitted' | 'cancelled'): void;
}

function CardSheet({ intent, onClose }: CardSheetProps): ReactNode {
  const format = useFormat();
  const [cardNumber, setCardNumber] = useState(TEST_CARDS.approved);
  const [status, setStatus] = useState<'idle' | 'submitting' | 'failed'>('idle');

  async function submitCard(): Promise<void> {
    setStatus('submitting');
    const response = await fetch(devFunctionUrl('chargeTestCard'), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ clientSecret: intent.clientSecret, cardNumber }),
    }).catch(() => null);
    if (response?.ok) onClose('submitted');
    else setStatus('failed');
  }

  return (
    <Sheet
      title="Test gateway"
      onClose={() => onClose('cancelled')}
      footer={
        <Button label="Confirm payment" busy={status === 'submitting'} onPress={submitCard} />
      }
    >
      <Hero gradient="steel">
        <Text variant="eyebrow" color="onHeroSoft">
          No real money moves
        </Text>
        <Text variant="headline" color="onHero">
          {format.money(intent.amountCents, intent.currency)}
        </Text>
      </Hero>
      <ChoiceList label="Card" options={CARD_OPTIONS} value={cardNumber} onChange={setCardNumber} />
      {status === 'failed' && <Banner tone="danger" message="The gateway could not be reached." />}
    </Sheet>
  );
}

export const testPayments: Payments = {
  presentPaymentSheet: (intent) =>
    present((close) => <CardSheet intent={intent} onClose={close} />),
};
