import type { Donation } from '@marhala/core/giving';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { createOrderTimeline, OrderScreen } from '@/features/checkout';
import { useLanguage } from '@/platform/i18n';
import { Button, Card, EmblemHero, StatusTimeline } from '@/ui';
import { DonationPanel } from './donation-panel';
import { useStrings } from './strings';

export function DonationScreen(): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  return (
    <OrderScreen<Donation> title={t('donation.title')} collection="donations">
      {(donation) => (
        <>
          {donation.status === 'paid' && (
            <EmblemHero
              icon="check-bold"
              eyebrow={t('donation.received')}
              title={t('donation.thanks')}
            >
              <Button
                compact
                variant="glass"
                icon="chart-bar"
                label={t('donation.seeImpact')}
                onPress={() => router.dismissTo('/impact')}
              />
            </EmblemHero>
          )}
          <DonationPanel donation={donation} />
          <Card>
            <StatusTimeline steps={createOrderTimeline(donation, language)} />
          </Card>
        </>
      )}
    </OrderScreen>
  );
}
