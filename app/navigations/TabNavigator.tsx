import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParamList } from '../types/navigation/root';
import { HomeStackNavigator } from './tabs/HomeStackNavigator';
import { JournalStackNavigator } from './tabs/JournalStackNavigator';
import { LearnStackNavigator } from './tabs/LearnStackNavigator';
import { MoreStackNavigator } from './tabs/MoreStackNavigator';
import { PracticeStackNavigator } from './tabs/PracticeStackNavigator';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeStackNavigator} />
      <Tab.Screen name="Practice" component={PracticeStackNavigator} />
      <Tab.Screen name="Learn" component={LearnStackNavigator} />
      <Tab.Screen name="Journal" component={JournalStackNavigator} />
      <Tab.Screen name="More" component={MoreStackNavigator} />
    </Tab.Navigator>
  );
}
