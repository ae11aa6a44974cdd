import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.2;

/** True when the phone's text size is too large for one-line layouts. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
