import { refundPayment } from '@marhala/core/checkout';
import {
  advanceSacrifice,
  getEidDate,
  getNextSacrificeStatuses,
  NOTE_SCHEMAS,
  type SacrificeOrder,
} from '@marhala/core/sacrifices';
import { MINUTE_MS } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { OrderOwner, OrderQueue, type QueueAction } from '@/features/checkout';
import { callServer, type QuerySpec } from '@/platform/backend';
import { useFormat, useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Banner, Divider, Fact, StatusTimeline } from '@/ui';
import { sacrificeActivity } from './activity-source';
import { useStrings } from './strings';
import { createSacrificeTimeline } from './timeline';

function createPaidQuery(...filters: NonNullable<QuerySpec['where']>): QuerySpec {
  return {
    path: 'sacrificeOrders',
    where: [['paymentStatus', '==', 'paid'], ...filters],
    orderBy: [['createdAt', 'asc']],
  };
}

const COMPLETED_SACRIFICES: QuerySpec = {
  path: 'sacrificeOrders',
  where: [['status', '==', 'proof_sent']],
  orderBy: [['proofSentAt', 'desc']],
};

const TABS = [
  { key: 'aqiqah', query: createPaidQuery(['status', '==', 'paid'], ['kind', '==', 'aqiqah']) },
  { key: 'qurban', query: createPaidQuery(['status', '==', 'paid'], ['kind', '==', 'qurban']) },
  { key: 'proofDue', query: createPaidQuery(['status', '==', 'performed']) },
  { key: 'completed', query: COMPLETED_SACRIFICES },
] as const;

function OrderDetails({ order, now }: { order: SacrificeOrder; now: number }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const { eidYear, contactEmail } = order;
  const isOutOfSeason =
    order.status === 'paid' && getNextSacrificeStatuses(order, now).length === 0;
  return (
    <>
      {eidYear !== null && isOutOfSeason && (
        <Banner
          message={t('queue.outOfSeason', { date: format.date(getEidDate(eidYear), 'long') })}
        />
      )}
      {order.beneficiaries.map((name, index) => (
        <Fact key={index} label={t('form.name', { number: index + 1 })} value={name} />
      ))}
      {eidYear !== null && <Fact label={t('order.occasion')} value={t('eid', { year: eidYear })} />}
      <OrderOwner profileId={order.profileId} />
      {contactEmail ? <Fact label={t('queue.contactEmail')} value={contactEmail} /> : null}
      <Divider />
      <StatusTimeline steps={createSacrificeTimeline(order, language)} />
    </>
  );
}

export function StaffSacrificesScreen(): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const now = useNow(MINUTE_MS);

  function getActions(order: SacrificeOrder): QueueAction[] {
    const { id: orderId, kind, paymentId } = order;
    const actions = getNextSacrificeStatuses(order, now).map((status): QueueAction => ({
      label: t(`queue.action.${status}`),
      confirmMessage:
        kind === 'qurban' && status === 'performed' ? t('queue.qurbanConfirm') : undefined,
      input: {
        label: t(`queue.note.${status}`),
        help: t('queue.noteHelp'),
        schema: NOTE_SCHEMAS[status],
      },
      submit: (note) => callServer(advanceSacrifice, { orderId, status, note }),
    }));
    if (paymentId && order.status === 'paid' && order.paymentStatus === 'paid') {
      actions.push({
        label: t('queue.refund'),
        destructive: true,
        confirmMessage: t('queue.refundConfirm'),
        submit: () => callServer(refundPayment, { paymentId }),
      });
    }
    return actions;
  }

  return (
    <OrderQueue<SacrificeOrder>
      title={t('title')}
      tabs={TABS.map(({ key, query }) => ({
        label: t(`queue.${key}`),
        query,
        emptyMessage: t('queue.empty'),
      }))}
      describeOrder={(order) => sacrificeActivity.describeOrder(order, language)}
      renderDetails={(order) => <OrderDetails order={order} now={now} />}
      getActions={getActions}
    />
  );
}
