import type { Donation, DuaRequest } from '@marhala/core/giving';
import type { ReactNode } from 'react';
import { LiveContent } from '@/features/account';
import { OrderScreen } from '@/features/checkout';
import { useLiveDoc } from '@/platform/backend';
import { useFormat } from '@/platform/i18n';
import { Card, EmblemHero, Section, StatusTimeline, Text, type TimelineStep } from '@/ui';
import { DonationPanel } from './donation-panel';
import { useStrings } from './strings';
import { useSummaryStrings } from './strings/summary';

function AttachedDonation({ donationId }: { donationId: string }): ReactNode {
  const t = useStrings();
  const liveDonation = useLiveDoc<Donation>(`donations/${donationId}`, { saveFor: 'account' });
  return (
    <Section title={t('dua.attachedDonation')}>
      <LiveContent live={liveDonation}>
        {(donation) => donation && <DonationPanel donation={donation} />}
      </LiveContent>
    </Section>
  );
}

function DuaDetails({ dua }: { dua: DuaRequest }): ReactNode {
  const t = useStrings();
  const summary = useSummaryStrings();
  const format = useFormat();
  const steps: TimelineStep[] = [
    { title: summary('duaStatus.submitted'), detail: format.moment(dua.createdAt), state: 'done' },
    dua.recitedAt
      ? { title: summary('duaStatus.recited'), detail: format.moment(dua.recitedAt), state: 'done' }
      : { title: t('dua.waiting'), detail: t('dua.waitingHelp'), state: 'current' },
  ];
  return (
    <>
      <EmblemHero
        gradient="violet"
        icon="email-heart-outline"
        title={summary('duaFor', { name: dua.recipientName })}
      >
        <Text color="onHero">{dua.intention}</Text>
      </EmblemHero>
      <Card>
        <StatusTimeline steps={steps} />
      </Card>
      {dua.donationId ? <AttachedDonation donationId={dua.donationId} /> : null}
    </>
  );
}

export function DuaScreen(): ReactNode {
  const t = useStrings();
  return (
    <OrderScreen<DuaRequest> title={t('dua.detailTitle')} collection="duaRequests">
      {(dua) => <DuaDetails dua={dua} />}
    </OrderScreen>
  );
}
