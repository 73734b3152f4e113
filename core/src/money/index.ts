export { CURRENCIES, DEFAULT_CURRENCY, type Currency } from './currency';
export { parseAmount } from './parse-amount';
export { createAmountSchema, createCentsSchema, currencySchema } from './schemas';
export type { AmountError, AmountRange } from './schemas';
