import {
  getEidDate,
  getNextSacrificeStatuses,
  getQurbanYear,
  isSacrificePayable,
  quoteSacrifice,
  selectionSchema,
} from '.';

const parseSaudiTime = (dateTime) => Date.parse(`${dateTime}+03:00`);
const NOW = parseSaudiTime('2025-01-10T12:00');
const GOAT_PRICE = { id: 'goat', priceCents: 55_000, currency: 'MYR', active: true };

test.each([
  [1444, '2023-06-28'],
  [1445, '2024-06-16'],
  [1446, '2025-06-06'],
])('Eid al-Adha %i was on %s in Saudi Arabia', (hijriYear, expectedDate) => {
  expect(getEidDate(hijriYear)).toBe(expectedDate);
});

test.each([
  ['2025-06-05T23:59', 1446],
  ['2025-06-06T00:00', 1447],
  ['2025-07-01T12:00', 1447],
])('a Qurban ordered at %s Saudi time is for Eid %i', (dateTime, expectedYear) => {
  expect(getQurbanYear(parseSaudiTime(dateTime))).toBe(expectedYear);
});

test('a quote is the unit price times the count', () => {
  expect(quoteSacrifice({ kind: 'aqiqah', count: 2 }, GOAT_PRICE, NOW)).toEqual({
    amountCents: 110_000,
    currency: 'MYR',
    eidYear: null,
  });
});

test('an inactive animal has no quote', () => {
  const price = { ...GOAT_PRICE, active: false };
  expect(quoteSacrifice({ kind: 'qurban', count: 1 }, price, NOW)).toBeNull();
});

test.each([
  ['2025-06-05T23:59', true],
  ['2025-06-06T00:00', false],
])('at %s, isSacrificePayable for a Qurban of 1446 is %s', (dateTime, expected) => {
  const order = { status: 'pending', eidYear: 1446 };
  expect(isSacrificePayable(order, parseSaudiTime(dateTime))).toBe(expected);
});

test.each([
  ['pending', 'pending', []],
  ['paid', 'paid', ['performed']],
  ['performed', 'paid', ['proof_sent']],
  ['proof_sent', 'paid', []],
  ['paid', 'refund_due', []],
  ['paid', 'refunded', []],
])('an Aqiqah that is %s with payment %s can become %j', (status, paymentStatus, expected) => {
  expect(getNextSacrificeStatuses({ status, paymentStatus, eidYear: null }, NOW)).toEqual(expected);
});

test.each([
  ['2025-06-05T23:59', []],
  ['2025-06-06T09:00', ['performed']],
  ['2025-06-20T09:00', ['performed']],
  ['2025-07-01T09:00', []],
])('at %s, a paid Qurban of 1446 can become %j', (dateTime, expected) => {
  const order = { status: 'paid', paymentStatus: 'paid', eidYear: 1446 };
  expect(getNextSacrificeStatuses(order, parseSaudiTime(dateTime))).toEqual(expected);
});

test('a selection with more beneficiaries than animals is rejected', () => {
  const selection = { kind: 'qurban', animal: 'goat', count: 1, beneficiaries: ['Ali', 'Siti'] };
  expect(selectionSchema.safeParse(selection).error.issues).toMatchObject([
    { message: 'tooManyBeneficiaries' },
  ]);
});
