import { useWindowDimensions } from 'react-native';

import { maxFontScales } from '@/constants/theme';

/** The system text size, within the range that text over the map supports. */
export function useOverlayFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), maxFontScales.overlay);
}
