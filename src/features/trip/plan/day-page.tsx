import type { DayView } from '@marhala/core/planner';
import { listPostponeDays, postponeUmrah, setItemDone } from '@marhala/core/trip-edits';
import { getNoticeText } from '@marhala/core/trip-text';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/platform/i18n';
import { Banner, Button, Column, Row, Text } from '@/ui';
import { AddSheet } from '../editing/add-sheet';
import { applyEdit } from '../editing/apply-edit';
import { useStrings } from '../strings';
import type { Plan } from '../use-plan';
import { DayHero } from './day-hero';
import { ItemRow } from './item-row';
import { PrayerRow, TravelRow } from './timeline-rows';
import type { Progress } from './use-progress';

/** Enough timeline entries to fill a phone's screen under the hero. */
const FIRST_FRAME_ENTRY_COUNT = 5;

interface DayPageProps {
  plan: Plan;
  dayView: DayView;
  progress: Progress;
  onOpenItem(itemId: string): void;
}

function DayNotices({ plan, dayView }: Pick<DayPageProps, 'plan' | 'dayView'>): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const { trip, items } = plan;

  function getSleepFirstAction(): { label: string; onPress(): void } | undefined {
    const [day] = listPostponeDays(trip, items);
    if (day === undefined) return undefined;
    return {
      label: t('day.sleepFirst'),
      onPress: () =>
        applyEdit(trip, postponeUmrah(trip, items, day), t('result.postponed', { day })),
    };
  }

  return (
    <Column gap="sm">
      {dayView.notices.map((notice) => (
        <Banner
          key={notice}
          message={getNoticeText(notice, language)}
          action={notice === 'umrahAfterMidnight' ? getSleepFirstAction() : undefined}
        />
      ))}
    </Column>
  );
}

function Timeline({
  plan,
  dayView,
  progress,
  onOpenItem,
  entryLimit,
}: DayPageProps & { entryLimit?: number }): ReactNode {
  const { trip, items } = plan;
  const { status, currentOccurrence } = progress;
  return (
    <View role="list">
      {dayView.entries.slice(0, entryLimit).map((entry, index) => {
        const position = { isFirst: index === 0, isLast: index === dayView.entries.length - 1 };
        if (entry.type === 'prayer')
          return (
            <PrayerRow
              key={entry.key}
              entry={entry}
              showsCity={dayView.type === 'transfer'}
              {...position}
            />
          );
        if (entry.type === 'travel')
          return <TravelRow key={entry.key} entry={entry} {...position} />;
        const { item, group } = entry;
        return (
          <ItemRow
            key={entry.key}
            entry={entry}
            {...position}
            isCurrent={currentOccurrence?.item.id === item.id && currentOccurrence.group === group}
            hasCheckbox={status.phase !== 'before'}
            onOpen={() => onOpenItem(item.id)}
            onToggleDone={() => applyEdit(trip, setItemDone(trip, items, item.id, !item.done))}
          />
        );
      })}
    </View>
  );
}

function DayActions({ plan, dayView }: Pick<DayPageProps, 'plan' | 'dayView'>): ReactNode {
  const t = useStrings();
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <Row wrap>
        <Button
          grow
          variant="tonal"
          icon="plus"
          label={t('day.add')}
          onPress={() => setAdding(true)}
        />
        {dayView.items.length > 1 && (
          <Button
            grow
            variant="tonal"
            icon="swap-vertical"
            label={t('day.reorder')}
            onPress={() => router.push(`/trip/reorder?day=${dayView.day}`)}
          />
        )}
      </Row>
      <Text variant="caption" color="muted" center>
        {t('day.timesNote')}
      </Text>
      {isAdding && <AddSheet plan={plan} day={dayView.day} onClose={() => setAdding(false)} />}
    </>
  );
}

export function DayPage(props: DayPageProps): ReactNode {
  const { plan, dayView, progress } = props;
  // After a change of day, the first screenful commits before the rest.
  const isFirstFrame = useDeferredValue<number | null>(dayView.day, null) !== dayView.day;
  return (
    <>
      <DayHero
        dayView={dayView}
        currentTime={dayView.day === progress.today ? progress.currentTime : undefined}
      />
      {dayView.notices.length > 0 && <DayNotices plan={plan} dayView={dayView} />}
      <Timeline {...props} entryLimit={isFirstFrame ? FIRST_FRAME_ENTRY_COUNT : undefined} />
      {!isFirstFrame && <DayActions plan={plan} dayView={dayView} />}
    </>
  );
}
