import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommon } from '@/platform/i18n';
import { Button, Column, GroupedList, Hero, ListRow, Screen, Text } from '@/ui';
import { Skyline } from '../art/skyline';
import { useStrings } from '../strings';
import { useCardStrings } from '../strings/card';

const BENEFITS = [
  { key: 'pace', icon: 'speedometer-medium', tone: 'accent' },
  { key: 'prayers', icon: 'mosque', tone: 'gold' },
  { key: 'rites', icon: 'rotate-left', tone: 'violet' },
  { key: 'offline', icon: 'wifi-off', tone: 'info' },
] as const;

export function WelcomeScreen(): ReactNode {
  const t = useStrings();
  const cardStrings = useCardStrings();
  const common = useCommon();
  return (
    <Screen
      tab
      wash
      title={common('tab.trip')}
      footer={
        <Button
          label={cardStrings('plan')}
          onPress={() => router.push('/trip/new?afterSave=back')}
        />
      }
    >
      <Hero>
        <Column gap="xs">
          <Text variant="headline" color="onHero">
            {t('welcome.title')}
          </Text>
          <Text color="onHeroSoft">{t('welcome.message')}</Text>
        </Column>
        <Skyline city="mecca" />
      </Hero>
      <GroupedList>
        {BENEFITS.map(({ key, ...appearance }) => (
          <ListRow
            key={key}
            {...appearance}
            title={t(`welcome.${key}.title`)}
            detail={t(`welcome.${key}.detail`)}
          />
        ))}
      </GroupedList>
    </Screen>
  );
}
