import { onSchedule } from 'firebase-functions/scheduler';
import type { OrderModule } from '../checkout';
import { setAvailabilityHandler } from './availability';
import { cancelBookingHandler } from './cancellation';
import { deleteUserData } from './delete-user-data';
import { depositHooks } from './deposit';
import { acceptBookingHandler, declineBookingHandler, requestBookingHandler } from './requests';
import { reviewBookingHandler } from './reviews';
import { sweepBookings } from './sweep';
import { setGuideVerifiedHandler } from './verification';

export { cancelGuideBookings, unlistGuide } from './verification';

export function createBookingsModule(): OrderModule {
  return {
    handlers: [
      setAvailabilityHandler,
      setGuideVerifiedHandler,
      requestBookingHandler,
      acceptBookingHandler,
      declineBookingHandler,
      cancelBookingHandler,
      reviewBookingHandler,
    ],
    functions: { sweepBookings: onSchedule('every 5 minutes', () => sweepBookings(Date.now())) },
    paymentHooks: depositHooks,
    deleteUserData,
  };
}
