import type { DayView } from '@marhala/core/planner';
import type { ItineraryItem } from '@marhala/core/trip';
import { reorderDay, shiftItem } from '@marhala/core/trip-edits';
import { getItemTitle } from '@marhala/core/trip-summary';
import { getWarningText } from '@marhala/core/trip-text';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommon, useFormat, useLanguage } from '@/platform/i18n';
import {
  Button,
  Column,
  goBack,
  IconButton,
  lazyScreen,
  NotFound,
  Screen,
  space,
  Text,
} from '@/ui';
import { getItemAppearance } from '../icons';
import { formatTimeRange, listItemEntries } from '../plan/item-entries';
import type { SavedTrip } from '../store/stores';
import { useDisplayedTrip } from '../store/use-trips';
import { useStrings } from '../strings';
import { usePlan } from '../use-plan';
import { applyEdit } from './apply-edit';
import { UndoButton } from './undo-button';

export const loadSortableList = (): Promise<typeof import('./sortable-list')> =>
  import('./sortable-list');

const SortableList = lazyScreen(loadSortableList, (module) => module.SortableList);

interface ReorderRowProps {
  dayView: DayView;
  item: ItineraryItem;
  onShift(direction: -1 | 1): void;
}

function ReorderRow({ dayView, item, onShift }: ReorderRowProps): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const title = getItemTitle(item, language);
  const entry = listItemEntries(dayView, item.id).find(({ group }) => group !== 'men');
  const warning = entry?.warnings[0];
  return (
    <>
      <Column gap={0} grow>
        <Text variant="label" color={getItemAppearance(item).tone} tabular>
          {(entry && formatTimeRange(entry)) ?? t('day.anyTime')}
        </Text>
        <Text variant="bodyStrong">{title}</Text>
        {warning && (
          <Text variant="caption" color="warning">
            {getWarningText(warning, language)}
          </Text>
        )}
      </Column>
      <IconButton
        icon="arrow-up"
        color="accent"
        label={t('reorder.moveUp', { title })}
        disabled={item === dayView.items[0]}
        onPress={() => onShift(-1)}
      />
      <IconButton
        icon="arrow-down"
        color="accent"
        label={t('reorder.moveDown', { title })}
        disabled={item === dayView.items.at(-1)}
        onPress={() => onShift(1)}
      />
    </>
  );
}

function MissingDayScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('reorder.title')} parent="/trip">
      <NotFound />
    </Screen>
  );
}

function ReorderDayScreen({ trip, day }: { trip: SavedTrip; day: number }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const { items, view } = usePlan(trip);
  const dayView = view.days[day - 1];
  if (!dayView) return <MissingDayScreen />;

  const rows = dayView.items.map((item) => ({
    id: item.id,
    content: (
      <ReorderRow
        dayView={dayView}
        item={item}
        onShift={(direction) => applyEdit(trip, shiftItem(trip, items, item.id, direction))}
      />
    ),
  }));
  return (
    <Screen
      title={t('reorder.title')}
      subtitle={`${t('dayNumber', { day })} · ${format.date(dayView.date, 'weekdayShort')}`}
      parent="/trip"
      scroll={false}
      actions={<UndoButton tripId={trip.id} />}
      footer={<Button label={common('action.done')} onPress={() => goBack('/trip')} />}
    >
      <Text variant="detail" color="muted" style={styles.help}>
        {t('reorder.help')}
      </Text>
      <SortableList
        rows={rows}
        onReorder={(orderedIds) => applyEdit(trip, reorderDay(trip, items, day, orderedIds))}
      />
    </Screen>
  );
}

export function ReorderScreen(): ReactNode {
  const { day } = useLocalSearchParams<{ day?: string }>();
  const trip = useDisplayedTrip();
  return trip ? <ReorderDayScreen trip={trip} day={Number(day)} /> : <MissingDayScreen />;
}

const styles = StyleSheet.create({ help: { paddingHorizontal: space.lg } });
