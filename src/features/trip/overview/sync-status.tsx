import { getItemTitle } from '@marhala/core/trip-summary';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { promptSignIn, useProfile } from '@/features/account';
import { useCommon, useLanguage } from '@/platform/i18n';
import { Banner, GroupedList, ListRow } from '@/ui';
import { getChildStores, tripStore } from '../store/stores';
import { useStrings } from '../strings';
import { hasUnsentRecords, listRejectedIds } from '../sync/collection';
import { retryRejectedWrites, useSyncAccess } from '../sync/trip-sync';

/** Renders nothing unless the session has expired or the server rejected a record. */
export function SyncProblemBanner({ tripId }: { tripId: string }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const language = useLanguage();
  const isDenied = useSyncAccess((access) => access.isDenied);
  const isTripRejected = useStore(tripStore, ({ unsent }) => unsent[tripId]?.isRejected);
  const items = useStore(getChildStores(tripId).items);
  const checklist = useStore(getChildStores(tripId).checklist);

  if (isDenied) {
    const action = { label: common('action.signIn'), onPress: promptSignIn };
    return (
      <Banner
        tone="warning"
        icon="account-lock-outline"
        message={t('sync.denied')}
        action={action}
      />
    );
  }

  const names = new Set(
    listRejectedIds(items).map((id) => {
      const item = items.records[id];
      return item ? getItemTitle(item, language) : t('sync.tripDetails');
    }),
  );
  if (isTripRejected) names.add(t('sync.tripDetails'));
  if (listRejectedIds(checklist).length > 0) names.add(t('checklist.title'));
  if (names.size === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-alert"
      title={t('sync.rejected')}
      message={t('sync.rejectedHelp', { names: [...names].join(', ') })}
      action={{ label: common('action.retry'), onPress: retryRejectedWrites }}
    />
  );
}

export function SyncStatusRow({ tripId }: { tripId: string }): ReactNode {
  const t = useStrings();
  const profile = useProfile();
  const isTripUnsent = useStore(tripStore, ({ unsent }) => tripId in unsent);
  const hasUnsentItems = useStore(getChildStores(tripId).items, hasUnsentRecords);
  const hasUnsentChecklist = useStore(getChildStores(tripId).checklist, hasUnsentRecords);
  const isPending = isTripUnsent || hasUnsentItems || hasUnsentChecklist;
  return (
    <GroupedList>
      {!profile && (
        <ListRow
          icon="cellphone"
          tone="muted"
          title={t('sync.local')}
          detail={t('sync.guestHelp')}
          onPress={promptSignIn}
        />
      )}
      {profile && isPending && (
        <ListRow
          icon="cloud-upload-outline"
          tone="muted"
          title={t('sync.local')}
          detail={t('sync.pendingHelp')}
        />
      )}
      {profile && !isPending && <ListRow icon="cloud-check-outline" title={t('sync.sent')} />}
    </GroupedList>
  );
}
