import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PracticeTab } from '../../screens/tabs/PracticeTab';
import type { PracticeStackParamList } from '../../types/navigation/practiceStack';
import { STACK_SCREEN_OPTIONS } from '../screenOptions';

const Stack = createNativeStackNavigator<PracticeStackParamList>();

export function PracticeStackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="PracticeTab" component={PracticeTab} />
    </Stack.Navigator>
  );
}
