import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useCommon, useFormat } from '@/platform/i18n';
import { IconButton, Row, Screen } from '@/ui';
import { ItemSheet } from '../editing/item-sheet';
import { UndoButton } from '../editing/undo-button';
import type { ServiceRowsComponent } from '../overview/checklist';
import { OverviewPage } from '../overview/overview-page';
import { SyncProblemBanner } from '../overview/sync-status';
import { ShareSheet } from '../sharing/share-sheet';
import { OVERVIEW_PAGE, selectPage, useSelection } from '../store/selection';
import type { SavedTrip } from '../store/stores';
import { useStrings } from '../strings';
import { usePlan } from '../use-plan';
import { DayPage } from './day-page';
import { DayStrip } from './day-strip';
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

  const requestedPage = useSelection((selection) => selection.pageIndex) ?? progress.activeDay;
  const dayView = plan.view.days.find(({ day }) => day === requestedPage);
  const pageIndex = dayView?.day ?? OVERVIEW_PAGE;
  const openItem = plan.items.find((item) => item.id === openItemId && !item.deleted);
  const closeSheet = (): void => setOpenSheet(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [pageIndex]);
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
        pinned={<DayStrip days={plan.view.days} pageIndex={pageIndex} today={progress.today} />}
      >
        <SyncProblemBanner tripId={trip.id} />
        {dayView ? (
          <DayPage plan={plan} dayView={dayView} progress={progress} onOpenItem={setOpenItemId} />
        ) : (
          <OverviewPage
            plan={plan}
            progress={progress}
            ServiceRows={ServiceRows}
            onOpenItem={setOpenItemId}
          />
        )}
      </Screen>
      {openSheet === 'menu' && <TripMenuSheet trip={trip} onClose={closeSheet} />}
      {openSheet === 'share' && <ShareSheet plan={plan} dayView={dayView} onClose={closeSheet} />}
      {openItem && <ItemSheet plan={plan} item={openItem} onClose={() => setOpenItemId(null)} />}
    </>
  );
}
