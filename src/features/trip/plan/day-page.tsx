import type { DayView } from '@marhala/core/planner';
import { listPostponeDays, postponeUmrah } from '@marhala/core/trip-edits';
import { getNoticeText } from '@marhala/core/trip-text';
import type { ReactNode } from 'react';
import { useLanguage } from '@/platform/i18n';
import { Banner, Column, useFrameDeferredValue } from '@/ui';
import { applyEdit } from '../editing/apply-edit';
import { useStrings } from '../strings';
import type { Plan } from '../use-plan';
import { DayActions } from './day-actions';
import { DayHero } from './day-hero';
import { Timeline } from './timeline';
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

export function DayPage(props: DayPageProps): ReactNode {
  const { plan, dayView, progress } = props;
  const isFirstFrame = useFrameDeferredValue(dayView.day) !== dayView.day;
  // A notice takes at least the height of one entry.
  const visibleEntryCount = Math.max(0, FIRST_FRAME_ENTRY_COUNT - dayView.notices.length);
  return (
    <>
      <DayHero
        dayView={dayView}
        currentTime={dayView.day === progress.today ? progress.currentTime : undefined}
      />
      {dayView.notices.length > 0 && <DayNotices plan={plan} dayView={dayView} />}
      <Timeline {...props} entryLimit={isFirstFrame ? visibleEntryCount : undefined} />
      {!isFirstFrame && <DayActions plan={plan} dayView={dayView} />}
    </>
  );
}
