import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile } from '@/features/account';
import { useMethodSummary } from '@/features/prayer';
import { PushSwitchRow } from '@/features/push';
import { GroupedList, ListRow, Screen, Section } from '@/ui';
import { DisplaySettings } from './display-settings';
import { useStrings } from './strings';

export function SettingsScreen(): ReactNode {
  const t = useStrings();
  const profile = useProfile();
  const methodSummary = useMethodSummary();
  return (
    <Screen title={t('title')} parent="/me">
      <Section title={t('section.prayer')}>
        <GroupedList>
          <ListRow
            icon="mosque-outline"
            title={t('method')}
            detail={methodSummary}
            onPress={() => router.navigate('/prayer/settings')}
          />
        </GroupedList>
      </Section>
      <Section title={t('section.notifications')}>
        <GroupedList>
          <ListRow
            icon="bell-ring-outline"
            tone="gold"
            title={t('alerts.title')}
            detail={t('alerts.detail')}
            onPress={() => router.navigate('/prayer/alerts')}
          />
          <PushSwitchRow />
        </GroupedList>
      </Section>
      <Section title={t('section.display')}>
        <DisplaySettings />
      </Section>
      <Section title={t('section.about')}>
        <GroupedList>
          <ListRow
            icon="shield-lock-outline"
            tone="violet"
            title={t('storage.title')}
            onPress={() => router.navigate('/settings/storage')}
          />
          <ListRow
            icon="book-heart-outline"
            title={t('credits')}
            onPress={() => router.navigate('/credits')}
          />
          <ListRow
            icon="information-outline"
            tone="muted"
            title={t('version')}
            value={Constants.expoConfig?.version}
          />
        </GroupedList>
      </Section>
      {profile && (
        <GroupedList>
          <ListRow
            icon="account-remove-outline"
            tone="danger"
            title={t('deletion.title')}
            onPress={() => router.navigate('/settings/delete-account')}
          />
        </GroupedList>
      )}
    </Screen>
  );
}
