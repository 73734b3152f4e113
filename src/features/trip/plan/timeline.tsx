import type { DayView } from '@marhala/core/planner';
import { setItemDone } from '@marhala/core/trip-edits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { applyEdit } from '../editing/apply-edit';
import type { Plan } from '../use-plan';
import { ItemRow } from './item-row';
import { PrayerRow, TravelRow } from './timeline-rows';
import type { Progress } from './use-progress';

interface TimelineProps {
  plan: Plan;
  dayView: DayView;
  progress: Progress;
  /** Renders only this many entries. */
  entryLimit?: number;
  onOpenItem(itemId: string): void;
}

export function Timeline({
  plan: { trip, items },
  dayView: { entries, type: dayType },
  progress: { status, currentOccurrence },
  entryLimit,
  onOpenItem,
}: TimelineProps): ReactNode {
  const rowCounts = { prayer: 0, travel: 0, item: 0 };
  const rows = entries.slice(0, entryLimit).map((entry) => {
    // Rows hold no state, so positional keys let a change of day reuse the mounted ones.
    const key = `${entry.type}/${rowCounts[entry.type]++}`;
    const position = { isFirst: entry === entries[0], isLast: entry === entries.at(-1) };
    if (entry.type === 'prayer') {
      const city = dayType === 'transfer' ? entry.city : undefined;
      return (
        <PrayerRow key={key} prayer={entry.prayer} time={entry.time} city={city} {...position} />
      );
    }
    if (entry.type === 'travel') return <TravelRow key={key} entry={entry} {...position} />;
    const { item, group } = entry;
    return (
      <ItemRow
        key={key}
        entry={entry}
        {...position}
        isCurrent={currentOccurrence?.item.id === item.id && currentOccurrence.group === group}
        hasCheckbox={status.phase !== 'before'}
        onOpen={() => onOpenItem(item.id)}
        onToggleDone={() => applyEdit(trip, setItemDone(trip, items, item.id, !item.done))}
      />
    );
  });
  return <View role="list">{rows}</View>;
}
