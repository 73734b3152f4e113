import { BENEFITS } from '@marhala/core/insurance';
import { HOUR_MS } from '@marhala/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SavedBanner } from '@/features/account';
import { OrderCard } from '@/features/checkout';
import { TripRequired, useCurrentTrip } from '@/features/trip';
import { useFormat, useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Badge, Button, GroupedList, EmblemHero, ListRow, Row, Screen, Section } from '@/ui';
import { describePolicy } from './activity';
import { useOwnPolicies } from './queries';
import { useStrings } from './strings';

const BENEFIT_ICONS = {
  medical: { icon: 'hospital-box-outline', tone: 'accent' },
  evacuation: { icon: 'ambulance', tone: 'info' },
  cancellation: { icon: 'airplane-off', tone: 'gold' },
  baggage: { icon: 'bag-suitcase-outline', tone: 'violet' },
} as const;

export function InsuranceScreen(): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const now = useNow(HOUR_MS);
  const trip = useCurrentTrip();
  const ownPolicies = useOwnPolicies();
  const policies = ownPolicies.data ?? [];
  const isTripInsured = policies.some(
    ({ tripId, paymentStatus }) => tripId === trip?.id && paymentStatus === 'paid',
  );
  return (
    <Screen
      title={t('title')}
      footer={
        trip && (
          <Button
            variant={isTripInsured ? 'outlined' : 'filled'}
            label={t(isTripInsured ? 'buyAnother' : 'plans.title')}
            onPress={() => router.navigate('/insurance/new')}
          />
        )
      }
    >
      <EmblemHero gradient="teal" icon="shield-check" title={t('heading')} detail={t('intro')}>
        {trip && (
          <Row gap="sm" wrap>
            <Badge
              tone="glass"
              icon="calendar"
              label={format.dateRange(trip.arrival, trip.departure)}
            />
            <Badge
              tone="glass"
              icon="account-multiple"
              label={t('travellerCount', { count: trip.travellers })}
            />
          </Row>
        )}
      </EmblemHero>
      <SavedBanner live={ownPolicies} />
      {policies.length > 0 && (
        <Section title={t('policies')}>
          {policies.map((policy) => (
            <OrderCard
              key={policy.id}
              summary={describePolicy(policy, language, now)}
              createdAt={policy.createdAt}
              onPress={() => router.navigate(`/insurance/${policy.id}`)}
            />
          ))}
        </Section>
      )}
      {!trip && <TripRequired />}
      <Section title={t('benefitHelp.title')}>
        <GroupedList>
          {BENEFITS.map((benefit) => (
            <ListRow
              key={benefit}
              {...BENEFIT_ICONS[benefit]}
              title={t(`benefit.${benefit}`)}
              detail={t(`benefitHelp.${benefit}`)}
            />
          ))}
        </GroupedList>
      </Section>
    </Screen>
  );
}
