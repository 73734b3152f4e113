import type { Booking } from '@marhala/core/guides';
import type { ReactNode } from 'react';
import { LiveContent, RoleOnly } from '@/features/account';
import { usePagedQuery } from '@/platform/backend';
import { useCommon } from '@/platform/i18n';
import { Button, GroupedList, Screen, StateView } from '@/ui';
import { BookingRow } from '../booking-row';
import { useStrings } from '../strings';

const PAGE_SIZE = 20;

function BookingHistory({ mutawwifId }: { mutawwifId: string }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const bookings = usePagedQuery<Booking>({
    path: 'bookings',
    where: [
      ['mutawwifId', '==', mutawwifId],
      ['status', 'in', ['completed', 'declined', 'cancelled']],
    ],
    orderBy: [['startDate', 'desc']],
    limit: PAGE_SIZE,
  });

  function renderRows(rows: Booking[]): ReactNode {
    if (rows.length === 0) {
      return (
        <StateView icon="history" title={t('booking.none')} message={t('console.history.empty')} />
      );
    }
    return (
      <GroupedList>
        {rows.map((booking) => (
          <BookingRow key={booking.id} booking={booking} title={booking.pilgrimName} />
        ))}
      </GroupedList>
    );
  }

  return (
    <Screen title={t('console.history.title')} parent="/guide-console">
      <LiveContent live={bookings}>{renderRows}</LiveContent>
      {bookings.hasMore && (
        <Button variant="tonal" label={common('action.showMore')} onPress={bookings.loadMore} />
      )}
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
