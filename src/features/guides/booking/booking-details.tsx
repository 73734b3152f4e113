import { isAwaitingPayment } from '@marhala/core/checkout';
import {
  getBookingDates,
  isCancellable,
  isCancelledOrDeclined,
  isDepositPayable,
  type Booking,
  type BookingActor,
} from '@marhala/core/guides';
import { MINUTE_MS } from '@marhala/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PaymentPanel } from '@/features/checkout';
import { PushOptIn } from '@/features/push';
import { useFormat } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Banner, Card, Divider, Fact, GroupedList, ListRow, Row, Section, Text } from '@/ui';
import { PriceCard } from '../price-card';
import { StarRating } from '../profile/stars';
import { useStrings } from '../strings';
import { useSummaryStrings } from '../strings/summary';
import { BookingHero } from './booking-hero';
import { BookingTimeline } from './booking-timeline';
import { CancelButton } from './cancel-button';
import { ContactCard } from './contact-card';
import { DepositDeadline } from './deposit-deadline';

export function PilgrimDetails({ booking }: { booking: Booking }): ReactNode {
  const t = useStrings();
  const summary = useSummaryStrings();
  return (
    <>
      <Fact label={t('booking.pilgrim')} value={booking.pilgrimName ?? summary('deletedAccount')} />
      <Fact
        label={t('booking.party')}
        value={t('booking.partySize', { count: booking.partySize })}
      />
      {booking.reviewStars !== null && (
        <Row>
          <Text variant="detail" color="muted" grow>
            {t('review.given')}
          </Text>
          <StarRating stars={booking.reviewStars} />
        </Row>
      )}
      {booking.note ? (
        <>
          <Divider />
          <Text color="soft">{booking.note}</Text>
        </>
      ) : null}
    </>
  );
}

export function BookingDetails({
  booking,
  actor,
}: {
  booking: Booking;
  actor: BookingActor;
}): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const { status, payBy, guidePhone, pilgrimPhone, mutawwifId } = booking;
  const isPilgrim = actor === 'pilgrim';
  const isDepositForfeited = status === 'cancelled' && booking.paymentStatus === 'paid';
  const isPayable = isDepositPayable(booking, now);
  const hasDepositPanel = isPilgrim && (isPayable || !isAwaitingPayment(booking));
  const isConfirmed = status === 'paid' || status === 'completed';
  const depositPanel = (
    <PaymentPanel
      collection="bookings"
      order={booking}
      amountCents={booking.depositCents}
      description={t('booking.deposit')}
      lines={[
        { label: t('price.dates'), value: format.dateRange(booking.startDate, booking.endDate) },
      ]}
      isPayable={isPayable}
    />
  );

  return (
    <>
      <BookingHero booking={booking} actor={actor} />
      {status === 'accepted' && payBy !== null && (
        <DepositDeadline payBy={payBy} actor={actor} now={now} />
      )}
      {isDepositForfeited && <Banner tone="warning" message={t('cancel.forfeited')} />}
      {hasDepositPanel && !isConfirmed && depositPanel}
      {isPilgrim && status === 'requested' && <PushOptIn />}
      {guidePhone && actor !== 'guide' ? (
        <ContactCard label={t('contact.guide')} phone={guidePhone} />
      ) : null}
      {pilgrimPhone && !isPilgrim ? (
        <ContactCard label={t('contact.pilgrim')} phone={pilgrimPhone} />
      ) : null}
      <Section title={t('booking.progress')}>
        <Card>
          <BookingTimeline booking={booking} />
        </Card>
      </Section>
      <Section title={t('booking.details')}>
        <Card>
          <PilgrimDetails booking={booking} />
        </Card>
        {!isCancelledOrDeclined(booking) && (
          <PriceCard dates={getBookingDates(booking)} price={booking} />
        )}
      </Section>
      {hasDepositPanel && isConfirmed && depositPanel}
      {actor !== 'guide' && mutawwifId !== null && (
        <GroupedList>
          <ListRow
            icon="account-star-outline"
            title={t('booking.viewGuide')}
            onPress={() => router.navigate(`/guides/${mutawwifId}`)}
          />
        </GroupedList>
      )}
      {isCancellable(booking, now) && !(actor === 'guide' && status === 'requested') && (
        <CancelButton booking={booking} actor={actor} />
      )}
    </>
  );
}
