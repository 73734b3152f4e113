import type { DateRange } from '@marhala/core/guides';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { Button, Chip, Row, Sheet, Text } from '@/ui';
import { RangeCalendar } from '../calendar/range-calendar';
import { useStrings } from '../strings';

interface DateFilterSheetProps {
  dates: DateRange | null;
  tripDates: DateRange | null;
  onChange(dates: DateRange | null): void;
  onClose(): void;
}

export function DateFilterSheet({
  dates,
  tripDates,
  onChange,
  onClose,
}: DateFilterSheetProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const [selection, setSelection] = useState(dates);

  function applyDates(newDates: DateRange | null): void {
    onClose();
    onChange(newDates);
  }

  return (
    <Sheet
      title={t('filter.dates')}
      onClose={onClose}
      footer={
        <Button
          label={
            selection
              ? t('filter.applyDates', { dates: format.dateRange(selection.start, selection.end) })
              : t('calendar.chooseDays')
          }
          disabled={!selection}
          onPress={() => applyDates(selection)}
        />
      }
    >
      <Row gap="sm" wrap>
        <Chip role="button" label={t('filter.anyDates')} onPress={() => applyDates(null)} />
        {tripDates && (
          <Chip role="button" label={t('filter.tripDates')} onPress={() => applyDates(tripDates)} />
        )}
      </Row>
      <Text variant="detail" color="muted">
        {t('calendar.help')}
      </Text>
      <RangeCalendar
        selection={selection}
        onSelectionChange={setSelection}
        initialDate={(dates ?? tripDates)?.start}
        getDayState={() => 'plain'}
        selectableStates={['plain']}
      />
    </Sheet>
  );
}
