import type { Mutawwif } from '@marhala/core/guides';
import { useState, type ReactNode } from 'react';
import { LiveContent, RoleOnly } from '@/features/account';
import { usePagedQuery, type QuerySpec } from '@/platform/backend';
import { useCommon } from '@/platform/i18n';
import { Button, Card, Column, Screen, Segments, StateView } from '@/ui';
import { GuideSummary } from '../list/guide-card';
import { VERIFIED_GUIDES, WAITING_GUIDES } from '../queries';
import { useStrings } from '../strings';
import { VerificationSheet } from './verification-sheet';

const PAGE_SIZE = 50;
const TABS = ['waiting', 'verified', 'unlisted'] as const;
type Tab = (typeof TABS)[number];

const TAB_QUERIES: Record<Tab, QuerySpec> = {
  waiting: WAITING_GUIDES,
  verified: VERIFIED_GUIDES,
  unlisted: {
    path: 'mutawwifs',
    where: [
      ['verified', '==', false],
      ['awaitingReview', '==', false],
    ],
  },
};

function GuideQueue(): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const [tab, setTab] = useState<Tab>('waiting');
  const [selectedGuide, setSelectedGuide] = useState<Mutawwif | null>(null);
  const guides = usePagedQuery<Mutawwif>({
    ...TAB_QUERIES[tab],
    orderBy: [['name', 'asc']],
    limit: PAGE_SIZE,
  });

  function renderGuides(rows: Mutawwif[]): ReactNode {
    if (rows.length === 0) {
      return (
        <StateView
          icon="account-check-outline"
          title={t('staff.noGuides')}
          message={t('staff.noGuidesHelp')}
        />
      );
    }
    return rows.map((guide) => (
      <Card key={guide.id} onPress={() => setSelectedGuide(guide)}>
        <GuideSummary guide={guide} />
      </Card>
    ));
  }

  return (
    <Screen title={t('staff.guides')} parent="/staff">
      <Segments
        label={t('staff.status')}
        options={TABS.map((value) => ({ value, label: t(`staff.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <Column>
        <LiveContent live={guides}>{renderGuides}</LiveContent>
      </Column>
      {guides.hasMore && (
        <Button variant="tonal" label={common('action.showMore')} onPress={guides.loadMore} />
      )}
      {selectedGuide && (
        <VerificationSheet guide={selectedGuide} onClose={() => setSelectedGuide(null)} />
      )}
    </Screen>
  );
}

export function StaffGuidesScreen(): ReactNode {
  const t = useStrings();
  return (
    <RoleOnly only="staff" title={t('staff.guides')}>
      <GuideQueue />
    </RoleOnly>
  );
}
