import { useWindowDimensions } from 'react-native';

/** The screen's width divided by the font scale, below which words in a row start to break. */
const MIN_SCALED_WIDTH = 240;

/** Whether the phone's text size is so large that pictures must give up their width to it. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
