import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { JournalTab } from '../../screens/tabs/JournalTab';
import type { JournalStackParamList } from '../../types/navigation/journalStack';
import { STACK_SCREEN_OPTIONS } from '../screenOptions';

const Stack = createNativeStackNavigator<JournalStackParamList>();

export function JournalStackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="JournalTab" component={JournalTab} />
    </Stack.Navigator>
  );
}
