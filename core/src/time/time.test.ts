import { addDays, clockIn, dateIn, daysBetween, instantAt, isIsoDate, minutesToClock } from '.';

test('nights are counted on the calendar, across a clock change', () => {
  expect(daysBetween('2027-03-27', '2027-03-30')).toBe(3);
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each(['2027-02-30', '2027-13-01', '1 March', ''])('%p is not a date', (text) => {
  expect(isIsoDate(text)).toBe(false);
});

test.each([
  ['Asia/Riyadh', '2027-03-01T21:30:00Z', '2027-03-02', '00:30'],
  ['Europe/London', '2027-03-28T00:30:00Z', '2027-03-28', '00:30'],
  ['Europe/London', '2027-03-28T01:30:00Z', '2027-03-28', '02:30'],
  ['Pacific/Chatham', '2024-01-05T23:00:00Z', '2024-01-06', '12:45'],
  ['America/Los_Angeles', '2027-01-01T03:00:00Z', '2026-12-31', '19:00'],
])('in %s, %s is %s %s, and back', (zone, iso, date, clock) => {
  const instant = Date.parse(iso);
  expect([dateIn(instant, zone), clockIn(instant, zone)]).toEqual([date, clock]);
  expect(instantAt(date, clock, zone)).toBe(instant);
});

test('minutes wrap around midnight', () => {
  expect([minutesToClock(-30), minutesToClock(1500)]).toEqual(['23:30', '01:00']);
});
