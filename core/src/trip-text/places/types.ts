import type { PlaceId } from '../../trip';

export interface PlaceGuide {
  description: string;
  advice: string;
}

export type PlaceGuides = Record<PlaceId, PlaceGuide>;
