import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { WeekScreen } from '../../screens/subpages/home/WeekScreen';
import { HomeTab } from '../../screens/tabs/HomeTab';
import type { HomeStackParamList } from '../../types/navigation/homeStack';
import { STACK_SCREEN_OPTIONS } from '../screenOptions';

const Stack = createNativeStackNavigator<HomeStackParamList>();

export function HomeStackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="HomeTab" component={HomeTab} />
      <Stack.Screen name="Week" component={WeekScreen} />
    </Stack.Navigator>
  );
}
