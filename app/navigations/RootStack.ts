import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { RootStackParamList } from '../types/navigation/root';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

/** One subject's `RootStack.Screen` elements. */
export interface ScreenGroup {
  /** Screens that need a valid access code. */
  restricted?: ReactNode;
  /** Screens that are also reachable before a code is entered and after it is revoked. */
  open?: ReactNode;
}
