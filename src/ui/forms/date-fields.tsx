import type { IsoDate } from '@marhala/core/time';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { lazyComponent } from '../basics/lazy-component';
import type { DateRange, DialogProps } from './date-dialogs';
import { PickerField, type PickerFieldProps } from './picker-field';

export const loadDateDialogs = (): Promise<typeof import('./date-dialogs')> =>
  import('./date-dialogs');

const DateDialog = lazyComponent(loadDateDialogs, (dialogs) => dialogs.DateDialog);
const DateRangeDialog = lazyComponent(loadDateDialogs, (dialogs) => dialogs.DateRangeDialog);
const TimeDialog = lazyComponent(loadDateDialogs, (dialogs) => dialogs.TimeDialog);

interface Props<Value>
  extends
    Pick<PickerFieldProps, 'help' | 'error' | 'placeholder'>,
    Omit<DialogProps<Value>, 'onClose'> {
  onChange(value: Value): void;
}

interface DialogFieldProps<Value> extends Props<Value>, Pick<PickerFieldProps, 'text' | 'icon'> {
  Dialog: ComponentType<DialogProps<Value>>;
}

function DialogField<Value>({
  Dialog,
  value,
  min,
  max,
  onChange,
  ...field
}: DialogFieldProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (picked?: Value): void => {
    setOpen(false);
    if (picked) onChange(picked);
  };
  return (
    <>
      <PickerField {...field} onPress={() => setOpen(true)} />
      {open && <Dialog label={field.label} value={value} min={min} max={max} onClose={close} />}
    </>
  );
}

export function DateField(props: Props<IsoDate>): ReactNode {
  const format = useFormat();
  const text = props.value && format.date(props.value, 'long');
  return <DialogField {...props} Dialog={DateDialog} icon="calendar" text={text} />;
}

export function DateRangeField(props: Props<DateRange>): ReactNode {
  const format = useFormat();
  const text = props.value && format.dateRange(props.value.start, props.value.end);
  return <DialogField {...props} Dialog={DateRangeDialog} icon="calendar-range" text={text} />;
}

/** Its value is `HH:MM`. */
export function TimeField(props: Omit<Props<string>, 'min' | 'max'>): ReactNode {
  return <DialogField {...props} Dialog={TimeDialog} icon="clock-outline" text={props.value} />;
}
