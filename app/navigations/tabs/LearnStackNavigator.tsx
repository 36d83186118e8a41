import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { LearnTab } from '../../screens/tabs/LearnTab';
import type { LearnStackParamList } from '../../types/navigation/learnStack';
import { STACK_SCREEN_OPTIONS } from '../screenOptions';

const Stack = createNativeStackNavigator<LearnStackParamList>();

export function LearnStackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="LearnTab" component={LearnTab} />
    </Stack.Navigator>
  );
}
