import type { Profile } from '@marhala/core/account';
import {
  getBookingActor,
  isCancelledOrDeclined,
  isReviewable,
  type Booking,
  type BookingActor,
} from '@marhala/core/guides';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LiveContent, SavedBanner, SignedInOnly } from '@/features/account';
import { Button, NotFound, Screen } from '@/ui';
import { useBooking } from '../queries';
import { useStrings } from '../strings';
import { useRouteId } from '../use-route-id';
import { BookingDetails } from './booking-details';
import { RequestActions } from './request-actions';
import { ReviewSheet } from './review-sheet';

function SignedInBooking({
  bookingId,
  profile,
}: {
  bookingId: string;
  profile: Profile;
}): ReactNode {
  const t = useStrings();
  const live = useBooking(bookingId);
  const [isReviewOpen, setIsReviewOpen] = useState(false);

  function renderMainAction(booking: Booking, actor: BookingActor): ReactNode {
    if (actor === 'guide' && booking.status === 'requested')
      return <RequestActions booking={booking} />;
    if (actor !== 'pilgrim') return null;
    if (isCancelledOrDeclined(booking)) {
      return <Button label={t('booking.findGuide')} onPress={() => router.dismissTo('/guides')} />;
    }
    if (isReviewable(booking)) {
      return <Button icon="star" label={t('review.write')} onPress={() => setIsReviewOpen(true)} />;
    }
    return null;
  }

  const actor = live.data && getBookingActor(live.data, profile);
  if (!live.data || !actor) {
    return (
      <Screen title={t('booking.title')} parent="/activity">
        <LiveContent live={live}>{() => <NotFound />}</LiveContent>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('booking.title')}
      parent={actor === 'guide' ? '/guide-console' : '/activity'}
      footer={renderMainAction(live.data, actor)}
    >
      <SavedBanner live={live} />
      <BookingDetails booking={live.data} actor={actor} />
      {isReviewOpen && <ReviewSheet bookingId={bookingId} onClose={() => setIsReviewOpen(false)} />}
    </Screen>
  );
}

export function BookingScreen(): ReactNode {
  const t = useStrings();
  const bookingId = useRouteId();
  if (bookingId === null) {
    return (
      <Screen title={t('booking.title')}>
        <NotFound />
      </Screen>
    );
  }
  return (
    <SignedInOnly title={t('booking.title')}>
      {(profile) => <SignedInBooking bookingId={bookingId} profile={profile} />}
    </SignedInOnly>
  );
}
