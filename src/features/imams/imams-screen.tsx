import { getWeekStart, groupWeekByImam, type ImamWeek } from '@marhala/core/imams';
import { isMosque } from '@marhala/core/mosques';
import { isIsoDate } from '@marhala/core/time';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommon, useFormat } from '@/platform/i18n';
import { Column, GroupedList, ListRow, Screen, Section } from '@/ui';
import { DayHeading } from './day-heading';
import { DaySchedule } from './day-schedule';
import { MosqueSegments } from './mosque-segments';
import { NextImamHero } from './next-imam-hero';
import { useStrings } from './strings';
import { useMosqueToday, useSchedulesByMosque } from './use-schedule';
import { WeekPicker } from './week-picker';

function ImamWeekRow({ imamName, prayers }: ImamWeek): ReactNode {
  const common = useCommon();
  const format = useFormat();
  const lines = prayers.map(({ prayer, dates }) => {
    const weekdays = dates.map((date) => format.date(date, 'weekday')).join(', ');
    return `${common(`prayer.${prayer}`)}: ${weekdays}`;
  });
  return <ListRow icon="account-voice" title={imamName} detail={lines.join('\n')} />;
}

export function ImamsScreen(): ReactNode {
  const t = useStrings();
  const params = useLocalSearchParams<{ mosque?: string; date?: string }>();
  const today = useMosqueToday();
  const [mosque, setMosque] = useState(isMosque(params.mosque) ? params.mosque : 'masjid_al_haram');
  const [selectedDate, setSelectedDate] = useState(params.date);
  const date = selectedDate && isIsoDate(selectedDate) ? selectedDate : today;
  const schedule = useSchedulesByMosque(date)[mosque];
  const imamWeeks = groupWeekByImam(schedule.data ?? [], getWeekStart(date));

  return (
    <Screen title={t('title')} parent="/prayer" onRefresh={schedule.refresh}>
      <Column>
        <NextImamHero mosque={mosque} />
        <MosqueSegments value={mosque} onChange={setMosque} />
      </Column>
      <WeekPicker value={date} today={today} onChange={setSelectedDate} />
      <Column>
        <DayHeading date={date} today={today} />
        <DaySchedule mosque={mosque} date={date} schedule={schedule} />
      </Column>
      {imamWeeks.length > 0 && (
        <Section title={t('weekByImam')}>
          <GroupedList>
            {imamWeeks.map((imamWeek) => (
              <ImamWeekRow key={imamWeek.imamName} {...imamWeek} />
            ))}
          </GroupedList>
        </Section>
      )}
    </Screen>
  );
}
