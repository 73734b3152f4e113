import {
  cancelBooking,
  getDepositOutcome,
  getLastRefundableDate,
  type Booking,
  type BookingActor,
} from '@marhala/core/guides';
import { MINUTE_MS } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { callServer } from '@/platform/backend';
import { useFormat } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Banner, Button, Column, confirm, Text, toast } from '@/ui';
import { useStrings } from '../strings';
import { useBookingAction } from '../use-booking-action';

export function CancelButton({
  booking,
  actor,
}: {
  booking: Booking;
  actor: BookingActor;
}): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const action = useBookingAction();
  const depositOutcome = getDepositOutcome(booking, actor, useNow(MINUTE_MS));

  async function confirmCancellation(): Promise<void> {
    const refundMessageKey = actor === 'pilgrim' ? 'refundToYou' : 'refundToPilgrim';
    const messageKey = depositOutcome === 'refund' ? refundMessageKey : depositOutcome;
    const isConfirmed = await confirm({
      title: t('cancel.title'),
      message: t(`cancel.${messageKey}`, {
        amount: format.money(booking.depositCents, booking.currency),
      }),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const succeeded = await action.run(() =>
      callServer(cancelBooking, { bookingId: booking.id, expectedDepositOutcome: depositOutcome }),
    );
    if (succeeded) toast(t('cancel.done'));
  }

  return (
    <Column gap="sm">
      {actor === 'pilgrim' && depositOutcome !== 'unpaid' && (
        <Text variant="detail" color="muted" center>
          {depositOutcome === 'refund'
            ? t('cancel.refundableUntil', { date: format.date(getLastRefundableDate(booking)) })
            : t('cancel.notRefundable')}
        </Text>
      )}
      {action.error ? <Banner tone="danger" message={action.error} /> : null}
      <Button
        variant="dangerText"
        icon="calendar-remove-outline"
        label={t('cancel.action')}
        busy={action.busy}
        disabled={action.offline}
        onPress={confirmCancellation}
      />
    </Column>
  );
}
