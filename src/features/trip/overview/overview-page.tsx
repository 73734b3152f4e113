import type { PlanView } from '@marhala/core/planner';
import { getItemTitle } from '@marhala/core/trip-summary';
import { getAssumptionText, getKeyDayText } from '@marhala/core/trip-text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormat, useLanguage } from '@/platform/i18n';
import {
  Banner,
  GroupedList,
  ListRow,
  Section,
  Text,
  useIsFirstFrame,
  type IconName,
  type Tone,
} from '@/ui';
import { getItemAppearance } from '../icons';
import type { Progress } from '../plan/use-progress';
import { SeasonBanners } from '../season-banners';
import { selectPage } from '../store/selection';
import { useStrings } from '../strings';
import type { Plan } from '../use-plan';
import { Checklist, type ServiceRowsComponent } from './checklist';
import { SyncStatusRow } from './sync-status';
import { TripHero } from './trip-hero';

type KeyDay = PlanView['keyDays'][number];

/** Enough rows to fill a phone's screen under the hero. */
const FIRST_FRAME_KEY_DAY_COUNT = 4;

const KEY_DAY_APPEARANCES: Record<KeyDay['code'], { icon: IconName; tone: Tone }> = {
  arrival: { icon: 'airplane-landing', tone: 'info' },
  umrah: { icon: 'rotate-left', tone: 'gold' },
  rawdah: { icon: 'flower-outline', tone: 'accent' },
  transfer: { icon: 'road-variant', tone: 'info' },
  jumuah: { icon: 'mosque', tone: 'accent' },
  eid: { icon: 'star-crescent', tone: 'violet' },
  farewellTawaf: { icon: 'rotate-left', tone: 'gold' },
  departure: { icon: 'airplane-takeoff', tone: 'info' },
};

interface OverviewPageProps {
  plan: Plan;
  progress: Progress;
  ServiceRows: ServiceRowsComponent;
  onOpenItem(itemId: string): void;
}

function UnscheduledItems({
  plan,
  onOpenItem,
}: Pick<OverviewPageProps, 'plan' | 'onOpenItem'>): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  return (
    <Section title={t('overview.unscheduled')}>
      <Text variant="detail" color="muted">
        {t('overview.unscheduledHelp')}
      </Text>
      <GroupedList>
        {plan.view.unscheduled.map((item) => (
          <ListRow
            key={item.id}
            {...getItemAppearance(item)}
            title={getItemTitle(item, language)}
            detail={item.note}
            onPress={() => onOpenItem(item.id)}
          />
        ))}
      </GroupedList>
    </Section>
  );
}

function KeyDays({ keyDays }: { keyDays: KeyDay[] }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  return (
    <Section title={t('overview.keyDays')}>
      <GroupedList>
        {keyDays.map(({ code, day, date, itemId }) => (
          <ListRow
            key={`${code}-${itemId}`}
            {...KEY_DAY_APPEARANCES[code]}
            title={getKeyDayText(code, language)}
            detail={`${format.date(date, 'weekdayLong')}, ${format.date(date, 'short')}`}
            onPress={() => selectPage(day)}
          />
        ))}
      </GroupedList>
    </Section>
  );
}

function TripNotices({ view }: { view: PlanView }): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const { seasons, assumptions } = view;
  if (seasons.length === 0 && assumptions.length === 0) return null;
  return (
    <Section title={t('overview.goodToKnow')}>
      <SeasonBanners seasons={seasons} />
      {assumptions.length > 0 && (
        <Banner
          icon="airplane-clock"
          title={t('overview.assumptions')}
          message={assumptions.map((code) => getAssumptionText(code, language)).join('\n')}
          action={{
            label: t('overview.addFlights'),
            onPress: () => router.push('/trip/change?section=flights'),
          }}
        />
      )}
    </Section>
  );
}

export function OverviewPage({
  plan,
  progress,
  ServiceRows,
  onOpenItem,
}: OverviewPageProps): ReactNode {
  const { trip, view } = plan;
  const isFirstFrame = useIsFirstFrame();
  const hasEnded = progress.status.phase === 'after';
  return (
    <>
      <TripHero plan={plan} status={progress.status} />
      {view.unscheduled.length > 0 && <UnscheduledItems plan={plan} onOpenItem={onOpenItem} />}
      <KeyDays
        keyDays={view.keyDays.slice(0, isFirstFrame ? FIRST_FRAME_KEY_DAY_COUNT : undefined)}
      />
      {!isFirstFrame && (
        <>
          {!hasEnded && <Checklist trip={trip} ServiceRows={ServiceRows} />}
          {!hasEnded && <TripNotices view={view} />}
          <SyncStatusRow tripId={trip.id} />
        </>
      )}
    </>
  );
}
