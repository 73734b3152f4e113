import { MOSQUE_BY_CITY, type Mosque } from '@marhala/core/mosques';
import type { HolyCity } from '@marhala/core/prayer';
import type { IsoDate } from '@marhala/core/time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSaudiDate } from '@/platform/saudi-date';
import { Button, Section } from '@/ui';
import { DayHeading } from './day-heading';
import { DaySchedule } from './day-schedule';
import { MosqueSegments } from './mosque-segments';
import { useStrings } from './strings';
import { useSchedulesByMosque } from './use-schedule';

interface ImamScheduleProps {
  /** Selects that city's mosque whenever it changes. */
  city?: HolyCity;
  /** Defaults to the current date at the mosques. */
  date?: IsoDate;
  /** Defaults to the device's time zone. */
  viewerTimeZone?: string;
}

/** The Prayer screen's section: one day's imams, with a link to the week. */
export function ImamSchedule({
  city = 'mecca',
  date: requestedDate,
  viewerTimeZone,
}: ImamScheduleProps): ReactNode {
  const t = useStrings();
  const today = useSaudiDate();
  const date = requestedDate ?? today;
  const [selection, setSelection] = useState<{ city: HolyCity; mosque: Mosque }>();
  const mosque = selection?.city === city ? selection.mosque : MOSQUE_BY_CITY[city];
  const schedule = useSchedulesByMosque(date)[mosque];

  return (
    <Section title={t('title')}>
      <MosqueSegments value={mosque} onChange={(value) => setSelection({ city, mosque: value })} />
      <DayHeading date={date} today={today} />
      <DaySchedule
        mosque={mosque}
        date={date}
        schedule={schedule}
        viewerTimeZone={viewerTimeZone}
      />
      <Button
        variant="tonal"
        icon="calendar-week"
        label={t('openWeek')}
        onPress={() => router.navigate({ pathname: '/imams', params: { mosque, date } })}
      />
    </Section>
  );
}
