import { isDepositPayable } from '@marhala/core/guides';
import { MINUTE_MS } from '@marhala/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { GroupedList, ListRow } from '@/ui';
import { STATUS_APPEARANCE } from './booking-status';
import { useOpenGuideBookings, usePilgrimBookings } from './queries';
import { useSummaryStrings } from './strings/summary';

/** Home's card for deposits due and unanswered requests. Its queries also fill the offline cache. */
export function BookingsWaitingCard(): ReactNode {
  const t = useSummaryStrings();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const pilgrimBookings = usePilgrimBookings().data ?? [];
  const guideBookings = useOpenGuideBookings().data ?? [];
  const unpaidBookings = pilgrimBookings.filter((booking) => isDepositPayable(booking, now));
  const requestCount = guideBookings.filter(({ status }) => status === 'requested').length;

  if (unpaidBookings.length === 0 && requestCount === 0) return null;
  return (
    <GroupedList>
      {unpaidBookings.map((booking) => (
        <ListRow
          key={booking.id}
          {...STATUS_APPEARANCE.accepted}
          title={t('depositDue.title', {
            amount: format.money(booking.depositCents, booking.currency),
          })}
          detail={t('depositDue.detail', { deadline: format.moment(booking.payBy!) })}
          onPress={() => router.navigate(`/bookings/${booking.id}`)}
        />
      ))}
      {requestCount > 0 && (
        <ListRow
          icon="calendar-account-outline"
          tone="violet"
          title={t('newRequests.title', { count: requestCount })}
          detail={t('newRequests.detail')}
          onPress={() => router.navigate('/guide-console')}
        />
      )}
    </GroupedList>
  );
}
