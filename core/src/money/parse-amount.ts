import type { Language } from '../account';
import { DEFAULT_CURRENCY } from './currency';

export type ParseError =
  | 'empty'
  | 'notANumber'
  | 'negative'
  | 'ambiguous'
  | 'tooManyDecimals'
  | 'wrongCurrency'
  | 'aboveMaximum';

type ParseResult = { ok: true; cents: number } | { ok: false; reason: ParseError };

const GROUP_SEPARATORS: Record<Language, string> = { en: ',', ms: ',', id: '.' };

/** Upper-case prefixes and suffixes that name each currency. */
const CURRENCY_MARKERS: Record<string, string[]> = {
  MYR: ['MYR', 'RM', 'RINGGIT'],
  IDR: ['IDR', 'RP', 'RUPIAH'],
  SGD: ['SGD', 'S$', '$'],
  SAR: ['SAR', 'SR', 'RIYAL'],
  USD: ['USD', 'US$', '$'],
};

const MARKED_NUMBER = /^([A-Z$]*) ?([\d., ]+?) ?([A-Z$]*)$/;
/** "1,000", "1.000.000" or "1 000": groups of three digits with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$/;
/** "1,000" or "1.000": a thousand or one, depending on the language. */
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
const LAST_SEPARATOR = /^(.*)([.,])(\d*)$/;
const DIGITS = /^\d*$/;

function createFailure(reason: ParseError): ParseResult {
  return { ok: false, reason };
}

function convertToCents(integerPart: string, fractionPart = ''): ParseResult {
  const cents = Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? { ok: true, cents } : createFailure('aboveMaximum');
}

function isInteger(text: string): boolean {
  return DIGITS.test(text) || GROUPED_INTEGER.test(text);
}

function parseNumber(text: string, language: Language): ParseResult {
  if (SINGLE_GROUP.test(text) && !text.includes(GROUP_SEPARATORS[language])) {
    return createFailure('ambiguous');
  }
  if (isInteger(text)) return convertToCents(text);

  const [, integerPart = '', separator, fractionPart = ''] = LAST_SEPARATOR.exec(text) ?? [];
  if (!separator || !isInteger(integerPart) || integerPart.includes(separator)) {
    return createFailure('ambiguous');
  }
  if (fractionPart.length > 2) return createFailure('tooManyDecimals');
  return convertToCents(integerPart, fractionPart);
}

/**
 * Parses a typed amount of `currency` into integer cents. Either "." or "," may be the decimal
 * separator, because a phone's keypad follows its region and not the app's `language`. Text with
 * more than one plausible value fails; it is never rounded or guessed.
 */
export function parseAmount(
  text: string,
  language: Language,
  currency: string = DEFAULT_CURRENCY,
): ParseResult {
  const normalized = text.replace(/\s+/g, ' ').trim().toUpperCase();
  if (!normalized) return createFailure('empty');
  if (/^\D*[-−]\D*\d/.test(normalized)) return createFailure('negative');

  const [, prefix = '', number = '', suffix = ''] = MARKED_NUMBER.exec(normalized) ?? [];
  if (!/\d/.test(number)) return createFailure('notANumber');

  for (const marker of [prefix, suffix].filter(Boolean)) {
    if (CURRENCY_MARKERS[currency]?.includes(marker)) continue;
    const isCurrency = Object.values(CURRENCY_MARKERS).flat().includes(marker);
    return createFailure(isCurrency ? 'wrongCurrency' : 'notANumber');
  }
  // In "RM.50" the dot may end the abbreviation or start the fraction.
  if (prefix && /^[.,]/.test(number)) return createFailure('ambiguous');
  return parseNumber(number, language);
}
