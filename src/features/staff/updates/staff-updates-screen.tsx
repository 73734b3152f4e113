import { MINUTE_MS } from '@marhala/core/time';
import type { HaramainUpdate, SaveUpdateResult } from '@marhala/core/updates';
import { useState, type ReactNode } from 'react';
import { PagedList, RoleOnly } from '@/features/account';
import { UpdateCard, useUpdateFeed } from '@/features/updates';
import { haptics } from '@/platform/haptics';
import { useNow } from '@/platform/visibility';
import { Banner, Button, Screen, StateView, Text, toast } from '@/ui';
import { useStrings } from './strings';
import { UpdateSheet } from './update-sheet';

function UpdateManager(): ReactNode {
  const t = useStrings();
  const now = useNow(MINUTE_MS);
  const feed = useUpdateFeed(null);
  const [editTarget, setEditTarget] = useState<HaramainUpdate | 'new'>();
  const [isPushUnavailable, setIsPushUnavailable] = useState(false);

  function handleSaved({ pushStatus }: SaveUpdateResult): void {
    setEditTarget(undefined);
    setIsPushUnavailable(pushStatus === 'unavailable');
    haptics.success();
    if (pushStatus !== 'unavailable') toast(t(`saved.${pushStatus}`));
  }

  return (
    <Screen
      title={t('title')}
      parent="/staff"
      scroll={false}
      footer={
        <>
          {isPushUnavailable && (
            <Banner tone="warning" icon="bell-off-outline" message={t('saved.unavailable')} />
          )}
          <Button icon="plus" label={t('newUpdate')} onPress={() => setEditTarget('new')} />
        </>
      }
    >
      <PagedList
        query={feed}
        header={feed.data?.length ? <Text color="muted">{t('listHelp')}</Text> : null}
        emptyState={
          <StateView
            icon="bullhorn-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        renderItem={(update) => <UpdateCard update={update} now={now} onSelect={setEditTarget} />}
      />
      {editTarget && (
        <UpdateSheet
          existing={editTarget === 'new' ? null : editTarget}
          onSaved={handleSaved}
          onClose={() => setEditTarget(undefined)}
        />
      )}
    </Screen>
  );
}

export function StaffUpdatesScreen(): ReactNode {
  const t = useStrings();
  return (
    <RoleOnly only="staff" title={t('title')}>
      <UpdateManager />
    </RoleOnly>
  );
}
