/** The currencies that staff can price in. Each has 100 minor units. */
export const CURRENCIES = ['MYR', 'SGD', 'SAR', 'USD'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const DEFAULT_CURRENCY: Currency = 'MYR';
