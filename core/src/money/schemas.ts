import { z } from 'zod';
import type { Language } from '../account';
import { CURRENCIES } from './currency';
import { parseAmount, type ParseError } from './parse-amount';

/** Both bounds are inclusive. */
export interface AmountRange {
  minCents: number;
  maxCents: number;
}

export type AmountError = ParseError | 'belowMinimum';

export const currencySchema = z.enum(CURRENCIES);

/** Validates integer cents in a call's input. */
export function createCentsSchema({ minCents, maxCents }: AmountRange): z.ZodNumber {
  return z.number().int().min(minCents, 'belowMinimum').max(maxCents, 'aboveMaximum');
}

/** Converts a form's text to cents within `range`. Each issue's message is an `AmountError`. */
export function createAmountSchema(
  range: AmountRange,
  language: Language,
  currency: string,
): z.ZodType<number, z.ZodTypeDef, string> {
  return z
    .string()
    .transform((text, context) => {
      const result = parseAmount(text, language, currency);
      if (result.ok) return result.cents;
      context.addIssue({ code: 'custom', message: result.reason });
      return z.NEVER;
    })
    .pipe(createCentsSchema(range));
}
