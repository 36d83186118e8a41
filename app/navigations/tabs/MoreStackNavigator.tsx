import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '../../screens/subpages/more/AboutScreen';
import { BreathingSpacesScreen } from '../../screens/subpages/more/BreathingSpacesScreen';
import { EventsScreen } from '../../screens/subpages/more/EventsScreen';
import { ProviderDocumentScreen } from '../../screens/subpages/more/ProviderDocumentScreen';
import { ResourcesScreen } from '../../screens/subpages/more/ResourcesScreen';
import { SettingsScreen } from '../../screens/subpages/more/SettingsScreen';
import { MoreTab } from '../../screens/tabs/MoreTab';
import type { MoreStackParamList } from '../../types/navigation/moreStack';
import { STACK_SCREEN_OPTIONS } from '../screenOptions';

const Stack = createNativeStackNavigator<MoreStackParamList>();

export function MoreStackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="MoreTab" component={MoreTab} />
      <Stack.Screen name="Events" component={EventsScreen} />
      <Stack.Screen name="Resources" component={ResourcesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="BreathingSpaces" component={BreathingSpacesScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="ProviderDocument" component={ProviderDocumentScreen} />
    </Stack.Navigator>
  );
}
