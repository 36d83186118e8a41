import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from '../types/navigation/root';

/** For navigation that no screen starts. Components use `useNavigation`. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
