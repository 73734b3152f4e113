export { bookingActivity } from './booking-activity';
export { BookingChecklistRow } from './booking-checklist-row';
export { BookingsWaitingCard } from './bookings-waiting-card';
export { WAITING_BOOKINGS, WAITING_GUIDES } from './queries';
