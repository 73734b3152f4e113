import { HOUR_MS, MINUTE_MS } from '../time';
import {
  calculatePrice,
  findDatesError,
  getBookingActor,
  getDepositOutcome,
  getDueTransition,
  getPaymentDeadline,
  isCancellable,
  isDepositPayable,
} from './booking';
import { bookingDetailsSchema } from './calls';

const parseSaudiTime = (localTime) => Date.parse(`${localTime}+03:00`);
const buildBooking = (fields) => ({ startDate: '2027-03-10', endDate: '2027-03-12', ...fields });

describe('calculatePrice', () => {
  const threeDays = { start: '2027-03-10', end: '2027-03-12' };

  test('charges for both the first and the last day', () => {
    expect(calculatePrice({ dailyRateCents: 35_000 }, threeDays).totalCents).toBe(105_000);
  });

  test('rounds the 20% deposit to the nearest cent', () => {
    expect(calculatePrice({ dailyRateCents: 10_001 }, threeDays).depositCents).toBe(6_001);
  });
});

describe('findDatesError', () => {
  const bookingWindow = { start: '2027-03-01', end: '2028-02-29' };
  const freeRanges = [
    { start: '2027-02-20', end: '2027-03-10' },
    { start: '2027-03-12', end: '2027-06-01' },
  ];

  test.each([
    ['a whole free range', '2027-03-01', '2027-03-10', null],
    ['30 free days', '2027-04-01', '2027-04-30', null],
    ['31 free days', '2027-04-01', '2027-05-01', 'tooManyDays'],
    ['free ends around a day that is not free', '2027-03-10', '2027-03-12', 'datesUnavailable'],
    ['a day that was never opened', '2027-06-02', '2027-06-02', 'datesUnavailable'],
    ['a free day in the past', '2027-02-28', '2027-03-02', 'datesOutsideWindow'],
  ])('%s (%s to %s) gives %s', (_description, start, end, expectedError) => {
    expect(findDatesError({ start, end }, freeRanges, bookingWindow)).toBe(expectedError);
  });
});

describe('the payment deadline', () => {
  const acceptedAt = parseSaudiTime('2027-02-01T10:00');
  const booking = buildBooking({
    status: 'accepted',
    payBy: getPaymentDeadline('2027-03-12', acceptedAt),
  });

  test('the deposit is payable 47 h 59 min after acceptance', () => {
    expect(isDepositPayable(booking, acceptedAt + 47 * HOUR_MS + 59 * MINUTE_MS)).toBe(true);
  });

  test('the booking expires exactly 48 h after acceptance', () => {
    expect(getDueTransition(booking, acceptedAt + 48 * HOUR_MS)).toBe('expired');
  });

  test('the deadline is never later than the end of the last booked day', () => {
    expect(getPaymentDeadline('2027-02-01', acceptedAt)).toBe(parseSaudiTime('2027-02-02T00:00'));
  });
});

test.each([
  ['requested', '2027-03-10T23:59', null],
  ['requested', '2027-03-11T00:00', 'lapsed'],
  ['paid', '2027-03-12T23:59', null],
  ['paid', '2027-03-13T00:00', 'completed'],
  ['cancelled', '2027-04-01T00:00', null],
])(
  'a %s booking for 10 to 12 March has, at %s Saudi time, the due transition %s',
  (status, time, expected) => {
    expect(getDueTransition(buildBooking({ status }), parseSaudiTime(time))).toBe(expected);
  },
);

test.each([
  ['pilgrim', 'paid', '2027-03-03T23:59', 'refund'],
  ['pilgrim', 'paid', '2027-03-04T00:00', 'forfeit'],
  ['guide', 'paid', '2027-03-10T08:00', 'refund'],
  ['staff', 'paid', '2027-03-10T08:00', 'refund'],
  ['pilgrim', 'accepted', '2027-03-09T08:00', 'unpaid'],
])(
  'a %s cancelling a %s booking for 10 March at %s Saudi time gives %s',
  (actor, status, time, expected) => {
    expect(getDepositOutcome(buildBooking({ status }), actor, parseSaudiTime(time))).toBe(expected);
  },
);

test('a finished booking cannot be cancelled before the sweep completes it', () => {
  const now = parseSaudiTime('2027-03-13T00:00');
  expect(isCancellable(buildBooking({ status: 'paid' }), now)).toBe(false);
});

test('a guide whose role was removed is no longer a party to the booking', () => {
  const booking = buildBooking({ profileId: 'pilgrim', mutawwifId: 'guide' });
  expect(getBookingActor(booking, { id: 'guide', role: 'user' })).toBeNull();
});

describe('phone numbers', () => {
  const phoneSchema = bookingDetailsSchema.shape.pilgrimPhone;

  test.each(['+60 12-345 6789', '0060123456789', ' +60 (12) 345.6789 '])(
    '%j parses to E.164',
    (text) => {
      expect(phoneSchema.parse(text)).toBe('+60123456789');
    },
  );

  test.each(['012-345 6789', '+60', '+60 12 call me', ''])('%j is rejected', (text) => {
    expect(phoneSchema.safeParse(text).success).toBe(false);
  });
});
