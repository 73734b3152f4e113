import { CAUSE_TYPES, type Donation } from '@marhala/core/giving';
import { listCurrencyTotals, type CurrencyTotals } from '@marhala/core/impact';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PagedList, SignedInOnly } from '@/features/account';
import { openOrder, OrderCard } from '@/features/checkout';
import { usePagedQuery } from '@/platform/backend';
import { useFormat, useLanguage } from '@/platform/i18n';
import {
  Button,
  Card,
  Column,
  Fact,
  Hero,
  IconWell,
  ProgressBar,
  Row,
  Screen,
  Section,
  Segments,
  Skeleton,
  StateView,
  Text,
} from '@/ui';
import { donationActivity } from './activity-sources';
import { CAUSE_STYLES } from './cause-styles';
import { MonthlyChart } from './monthly-chart';
import { useGivingTotals } from './queries';
import { useStrings } from './strings';
import { useSummaryStrings } from './strings/summary';

const PAGE_SIZE = 20;

function TypeTotals({ totals }: { totals: CurrencyTotals }): ReactNode {
  const summary = useSummaryStrings();
  const format = useFormat();
  return (
    <Card>
      {CAUSE_TYPES.map((type) => {
        const { icon, tone } = CAUSE_STYLES[type];
        const label = summary(`type.${type}`);
        const cents = totals.centsByType[type] ?? 0;
        return (
          <Row key={type}>
            <IconWell icon={icon} tone={tone} />
            <Column gap="xs" grow>
              <Fact strong label={label} value={format.money(cents, totals.currency)} />
              <ProgressBar label={label} progress={cents / totals.totalCents} color={tone} />
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

function ImpactOverview({ currencyTotals }: { currencyTotals: CurrencyTotals[] }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const totals =
    currencyTotals.find(({ currency }) => currency === selectedCurrency) ?? currencyTotals[0];
  const giveAction = { label: t('give.title'), onPress: () => router.navigate('/give') };

  if (!totals) {
    return (
      <StateView
        icon="hand-heart-outline"
        title={t('impact.empty')}
        message={t('impact.emptyHelp')}
        action={giveAction}
      />
    );
  }
  return (
    <>
      {currencyTotals.length > 1 && (
        <Segments
          label={t('currency')}
          options={currencyTotals.map(({ currency }) => ({ value: currency, label: currency }))}
          value={totals.currency}
          onChange={setSelectedCurrency}
        />
      )}
      <Hero>
        <Column gap="xxs">
          <Text variant="eyebrow" color="heroGold">
            {t('impact.total')}
          </Text>
          <Text variant="headline" color="onHero">
            {format.money(totals.totalCents, totals.currency)}
          </Text>
        </Column>
        <Row justify="space-between" wrap>
          <Text color="onHeroSoft">
            {t('impact.donationCount', { count: totals.donationCount })}
          </Text>
          <Button variant="glass" icon="hand-heart" compact {...giveAction} />
        </Row>
      </Hero>
      <Section title={t('impact.byType')}>
        <TypeTotals totals={totals} />
      </Section>
      <Section title={t('impact.byMonth')}>
        <MonthlyChart key={totals.currency} totals={totals} />
      </Section>
    </>
  );
}

function ImpactList({ profileId }: { profileId: string }): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const { data: totals, refresh: refreshTotals } = useGivingTotals();
  const donations = usePagedQuery<Donation>(
    {
      path: 'donations',
      where: [['profileId', '==', profileId]],
      orderBy: [['createdAt', 'desc']],
      limit: PAGE_SIZE,
    },
    { saveFor: 'account' },
  );

  function refreshQueries(): void {
    refreshTotals();
    donations.refresh();
  }

  return (
    <PagedList
      query={{ ...donations, refresh: refreshQueries }}
      summary={
        <>
          {totals === undefined ? (
            <Skeleton />
          ) : (
            <ImpactOverview currencyTotals={listCurrencyTotals(totals)} />
          )}
          {donations.data?.length ? <Section title={t('impact.donations')} /> : null}
        </>
      }
      renderItem={(donation) => (
        <OrderCard
          summary={donationActivity.describeOrder(donation, language)}
          createdAt={donation.createdAt}
          onPress={() => openOrder(donationActivity, donation, donations.savedAt)}
        />
      )}
    />
  );
}

export function ImpactScreen(): ReactNode {
  const t = useStrings();
  const summary = useSummaryStrings();
  return (
    <SignedInOnly title={summary('impactTitle')} message={t('impact.signIn')}>
      {(profile) => (
        <Screen title={summary('impactTitle')} scroll={false}>
          <ImpactList profileId={profile.id} />
        </Screen>
      )}
    </SignedInOnly>
  );
}
