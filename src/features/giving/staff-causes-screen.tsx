import type { Cause } from '@marhala/core/giving';
import { useState, type ReactNode } from 'react';
import { PagedList, RoleOnly } from '@/features/account';
import { usePagedQuery } from '@/platform/backend';
import { Button, Screen, Segments, StateView } from '@/ui';
import { CauseCard } from './cause-card';
import { CauseEditor } from './cause-editor';
import { useStrings } from './strings';

const PAGE_SIZE = 20;

function CauseListScreen(): ReactNode {
  const t = useStrings();
  const [showsActive, setShowsActive] = useState(true);
  const [editedCause, setEditedCause] = useState<Cause | 'new'>();
  const causes = usePagedQuery<Cause>({
    path: 'causes',
    where: [['active', '==', showsActive]],
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  });
  return (
    <Screen
      title={t('causes.title')}
      parent="/staff"
      scroll={false}
      footer={<Button icon="plus" label={t('causes.new')} onPress={() => setEditedCause('new')} />}
    >
      <PagedList
        query={causes}
        header={
          <Segments
            label={t('causes.title')}
            options={[
              { value: true, label: t('causes.open') },
              { value: false, label: t('causes.closed') },
            ]}
            value={showsActive}
            onChange={setShowsActive}
          />
        }
        emptyState={
          <StateView
            icon="hand-heart-outline"
            title={t('causes.empty')}
            message={t('causes.emptyHelp')}
          />
        }
        renderItem={(cause) => <CauseCard cause={cause} onPress={() => setEditedCause(cause)} />}
      />
      {editedCause && (
        <CauseEditor
          cause={editedCause === 'new' ? undefined : editedCause}
          onClose={() => setEditedCause(undefined)}
        />
      )}
    </Screen>
  );
}

export function StaffCausesScreen(): ReactNode {
  const t = useStrings();
  return (
    <RoleOnly only="staff" title={t('causes.title')}>
      <CauseListScreen />
    </RoleOnly>
  );
}
