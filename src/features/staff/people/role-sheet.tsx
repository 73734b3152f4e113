import type { Profile } from '@marhala/core/account';
import { ROLES, setRole } from '@marhala/core/staff';
import { useState, type ReactNode } from 'react';
import { useProfile, useServerAction } from '@/features/account';
import { callServer } from '@/platform/backend';
import { useCommon } from '@/platform/i18n';
import {
  ActionButton,
  Avatar,
  ChoiceList,
  confirm,
  GroupedList,
  ListRow,
  Sheet,
  toast,
} from '@/ui';
import { useStrings } from './strings';

const ROLE_ICONS = {
  user: 'account-outline',
  mutawwif: 'account-star-outline',
  staff: 'shield-account-outline',
} as const;

export interface Person {
  profile: Profile;
  /** Known only for a search result, as Profiles do not store it. */
  email?: string;
}

export function RoleSheet({ profile, email, onClose }: Person & { onClose(): void }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const isOwnProfile = useProfile()?.id === profile.id;
  const [selectedRole, setSelectedRole] = useState(profile.role);
  const action = useServerAction((reason) =>
    reason === 'lastStaff' || reason === 'profileNotFound' ? t(`error.${reason}`) : undefined,
  );

  async function saveRole(): Promise<void> {
    const consequences = [
      profile.role === 'mutawwif' && t('confirm.revokeGuide'),
      profile.role === 'staff' &&
        t(isOwnProfile ? 'confirm.revokeOwnStaff' : 'confirm.revokeStaff'),
      selectedRole === 'mutawwif' && t('confirm.grantGuide'),
      selectedRole === 'staff' && t('confirm.grantStaff'),
    ];
    const isConfirmed = await confirm({
      title: t('confirm.title', { role: common(`role.${selectedRole}`) }),
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: t('confirm.action'),
      destructive: profile.role !== 'user',
    });
    if (!isConfirmed) return;
    if (
      !(await action.run(() => callServer(setRole, { profileId: profile.id, role: selectedRole })))
    )
      return;
    onClose();
    toast(t('saved'));
  }

  return (
    <Sheet
      title={t('role')}
      onClose={onClose}
      footer={
        <ActionButton
          action={action}
          label={common('action.save')}
          disabled={selectedRole === profile.role}
          onPress={saveRole}
        />
      }
    >
      <GroupedList>
        <ListRow
          leading={<Avatar name={profile.displayName} />}
          title={profile.displayName}
          detail={email}
        />
      </GroupedList>
      <ChoiceList
        label={t('role')}
        options={ROLES.map((value) => ({
          value,
          icon: ROLE_ICONS[value],
          label: common(`role.${value}`),
          detail: t(`roleDetail.${value}`),
        }))}
        value={selectedRole}
        onChange={setSelectedRole}
      />
    </Sheet>
  );
}
