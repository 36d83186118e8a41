import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Fragment, type ReactElement, useMemo } from 'react';

import { useTheme } from '../contexts/ThemeContext';
import { useAppStage } from '../hooks/useAppStage';
import { ChangeCodeScreen } from '../screens/onboarding/ChangeCodeScreen';
import { CoursePickerScreen } from '../screens/onboarding/CoursePickerScreen';
import { FirstCourseScreen } from '../screens/onboarding/FirstCourseScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { navigationRef } from '../services/navigationRef';
import { accountScreens } from './groups/accountScreens';
import { communityScreens } from './groups/communityScreens';
import { journalScreens } from './groups/journalScreens';
import { learnScreens } from './groups/learnScreens';
import { playerScreens } from './groups/playerScreens';
import { RootStack, type ScreenGroup } from './RootStack';
import { STACK_SCREEN_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';

const SCREEN_GROUPS = {
  accountScreens,
  communityScreens,
  journalScreens,
  learnScreens,
  playerScreens,
};

function renderScreens(access: keyof ScreenGroup): ReactElement[] {
  return Object.entries(SCREEN_GROUPS).map(([name, group]) => (
    <Fragment key={name}>{group[access]}</Fragment>
  ));
}

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
    }),
    [colors, isDark],
  );
}

export function AppNavigator(): ReactElement {
  const stage = useAppStage();
  const theme = useNavigationTheme();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <RootStack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        {stage === 'needsCode' && <RootStack.Screen name="Welcome" component={WelcomeScreen} />}
        {stage === 'needsCourse' && (
          <RootStack.Screen name="FirstCourse" component={FirstCourseScreen} />
        )}
        {stage === 'ready' && (
          <RootStack.Group>
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            <RootStack.Screen name="CoursePicker" component={CoursePickerScreen} />
            {renderScreens('restricted')}
          </RootStack.Group>
        )}
        {/* The key closes these screens when the stage changes, so none is left with no way back. */}
        <RootStack.Group navigationKey={stage}>
          <RootStack.Screen name="ChangeCode" component={ChangeCodeScreen} />
          {renderScreens('open')}
        </RootStack.Group>
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
