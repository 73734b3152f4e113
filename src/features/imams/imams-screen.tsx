import { getWeekStart, groupWeekByImam, type ImamWeek } from '@marhala/core/imams';
import { isMosque } from '@marhala/core/mosques';
import { isIsoDate } from '@marhala/core/time';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommon, useFormat } from '@/platform/i18n';
import { useSaudiDate } from '@/platform/saudi-date';
import { Card, Column, Fact, IconWell, Row, Screen, Section, Text } from '@/ui';
import { DayHeading } from './day-heading';
import { DaySchedule } from './day-schedule';
import { MosqueSegments } from './mosque-segments';
import { NextImamHero } from './next-imam-hero';
import { useStrings } from './strings';
import { useSchedulesByMosque } from './use-schedule';
import { WeekPicker } from './week-picker';

function ImamWeekCard({ imamName, prayers }: ImamWeek): ReactNode {
  const common = useCommon();
  const format = useFormat();
  return (
    <Card>
      <Row>
        <IconWell icon="account-voice" />
        <Text variant="heading" grow>
          {imamName}
        </Text>
      </Row>
      <Column gap="xs">
        {prayers.map(({ prayer, dates }) => (
          <Fact
            key={prayer}
            label={common(`prayer.${prayer}`)}
            value={dates.map((date) => format.date(date, 'weekday')).join(', ')}
          />
        ))}
      </Column>
    </Card>
  );
}

export function ImamsScreen(): ReactNode {
  const t = useStrings();
  const params = useLocalSearchParams<{ mosque?: string; date?: string }>();
  const today = useSaudiDate();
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
          {imamWeeks.map((imamWeek) => (
            <ImamWeekCard key={imamWeek.imamName} {...imamWeek} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
