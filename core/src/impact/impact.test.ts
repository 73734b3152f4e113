import { getLocalMonth, hasGivingBefore, listCurrencyTotals, listMonthlyTotals } from '.';

test.each([
  [480, '2027-02'],
  [180, '2027-01'],
])('18:00 UTC on 31 January, at offset %i, is in %s', (utcOffsetMinutes, expectedMonth) => {
  expect(getLocalMonth(Date.parse('2027-01-31T18:00Z'), utcOffsetMinutes)).toBe(expectedMonth);
});

test('monthly totals cross a year boundary and include empty months', () => {
  const totals = { centsByMonth: { '2026-10': 100, '2026-11': 500, '2027-01': 2000 } };
  expect(listMonthlyTotals(totals, '2027-01', 3)).toEqual([
    { month: '2026-11', cents: 500 },
    { month: '2026-12', cents: 0 },
    { month: '2027-01', cents: 2000 },
  ]);
});

test('currencies are listed separately, the most used first', () => {
  const SAR = { currency: 'SAR', donationCount: 1, totalCents: 90_000 };
  const MYR = { currency: 'MYR', donationCount: 4, totalCents: 8000 };
  expect(listCurrencyTotals({ byCurrency: { SAR, MYR } })).toEqual([MYR, SAR]);
});

test('a currency whose donations were all refunded is not listed', () => {
  const MYR = { currency: 'MYR', donationCount: 0, totalCents: 0 };
  expect(listCurrencyTotals({ byCurrency: { MYR } })).toEqual([]);
});

test.each([
  [{ '2026-07': 100 }, true],
  [{ '2026-07': 0 }, false],
  [{ '2026-08': 100 }, false],
])('hasGivingBefore August 2026 for %j is %s', (centsByMonth, expected) => {
  expect(hasGivingBefore({ centsByMonth }, '2026-08')).toBe(expected);
});
