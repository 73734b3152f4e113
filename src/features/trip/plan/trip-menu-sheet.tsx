import type { Trip } from '@marhala/core/trip';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { GroupedList, ListRow, Sheet } from '@/ui';
import { confirmAndDeleteTrip } from '../confirm-trip-deletion';
import { useStrings } from '../strings';

export function TripMenuSheet({ trip, onClose }: { trip: Trip; onClose(): void }): ReactNode {
  const t = useStrings();

  function openRoute(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title={t('trips.menu')} onClose={onClose}>
      <GroupedList>
        <ListRow
          icon="calendar-edit"
          title={t('form.changeTitle')}
          detail={t('trips.changeHelp')}
          onPress={() => openRoute('/trip/change')}
        />
        <ListRow
          icon="bag-suitcase-outline"
          title={t('trips.title')}
          onPress={() => openRoute('/trips')}
        />
        <ListRow
          icon="plus"
          title={t('trips.planAnother')}
          onPress={() => openRoute('/trip/new?afterSave=back')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('trips.delete')}
          onPress={() => confirmAndDeleteTrip(trip)}
        />
      </GroupedList>
    </Sheet>
  );
}
