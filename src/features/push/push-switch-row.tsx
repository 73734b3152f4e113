import { useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useCommon } from '@/platform/i18n';
import { useOnline } from '@/platform/network';
import { useServices } from '@/services';
import type { PushPermission } from '@/services/push';
import { Divider, GroupedList, ListRow, SwitchRow } from '@/ui';
import { usePushSettings, usePushSyncStatus } from './registration';
import { useStrings } from './strings';

/** The push setting, for use inside a `GroupedList`. */
export function PushSwitchRow(): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const { push } = useServices();
  const isOnline = useOnline();
  const { isEnabled, registeredToken } = usePushSettings();
  const { hasFailed } = usePushSyncStatus();
  const [permission, setPermission] = useState<PushPermission>();

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    const result = shouldEnable ? await push.requestPermission() : undefined;
    setPermission(result);
    usePushSettings.setState({ isEnabled: result === 'granted' });
  }

  const isBlocked = permission === 'denied' || permission === 'unsupported';
  const isSyncPending = hasFailed || (!isOnline && isEnabled !== (registeredToken !== null));
  return (
    <>
      <SwitchRow
        icon={isBlocked ? 'bell-off-outline' : 'bell-ring-outline'}
        tone={isBlocked || isSyncPending ? 'warning' : 'accent'}
        title={t('title')}
        detail={isBlocked ? t(permission) : t(isSyncPending ? 'syncPending' : 'detail')}
        value={isEnabled}
        onChange={setEnabled}
      />
      {permission === 'denied' && Platform.OS !== 'web' && (
        <>
          <Divider />
          <ListRow
            icon="cog-outline"
            tone="muted"
            title={common('action.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        </>
      )}
    </>
  );
}

/** The push setting as a card. Renders nothing if push was already enabled on mount. */
export function PushOptIn(): ReactNode {
  const [wasEnabled] = useState(() => usePushSettings.getState().isEnabled);
  if (wasEnabled) return null;
  return (
    <GroupedList>
      <PushSwitchRow />
    </GroupedList>
  );
}
