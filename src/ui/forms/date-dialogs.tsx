import { LANGUAGES } from '@marhala/core/account';
import { clockToMinutes, minutesToClock, type IsoDate } from '@marhala/core/time';
import dayjs from 'dayjs';
import { useMemo, type ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import {
  DatePickerModal,
  en,
  registerTranslation,
  TimePickerModal,
  type DatePickerModalSingleProps,
} from 'react-native-paper-dates';
import { commonIn, useCommon, useLanguage } from '@/platform/i18n';
import { usePaperTheme } from '../theme/paper-theme';

for (const language of LANGUAGES) {
  const t = commonIn(language);
  registerTranslation(language, {
    ...en,
    save: t('action.done'),
    close: t('action.close'),
    previous: t('action.previous'),
    next: t('action.next'),
    hour: t('picker.hour'),
    minute: t('picker.minute'),
    typeInDate: t('picker.type'),
    pickDateFromCalendar: t('picker.calendar'),
  });
}

export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

export interface DialogProps<Value> {
  label: string;
  value: Value | undefined;
  min?: IsoDate;
  max?: IsoDate;
  /** Given nothing if the user backed out. */
  onClose(value?: Value): void;
}

// The library speaks in Dates on the phone's clock. They become plain dates before they leave.
const toIsoDate = (date: Date): IsoDate => dayjs(date).format('YYYY-MM-DD');

// The library drops the user's selection whenever it is handed a new Date object.
function useLocalDate(date?: IsoDate): Date | undefined {
  return useMemo(() => (date ? dayjs(date).toDate() : undefined), [date]);
}

type CalendarProps = Omit<DatePickerModalSingleProps, 'mode' | 'onConfirm' | 'onChange'>;

function useCalendarProps({ label, min, max, onClose }: DialogProps<unknown>): CalendarProps {
  const startDate = useLocalDate(min);
  const endDate = useLocalDate(max);
  return {
    visible: true,
    label,
    locale: useLanguage(),
    saveLabel: useCommon()('action.done'),
    allowEditing: false,
    startWeekOnMonday: true,
    validRange: { startDate, endDate },
    onDismiss: () => onClose(),
  };
}

export function DateDialog(props: DialogProps<IsoDate>): ReactNode {
  return (
    <ThemeProvider theme={usePaperTheme()}>
      <DatePickerModal
        {...useCalendarProps(props)}
        mode="single"
        date={useLocalDate(props.value)}
        onConfirm={({ date }) => props.onClose(date && toIsoDate(date))}
      />
    </ThemeProvider>
  );
}

export function DateRangeDialog(props: DialogProps<DateRange>): ReactNode {
  const t = useCommon();
  return (
    <ThemeProvider theme={usePaperTheme()}>
      <DatePickerModal
        {...useCalendarProps(props)}
        mode="range"
        startLabel={t('picker.start')}
        endLabel={t('picker.end')}
        startDate={useLocalDate(props.value?.start)}
        endDate={useLocalDate(props.value?.end)}
        onConfirm={({ startDate, endDate }) =>
          props.onClose(
            startDate && { start: toIsoDate(startDate), end: toIsoDate(endDate ?? startDate) },
          )
        }
      />
    </ThemeProvider>
  );
}

export function TimeDialog({ label, value, onClose }: DialogProps<string>): ReactNode {
  const t = useCommon();
  const start = clockToMinutes(value || '09:00');
  return (
    <ThemeProvider theme={usePaperTheme()}>
      <TimePickerModal
        visible
        use24HourClock
        label={label}
        locale={useLanguage()}
        cancelLabel={t('action.cancel')}
        confirmLabel={t('action.done')}
        hours={Math.floor(start / 60)}
        minutes={start % 60}
        onDismiss={() => onClose()}
        onConfirm={({ hours, minutes }) => onClose(minutesToClock(hours * 60 + minutes))}
      />
    </ThemeProvider>
  );
}
