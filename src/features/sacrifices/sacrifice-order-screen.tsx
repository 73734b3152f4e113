import { isAwaitingPayment } from '@marhala/core/checkout';
import { isQuoteCurrent, quoteSacrifice, type SacrificeOrder } from '@marhala/core/sacrifices';
import { MINUTE_MS } from '@marhala/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { OrderScreen, PaymentPanel } from '@/features/checkout';
import { useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Banner, Card, EmblemHero, Section, StatusTimeline } from '@/ui';
import { sacrificeActivity } from './activity-source';
import { useAnimalPrices } from './queries';
import { useStrings } from './strings';
import { createSacrificeTimeline } from './timeline';

function OrderDetails({ order }: { order: SacrificeOrder }): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const now = useNow(MINUTE_MS);
  const livePrices = useAnimalPrices();
  const { icon, title, detail: names = '' } = sacrificeActivity.describeOrder(order, language);
  const price = livePrices.data?.find(({ id }) => id === order.animal);
  const isUnpaid = isAwaitingPayment(order);
  const isExpired =
    isUnpaid &&
    livePrices.status === 'live' &&
    !isQuoteCurrent(order, quoteSacrifice(order, price, now));
  const eidName = order.eidYear ? t('eid', { year: order.eidYear }) : undefined;
  const lines = [{ label: t('form.beneficiaries'), value: names }];
  if (eidName) lines.push({ label: t('order.occasion'), value: eidName });

  const timeline = (
    <Section title={t('order.progress')}>
      <Card>
        <StatusTimeline steps={createSacrificeTimeline(order, language)} />
      </Card>
    </Section>
  );

  return (
    <>
      <EmblemHero gradient="amber" icon={icon} eyebrow={eidName} title={title} detail={names} />
      {isExpired && (
        <Banner
          title={t('order.expired')}
          message={t('order.expiredHelp')}
          action={{ label: t('order.orderAgain'), onPress: () => router.replace('/sacrifice') }}
        />
      )}
      {!isUnpaid && timeline}
      <PaymentPanel
        collection="sacrificeOrders"
        order={order}
        amountCents={order.amountCents}
        description={title}
        lines={lines}
        isPayable={!isExpired}
      />
      {isUnpaid && timeline}
    </>
  );
}

export function SacrificeOrderScreen(): ReactNode {
  const t = useStrings();
  return (
    <OrderScreen<SacrificeOrder> title={t('order.title')} collection="sacrificeOrders">
      {(order) => <OrderDetails order={order} />}
    </OrderScreen>
  );
}
