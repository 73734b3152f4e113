import { isAwaitingPayment } from '@marhala/core/checkout';
import type { Donation } from '@marhala/core/giving';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PaymentPanel } from '@/features/checkout';
import { Banner } from '@/ui';
import { useCause } from './queries';
import { useStrings } from './strings';
import { useSummaryStrings } from './strings/summary';

export function DonationPanel({ donation }: { donation: Donation }): ReactNode {
  const t = useStrings();
  const summary = useSummaryStrings();
  const isCauseClosed = useCause(donation.causeId).data?.active === false;
  const lines = [{ label: t('donation.type'), value: summary(`type.${donation.causeType}`) }];
  if (donation.dedication) {
    lines.push({ label: t('donation.dedication'), value: donation.dedication });
  }
  return (
    <>
      <PaymentPanel
        collection="donations"
        order={donation}
        amountCents={donation.amountCents}
        description={donation.causeTitle}
        lines={lines}
        isPayable={!isCauseClosed}
      />
      {isCauseClosed && isAwaitingPayment(donation) && (
        <Banner
          title={t('cause.closed')}
          action={{ label: t('cause.seeOthers'), onPress: () => router.dismissTo('/give') }}
        />
      )}
    </>
  );
}
