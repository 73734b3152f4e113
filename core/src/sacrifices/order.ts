import type { PayableOrder } from '../checkout';
import type { Currency } from '../money';
import { canRecordQurban, getQurbanYear } from './eid';

export const SACRIFICE_KINDS = ['aqiqah', 'qurban'] as const;
export const ANIMALS = ['goat', 'sheep', 'cow_share'] as const;
export type Animal = (typeof ANIMALS)[number];

/** `animalPrices/{animal}`. */
export interface AnimalPrice {
  id: Animal;
  priceCents: number;
  currency: Currency;
  active: boolean;
}

export interface SacrificeSelection {
  kind: (typeof SACRIFICE_KINDS)[number];
  animal: Animal;
  count: number;
  beneficiaries: string[];
}

interface SacrificeQuote {
  amountCents: number;
  currency: string;
  /** The Hijri year of a Qurban's Eid. Null for an Aqiqah. */
  eidYear: number | null;
}

/** `sacrificeOrders/{id}`. A refund changes `paymentStatus` and leaves `status` as it was. */
export interface SacrificeOrder extends PayableOrder, SacrificeSelection, SacrificeQuote {
  status: 'pending' | 'paid' | 'performed' | 'proof_sent';
  /** The owner's sign-in email, to which staff send the proof. */
  contactEmail: string | null;
  performedAt: number | null;
  performedNote: string | null;
  proofSentAt: number | null;
  proofNote: string | null;
}

/** Returns null if `price` is missing or inactive. */
export function quoteSacrifice(
  { kind, count }: Pick<SacrificeSelection, 'kind' | 'count'>,
  price: AnimalPrice | null | undefined,
  now: number,
): SacrificeQuote | null {
  if (!price?.active) return null;
  return {
    amountCents: price.priceCents * count,
    currency: price.currency,
    eidYear: kind === 'qurban' ? getQurbanYear(now) : null,
  };
}

export function isQuoteCurrent(
  quote: SacrificeQuote,
  currentQuote: SacrificeQuote | null,
): boolean {
  return (
    quote.amountCents === currentQuote?.amountCents &&
    quote.currency === currentQuote.currency &&
    quote.eidYear === currentQuote.eidYear
  );
}

export function isSacrificePayable({ status, eidYear }: SacrificeOrder, now: number): boolean {
  return status === 'pending' && (eidYear === null || eidYear === getQurbanYear(now));
}

/** The statuses that staff may set at `now`. */
export function getNextSacrificeStatuses(
  { status, paymentStatus, eidYear }: SacrificeOrder,
  now: number,
): ('performed' | 'proof_sent')[] {
  if (paymentStatus !== 'paid') return [];
  if (status === 'performed') return ['proof_sent'];
  const isInSeason = eidYear === null || canRecordQurban(eidYear, now);
  return status === 'paid' && isInSeason ? ['performed'] : [];
}
