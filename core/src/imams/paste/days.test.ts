import fc from 'fast-check';
import { addDays } from '../../time';
import { getWeekStart } from '../schedule';
import { parseDay } from './days';

const WEEK_START = '2027-08-01';

test.each([
  '2027-08-03',
  '2027/8/3',
  '20270803',
  '03/08/2027',
  '8/3/27',
  '3.8.2027',
  '3/8',
  '3-Aug-27',
  '03AUG2027',
  'August 3rd, 2027',
  'Tuesday, 3 August 2027',
  '3hb Ogos',
  '3 Agustus 2027',
  'TUES.',
  'Hari Selasa',
  'Tue 3',
  '2027-08-03 00:00:00',
  '8/3/2027 12:00 AM',
  '2027-08-03T00:00:00.000Z',
  '46602',
])('"%s" is 3 August 2027', (text) => {
  expect(parseDay(text, WEEK_START)).toBe('2027-08-03');
});

test.each([
  '3',
  'T',
  '?',
  '3 August 2026',
  '3 September',
  'Monday 3 August',
  '10/08/2027',
  '3 Safar 1449',
  'Mon-Wed',
])('"%s" is not a day of the week of 1 August 2027', (text) => {
  expect(parseDay(text, WEEK_START)).toBeUndefined();
});

test('day-first and month-first dates resolve to the intended date in every week', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 3650 }), fc.boolean(), (dayOffset, isDayFirst) => {
      const date = addDays('2026-01-01', dayOffset);
      const [year, month, day] = date.split('-');
      const text = isDayFirst ? `${day}/${month}/${year}` : `${month}/${day}/${year}`;
      expect(parseDay(text, getWeekStart(date))).toBe(date);
    }),
    { seed: 1448, numRuns: 1000 },
  );
});
