import type { Profile } from '@marhala/core/account';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { requireSignIn, useProfile, useSignOut } from '@/features/account';
import { useCommon } from '@/platform/i18n';
import {
  Avatar,
  Badge,
  Button,
  Column,
  GroupedList,
  Hero,
  IconButton,
  IconWell,
  ListRow,
  Row,
  Screen,
  Section,
  Text,
} from '@/ui';
import { NameSheet } from './name-sheet';
import { useStrings } from './strings';

const CONSOLES = {
  staff: { key: 'staff', href: '/staff', icon: 'shield-account-outline', tone: 'violet' },
  mutawwif: {
    key: 'guide',
    href: '/guide-console',
    icon: 'calendar-account-outline',
    tone: 'violet',
  },
} as const;

const MINE = [
  { key: 'activity', href: '/activity', icon: 'receipt-text-outline', tone: 'info' },
  { key: 'impact', href: '/impact', icon: 'chart-bar', tone: 'accent' },
  { key: 'trips', href: '/trips', icon: 'bag-suitcase-outline', tone: 'gold' },
] as const;

const APP = [
  { key: 'settings', href: '/settings', icon: 'cog-outline', tone: 'muted' },
  { key: 'credits', href: '/credits', icon: 'book-heart-outline', tone: 'muted' },
] as const;

type Link = (typeof MINE | typeof APP)[number] | (typeof CONSOLES)[keyof typeof CONSOLES];

function Links({ title, links }: { title: string; links: readonly Link[] }): ReactNode {
  const t = useStrings();
  return (
    <Section title={title}>
      <GroupedList>
        {links.map(({ key, href, ...look }) => (
          <ListRow
            key={key}
            {...look}
            title={t(`${key}.title`)}
            detail={t(`${key}.detail`)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </GroupedList>
    </Section>
  );
}

function GuestHero(): ReactNode {
  const t = useStrings();
  const common = useCommon();
  return (
    <Hero>
      <Row gap="lg">
        <IconWell icon="account-outline" tone="glass" size={60} round />
        <Column gap="xxs" grow>
          <Text variant="title" color="onHero">
            {t('guest.title')}
          </Text>
          <Text variant="detail" color="onHeroSoft">
            {t('guest.detail')}
          </Text>
        </Column>
      </Row>
      <Button
        variant="glass"
        icon="login"
        label={common('action.signIn')}
        onPress={requireSignIn}
      />
    </Hero>
  );
}

function ProfileHero({ profile }: { profile: Profile }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const [renaming, setRenaming] = useState(false);
  return (
    <Hero>
      <Row>
        <Avatar name={profile.displayName} size={60} />
        <Column gap="xs" grow>
          <Text variant="title" color="onHero">
            {profile.displayName}
          </Text>
          <Badge tone="glass" icon="check-decagram" label={common(`role.${profile.role}`)} />
        </Column>
        <IconButton
          variant="glass"
          icon="pencil-outline"
          label={t('name.change')}
          onPress={() => setRenaming(true)}
        />
      </Row>
      {renaming && <NameSheet profile={profile} onClose={() => setRenaming(false)} />}
    </Hero>
  );
}

export function MeScreen(): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const profile = useProfile();
  const signOut = useSignOut();
  return (
    <Screen tab title={common('tab.me')}>
      {profile ? <ProfileHero profile={profile} /> : <GuestHero />}
      {profile && profile.role !== 'user' && (
        <Links title={t('group.work')} links={[CONSOLES[profile.role]]} />
      )}
      <Links title={t('group.mine')} links={MINE} />
      <Links title={t('group.app')} links={APP} />
      {profile && (
        <Button variant="outlined" icon="logout" label={t('signOut')} onPress={signOut} />
      )}
    </Screen>
  );
}
