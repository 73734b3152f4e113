import {
  countDays,
  getBookingDates,
  isCancelledOrDeclined,
  type Booking,
  type BookingActor,
} from '@marhala/core/guides';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { Badge, Column, Hero, Row, Text } from '@/ui';
import { STATUS_APPEARANCE } from '../booking-status';
import { HeroAvatar } from '../hero-avatar';
import { useStrings } from '../strings';
import { useSummaryStrings } from '../strings/summary';

/** The status, the dates, and the other party from the viewpoint of `actor`. */
export function BookingHero({
  booking,
  actor,
}: {
  booking: Booking;
  actor: BookingActor;
}): ReactNode {
  const t = useStrings();
  const summary = useSummaryStrings();
  const format = useFormat();
  const { status } = booking;
  const otherPartyName =
    (actor === 'guide' ? booking.pilgrimName : booking.guideName) ?? summary('deletedAccount');
  const dayCount = t('availability.dayCount', { count: countDays(getBookingDates(booking)) });
  const partySize = t('booking.partySize', { count: booking.partySize });
  return (
    <Hero gradient={isCancelledOrDeclined(booking) ? 'amber' : 'hero'}>
      <Badge
        tone="glass"
        icon={STATUS_APPEARANCE[status].icon}
        label={summary(`status.${status}`)}
      />
      <Column gap="xxs">
        <Text variant="headline" color="onHero">
          {format.dateRange(booking.startDate, booking.endDate)}
        </Text>
        <Text color="onHeroSoft">{`${dayCount} · ${partySize}`}</Text>
      </Column>
      <Row>
        <HeroAvatar name={otherPartyName} size={44} />
        <Column gap={0} grow>
          <Text variant="eyebrow" color="heroGold">
            {t(actor === 'guide' ? 'booking.pilgrim' : 'booking.guide')}
          </Text>
          <Text variant="heading" color="onHero">
            {otherPartyName}
          </Text>
        </Column>
      </Row>
    </Hero>
  );
}
