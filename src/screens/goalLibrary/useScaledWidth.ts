import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/typography';

/** Returns the width that text of `width` takes at the system's text size. */
export function useScaledWidth(width: number): number {
  return width * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
