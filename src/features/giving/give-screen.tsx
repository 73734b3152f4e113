import { CAUSE_TYPES, type Cause, type CauseType } from '@marhala/core/giving';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LiveContent } from '@/features/account';
import { useCommon } from '@/platform/i18n';
import { Column, Hero, IconButton, IconWell, Row, Screen, Segments, StateView, Text } from '@/ui';
import { CauseCard } from './cause-card';
import { CAUSE_STYLES } from './cause-styles';
import { useActiveCauses } from './queries';
import { useStrings } from './strings';
import { useSummaryStrings } from './strings/summary';

function CauseTypesHero(): ReactNode {
  const t = useStrings();
  const summary = useSummaryStrings();
  return (
    <Hero>
      <Text role="heading" aria-level={2} variant="eyebrow" color="heroGold">
        {t('give.heading')}
      </Text>
      {CAUSE_TYPES.map((type) => (
        <Row key={type}>
          <IconWell icon={CAUSE_STYLES[type].icon} tone="glass" />
          <Column gap={0} grow>
            <Text variant="heading" color="onHero">
              {summary(`type.${type}`)}
            </Text>
            <Text variant="detail" color="onHeroSoft">
              {t(`typeDescription.${type}`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Hero>
  );
}

function CauseList({ causes }: { causes: Cause[] }): ReactNode {
  const t = useStrings();
  if (causes.length === 0) {
    return (
      <StateView icon="hand-heart-outline" title={t('give.empty')} message={t('give.emptyHelp')} />
    );
  }
  return (
    <Column>
      {causes.map((cause) => (
        <CauseCard
          key={cause.id}
          cause={cause}
          onPress={() => router.navigate(`/give/${cause.id}`)}
        />
      ))}
    </Column>
  );
}

export function GiveScreen(): ReactNode {
  const t = useStrings();
  const summary = useSummaryStrings();
  const common = useCommon();
  const activeCauses = useActiveCauses();
  const [typeFilter, setTypeFilter] = useState<CauseType | 'all'>('all');
  const matchesFilter = ({ type }: Cause): boolean => typeFilter === 'all' || type === typeFilter;
  return (
    <Screen
      title={t('give.title')}
      actions={
        <IconButton
          icon="chart-bar"
          label={summary('impactTitle')}
          onPress={() => router.navigate('/impact')}
        />
      }
    >
      <CauseTypesHero />
      <Segments<CauseType | 'all'>
        label={t('give.filter')}
        options={[
          { value: 'all', label: common('all') },
          ...CAUSE_TYPES.map((type) => ({ value: type, label: summary(`type.${type}`) })),
        ]}
        value={typeFilter}
        onChange={setTypeFilter}
      />
      <LiveContent live={activeCauses}>
        {(causes) => <CauseList causes={causes.filter(matchesFilter)} />}
      </LiveContent>
    </Screen>
  );
}
