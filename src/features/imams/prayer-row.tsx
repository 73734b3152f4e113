import type { MosquePrayer } from '@marhala/core/imams';
import { clockIn, dateIn, offsetMinutes, SAUDI_ZONE, type IsoDate } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { useCommon, useFormat } from '@/platform/i18n';
import { Badge, Column, makeStyles, Row, space, Text, useIsLargeText } from '@/ui';
import { useStrings } from './strings';

interface LocalTimeProps {
  startsAt: number;
  mosqueDate: IsoDate;
  timeZone: string;
}

/** Renders nothing if `timeZone` has the same UTC offset as Saudi Arabia. */
function LocalTime({ startsAt, mosqueDate, timeZone }: LocalTimeProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  if (offsetMinutes(startsAt, timeZone) === offsetMinutes(startsAt, SAUDI_ZONE)) return null;
  const time = clockIn(startsAt, timeZone);
  const localDate = dateIn(startsAt, timeZone);
  return (
    <Text variant="detail" color="gold" tabular>
      {localDate === mosqueDate
        ? t('localTime', { time })
        : t('localTimeOnOtherDay', { time, weekday: format.date(localDate, 'weekdayLong') })}
    </Text>
  );
}

interface PrayerRowProps extends MosquePrayer {
  isNext: boolean;
  /** False if there is neither a live nor a saved schedule, so an empty slot is unknown. */
  isScheduleLoaded: boolean;
  viewerTimeZone: string;
}

export function PrayerRow({
  date,
  prayer,
  startsAt,
  assignment,
  isNext,
  isScheduleLoaded,
  viewerTimeZone,
}: PrayerRowProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row
      accessible
      role="listitem"
      align="flex-start"
      style={[styles.row, isNext && styles.next, isLargeText && styles.stacked]}
    >
      <Column gap="xxs" style={!isLargeText && styles.timeColumn}>
        <Text variant="label" color={isNext ? 'accent' : 'muted'}>
          {common(`prayer.${prayer}`)}
        </Text>
        <Text
          variant={startsAt === null ? 'label' : 'title'}
          color={isNext ? 'accent' : 'text'}
          tabular
        >
          {startsAt === null ? t('afterIsha') : clockIn(startsAt, SAUDI_ZONE)}
        </Text>
        {isNext && (
          <Text variant="badge" color="accent">
            {t('next')}
          </Text>
        )}
      </Column>
      <Column gap="xxs" grow={!isLargeText}>
        {prayer === 'jumuah' && <Badge tone="gold" icon="microphone-variant" label={t('khatib')} />}
        {assignment ? (
          <Text variant="bodyStrong">{assignment.imamName}</Text>
        ) : (
          <Text color="muted">{t(isScheduleLoaded ? 'notAnnounced' : 'notLoaded')}</Text>
        )}
        {assignment?.reserveName ? (
          <Text variant="detail" color="muted">
            {t('reserve')}: {assignment.reserveName}
          </Text>
        ) : null}
        {assignment?.muezzinName ? (
          <Text variant="detail" color="muted">
            {t('muezzin')}: {assignment.muezzinName}
          </Text>
        ) : null}
        {startsAt !== null && (
          <LocalTime startsAt={startsAt} mosqueDate={date} timeZone={viewerTimeZone} />
        )}
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ tint }) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  next: { backgroundColor: tint.accent },
  timeColumn: { minWidth: 80, maxWidth: '45%' },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
}));
