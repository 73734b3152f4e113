import type { ItineraryItem, TripDetails } from '@marhala/core/trip';
import type { Pin } from '@marhala/core/trip-edits';
import { getDayDate } from '@marhala/core/trip-summary';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button, DateField, Sheet, Text, TimeField, useFieldMessage } from '@/ui';
import { useStrings } from '../strings';

interface PinSheetProps {
  trip: TripDetails;
  item: ItineraryItem;
  onPin(pin: Pin): void;
  onUnpin(): void;
  onClose(): void;
}

export function PinSheet({ trip, item, onPin, onUnpin, onClose }: PinSheetProps): ReactNode {
  const t = useStrings();
  const getFieldMessage = useFieldMessage();
  const { control, formState, handleSubmit } = useForm<Pin>({
    defaultValues: {
      date: getDayDate(trip, item.day === null ? 1 : item.day + item.dayOffset),
      time: item.time ?? '',
      menTime: item.menTime ?? undefined,
    },
  });
  const date = useController({ control, name: 'date' });
  const time = useController({ control, name: 'time', rules: { required: 'required' } });
  const menTime = useController({ control, name: 'menTime' });
  return (
    <Sheet
      title={t(item.placeId === 'rawdah' ? 'item.pinPermit' : 'item.pinTitle')}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <Button icon="pin" label={t('item.pin')} onPress={handleSubmit(onPin)} />
          {item.pinnedDate ? (
            <Button variant="text" label={t('item.unpin')} onPress={onUnpin} />
          ) : null}
        </>
      }
    >
      <Text color="soft">{t('item.pinHelp')}</Text>
      <DateField
        label={t('item.date')}
        min={trip.arrival}
        max={trip.departure}
        value={date.field.value}
        onChange={date.field.onChange}
      />
      <TimeField
        label={t(item.menTime ? 'item.womenTime' : 'item.time')}
        error={getFieldMessage(time.fieldState.error?.message)}
        value={time.field.value}
        onChange={time.field.onChange}
      />
      {item.menTime ? (
        <TimeField
          label={t('item.menTime')}
          value={menTime.field.value ?? undefined}
          onChange={menTime.field.onChange}
        />
      ) : null}
    </Sheet>
  );
}
