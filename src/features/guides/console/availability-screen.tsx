import {
  containsDate,
  countDays,
  getBookingDates,
  intersectRanges,
  setAvailability,
  type DateRange,
} from '@marhala/core/guides';
import type { IsoDate } from '@marhala/core/time';
import { useState, type ReactNode } from 'react';
import { LiveContent, RoleOnly } from '@/features/account';
import { callServer } from '@/platform/backend';
import { useFormat } from '@/platform/i18n';
import { ActionNotice, Banner, Button, Fact, Row, Screen, Text, toast } from '@/ui';
import type { DayState } from '../calendar/calendar-day';
import { RangeCalendar } from '../calendar/range-calendar';
import { useBookingWindow } from '../calendar/use-booking-window';
import { useOpenGuideBookings, useOwnGuideProfile } from '../queries';
import { useStrings } from '../strings';
import { useBookingAction } from '../use-booking-action';
import { ProfileRequired } from './profile-required';

function SelectionActions({ dates, onSaved }: { dates: DateRange; onSaved(): void }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const action = useBookingAction();
  const [isMarkingFree, setIsMarkingFree] = useState(true);

  async function saveAvailability(free: boolean): Promise<void> {
    setIsMarkingFree(free);
    const succeeded = await action.run(() => callServer(setAvailability, { dates, free }));
    if (!succeeded) return;
    toast(t('availability.saved'));
    onSaved();
  }

  return (
    <>
      <Fact
        strong
        label={format.dateRange(dates.start, dates.end)}
        value={t('availability.dayCount', { count: countDays(dates) })}
      />
      <ActionNotice action={action} />
      <Row gap="sm">
        <Button
          grow
          variant="outlined"
          label={t('availability.markNotFree')}
          busy={action.busy && !isMarkingFree}
          disabled={action.offline || (action.busy && isMarkingFree)}
          onPress={() => saveAvailability(false)}
        />
        <Button
          grow
          label={t('availability.markFree')}
          busy={action.busy && isMarkingFree}
          disabled={action.offline || (action.busy && !isMarkingFree)}
          onPress={() => saveAvailability(true)}
        />
      </Row>
    </>
  );
}

function AvailabilityEditor({ profileId }: { profileId: string }): ReactNode {
  const t = useStrings();
  const guide = useOwnGuideProfile(profileId);
  const bookingWindow = useBookingWindow();
  const [selection, setSelection] = useState<DateRange | null>(null);
  const freeRanges = guide.data?.freeRanges ?? [];
  const bookedRanges = (useOpenGuideBookings().data ?? [])
    .filter(({ status }) => status !== 'requested')
    .map(getBookingDates);

  function getDayState(date: IsoDate): DayState {
    if (bookedRanges.some((range) => containsDate(range, date))) return 'booked';
    return freeRanges.some((range) => containsDate(range, date)) ? 'free' : 'unavailable';
  }

  const editor = (
    <>
      <Text color="soft">{t('availability.help')}</Text>
      <RangeCalendar
        selection={selection}
        onSelectionChange={setSelection}
        getDayState={getDayState}
        selectableStates={['free', 'unavailable']}
        legendStates={['free', 'unavailable', 'booked']}
        renderMonthAction={(month) => (
          <Button
            compact
            variant="text"
            icon="calendar-month-outline"
            label={t('availability.selectMonth')}
            onPress={() => setSelection(intersectRanges(month, bookingWindow))}
          />
        )}
      />
      <Banner message={t('availability.rules')} />
    </>
  );

  return (
    <Screen
      title={t('console.calendar.title')}
      parent="/guide-console"
      footer={
        selection && <SelectionActions dates={selection} onSaved={() => setSelection(null)} />
      }
    >
      <LiveContent live={guide}>
        {(profile) => (profile ? editor : <ProfileRequired />)}
      </LiveContent>
    </Screen>
  );
}

export function AvailabilityScreen(): ReactNode {
  const t = useStrings();
  return (
    <RoleOnly only="mutawwif" title={t('console.calendar.title')}>
      {(profile) => <AvailabilityEditor profileId={profile.id} />}
    </RoleOnly>
  );
}
