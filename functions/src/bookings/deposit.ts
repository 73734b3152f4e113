import { isDepositPayable, type Booking } from '@marhala/core/guides';
import type { PaymentHooks } from '../checkout';
import { prepareCancellation } from './cancellation';
import { bookingContacts, guideContacts } from './documents';

export const depositHooks: PaymentHooks<Booking> = {
  collection: 'bookings',
  getAmountCents: (booking) => booking.depositCents,
  isPayable: isDepositPayable,

  async onPaid({ transaction, order: booking, now }) {
    const pilgrimContact = await transaction.get(bookingContacts.doc(booking.id));
    // A booking is cancelled before it is anonymised, so a payable one always has `mutawwifId`.
    const guideContact = await transaction.get(guideContacts.doc(booking.mutawwifId!));
    transaction.delete(pilgrimContact.ref);
    return {
      status: 'paid',
      confirmedAt: now,
      pilgrimPhone: pilgrimContact.get('phone') ?? null,
      guidePhone: guideContact.get('phone') ?? null,
    };
  },

  async onRefunded({ transaction, order: booking, now }) {
    if (booking.status !== 'paid') return {};
    return prepareCancellation(transaction, booking, { reason: 'staff', now });
  },
};
