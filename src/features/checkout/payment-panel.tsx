import {
  isAwaitingPayment,
  type PayableCollection,
  type PayableOrder,
  type Payment,
} from '@marhala/core/checkout';
import type { ReactNode } from 'react';
import { useLiveQuery } from '@/platform/backend';
import { useCommon, useFormat, useLanguage } from '@/platform/i18n';
import { Badge, Banner, Button, Card, Divider, Fact, Row, shareText, Text } from '@/ui';
import { describePaymentStatus } from './order-summary';
import { PayButton } from './pay-button';
import { useStrings } from './strings';
import { usePayment } from './use-payment';

interface ReceiptLine {
  label: string;
  value: string;
}

interface PaymentPanelProps {
  collection: PayableCollection;
  order: PayableOrder;
  amountCents: number;
  /** What the payment is for. */
  description: string;
  lines?: ReceiptLine[];
  /** False hides Pay and Retry, as for an expired order. */
  isPayable?: boolean;
}

/** Tells the owner about each extra charge for an order that was already paid. */
function DuplicateCharges({ order }: { order: PayableOrder }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { data: duplicates = [] } = useLiveQuery<Payment>({
    path: 'payments',
    where: [
      ['profileId', '==', order.profileId],
      ['orderId', '==', order.id],
      ['refundReason', '==', 'duplicate'],
    ],
  });
  return duplicates.map(({ id, status, amountCents, currency }) => (
    <Banner
      key={id}
      icon="cash-refund"
      message={t(status === 'refunded' ? 'duplicate.refunded' : 'duplicate.refundDue', {
        amount: format.money(amountCents, currency),
      })}
    />
  ));
}

/** An order's bill with Pay or Retry, which becomes its receipt once it is charged. */
export function PaymentPanel({
  collection,
  order,
  amountCents,
  description,
  lines = [],
  isPayable = true,
}: PaymentPanelProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const payment = usePayment();
  const { paymentStatus, paymentId, paidAt, currency } = order;
  const status = describePaymentStatus(paymentStatus, useLanguage());
  const isCharged = !isAwaitingPayment(order);
  const canPay = isPayable && !isCharged;
  const isRetry = (paymentStatus === 'pending' || paymentStatus === 'failed') && !payment.busy;

  const totalLine = { label: t('total'), value: format.money(amountCents, currency) };
  const detailLines = [...lines];
  if (paymentId && paidAt) {
    detailLines.push(
      { label: t('receipt.paidAt'), value: format.moment(paidAt) },
      { label: t('receipt.number'), value: paymentId },
    );
  }

  function shareReceipt(): void {
    const statusLine = { label: t('receipt.status'), value: status.label };
    const rows = [...detailLines, totalLine, statusLine].map(
      ({ label, value }) => `${label}: ${value}`,
    );
    void shareText([t('receipt.heading'), description, ...rows].join('\n'));
  }

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text role="heading" aria-level={2} variant="eyebrow" color="muted">
          {t(isCharged ? 'receipt.title' : 'billTitle')}
        </Text>
        <Badge {...status} />
      </Row>
      <Text variant="heading">{description}</Text>
      {detailLines.map((line, index) => (
        <Fact key={index} {...line} />
      ))}
      <Divider />
      <Fact strong {...totalLine} />
      {canPay && isRetry && <Banner tone={status.tone} message={t(`help.${paymentStatus}`)} />}
      {canPay && (
        <PayButton
          payment={payment}
          amountCents={amountCents}
          currency={currency}
          label={isRetry ? common('action.retry') : undefined}
          icon={isRetry ? 'refresh' : undefined}
          onPress={() => payment.payOrder({ collection, orderId: order.id })}
        />
      )}
      {(paymentStatus === 'refund_due' || paymentStatus === 'refunded') && (
        <Banner icon="cash-refund" message={t(`help.${paymentStatus}`)} />
      )}
      {isCharged && (
        <>
          <DuplicateCharges order={order} />
          <Button
            variant="tonal"
            icon="share-variant-outline"
            label={t('receipt.share')}
            onPress={shareReceipt}
          />
        </>
      )}
    </Card>
  );
}
