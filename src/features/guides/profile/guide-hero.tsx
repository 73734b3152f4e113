import { roundRating, type Mutawwif } from '@marhala/core/guides';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { Badge, Column, Hero, Icon, makeStyles, radius, Row, space, Text } from '@/ui';
import { HeroAvatar } from '../hero-avatar';
import { formatRate } from '../format-rate';
import { useStrings } from '../strings';

export function GuideHero({ guide }: { guide: Mutawwif }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const styles = useStyles();
  const hasReviews = guide.reviewCount > 0;
  return (
    <Hero>
      <Row gap="lg">
        <HeroAvatar name={guide.name} size={64} />
        <Column gap="sm" grow>
          <Text variant="title" color="onHero">
            {guide.name}
          </Text>
          <Badge
            tone="glass"
            icon={guide.verified ? 'check-decagram' : 'clock-outline'}
            label={t(guide.verified ? 'guide.verified' : 'guide.unverified')}
          />
        </Column>
      </Row>
      <Row gap="sm" align="stretch" wrap>
        <Column gap={0} style={styles.statistic}>
          <Row gap="xs">
            <Icon name={hasReviews ? 'star' : 'creation-outline'} size={20} color="heroGold" />
            <Text variant="title" color="onHero">
              {hasReviews ? format.number(roundRating(guide.rating), 1) : t('guide.new')}
            </Text>
          </Row>
          <Text variant="detail" color="onHeroSoft">
            {t('guide.reviewCount', { count: guide.reviewCount })}
          </Text>
        </Column>
        <Column gap={0} style={styles.statistic}>
          <Text variant="title" color="onHero">
            {formatRate(format, guide.dailyRateCents, guide.currency)}
          </Text>
          <Text variant="detail" color="onHeroSoft">
            {t('guide.perDay')}
          </Text>
        </Column>
      </Row>
    </Hero>
  );
}

const useStyles = makeStyles(({ color }) => ({
  statistic: {
    flexGrow: 1,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: color.heroShade,
  },
}));
