import { listMosquePrayers, type ScheduleEntry } from '@marhala/core/imams';
import type { Mosque } from '@marhala/core/mosques';
import { getSaudiDate, MINUTE_MS, SAUDI_ZONE, type IsoDate } from '@marhala/core/time';
import { useCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SavedBanner } from '@/features/account';
import type { Live } from '@/platform/backend';
import { useCommon } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Banner, GroupedList, Skeleton } from '@/ui';
import { PrayerRow } from './prayer-row';
import { useStrings } from './strings';

function UnavailableBanner({ schedule }: { schedule: Live<unknown> }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const isOffline = schedule.status === 'offline';
  return (
    <Banner
      tone="warning"
      icon={isOffline ? 'wifi-off' : 'cloud-off-outline'}
      title={common(isOffline ? 'offline' : 'unreachable')}
      message={t('unavailable')}
      action={isOffline ? undefined : { label: common('action.retry'), onPress: schedule.refresh }}
    />
  );
}

interface DayScheduleProps {
  mosque: Mosque;
  date: IsoDate;
  schedule: Live<ScheduleEntry[]>;
  /** Defaults to the device's time zone. */
  viewerTimeZone?: string;
}

/** One day at one mosque. Its times are computed on the device, so they render without `schedule`. */
export function DaySchedule({
  mosque,
  date,
  schedule,
  viewerTimeZone,
}: DayScheduleProps): ReactNode {
  const common = useCommon();
  const now = useNow(MINUTE_MS);
  const [{ timeZone: deviceTimeZone }] = useCalendars();
  if (!schedule.data && schedule.status === 'loading') return <Skeleton rows={5} />;

  const prayers = listMosquePrayers(mosque, date, schedule.data ?? []);
  const isToday = date === getSaudiDate(now);
  const nextPrayer = prayers.find(({ startsAt }) => isToday && startsAt !== null && startsAt > now);
  return (
    <>
      {schedule.data ? <SavedBanner live={schedule} /> : <UnavailableBanner schedule={schedule} />}
      <View role="list" aria-label={common(`mosque.${mosque}`)}>
        <GroupedList>
          {prayers.map((mosquePrayer) => (
            <PrayerRow
              key={mosquePrayer.prayer}
              {...mosquePrayer}
              isNext={mosquePrayer === nextPrayer}
              isScheduleLoaded={schedule.data !== undefined}
              viewerTimeZone={viewerTimeZone ?? deviceTimeZone ?? SAUDI_ZONE}
            />
          ))}
        </GroupedList>
      </View>
    </>
  );
}
