/** Percentages of all compared times. */
export interface Score {
  withinOneMinute: number;
  early: number;
  exact: number;
}

/** `early` is a maximum; the others are minimums. Keys are the `authority` values of places.csv. */
export const THRESHOLDS: Record<string, Score> = {
  UmmAlQura: { withinOneMinute: 100, early: 1, exact: 80 },
  JAKIM: { withinOneMinute: 99.8, early: 1, exact: 70 },
  Kemenag: { withinOneMinute: 99, early: 1, exact: 80 },
  MUIS: { withinOneMinute: 99.5, early: 1.5, exact: 60 },
};

/** `errors` are calculated minus official times, in minutes. */
export function scoreErrors(errors: number[]): Score {
  const getPercentage = (predicate: (error: number) => boolean): number =>
    (100 * errors.filter(predicate).length) / errors.length;
  return {
    withinOneMinute: getPercentage((error) => Math.abs(error) <= 1),
    early: getPercentage((error) => error < 0),
    exact: getPercentage((error) => error === 0),
  };
}

export function meetsThreshold(score: Score, threshold: Score): boolean {
  return (
    score.withinOneMinute >= threshold.withinOneMinute &&
    score.early <= threshold.early &&
    score.exact >= threshold.exact
  );
}
