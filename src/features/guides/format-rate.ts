import type { Format } from '@/platform/i18n';

/** Formats an amount, without decimals if `cents` is a whole currency unit. */
export function formatRate(format: Format, cents: number, currency: string): string {
  return format.money(cents, currency, cents % 100 === 0 ? 0 : 2);
}
