import type { Booking } from '@marhala/core/guides';
import type { ReactNode } from 'react';
import { PagedList, RoleOnly } from '@/features/account';
import { usePagedQuery } from '@/platform/backend';
import { GroupedList, Screen, StateView } from '@/ui';
import { BookingRow } from '../booking-row';
import { useStrings } from '../strings';

const PAGE_SIZE = 20;

function BookingHistory({ mutawwifId }: { mutawwifId: string }): ReactNode {
  const t = useStrings();
  const bookings = usePagedQuery<Booking>({
    path: 'bookings',
    where: [
      ['mutawwifId', '==', mutawwifId],
      ['status', 'in', ['completed', 'declined', 'cancelled']],
    ],
    orderBy: [['startDate', 'desc']],
    limit: PAGE_SIZE,
  });

  return (
    <Screen title={t('console.history.title')} parent="/guide-console" scroll={false}>
      <PagedList
        query={bookings}
        emptyState={
          <StateView
            icon="history"
            title={t('booking.none')}
            message={t('console.history.empty')}
          />
        }
        renderItem={(booking) => (
          <GroupedList>
            <BookingRow booking={booking} title={booking.pilgrimName} />
          </GroupedList>
        )}
      />
    </Screen>
  );
}

export function BookingHistoryScreen(): ReactNode {
  const t = useStrings();
  return (
    <RoleOnly only="mutawwif" title={t('console.history.title')}>
      {(profile) => <BookingHistory mutawwifId={profile.id} />}
    </RoleOnly>
  );
}
