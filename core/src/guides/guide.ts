import { DEFAULT_CURRENCY, type AmountRange } from '../money';
import type { DateRange } from './date-ranges';

/** ISO 639-1 codes. */
export const GUIDE_LANGUAGES = [
  'ms',
  'id',
  'en',
  'ar',
  'jv',
  'su',
  'ur',
  'ta',
  'zh',
  'th',
] as const;
export type GuideLanguage = (typeof GUIDE_LANGUAGES)[number];

/** All rates use one currency, so that the list can compare them. */
export const GUIDE_CURRENCY = DEFAULT_CURRENCY;
export const DAILY_RATE_RANGE: AmountRange = { minCents: 1_000, maxCents: 500_000 };
export const MAX_BIO_LENGTH = 600;
export const MAX_STARS = 5;

/** Document `mutawwifs/{uid}`. Public once `verified`. */
export interface Mutawwif {
  id: string;
  profileId: string;
  name: string;
  bio: string;
  languages: GuideLanguage[];
  dailyRateCents: number;
  currency: string;
  verified: boolean;
  /** True while in the staff queue: from each save of an unverified profile until staff decide. */
  awaitingReview: boolean;
  /** The mean of all reviews' stars, or 0 when `reviewCount` is 0. */
  rating: number;
  reviewCount: number;
  /** Index of the guide's free Availability documents, so that the list needs one query. */
  freeRanges: DateRange[];
}

/** Document `guideContacts/{uid}`. Readable by that guide and staff. */
export interface GuideContact {
  id: string;
  phone: string;
}

/** Document `reviews/{bookingId}`. Public. Account deletion sets the nullable fields to null. */
export interface Review {
  id: string;
  mutawwifId: string | null;
  authorName: string | null;
  stars: number;
  comment: string;
  createdAt: number;
}

type RatingFields = Pick<Mutawwif, 'rating' | 'reviewCount'>;

/** The only values that the rules accept for server-owned fields on creation. */
export const NEW_GUIDE_FIELDS = {
  currency: GUIDE_CURRENCY,
  verified: false,
  rating: 0,
  reviewCount: 0,
  freeRanges: [],
} satisfies Partial<Mutawwif>;

export function addRating({ rating, reviewCount }: RatingFields, stars: number): RatingFields {
  // The star total is an integer, so rounding stops floating-point error from accumulating.
  const starTotal = Math.round(rating * reviewCount) + stars;
  return { rating: starTotal / (reviewCount + 1), reviewCount: reviewCount + 1 };
}

/** Rounds to one decimal. The display and the rating filter both use this value. */
export function roundRating(rating: number): number {
  return Math.round(rating * 10) / 10;
}
