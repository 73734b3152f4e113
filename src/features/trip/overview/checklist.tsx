import type { Trip } from '@marhala/core/trip';
import type { ComponentType, ReactNode } from 'react';
import { useStore } from 'zustand';
import { haptics } from '@/platform/haptics';
import { GroupedList, Icon, ListRow, Section, type IconName } from '@/ui';
import { setChecklistEntry } from '../store/mutations';
import { getChildStores } from '../store/stores';
import { useStrings } from '../strings';

/** Draws the visa, insurance and guide rows. Those features are in a higher layer. */
export type ServiceRowsComponent = ComponentType<{ trip: Trip }>;

interface ChecklistRowProps {
  tripId: string;
  entryId: 'passport' | 'vaccination' | 'nusuk' | 'ihram';
  icon: IconName;
}

function ChecklistRow({ tripId, entryId, icon }: ChecklistRowProps): ReactNode {
  const t = useStrings();
  const isDone = useStore(
    getChildStores(tripId).checklist,
    (collection) => collection.records[entryId]?.done ?? false,
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isDone}
      icon={icon}
      title={t(`checklist.${entryId}.title`)}
      detail={t(`checklist.${entryId}.detail`)}
      trailing={
        <Icon
          name={isDone ? 'check-circle' : 'circle-outline'}
          size={28}
          color={isDone ? 'accent' : 'outline'}
        />
      }
      onPress={() => {
        haptics.light();
        setChecklistEntry(tripId, entryId, !isDone);
      }}
    />
  );
}

export function Checklist({
  trip,
  ServiceRows,
}: {
  trip: Trip;
  ServiceRows: ServiceRowsComponent;
}): ReactNode {
  const t = useStrings();
  return (
    <Section title={t('checklist.title')}>
      <GroupedList>
        <ChecklistRow tripId={trip.id} entryId="passport" icon="card-account-details-outline" />
        <ServiceRows trip={trip} />
        <ChecklistRow tripId={trip.id} entryId="vaccination" icon="needle" />
        <ChecklistRow tripId={trip.id} entryId="nusuk" icon="cellphone-check" />
        <ChecklistRow tripId={trip.id} entryId="ihram" icon="hanger" />
      </GroupedList>
    </Section>
  );
}
