import { zodResolver } from '@hookform/resolvers/zod';
import { requiredText } from '@marhala/core/calls';
import {
  itemFieldsSchema,
  MAX_ITEM_MINUTES,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  type ItemFields,
  type ItineraryItem,
} from '@marhala/core/trip';
import { requiresTime } from '@marhala/core/trip-edits';
import { getItemTitle } from '@marhala/core/trip-summary';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useCommon, useFormat, useLanguage } from '@/platform/i18n';
import { Button, Card, Column, FormField, Sheet, Stepper, TimeField } from '@/ui';
import { useStrings } from '../strings';

// A stored title may be empty, meaning the translated one. The form always shows a title.
const formSchema = itemFieldsSchema.extend({ title: requiredText(MAX_TITLE_LENGTH) });

function formatHoursAndMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

interface ItemFormSheetProps {
  title: string;
  initialFields: ItemFields;
  allowsNoTime: boolean;
  onSubmit(fields: ItemFields): void;
  onClose(): void;
}

export function ItemFormSheet({
  title,
  initialFields,
  allowsNoTime,
  onSubmit,
  onClose,
}: ItemFormSheetProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const { control, formState, handleSubmit } = useForm<ItemFields>({
    resolver: zodResolver(formSchema),
    defaultValues: initialFields,
  });
  const { field: time } = useController({ control, name: 'time' });
  const { field: minutes } = useController({ control, name: 'minutes' });
  return (
    <Sheet
      title={title}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={<Button label={common('action.save')} onPress={handleSubmit(onSubmit)} />}
    >
      <FormField control={control} name="title" label={t('item.title')} limit={MAX_TITLE_LENGTH} />
      <Column gap="xs">
        <TimeField
          label={t('item.time')}
          placeholder={t('day.anyTime')}
          value={time.value ?? undefined}
          onChange={time.onChange}
        />
        {allowsNoTime && time.value ? (
          <Button
            compact
            variant="text"
            label={t('item.clearTime')}
            onPress={() => time.onChange(null)}
          />
        ) : null}
      </Column>
      <Card>
        <Stepper
          label={t('item.length')}
          value={minutes.value}
          min={0}
          max={MAX_ITEM_MINUTES}
          step={minutes.value < 60 ? 5 : 15}
          detail={format.duration(minutes.value)}
          format={formatHoursAndMinutes}
          onChange={minutes.onChange}
        />
      </Card>
      <FormField
        control={control}
        name="note"
        label={t('item.note')}
        placeholder={t('item.notePlaceholder')}
        limit={MAX_NOTE_LENGTH}
        multiline
      />
    </Sheet>
  );
}

interface EditItemSheetProps {
  item: ItineraryItem;
  /** Receives only the changed fields, so that an untouched title stays translated. */
  onSubmit(changes: Partial<ItemFields>): void;
  onClose(): void;
}

export function EditItemSheet({ item, onSubmit, onClose }: EditItemSheetProps): ReactNode {
  const common = useCommon();
  const language = useLanguage();
  const [initialFields] = useState<ItemFields>({
    title: getItemTitle(item, language),
    time: item.time,
    minutes: item.minutes,
    note: item.note,
  });

  function submitChanges(fields: ItemFields): void {
    const changes = Object.entries(fields).filter(
      ([name, value]) => value !== initialFields[name as keyof ItemFields],
    );
    onSubmit(Object.fromEntries(changes));
  }

  return (
    <ItemFormSheet
      title={common('action.edit')}
      initialFields={initialFields}
      allowsNoTime={!requiresTime(item)}
      onSubmit={submitChanges}
      onClose={onClose}
    />
  );
}
