import { useWindowDimensions } from 'react-native';
import { useContentWidth } from './use-content-width';

/** Returns how many grid columns fit, at least 2. `minColumnWidth` grows with the text size. */
export function useColumnCount(minColumnWidth: number): number {
  const { fontScale } = useWindowDimensions();
  const contentWidth = useContentWidth();
  return Math.max(2, Math.floor(contentWidth / (minColumnWidth * Math.max(1, fontScale))));
}

/** Rounds down, since widths that sum to more than 100% wrap the last column. */
export function computeColumnWidth(columnCount: number): `${number}%` {
  return `${Math.floor(1000 / columnCount) / 10}%`;
}
