import type { Donation } from '@marhala/core/giving';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { OrderScreen } from '@/features/checkout';
import { Button, EmblemHero } from '@/ui';
import { DonationPanel } from './donation-panel';
import { useStrings } from './strings';

export function DonationScreen(): ReactNode {
  const t = useStrings();
  return (
    <OrderScreen<Donation> title={t('donation.title')} collection="donations">
      {(donation) => (
        <>
          {donation.status === 'paid' && (
            <EmblemHero
              icon="check-bold"
              eyebrow={t('donation.received')}
              title={t('donation.thanks')}
            />
          )}
          <DonationPanel donation={donation} />
          {donation.status === 'paid' && (
            <Button
              variant="outlined"
              icon="chart-bar"
              label={t('donation.seeImpact')}
              onPress={() => router.dismissTo('/impact')}
            />
          )}
        </>
      )}
    </OrderScreen>
  );
}
