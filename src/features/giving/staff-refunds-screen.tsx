import { isRefundable, refundPayment, type Payment } from '@marhala/core/checkout';
import { useState, type ReactNode } from 'react';
import {
  describePaymentStatus,
  getCollectionLabel,
  OrderOwner,
  OrderQueue,
  type OrderSummary,
  type QueueAction,
} from '@/features/checkout';
import { callServer, type QuerySpec } from '@/platform/backend';
import { useFormat, useLanguage } from '@/platform/i18n';
import { Fact, Field } from '@/ui';
import { WAITING_REFUNDS } from './queries';
import { useStrings } from './strings';

const REFUNDED_PAYMENTS: QuerySpec = {
  path: 'payments',
  where: [['status', '==', 'refunded']],
  orderBy: [['refundedAt', 'desc']],
};

/** Payments whose id starts with `searchText`, ignoring case and punctuation; if empty, all charges. */
function createSearchQuery(searchText: string): QuerySpec {
  const characters = searchText.toUpperCase().replace(/[^A-Z0-9]/g, '');
  const idPrefix = characters.match(/.{1,4}/g)?.join('-');
  if (!idPrefix) {
    return { path: 'payments', where: [['paidAt', '>', 0]], orderBy: [['paidAt', 'desc']] };
  }
  return {
    path: 'payments',
    where: [
      ['__name__', '>=', idPrefix],
      ['__name__', '<', `${idPrefix}~`],
    ],
  };
}

export function StaffRefundsScreen(): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');

  function describePayment(payment: Payment): OrderSummary {
    return {
      icon: payment.status === 'paid' ? 'cash-check' : 'cash-refund',
      title: getCollectionLabel(payment.collection, language),
      detail: payment.id,
      amount: format.money(payment.amountCents, payment.currency),
      status: describePaymentStatus(payment.status, language),
    };
  }

  function getActions(payment: Payment): QueueAction[] {
    if (!isRefundable(payment)) return [];
    const amount = format.money(payment.amountCents, payment.currency);
    const isRefundDue = payment.status === 'refund_due';
    return [
      {
        label: t('refunds.refund', { amount }),
        destructive: !isRefundDue,
        confirmMessage: t(isRefundDue ? 'refunds.confirmDue' : 'refunds.confirmPaid'),
        submit: () => callServer(refundPayment, { paymentId: payment.id }),
      },
    ];
  }

  return (
    <OrderQueue<Payment>
      title={t('refunds.title')}
      tabs={[
        { label: t('refunds.due'), query: WAITING_REFUNDS, emptyMessage: t('refunds.noneDue') },
        {
          label: t('refunds.refunded'),
          query: REFUNDED_PAYMENTS,
          emptyMessage: t('refunds.noneRefunded'),
        },
        {
          label: t('refunds.find'),
          query: createSearchQuery(searchText),
          emptyMessage: t('refunds.noneFound'),
          header: (
            <Field
              label={t('refunds.receiptNumber')}
              autoCapitalize="characters"
              autoCorrect={false}
              value={searchText}
              onChangeText={setSearchText}
            />
          ),
        },
      ]}
      describeOrder={describePayment}
      renderDetails={({ id, profileId, refundReason, paidAt, refundedAt }) => (
        <>
          <Fact label={t('refunds.receiptNumber')} value={id} />
          <OrderOwner profileId={profileId} />
          {paidAt !== null && <Fact label={t('refunds.paidAt')} value={format.moment(paidAt)} />}
          {refundReason && (
            <Fact label={t('refunds.reasonLabel')} value={t(`refunds.reason.${refundReason}`)} />
          )}
          {refundedAt !== null && (
            <Fact label={t('refunds.refunded')} value={format.moment(refundedAt)} />
          )}
        </>
      )}
      getActions={getActions}
    />
  );
}
