import { useWindowDimensions } from 'react-native';

/** The largest font scale at which side-by-side layouts still fit their words. */
export const COMPACT_FONT_SCALE = 1.3;

/** True when rows should stack or drop their decoration, so that words do not break. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
