export const ROUND_COUNT = 7;
export const ROUND_NUMBERS = Array.from({ length: ROUND_COUNT }, (_, index) => index + 1);

/** Raml, the brisk walk, applies to men in these first rounds of the Umrah Tawaf only. */
const RAML_ROUND_COUNT = 3;

const COUNTED_RITE_IDS = ['tawaf', 'sai', 'farewell-tawaf'] as const;
export type CountedRiteId = (typeof COUNTED_RITE_IDS)[number];

type GuidanceKey =
  | 'tawafStart'
  | 'tawafRaml'
  | 'tawafWalk'
  | 'tawafComplete'
  | 'farewellStart'
  | 'farewellComplete'
  | 'saiFromSafa'
  | 'saiFromMarwah'
  | 'saiComplete';

export function isCountedRiteId(value: string): value is CountedRiteId {
  return COUNTED_RITE_IDS.some((id) => id === value);
}

/** `lengthNumber` is 1-based. Odd lengths end at Marwah. */
export function getSaiDestination(lengthNumber: number): 'safa' | 'marwah' {
  return lengthNumber % 2 === 1 ? 'marwah' : 'safa';
}

/** Selects the guidance for the round in progress, or for what follows the last round. */
export function getGuidanceKey(riteId: CountedRiteId, completedRounds: number): GuidanceKey {
  const isComplete = completedRounds === ROUND_COUNT;
  switch (riteId) {
    case 'tawaf':
      if (isComplete) return 'tawafComplete';
      if (completedRounds === 0) return 'tawafStart';
      return completedRounds < RAML_ROUND_COUNT ? 'tawafRaml' : 'tawafWalk';
    case 'farewell-tawaf':
      if (isComplete) return 'farewellComplete';
      return completedRounds === 0 ? 'farewellStart' : 'tawafWalk';
    case 'sai':
      if (isComplete) return 'saiComplete';
      return getSaiDestination(completedRounds + 1) === 'marwah' ? 'saiFromSafa' : 'saiFromMarwah';
  }
}
