import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Banner, Button, Card, GroupedList, Hero, ListRow, Screen, Section, Text } from '@/ui';
import { CREDIT_GROUPS } from './credit-groups';
import { useStrings } from './strings';
import { TANZIL_NOTICE } from './tanzil-notice';

export function CreditsScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('title')} parent="/me">
      <Hero>
        <Text variant="headline" color="onHero">
          {t('heading')}
        </Text>
        <Text color="onHeroSoft">{t('intro')}</Text>
      </Hero>
      {CREDIT_GROUPS.map(({ group, credits }) => (
        <Section key={group} title={t(`group.${group}`)}>
          <GroupedList>
            {credits.map(({ use, name }) => (
              <ListRow key={use} title={name} detail={t(`use.${use}`)} />
            ))}
          </GroupedList>
          {group === 'duas' && <Banner message={t('authorship')} />}
        </Section>
      ))}
      <Section title={t('notice')}>
        <Card>
          {TANZIL_NOTICE.map((paragraph) => (
            <Text key={paragraph} variant="detail" color="soft" accessibilityLanguage="en">
              {paragraph}
            </Text>
          ))}
          <Button
            variant="tonal"
            icon="open-in-new"
            label={t('openSite')}
            onPress={() => openURL('https://tanzil.net')}
          />
        </Card>
      </Section>
    </Screen>
  );
}
