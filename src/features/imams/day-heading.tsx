import type { IsoDate } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { Column, Text } from '@/ui';
import { useStrings } from './strings';

export function DayHeading({ date, today }: { date: IsoDate; today: IsoDate }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  return (
    <Column gap={0}>
      <Text variant="heading">{format.date(date, 'full')}</Text>
      <Text variant="detail" color="muted">
        {t(date === today ? 'todayInSaudiTime' : 'saudiTime')}
      </Text>
    </Column>
  );
}
