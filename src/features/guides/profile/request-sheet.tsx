import { zodResolver } from '@hookform/resolvers/zod';
import {
  bookingDetailsSchema,
  calculatePrice,
  MAX_PARTY_SIZE,
  requestBooking,
  type DateRange,
  type Mutawwif,
} from '@marhala/core/guides';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useProfile } from '@/features/account';
import { useCurrentTrip } from '@/features/trip';
import { callServer } from '@/platform/backend';
import { useFormat } from '@/platform/i18n';
import { ActionButton, Banner, FormField, Sheet, Stepper } from '@/ui';
import { PriceCard } from '../price-card';
import { useStrings } from '../strings';
import { overlapsTrip } from '../trip-booking';
import { useBookingAction } from '../use-booking-action';

interface RequestSheetProps {
  guide: Mutawwif;
  dates: DateRange;
  onRequested(bookingId: string): void;
  onClose(): void;
}

export function RequestSheet({ guide, dates, onRequested, onClose }: RequestSheetProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const profile = useProfile();
  const currentTrip = useCurrentTrip();
  const trip = currentTrip && overlapsTrip(dates, currentTrip) ? currentTrip : null;
  const action = useBookingAction();
  // `guide` is live. A rate that changes while the sheet is open must be acknowledged first.
  const [acknowledgedRateCents, setAcknowledgedRateCents] = useState(guide.dailyRateCents);
  const hasRateChanged = acknowledgedRateCents !== guide.dailyRateCents;
  const price = calculatePrice(guide, dates);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bookingDetailsSchema),
    defaultValues: {
      pilgrimName: profile?.displayName ?? '',
      pilgrimPhone: '',
      partySize: Math.min(trip?.travellers ?? 1, MAX_PARTY_SIZE),
      note: '',
    },
  });

  const submitRequest = handleSubmit((details) =>
    action.run(async () => {
      const { bookingId } = await callServer(requestBooking, {
        ...details,
        dates,
        mutawwifId: guide.id,
        tripId: trip?.id ?? null,
        expectedDailyRateCents: acknowledgedRateCents,
      });
      onRequested(bookingId);
    }),
  );

  return (
    <Sheet
      title={t('request.title')}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={
        hasRateChanged ? (
          <Banner
            tone="warning"
            message={t('request.rateChanged', {
              total: format.money(price.totalCents, price.currency),
            })}
            action={{
              label: t('request.acceptRate'),
              onPress: () => setAcknowledgedRateCents(guide.dailyRateCents),
            }}
          />
        ) : (
          <ActionButton action={action} label={t('request.send')} onPress={submitRequest} />
        )
      }
    >
      <PriceCard dates={dates} price={price} />
      <FormField
        control={control}
        name="pilgrimName"
        label={t('request.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="pilgrimPhone"
        label={t('phone.label')}
        help={t('phone.pilgrimHelp')}
        messages={{ invalidPhone: t('phone.invalid') }}
        placeholder="+60 12 345 6789"
        inputMode="tel"
        autoComplete="tel"
      />
      <Controller
        control={control}
        name="partySize"
        render={({ field }) => (
          <Stepper
            label={t('request.partySize')}
            detail={t('request.partySizeHelp')}
            min={1}
            max={MAX_PARTY_SIZE}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="note"
        label={t('request.note')}
        help={t('request.noteHelp')}
        limit={bookingDetailsSchema.shape.note.maxLength!}
        multiline
      />
      <Banner title={t('request.termsTitle')} message={t('request.terms')} />
    </Sheet>
  );
}
