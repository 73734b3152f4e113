import { getSaudiDate, MINUTE_MS, SAUDI_ZONE } from '@marhala/core/time';
import { findCurrentAndNext, getItemTitle, type Occurrence } from '@marhala/core/trip-summary';
import type { ReactNode } from 'react';
import { useCommon, useFormat, useLanguage } from '@/platform/i18n';
import { isDeviceTimeZone } from '@/platform/time-zone';
import { useNow } from '@/platform/visibility';
import { Column, Divider, IconWell, Row, Text } from '@/ui';
import { getItemAppearance } from './icons';
import type { SavedTrip } from './store/stores';
import { useStrings } from './strings';
import { useItems } from './use-plan';

interface OccurrenceRowProps {
  label: string;
  occurrence: Occurrence;
  now: number;
}

function OccurrenceRow({ label, occurrence, now }: OccurrenceRowProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const { item, date, time, group } = occurrence;
  const appearance = getItemAppearance(item);
  const isPhoneOnSaudiTime = isDeviceTimeZone(SAUDI_ZONE, now);
  const details = [
    label,
    date !== getSaudiDate(now) && format.date(date, 'weekdayLong'),
    time && (isPhoneOnSaudiTime ? time : t('day.saudiTime', { time })),
    group && t(`party.${group}`),
  ];
  return (
    <>
      <Divider />
      <Row>
        <IconWell {...appearance} round />
        <Column gap={0} grow>
          <Text variant="label" color={appearance.tone} tabular>
            {details.filter(Boolean).join(' · ')}
          </Text>
          <Text variant="bodyStrong">{getItemTitle(item, language)}</Text>
        </Column>
      </Row>
    </>
  );
}

export function CurrentAndNext({ trip }: { trip: SavedTrip }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const now = useNow(MINUTE_MS);
  const { current, next } = findCurrentAndNext(trip, useItems(trip), now);
  return (
    <>
      {current && <OccurrenceRow label={t('day.now')} occurrence={current} now={now} />}
      {next && <OccurrenceRow label={common('action.next')} occurrence={next} now={now} />}
    </>
  );
}
