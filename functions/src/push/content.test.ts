import { formatAlertContent, formatPersonalContent } from './content';

test.each([
  ['en', 'Pay the deposit by 2 March, 00:30 Saudi time'],
  ['ms', 'Bayar deposit sebelum 2 Mac, 00:30 waktu Saudi'],
  ['id', 'Bayar uang muka sebelum 2 Maret, 00:30 waktu Saudi'],
])('an acceptance states its deadline in Saudi time in %s', (language, expected) => {
  const notice = {
    kind: 'bookingAccepted',
    bookingId: 'b1',
    payBy: Date.parse('2027-03-01T21:30:00Z'),
  };
  expect(formatPersonalContent(notice, language).body).toContain(expected);
});

test.each([
  [{ kind: 'bookingRequested', bookingId: 'b1' }, '/bookings/b1'],
  [{ kind: 'visaRejected', applicationId: 'v1' }, '/visa/v1'],
])('%j links to %s', (notice, expected) => {
  expect(formatPersonalContent(notice, 'en').link).toBe(expected);
});

test('a long alert body is truncated on a code point boundary', () => {
  const update = {
    id: 'u1',
    mosque: 'masjid_nabawi',
    title: 'Title',
    body: '\u{1EE00}'.repeat(500),
  };
  expect(formatAlertContent(update, 'en').body).toBe(`${'\u{1EE00}'.repeat(239)}…`);
});
