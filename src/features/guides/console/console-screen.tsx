import { findNextFreeDate, type Booking, type Mutawwif } from '@marhala/core/guides';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LiveContent, RoleOnly } from '@/features/account';
import { PushOptIn } from '@/features/push';
import { Banner, GroupedList, ListRow, Screen, Section } from '@/ui';
import { BookingRow } from '../booking-row';
import { useBookingWindow } from '../calendar/use-booking-window';
import { GuideHero } from '../profile/guide-hero';
import { useOpenGuideBookings, useOwnGuideProfile } from '../queries';
import { useStrings } from '../strings';
import { ProfileRequired } from './profile-required';
import { RequestCard } from './request-card';

function BookingSections({ guide, bookings }: { guide: Mutawwif; bookings: Booking[] }): ReactNode {
  const t = useStrings();
  const requests = bookings.filter(({ status }) => status === 'requested');
  const upcomingBookings = bookings.filter(({ status }) => status !== 'requested');
  return (
    <>
      <Section title={t('console.requests')}>
        {requests.map((booking) => (
          <RequestCard key={booking.id} booking={booking} guide={guide} />
        ))}
        {requests.length === 0 && (
          <GroupedList>
            <ListRow
              icon="inbox-outline"
              tone="muted"
              title={t('console.noRequests')}
              detail={t('console.noRequestsHelp')}
            />
          </GroupedList>
        )}
      </Section>
      {upcomingBookings.length > 0 && (
        <Section title={t('console.upcoming')}>
          <GroupedList>
            {upcomingBookings.map((booking) => (
              <BookingRow key={booking.id} booking={booking} title={booking.pilgrimName} />
            ))}
          </GroupedList>
        </Section>
      )}
    </>
  );
}

function ConsoleLinks({ guideId }: { guideId: string }): ReactNode {
  const t = useStrings();
  const links = [
    { key: 'calendar', href: '/guide-console/calendar', icon: 'calendar-edit', tone: 'accent' },
    { key: 'profile', href: '/guide-console/profile', icon: 'account-edit-outline', tone: 'info' },
    { key: 'preview', href: `/guides/${guideId}`, icon: 'eye-outline', tone: 'gold' },
    { key: 'history', href: '/guide-console/history', icon: 'history', tone: 'violet' },
  ] as const;
  return (
    <Section title={t('console.manage')}>
      <GroupedList>
        {links.map(({ key, href, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`console.${key}.title`)}
            detail={t(`console.${key}.detail`)}
            onPress={() => router.push(href)}
          />
        ))}
      </GroupedList>
    </Section>
  );
}

function GuideOverview({ guide }: { guide: Mutawwif }): ReactNode {
  const t = useStrings();
  const bookings = useOpenGuideBookings();
  const hasFreeDays = findNextFreeDate(guide.freeRanges, useBookingWindow().start) !== null;
  return (
    <>
      <GuideHero guide={guide} />
      {!guide.verified && (
        <Banner
          message={t(guide.awaitingReview ? 'console.awaitingVerification' : 'console.notListed')}
        />
      )}
      {!hasFreeDays && (
        <Banner
          tone="warning"
          message={t('console.noFreeDays')}
          action={{
            label: t('console.openDays'),
            onPress: () => router.push('/guide-console/calendar'),
          }}
        />
      )}
      <LiveContent live={bookings}>
        {(rows) => <BookingSections guide={guide} bookings={rows} />}
      </LiveContent>
      <PushOptIn />
      <ConsoleLinks guideId={guide.id} />
    </>
  );
}

function GuideConsole({ profileId }: { profileId: string }): ReactNode {
  const t = useStrings();
  const guide = useOwnGuideProfile(profileId);
  return (
    <Screen title={t('console.title')} parent="/me">
      {guide.data ? (
        <GuideOverview guide={guide.data} />
      ) : (
        <LiveContent live={guide}>{() => <ProfileRequired />}</LiveContent>
      )}
    </Screen>
  );
}

export function GuideConsoleScreen(): ReactNode {
  const t = useStrings();
  return (
    <RoleOnly only="mutawwif" title={t('console.title')}>
      {(profile) => <GuideConsole profileId={profile.id} />}
    </RoleOnly>
  );
}
