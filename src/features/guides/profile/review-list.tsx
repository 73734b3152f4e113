import { type Review } from '@marhala/core/guides';
import { getSaudiDate } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { LiveContent } from '@/features/account';
import { usePagedQuery } from '@/platform/backend';
import { useCommon, useFormat } from '@/platform/i18n';
import { Button, Card, Column, Row, Section, Text } from '@/ui';
import { useStrings } from '../strings';
import { StarRating } from './stars';

const PAGE_SIZE = 5;

function ReviewCard({ review }: { review: Review }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  return (
    <Card>
      <Row align="flex-start">
        <Column gap={0} grow>
          <Text variant="bodyStrong">{review.authorName ?? t('review.anonymousAuthor')}</Text>
          <Text variant="caption" color="muted">
            {format.date(getSaudiDate(review.createdAt), 'month')}
          </Text>
        </Column>
        <StarRating stars={review.stars} />
      </Row>
      {review.comment ? <Text color="soft">{review.comment}</Text> : null}
    </Card>
  );
}

interface ReviewListProps {
  mutawwifId: string;
  reviewCount: number;
}

export function ReviewList({ mutawwifId, reviewCount }: ReviewListProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const reviews = usePagedQuery<Review>({
    path: 'reviews',
    where: [['mutawwifId', '==', mutawwifId]],
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  });
  return (
    <Section title={t('review.listTitle')}>
      {reviewCount === 0 ? (
        <Card>
          <Text color="muted">{t('review.empty')}</Text>
        </Card>
      ) : (
        <LiveContent live={reviews}>
          {(rows) => (
            <>
              {rows.map((review) => (
                <ReviewCard key={review.id} review={review} />
              ))}
              {reviews.hasMore && rows.length < reviewCount && (
                <Button
                  variant="tonal"
                  label={common('action.showMore')}
                  onPress={reviews.loadMore}
                />
              )}
            </>
          )}
        </LiveContent>
      )}
    </Section>
  );
}
