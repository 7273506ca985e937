import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { maxFontScales } from '@/constants/theme';

/** The upper bound on the system text size within a subtree. */
export const MaxFontScaleContext = createContext<number>(maxFontScales.content);

/** Returns the scale at which body text is drawn in the calling component. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext));
}

/** True when text needs a row's whole width, or long words would break. */
export function useIsTextLarge(): boolean {
  return useFontScale() > maxFontScales.overlay;
}
