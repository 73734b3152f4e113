import type { DayView } from '@marhala/core/planner';
import { getLoadText } from '@marhala/core/trip-text';
import type { ReactNode } from 'react';
import { useCommon, useFormat, useLanguage } from '@/platform/i18n';
import { Banner, GroupedList, ListRow, Sheet, Text } from '@/ui';
import { Landmark } from '../art/landmark';
import { useStrings } from '../strings';

interface DayPickerSheetProps {
  title: string;
  message?: string;
  warning?: string;
  days: DayView[];
  onSelect(day: number): void;
  onClose(): void;
}

export function DayPickerSheet({
  title,
  message,
  warning,
  days,
  onSelect,
  onClose,
}: DayPickerSheetProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const language = useLanguage();
  return (
    <Sheet title={title} onClose={onClose}>
      {message ? <Text>{message}</Text> : null}
      {warning ? <Banner tone="gold" message={warning} /> : null}
      {days.length > 0 && (
        <GroupedList>
          {days.map(({ day, date, city, load }) => (
            <ListRow
              key={day}
              leading={<Landmark city={city} size={36} />}
              title={`${t('dayNumber', { day })} · ${format.date(date, 'weekdayShort')}`}
              detail={`${common(`city.${city}`)} · ${getLoadText(load, language)}`}
              onPress={() => onSelect(day)}
            />
          ))}
        </GroupedList>
      )}
    </Sheet>
  );
}
