import fc from 'fast-check';
import { LANGUAGES } from '../account';
import { createAmountSchema, parseAmount } from '.';

describe.each(LANGUAGES)('parseAmount in %s', (language) => {
  test.each([
    ['20', 2000],
    ['20.5', 2050],
    ['20,50', 2050],
    ['20.', 2000],
    ['.5', 50],
    ['19.99', 1999],
    ['RM 20', 2000],
    ['rm20', 2000],
    ['20 ringgit', 2000],
    [' RM\u00A020.00 ', 2000],
    ['1 000', 100_000],
    ['1 000,50', 100_050],
    ['1.000,50', 100_050],
    ['1,000.50', 100_050],
    ['1.000.000', 100_000_000],
  ])('reads %j as %i cents', (text, cents) => {
    expect(parseAmount(text, language)).toEqual({ ok: true, cents });
  });

  test.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['RM', 'notANumber'],
    ['.', 'notANumber'],
    ['twenty', 'notANumber'],
    ['1e3', 'notANumber'],
    ['0x10', 'notANumber'],
    ['2k', 'notANumber'],
    ['2O', 'notANumber'],
    ['10²', 'notANumber'],
    ['10-20', 'notANumber'],
    ['-20', 'negative'],
    ['RM -20', 'negative'],
    ['20 50', 'ambiguous'],
    ['1,00,000', 'ambiguous'],
    ['1.2.3', 'ambiguous'],
    ['1,000,50', 'ambiguous'],
    ['RM.50', 'ambiguous'],
    ['0.505', 'tooManyDecimals'],
    ['0,505', 'tooManyDecimals'],
    ['20.5055', 'tooManyDecimals'],
    ['Rp 20', 'wrongCurrency'],
    ['$20', 'wrongCurrency'],
    ['9'.repeat(20), 'aboveMaximum'],
  ])('rejects %j as %s', (text, reason) => {
    expect(parseAmount(text, language)).toEqual({ ok: false, reason });
  });

  test('reads back every amount that Intl formats', () => {
    const formatter = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
    fc.assert(
      fc.property(fc.nat(1_000_000_000), (cents) => {
        expect(parseAmount(formatter.format(cents / 100), language)).toEqual({ ok: true, cents });
      }),
      { seed: 6, numRuns: 1000 },
    );
  });
});

test.each([
  ['1,000', 'en'],
  ['1,000', 'ms'],
  ['1.000', 'id'],
])('%j is a thousand in %s', (text, language) => {
  expect(parseAmount(text, language)).toEqual({ ok: true, cents: 100_000 });
});

test.each([
  ['1.000', 'en'],
  ['1.000', 'ms'],
  ['1,000', 'id'],
])('%j is ambiguous in %s', (text, language) => {
  expect(parseAmount(text, language)).toEqual({ ok: false, reason: 'ambiguous' });
});

test('a ringgit marker is rejected when the currency is SAR', () => {
  expect(parseAmount('RM 20', 'en', 'SAR')).toEqual({ ok: false, reason: 'wrongCurrency' });
});

describe('createAmountSchema', () => {
  const schema = createAmountSchema({ minCents: 100, maxCents: 1_000_000 }, 'en', 'MYR');

  test.each([
    ['1', 100],
    ['10,000', 1_000_000],
  ])('accepts the bound %j', (text, cents) => {
    expect(schema.parse(text)).toBe(cents);
  });

  test.each([
    ['0.99', 'belowMinimum'],
    ['10000.01', 'aboveMaximum'],
    ['abc', 'notANumber'],
  ])('reports only one issue for %j: %s', (text, message) => {
    expect(schema.safeParse(text).error.issues).toMatchObject([{ message }]);
  });
});
