import { MINUTE_MS } from '@marhala/core/time';
import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PagedList, SignedInOnly } from '@/features/account';
import { getCollectionLabel, openOrder, OrderCard } from '@/features/checkout';
import { useCommon, useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { ChipGroup, Screen, StateView } from '@/ui';
import { useStrings } from './strings';
import { useActivity, type ActivityFilter } from './use-activity';

/** Where the empty state of each filter leads. */
const START_ROUTES: Record<ActivityFilter, Href> = {
  all: '/give',
  donations: '/give',
  duaRequests: '/send-dua',
  sacrificeOrders: '/sacrifice',
  visaApplications: '/visa',
  insurancePolicies: '/insurance',
  bookings: '/guides',
};

function ActivityList({ profileId }: { profileId: string }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const language = useLanguage();
  const now = useNow(MINUTE_MS);
  const [filter, setFilter] = useState<ActivityFilter>('all');
  const { collections, entries } = useActivity(profileId, filter);
  return (
    <PagedList
      query={entries}
      header={
        <ChipGroup<ActivityFilter>
          label={t('filter')}
          options={[
            { value: 'all', label: common('all') },
            ...collections.map((value) => ({ value, label: getCollectionLabel(value, language) })),
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
      emptyState={
        <StateView
          icon="receipt-text-outline"
          title={t('empty')}
          message={t('emptyHelp')}
          action={{
            label: t(`start.${filter}`),
            onPress: () => router.navigate(START_ROUTES[filter]),
          }}
        />
      }
      renderItem={({ source, order }) => (
        <OrderCard
          summary={source.describeOrder(order, language, now)}
          createdAt={order.createdAt}
          onPress={() => openOrder(source, order, entries.savedAt)}
        />
      )}
    />
  );
}

export function ActivityScreen(): ReactNode {
  const t = useStrings();
  return (
    <SignedInOnly title={t('title')} message={t('signIn')}>
      {(profile) => (
        <Screen title={t('title')} scroll={false}>
          <ActivityList profileId={profile.id} />
        </Screen>
      )}
    </SignedInOnly>
  );
}
