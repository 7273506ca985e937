import { Dimensions } from 'react-native';

/** Reports `fontScale` to the layouts that read the system text size, which a browser lacks. */
export function simulateFontScale(fontScale: number): void {
  function applyFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
