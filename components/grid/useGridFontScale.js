import { useWindowDimensions } from 'react-native';

/** A larger scale would make one column wider than a small phone. The list view has no limit. */
export const GRID_MAX_FONT_SCALE = 1.5;

export function useGridFontScale() {
  return Math.min(useWindowDimensions().fontScale, GRID_MAX_FONT_SCALE);
}
