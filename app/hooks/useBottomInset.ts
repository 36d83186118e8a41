import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that keeps content clear of the home bar. Inside a tab, the tab bar provides it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInsideTab = useContext(TabBarLayoutContext) !== undefined;
  return isInsideTab ? 0 : bottom;
}
