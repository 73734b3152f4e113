import type { Mutawwif } from '@marhala/core/guides';
import { useState, type ReactNode } from 'react';
import { PagedList, RoleOnly } from '@/features/account';
import { usePagedQuery, type QuerySpec } from '@/platform/backend';
import { Card, ChipGroup, Screen, StateView, Text } from '@/ui';
import { GuideSummary } from '../list/guide-card';
import { VERIFIED_GUIDES, WAITING_GUIDES } from '../queries';
import { useStrings } from '../strings';
import { VerificationSheet } from './verification-sheet';

const PAGE_SIZE = 20;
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
  const [tab, setTab] = useState<Tab>('waiting');
  const [selectedGuide, setSelectedGuide] = useState<Mutawwif | null>(null);
  const guides = usePagedQuery<Mutawwif>({
    ...TAB_QUERIES[tab],
    orderBy: [['name', 'asc']],
    limit: PAGE_SIZE,
  });

  return (
    <Screen title={t('staff.guides')} parent="/staff" scroll={false}>
      <PagedList
        query={guides}
        header={
          <ChipGroup
            label={t('staff.status')}
            options={TABS.map((value) => ({ value, label: t(`staff.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        }
        emptyState={
          <StateView
            icon="account-check-outline"
            title={t('staff.noGuides')}
            message={t('staff.noGuidesHelp')}
          />
        }
        renderItem={(guide) => (
          <Card onPress={() => setSelectedGuide(guide)}>
            <GuideSummary guide={guide} />
            <Text variant="detail" color="soft" numberOfLines={2}>
              {guide.bio}
            </Text>
          </Card>
        )}
      />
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
