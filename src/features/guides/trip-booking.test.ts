import { findTripBooking, hasDateMismatch } from './trip-booking';

const TRIP = { id: 'trip', arrival: '2027-03-01', departure: '2027-03-10' };

function buildBooking(fields) {
  return { tripId: null, startDate: '2027-03-02', endDate: '2027-03-04', ...fields };
}

test('a confirmed booking takes priority over a newer declined request', () => {
  const paidBooking = buildBooking({ status: 'paid' });
  expect(findTripBooking([buildBooking({ status: 'declined' }), paidBooking], TRIP)).toBe(
    paidBooking,
  );
});

test('a booking for other dates and another trip is ignored', () => {
  const booking = buildBooking({ status: 'paid', startDate: '2027-06-01', endDate: '2027-06-02' });
  expect(findTripBooking([booking], TRIP)).toBeUndefined();
});

test('a booking stays with its trip after the trip moves', () => {
  const booking = buildBooking({ status: 'paid', tripId: TRIP.id });
  const movedTrip = { ...TRIP, arrival: '2027-04-01', departure: '2027-04-10' };
  expect(findTripBooking([booking], movedTrip)).toBe(booking);
});

test.each([
  ['paid', '2027-03-10', false],
  ['paid', '2027-03-11', true],
  ['cancelled', '2027-03-11', false],
])('for a %s booking that ends on %s, hasDateMismatch is %s', (status, endDate, expected) => {
  expect(hasDateMismatch(buildBooking({ status, endDate }), TRIP)).toBe(expected);
});
