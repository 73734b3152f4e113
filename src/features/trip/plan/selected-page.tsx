import { memo, useEffect, type ReactNode, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import type { ServiceRowsComponent } from '../overview/checklist';
import { OverviewPage } from '../overview/overview-page';
import type { Plan } from '../use-plan';
import { DayPage } from './day-page';
import type { Progress } from './use-progress';
import { useSelectedDay } from './use-selected-day';

interface SelectedPageProps {
  plan: Plan;
  progress: Progress;
  ServiceRows: ServiceRowsComponent;
  scrollRef: RefObject<ScrollView | null>;
  onOpenItem(itemId: string): void;
}

export const SelectedPage = memo(function SelectedPage({
  ServiceRows,
  scrollRef,
  ...pageProps
}: SelectedPageProps): ReactNode {
  const dayView = useSelectedDay(pageProps.plan, pageProps.progress);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRef, dayView?.day]);
  return dayView ? (
    <DayPage {...pageProps} dayView={dayView} />
  ) : (
    <OverviewPage {...pageProps} ServiceRows={ServiceRows} />
  );
});
