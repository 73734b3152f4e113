import { TIME_NAMES, type TimeName } from '@marhala/core/prayer';
import { getOffsetSeconds, type Offsets } from '../../core/src/prayer/calibration';

export interface Sample {
  name: TimeName;
  /** The result of `getSeasonalTerms` for the sample's date. */
  terms: number[];
  /** The official time minus the unrounded astronomical time. */
  differenceSeconds: number;
}

const ITERATION_COUNT = 20;
const MAX_MARGIN_SECONDS = 30;
/** Added to the best in-sample margin, to allow for other years. */
const EXTRA_MARGIN_SECONDS = 3;
/** Relative to a time that is one minute off on the safe side, which costs 1. */
const UNSAFE_COST = 15;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getResidual({ terms, differenceSeconds }: Sample, coefficients: number[]): number {
  return differenceSeconds - getOffsetSeconds(coefficients, terms);
}

/** Least squares by coordinate descent, which converges quickly as the terms are near-orthogonal. */
function fitCoefficients(samples: Sample[]): number[] {
  const coefficients = samples[0]!.terms.map(() => 0);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const index of coefficients.keys()) {
      const products = samples.map(
        (sample) => sample.terms[index]! * getResidual(sample, coefficients),
      );
      const squares = samples.map((sample) => sample.terms[index]! ** 2);
      coefficients[index]! += sumValues(products) / sumValues(squares);
    }
  }
  return coefficients;
}

/** `errorMinutes` is positive on the safe side. An error of two minutes also counts as unsafe. */
function getErrorCost(errorMinutes: number): number {
  return errorMinutes === 1 ? 1 : UNSAFE_COST * Math.abs(errorMinutes);
}

/** Finds the cheapest shift to the safe side. `residuals` are positive on that side. */
function selectMarginSeconds(residuals: number[]): number {
  const costs = Array.from({ length: MAX_MARGIN_SECONDS + 1 }, (_, margin) =>
    sumValues(residuals.map((residual) => getErrorCost(Math.round((margin - residual) / 60)))),
  );
  return costs.indexOf(Math.min(...costs)) + EXTRA_MARGIN_SECONDS;
}

export function fitOffsets(allSamples: Sample[]): Offsets {
  const offsets: Offsets = {};
  for (const name of TIME_NAMES) {
    const samples = allSamples.filter((sample) => sample.name === name);
    const coefficients = fitCoefficients(samples);
    const safeDirection = name === 'sunrise' ? -1 : 1;
    const residuals = samples.map((sample) => safeDirection * getResidual(sample, coefficients));
    // Rounding to the safe side adds 30 seconds on average.
    coefficients[0]! += safeDirection * (selectMarginSeconds(residuals) - 30);
    offsets[name] = coefficients.map(Math.round);
  }
  return offsets;
}
