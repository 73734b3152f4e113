import { isRangeFree, type DateRange } from './date-ranges';
import { roundRating, type GuideLanguage, type Mutawwif } from './guide';

/** A null field matches every guide. */
export interface GuideFilter {
  language: GuideLanguage | null;
  dates: DateRange | null;
  minRating: number | null;
  maxDailyRateCents: number | null;
}

export const GUIDE_SORT_ORDERS = ['rating', 'reviewCount', 'lowestPrice', 'highestPrice'] as const;
export type GuideSortOrder = (typeof GUIDE_SORT_ORDERS)[number];

type Comparator = (first: Mutawwif, second: Mutawwif) => number;

const compareByRating: Comparator = (first, second) =>
  roundRating(second.rating) - roundRating(first.rating) || second.reviewCount - first.reviewCount;

const COMPARATORS: Record<GuideSortOrder, Comparator> = {
  rating: compareByRating,
  reviewCount: (first, second) => second.reviewCount - first.reviewCount,
  lowestPrice: (first, second) => first.dailyRateCents - second.dailyRateCents,
  highestPrice: (first, second) => second.dailyRateCents - first.dailyRateCents,
};

function matchesFilter(guide: Mutawwif, filter: GuideFilter): boolean {
  const { language, dates, minRating, maxDailyRateCents } = filter;
  return (
    (language === null || guide.languages.includes(language)) &&
    (dates === null || isRangeFree(guide.freeRanges, dates)) &&
    (minRating === null || roundRating(guide.rating) >= minRating) &&
    (maxDailyRateCents === null || guide.dailyRateCents <= maxDailyRateCents)
  );
}

/** Returns the guides that match `filter`, in `sortOrder`, with ties broken by rating. */
export function searchGuides(
  guides: Mutawwif[],
  filter: GuideFilter,
  sortOrder: GuideSortOrder,
): Mutawwif[] {
  const compareGuides = COMPARATORS[sortOrder];
  return guides
    .filter((guide) => matchesFilter(guide, filter))
    .sort((first, second) => compareGuides(first, second) || compareByRating(first, second));
}
