import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { MoreStackParamList } from '../../types/navigation/moreStack';
import { STACK_SCREEN_OPTIONS } from '../screenOptions';

const Stack = createNativeStackNavigator<MoreStackParamList>();

export function MoreStackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="MoreTab">{() => null}</Stack.Screen>
    </Stack.Navigator>
  );
}
