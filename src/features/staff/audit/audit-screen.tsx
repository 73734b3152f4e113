import type { AuditEntry } from '@marhala/core/audit';
import type { ReactNode } from 'react';
import { PagedList, RoleOnly } from '@/features/account';
import { usePagedQuery } from '@/platform/backend';
import { Screen, StateView } from '@/ui';
import { AuditCard } from './audit-card';
import { useStrings } from './strings';

const PAGE_SIZE = 30;

function AuditLog(): ReactNode {
  const t = useStrings();
  const entries = usePagedQuery<AuditEntry>({
    path: 'auditLog',
    orderBy: [['at', 'desc']],
    limit: PAGE_SIZE,
  });
  return (
    <Screen title={t('title')} parent="/staff" scroll={false}>
      <PagedList
        query={entries}
        emptyState={
          <StateView icon="history" title={t('empty.title')} message={t('empty.message')} />
        }
        renderItem={(entry) => <AuditCard entry={entry} />}
      />
    </Screen>
  );
}

export function AuditScreen(): ReactNode {
  const t = useStrings();
  return (
    <RoleOnly only="staff" title={t('title')}>
      <AuditLog />
    </RoleOnly>
  );
}
