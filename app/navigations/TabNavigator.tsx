import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components/navigation/TabBar';
import { useInvitationRedirect } from '../hooks/useInvitationRedirect';
import { useSessionStore } from '../stores/sessionStore';
import type { TabParamList } from '../types/navigation/root';
import { TabBarAccessory } from './TabBarAccessory';
import { HomeStackNavigator } from './tabs/HomeStackNavigator';
import { JournalStackNavigator } from './tabs/JournalStackNavigator';
import { LearnStackNavigator } from './tabs/LearnStackNavigator';
import { MoreStackNavigator } from './tabs/MoreStackNavigator';
import { PracticeStackNavigator } from './tabs/PracticeStackNavigator';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Home: 'home',
  Practice: 'headset',
  Learn: 'book',
  Journal: 'journal',
  More: 'ellipsis-horizontal-circle',
} as const;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const hasUnreadAnswer = useSessionStore((session) => session.unreadAnswerCount > 0);
  useInvitationRedirect();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} accessory={<TabBarAccessory />} />}
    >
      <Tab.Screen name="Home" component={HomeStackNavigator} options={{ title: t('tabs.home') }} />
      <Tab.Screen
        name="Practice"
        component={PracticeStackNavigator}
        options={{ title: t('tabs.practice') }}
      />
      <Tab.Screen
        name="Learn"
        component={LearnStackNavigator}
        options={{ title: t('tabs.learn') }}
      />
      <Tab.Screen
        name="Journal"
        component={JournalStackNavigator}
        options={{ title: t('tabs.journal') }}
      />
      <Tab.Screen
        name="More"
        component={MoreStackNavigator}
        options={{ title: t('tabs.more'), tabBarBadge: hasUnreadAnswer ? 1 : undefined }}
      />
    </Tab.Navigator>
  );
}
