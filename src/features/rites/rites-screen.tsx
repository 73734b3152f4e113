import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLanguage } from '@/platform/i18n';
import { Button, Column, GroupedList, Hero, Kaaba, Row, Screen, Section, Text } from '@/ui';
import { RITE_GROUPS, RITES } from './catalogue';
import { RoundRing } from './counter/round-ring';
import { ROUND_COUNT } from './counter/rounds';
import { RiteRow } from './rite-row';
import { useStrings } from './strings';

function CounterHero(): ReactNode {
  const t = useStrings();
  return (
    <Hero>
      <Row>
        <Column gap="xs" grow>
          <Text variant="eyebrow" color="heroGold">
            {t('intro.eyebrow')}
          </Text>
          <Text variant="title" color="onHero">
            {t('intro.title')}
          </Text>
        </Column>
        <RoundRing completedRounds={ROUND_COUNT} size={92}>
          <Kaaba size={52} />
        </RoundRing>
      </Row>
      <Row gap="sm" wrap>
        {(['tawaf', 'sai'] as const).map((riteId) => (
          <Button
            key={riteId}
            grow
            compact
            variant="glass"
            icon="gesture-tap"
            label={t(`intro.${riteId}`)}
            onPress={() => router.navigate(`/rites/${riteId}/counter`)}
          />
        ))}
      </Row>
    </Hero>
  );
}

function RiteGroup({ group }: { group: keyof typeof RITE_GROUPS }): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  return (
    <Section title={t(`group.${group}`)}>
      <GroupedList>
        {RITE_GROUPS[group].map((riteId, index) => {
          const name = RITES[riteId].name[language];
          return (
            <RiteRow
              key={riteId}
              riteId={riteId}
              title={group === 'umrah' ? `${index + 1}. ${name}` : name}
              onPress={() => router.navigate(`/rites/${riteId}`)}
            />
          );
        })}
      </GroupedList>
    </Section>
  );
}

export function RitesScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('title')}>
      <CounterHero />
      <RiteGroup group="umrah" />
      <RiteGroup group="journey" />
      <RiteGroup group="taharah" />
    </Screen>
  );
}
