import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useCommon, useFormat } from '@/platform/i18n';
import { IconButton, Row, Screen } from '@/ui';
import { ItemSheet } from '../editing/item-sheet';
import { UndoButton } from '../editing/undo-button';
import type { ServiceRowsComponent } from '../overview/checklist';
import { SyncProblemBanner } from '../overview/sync-status';
import { ShareSheet } from '../sharing/share-sheet';
import { selectPage } from '../store/selection';
import type { SavedTrip } from '../store/stores';
import { useStrings } from '../strings';
import { usePlan } from '../use-plan';
import { DayStrip } from './day-strip';
import { SelectedPage } from './selected-page';
import { TripMenuSheet } from './trip-menu-sheet';
import { useProgress } from './use-progress';

interface PlanScreenProps {
  trip: SavedTrip;
  ServiceRows: ServiceRowsComponent;
}

export function PlanScreen({ trip, ServiceRows }: PlanScreenProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const plan = usePlan(trip);
  const progress = useProgress(plan);
  const scrollRef = useRef<ScrollView>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'share' | null>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);

  const openItem = plan.items.find((item) => item.id === openItemId && !item.deleted);
  const closeSheet = (): void => setOpenSheet(null);

  // A phone keeps the app in memory overnight, and the next morning must open on the new day.
  useEffect(() => selectPage(null), [progress.today]);

  return (
    <>
      <Screen
        tab
        wash
        title={common('tab.trip')}
        subtitle={format.dateRange(trip.arrival, trip.departure)}
        scrollRef={scrollRef}
        actions={
          <Row gap={0}>
            <UndoButton tripId={trip.id} />
            <IconButton
              icon="share-variant-outline"
              label={common('action.share')}
              onPress={() => setOpenSheet('share')}
            />
            <IconButton
              icon="dots-vertical"
              label={t('trips.menu')}
              onPress={() => setOpenSheet('menu')}
            />
          </Row>
        }
        pinned={<DayStrip plan={plan} progress={progress} />}
      >
        <SyncProblemBanner tripId={trip.id} />
        <SelectedPage
          plan={plan}
          progress={progress}
          ServiceRows={ServiceRows}
          scrollRef={scrollRef}
          onOpenItem={setOpenItemId}
        />
      </Screen>
      {openSheet === 'menu' && <TripMenuSheet trip={trip} onClose={closeSheet} />}
      {openSheet === 'share' && <ShareSheet plan={plan} progress={progress} onClose={closeSheet} />}
      {openItem && <ItemSheet plan={plan} item={openItem} onClose={() => setOpenItemId(null)} />}
    </>
  );
}
