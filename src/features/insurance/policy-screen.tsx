import { BENEFITS, isPremiumDue, type InsurancePolicy } from '@marhala/core/insurance';
import { HOUR_MS } from '@marhala/core/time';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LiveContent, SignedInOnly } from '@/features/account';
import { PaymentPanel } from '@/features/checkout';
import { useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Banner, Card, Fact, NotFound, Screen, Section, Skeleton } from '@/ui';
import { describePolicy, getDisplayStatus } from './activity';
import { useLimitFormatter } from './plan-comparison';
import { PolicyCard } from './policy-card';
import { useOwnPolicies } from './queries';
import { useStrings } from './strings';

function PolicyDetails({ policy }: { policy: InsurancePolicy }): ReactNode {
  const t = useStrings();
  const formatLimit = useLimitFormatter();
  const now = useNow(HOUR_MS);
  const summary = describePolicy(policy, useLanguage(), now);
  const status = getDisplayStatus(policy, now);
  const isPayable = isPremiumDue(policy, now);
  return (
    <>
      <PolicyCard policy={policy} summary={summary} />
      {status === 'issuing' && <Banner message={t('issuingHelp')} />}
      {status === 'unpaid' && !isPayable && <Banner tone="warning" message={t('lapsedHelp')} />}
      {status === 'failed' && (
        <Banner tone="danger" title={t('failedTitle')} message={policy.reason ?? undefined} />
      )}
      <PaymentPanel
        collection="insurancePolicies"
        order={policy}
        amountCents={policy.premiumCents}
        description={summary.title}
        isPayable={isPayable}
      />
      {status !== 'failed' && (
        <Section title={t('cover')}>
          <Card>
            {BENEFITS.map((benefit) => (
              <Fact
                key={benefit}
                label={t(`benefit.${benefit}`)}
                value={formatLimit(policy.coverCents[benefit], policy.currency)}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function PolicyScreen(): ReactNode {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read from the cached list, so a policy card opens offline even if it was never opened before.
  const policies = useOwnPolicies();
  const policy = policies.data?.find((candidate) => candidate.id === id);
  const missingState = policies.status === 'loading' ? <Skeleton /> : <NotFound />;
  return (
    <SignedInOnly title={t('policy')}>
      <Screen title={t('policy')} parent="/insurance">
        <LiveContent live={policies}>
          {() => (policy ? <PolicyDetails policy={policy} /> : missingState)}
        </LiveContent>
      </Screen>
    </SignedInOnly>
  );
}
