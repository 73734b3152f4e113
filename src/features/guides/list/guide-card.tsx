import { findNextFreeDate, roundRating, type Mutawwif } from '@marhala/core/guides';
import type { IsoDate } from '@marhala/core/time';
import { memo, type ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { Avatar, Badge, Card, Column, Divider, Icon, Row, Text } from '@/ui';
import { formatRate } from '../format-rate';
import { useStrings } from '../strings';

/** Avatar, name, rating and languages. */
export function GuideSummary({ guide }: { guide: Mutawwif }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  return (
    <Row align="flex-start">
      <Avatar name={guide.name} size={56} />
      <Column gap="xs" grow>
        <Text variant="heading">{guide.name}</Text>
        {guide.reviewCount === 0 ? (
          <Badge tone="info" icon="creation-outline" label={t('guide.new')} />
        ) : (
          <Row gap="xs">
            <Icon name="star" size={18} color="trim" />
            <Text variant="label">{format.number(roundRating(guide.rating), 1)}</Text>
            <Text variant="detail" color="muted" grow>
              {`· ${t('guide.reviewCount', { count: guide.reviewCount })}`}
            </Text>
          </Row>
        )}
        <Text variant="detail" color="muted">
          {guide.languages.map((language) => t(`language.${language}`)).join(', ')}
        </Text>
      </Column>
    </Row>
  );
}

interface GuideCardProps {
  guide: Mutawwif;
  today: IsoDate;
  /** True when the list is filtered by dates, so every guide in it is free on them. */
  hasDateFilter: boolean;
  onOpen(guide: Mutawwif): void;
}

export const GuideCard = memo(function GuideCard({
  guide,
  today,
  hasDateFilter,
  onOpen,
}: GuideCardProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const nextFreeDate = findNextFreeDate(guide.freeRanges, today);

  function describeAvailability(): string {
    if (hasDateFilter) return t('guide.freeOnYourDates');
    if (!nextFreeDate) return t('guide.noFreeDays');
    if (nextFreeDate === today) return t('guide.freeToday');
    return t('guide.freeFrom', { date: format.date(nextFreeDate, 'short') });
  }

  return (
    <Card onPress={() => onOpen(guide)}>
      <GuideSummary guide={guide} />
      <Divider />
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="label" color={nextFreeDate ? 'accent' : 'muted'}>
          {describeAvailability()}
        </Text>
        <Text variant="heading">
          {formatRate(format, guide.dailyRateCents, guide.currency)}
          <Text variant="detail" color="muted">{` ${t('guide.perDay')}`}</Text>
        </Text>
      </Row>
    </Card>
  );
});
