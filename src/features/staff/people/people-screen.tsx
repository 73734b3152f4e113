import { zodResolver } from '@hookform/resolvers/zod';
import type { Profile } from '@marhala/core/account';
import { findProfileByEmail } from '@marhala/core/staff';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { PagedList, RoleOnly, useServerAction } from '@/features/account';
import { callServer, usePagedQuery } from '@/platform/backend';
import { useCommon } from '@/platform/i18n';
import {
  ActionButton,
  Avatar,
  Card,
  FormField,
  GroupedList,
  ListRow,
  Screen,
  Segments,
  StateView,
} from '@/ui';
import { RoleSheet, type Person } from './role-sheet';
import { useStrings } from './strings';

const PAGE_SIZE = 30;
const LISTED_ROLES = ['staff', 'mutawwif'] as const;

function EmailSearch({ onFound }: { onFound(person: Person): void }): ReactNode {
  const t = useStrings();
  const action = useServerAction();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(findProfileByEmail.input),
    defaultValues: { email: '' },
  });
  const submitSearch = handleSubmit(({ email }) =>
    action.run(async () => {
      const profile = await callServer(findProfileByEmail, { email });
      if (profile) onFound({ profile, email });
      else setError('email', { message: 'notFound' });
    }),
  );
  return (
    <Card>
      <FormField
        control={control}
        name="email"
        label={t('email')}
        help={t('emailHelp')}
        messages={{ invalidEmail: t('invalidEmail'), notFound: t('emailNotFound') }}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => submitSearch()}
      />
      <ActionButton action={action} icon="magnify" label={t('find')} onPress={submitSearch} />
    </Card>
  );
}

function PeopleManager(): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const [listedRole, setListedRole] = useState<(typeof LISTED_ROLES)[number]>('staff');
  const [selectedPerson, setSelectedPerson] = useState<Person>();
  const profiles = usePagedQuery<Profile>({
    path: 'profiles',
    where: [['role', '==', listedRole]],
    orderBy: [['displayName', 'asc']],
    limit: PAGE_SIZE,
  });
  return (
    <Screen title={t('title')} parent="/staff" scroll={false}>
      <PagedList
        query={profiles}
        header={
          <>
            <EmailSearch onFound={setSelectedPerson} />
            <Segments
              label={t('role')}
              options={LISTED_ROLES.map((value) => ({ value, label: common(`role.${value}`) }))}
              value={listedRole}
              onChange={setListedRole}
            />
          </>
        }
        emptyState={
          <StateView
            icon="account-search-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        renderItem={(profile) => (
          <GroupedList>
            <ListRow
              leading={<Avatar name={profile.displayName} size={44} />}
              title={profile.displayName}
              detail={common(`role.${profile.role}`)}
              onPress={() => setSelectedPerson({ profile })}
            />
          </GroupedList>
        )}
      />
      {selectedPerson && (
        <RoleSheet {...selectedPerson} onClose={() => setSelectedPerson(undefined)} />
      )}
    </Screen>
  );
}

export function PeopleScreen(): ReactNode {
  const t = useStrings();
  return (
    <RoleOnly only="staff" title={t('title')}>
      <PeopleManager />
    </RoleOnly>
  );
}
