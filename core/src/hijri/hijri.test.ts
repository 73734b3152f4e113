import fc from 'fast-check';
import { toGregorianDate, toHijriDate } from '.';
import { addDays, utcMidnight } from '../time';

const PARAMETERS = { seed: 1448, numRuns: 20_000 };
const anyDate = fc.integer({ min: 0, max: 130_000 }).map((days) => addDays('1850-01-01', days));

test('Ramadan 1448 begins on 2027-02-08', () => {
  expect(toHijriDate('2027-02-08')).toEqual({ year: 1448, month: 9, day: 1 });
});

test('a negative offset moves back across a month boundary', () => {
  expect(toHijriDate('2027-02-08', -1)).toEqual({ year: 1448, month: 8, day: 30 });
});

test("dates agree with ICU's Umm al-Qura calendar", () => {
  const formatter = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', { timeZone: 'UTC' });
  const property = fc.property(anyDate, (date) => {
    const [month, day, year] = formatter.format(utcMidnight(date)).split(/\D+/).map(Number);
    expect(toHijriDate(date)).toEqual({ year, month, day });
  });
  fc.assert(property, PARAMETERS);
});

test('toGregorianDate inverts toHijriDate', () => {
  const property = fc.property(anyDate, (date) => {
    expect(toGregorianDate(toHijriDate(date))).toBe(date);
  });
  fc.assert(property, PARAMETERS);
});
