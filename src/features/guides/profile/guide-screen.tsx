import {
  calculatePrice,
  countDays,
  DEPOSIT_PERCENT,
  findDatesError,
  findNextFreeDate,
  isRangeFree,
  MAX_BOOKING_DAYS,
  type DateRange,
  type Mutawwif,
} from '@marhala/core/guides';
import { isIsoDate } from '@marhala/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { LiveContent, SavedBanner, useProfile } from '@/features/account';
import type { Live } from '@/platform/backend';
import { haptics } from '@/platform/haptics';
import { useCommon, useFormat } from '@/platform/i18n';
import { useOnline } from '@/platform/network';
import {
  Banner,
  Button,
  Card,
  Column,
  Divider,
  Fact,
  FieldError,
  IconWell,
  NotFound,
  Row,
  Screen,
  Section,
  Text,
} from '@/ui';
import { RangeCalendar } from '../calendar/range-calendar';
import { useBookingWindow } from '../calendar/use-booking-window';
import { useTripDates } from '../calendar/use-trip-dates';
import { useGuide } from '../queries';
import { useStrings } from '../strings';
import { useRouteId } from '../use-route-id';
import { GuideHero } from './guide-hero';
import { RequestSheet } from './request-sheet';
import { ReviewList } from './review-list';

interface RequestFooterProps {
  guide: Mutawwif;
  dates: DateRange;
  onRequest(): void;
}

function RequestFooter({ guide, dates, onRequest }: RequestFooterProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const isOnline = useOnline();
  const datesError = findDatesError(dates, guide.freeRanges, useBookingWindow());
  const { totalCents, depositCents, currency } = calculatePrice(guide, dates);
  return (
    <>
      {datesError ? (
        <FieldError message={t(`error.${datesError}`, { maxDays: MAX_BOOKING_DAYS })} />
      ) : (
        <Column gap={0}>
          <Fact
            strong
            label={t('price.total', { count: countDays(dates) })}
            value={format.money(totalCents, currency)}
          />
          <Fact
            label={t('price.deposit', { percent: DEPOSIT_PERCENT })}
            value={format.money(depositCents, currency)}
          />
        </Column>
      )}
      {!isOnline && <Banner tone="warning" icon="wifi-off" title={common('offline')} />}
      <Button
        label={t('request.open', { dates: format.dateRange(dates.start, dates.end) })}
        disabled={datesError !== null || !isOnline}
        onPress={onRequest}
      />
    </>
  );
}

/** The list's date filter, passed as the `start` and `end` search parameters, if it is bookable. */
function useSearchedDates(guide: Mutawwif): DateRange | null {
  const { start = '', end = '' } = useLocalSearchParams<{ start?: string; end?: string }>();
  const bookingWindow = useBookingWindow();
  if (!isIsoDate(start) || !isIsoDate(end) || start > end) return null;
  return findDatesError({ start, end }, guide.freeRanges, bookingWindow) ? null : { start, end };
}

function GuideProfile({ guide, live }: { guide: Mutawwif; live: Live<unknown> }): ReactNode {
  const t = useStrings();
  const today = useBookingWindow().start;
  const tripDates = useTripDates();
  const isOwnProfile = useProfile()?.id === guide.id;
  const isBookable = guide.verified && !isOwnProfile;
  const [selection, setSelection] = useState(useSearchedDates(guide));
  const [isRequestOpen, setIsRequestOpen] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const [calendarOffset, setCalendarOffset] = useState(0);

  function openBooking(bookingId: string): void {
    haptics.success();
    setIsRequestOpen(false);
    setSelection(null);
    router.push(`/bookings/${bookingId}`);
  }

  const footer = selection ? (
    <RequestFooter guide={guide} dates={selection} onRequest={() => setIsRequestOpen(true)} />
  ) : (
    <Button
      variant="tonal"
      icon="calendar-range"
      label={t('calendar.chooseDays')}
      onPress={() => scrollRef.current?.scrollTo({ y: calendarOffset })}
    />
  );

  return (
    <Screen title={t('title')} parent="/guides" scrollRef={scrollRef} footer={isBookable && footer}>
      <SavedBanner live={live} />
      <GuideHero guide={guide} />
      <Section title={t('guide.about')}>
        <Card>
          <Text color="soft">{guide.bio}</Text>
          <Divider />
          <Row>
            <IconWell icon="translate" tone="info" />
            <Text variant="bodyStrong" grow>
              {guide.languages.map((language) => t(`language.${language}`)).join(', ')}
            </Text>
          </Row>
        </Card>
      </Section>
      <View onLayout={({ nativeEvent }) => setCalendarOffset(nativeEvent.layout.y)}>
        <Section title={t('guide.freeDays')}>
          <Text variant="detail" color="muted">
            {t('calendar.help')}
          </Text>
          <RangeCalendar
            selection={selection}
            onSelectionChange={setSelection}
            initialDate={
              selection?.start ?? findNextFreeDate(guide.freeRanges, tripDates?.start ?? today)
            }
            getDayState={(date) =>
              isRangeFree(guide.freeRanges, { start: date, end: date }) ? 'free' : 'unavailable'
            }
            selectableStates={isBookable ? ['free'] : []}
            legendStates={['free', 'unavailable']}
          />
        </Section>
      </View>
      <ReviewList mutawwifId={guide.id} reviewCount={guide.reviewCount} />
      {isRequestOpen && selection && (
        <RequestSheet
          guide={guide}
          dates={selection}
          onRequested={openBooking}
          onClose={() => setIsRequestOpen(false)}
        />
      )}
    </Screen>
  );
}

export function GuideScreen(): ReactNode {
  const t = useStrings();
  const guideId = useRouteId();
  const live = useGuide(guideId);
  if (live.data) return <GuideProfile guide={live.data} live={live} />;
  // The rules deny reads of an unverified guide, and signing in would not change that.
  const isUnlisted = guideId === null || live.status === 'denied';
  return (
    <Screen title={t('title')} parent="/guides">
      {isUnlisted ? <NotFound /> : <LiveContent live={live}>{() => <NotFound />}</LiveContent>}
    </Screen>
  );
}
