import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LiveContent, RoleOnly } from '@/features/account';
import { useCommon, useFormat } from '@/platform/i18n';
import {
  Column,
  GroupedList,
  Hero,
  Icon,
  IconButton,
  IconWell,
  ListRow,
  Row,
  Screen,
  Section,
  Skeleton,
  Text,
  Tile,
  TileGrid,
} from '@/ui';
import { PUBLISHERS, QUEUES, TOOL_GROUPS } from './destinations';
import { useStrings } from './strings';
import { useQueueCounts } from './use-queue-counts';

function openDestination(name: string): void {
  router.navigate(`/staff/${name}`);
}

function WaitingHero({ counts }: { counts: number[] }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  return (
    <Hero>
      <Row>
        <Column gap="xxs" grow>
          <Text variant="eyebrow" color="heroGold">
            {t('waiting')}
          </Text>
          <Text variant="display" color="onHero">
            {format.number(totalCount)}
          </Text>
          <Text variant="detail" color="onHeroSoft">
            {totalCount > 0
              ? t('queueCount', { count: counts.filter(Boolean).length })
              : t('allQueuesEmpty')}
          </Text>
        </Column>
        <IconWell icon={totalCount > 0 ? 'tray-full' : 'check-all'} tone="glass" size={72} round />
      </Row>
    </Hero>
  );
}

function QueueCount({ count }: { count: number | undefined }): ReactNode {
  const format = useFormat();
  return (
    <Row gap="xs">
      {count !== undefined && (
        <Text variant={count > 0 ? 'title' : 'body'} color={count > 0 ? 'accent' : 'muted'} tabular>
          {format.number(count)}
        </Text>
      )}
      <Icon name="chevron-right" color="muted" />
    </Row>
  );
}

function StaffConsole({ staffName }: { staffName: string }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const counts = useQueueCounts();
  return (
    <Screen
      title={t('title')}
      subtitle={staffName}
      parent="/me"
      onRefresh={counts.refresh}
      actions={
        <IconButton icon="refresh" label={common('action.refresh')} onPress={counts.refresh} />
      }
    >
      <LiveContent live={counts} skeleton={<Skeleton rows={1} height={131} />}>
        {(data) => <WaitingHero counts={data} />}
      </LiveContent>
      <TileGrid>
        {PUBLISHERS.map(({ name, ...appearance }) => (
          <Tile
            key={name}
            {...appearance}
            title={t(`destination.${name}`)}
            detail={t(`detail.${name}`)}
            onPress={() => openDestination(name)}
          />
        ))}
      </TileGrid>
      <Section title={t('group.queues')}>
        <GroupedList>
          {QUEUES.map(({ name, icon, tone }, index) => (
            <ListRow
              key={name}
              icon={icon}
              tone={tone}
              title={t(`destination.${name}`)}
              detail={t(`detail.${name}`)}
              trailing={<QueueCount count={counts.data?.[index]} />}
              onPress={() => openDestination(name)}
            />
          ))}
        </GroupedList>
      </Section>
      {TOOL_GROUPS.map(({ group, tools }) => (
        <Section key={group} title={t(`group.${group}`)}>
          <GroupedList>
            {tools.map(({ name, ...appearance }) => (
              <ListRow
                key={name}
                {...appearance}
                title={t(`destination.${name}`)}
                onPress={() => openDestination(name)}
              />
            ))}
          </GroupedList>
        </Section>
      ))}
    </Screen>
  );
}

export function StaffConsoleScreen(): ReactNode {
  const t = useStrings();
  return (
    <RoleOnly only="staff" title={t('title')}>
      {({ displayName }) => <StaffConsole staffName={displayName} />}
    </RoleOnly>
  );
}
