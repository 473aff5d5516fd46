import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from './tokens';

/** Returns the width between a screen's side margins. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
}
