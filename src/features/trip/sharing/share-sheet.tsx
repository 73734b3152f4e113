import '@/platform/crypto-polyfill';
import { createCalendar } from '@marhala/core/trip-export';
import type { ReactNode } from 'react';
import { useLanguage } from '@/platform/i18n';
import { GroupedList, ListRow, shareFile, shareText, Sheet } from '@/ui';
import type { Progress } from '../plan/use-progress';
import { useSelectedDay } from '../plan/use-selected-day';
import { useStrings } from '../strings';
import type { Plan } from '../use-plan';
import { formatDayMessage, formatTripMessage } from './plan-text';

interface ShareSheetProps {
  plan: Plan;
  progress: Progress;
  onClose(): void;
}

/** It closes only after sharing ends: iOS dismisses the system sheet with the modal under it. */
export function ShareSheet({ plan, progress, onClose }: ShareSheetProps): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const dayView = useSelectedDay(plan, progress);
  const { trip, items, view } = plan;

  function shareCalendar(): Promise<void> {
    return shareFile({
      name: `umrah-${trip.arrival}.ics`,
      mimeType: 'text/calendar',
      text: createCalendar(trip, items, language, Date.now()),
    });
  }

  return (
    <Sheet title={t('share.title')} onClose={onClose}>
      <GroupedList>
        {dayView && (
          <ListRow
            icon="message-outline"
            title={t('share.day')}
            detail={t('share.textHelp')}
            onPress={() => shareText(formatDayMessage(dayView, language)).then(onClose)}
          />
        )}
        <ListRow
          icon="message-text-outline"
          title={t('share.trip')}
          detail={t('share.textHelp')}
          onPress={() => shareText(formatTripMessage(trip, view.days, language)).then(onClose)}
        />
        <ListRow
          icon="calendar-export"
          tone="info"
          title={t('share.calendar')}
          detail={t('share.calendarHelp')}
          onPress={() => shareCalendar().then(onClose)}
        />
      </GroupedList>
    </Sheet>
  );
}
