import { useWindowDimensions } from 'react-native';

const NARROWEST_FOR_TWO_COLUMNS = 290;

/** True when the rider's text size leaves no room for two columns of words. */
export function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_FOR_TWO_COLUMNS;
}
