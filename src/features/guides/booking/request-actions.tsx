import { acceptBooking, declineBooking, type Booking } from '@marhala/core/guides';
import { useState, type ReactNode } from 'react';
import { callServer } from '@/platform/backend';
import { ActionNotice, Banner, Button, confirm, Row, toast } from '@/ui';
import { useStrings } from '../strings';
import { useBookingAction } from '../use-booking-action';

const RESPONSE_CALLS = { accept: acceptBooking, decline: declineBooking };
type GuideResponse = keyof typeof RESPONSE_CALLS;

interface RequestActionsProps {
  booking: Booking;
  /** True when a requested day is known not to be free. */
  hasConflict?: boolean;
}

/** The guide's Accept and Decline buttons. */
export function RequestActions({ booking, hasConflict }: RequestActionsProps): ReactNode {
  const t = useStrings();
  const action = useBookingAction();
  const [pendingResponse, setPendingResponse] = useState<GuideResponse | null>(null);

  async function sendResponse(response: GuideResponse): Promise<void> {
    setPendingResponse(response);
    const succeeded = await action.run(() =>
      callServer(RESPONSE_CALLS[response], { bookingId: booking.id }),
    );
    setPendingResponse(null);
    if (succeeded) toast(t(`response.${response}Done`));
  }

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('response.declineTitle'),
      message: t('response.declineMessage'),
      confirmLabel: t('response.declineConfirm'),
      cancelLabel: t('response.keep'),
      destructive: true,
    });
    if (isConfirmed) await sendResponse('decline');
  }

  return (
    <>
      {hasConflict && !action.busy && <Banner tone="warning" message={t('response.conflict')} />}
      <ActionNotice action={action} />
      <Row gap="sm">
        <Button
          grow
          variant="outlined"
          label={t('response.decline')}
          busy={pendingResponse === 'decline'}
          disabled={action.offline || pendingResponse === 'accept'}
          onPress={confirmDecline}
        />
        <Button
          grow
          label={t('response.accept')}
          busy={pendingResponse === 'accept'}
          disabled={action.offline || hasConflict || pendingResponse === 'decline'}
          onPress={() => sendResponse('accept')}
        />
      </Row>
    </>
  );
}
