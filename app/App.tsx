import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import { AppErrorBoundary } from './components/AppErrorBoundary';
import { UiProvider } from './components/common/UiProvider';
import { useAppStartup } from './hooks/useAppStartup';
import { AppNavigator } from './navigations/AppNavigator';
import { installServices } from './services/appServices';
import { startApp } from './startup/startApp';
import { sessionCredentials } from './stores/credentials';
import { useSettingsStore } from './stores/settingsStore';
import type { AppServices } from './types/services';

/** The splash screen stays up until the navigator is ready. */
function AppContent(): ReactElement | null {
  return useAppStartup(startApp) ? <AppNavigator /> : null;
}

function App(): ReactElement {
  const themePreference = useSettingsStore((settings) => settings.theme);

  return (
    <UiProvider themePreference={themePreference}>
      <AppErrorBoundary>
        <AppContent />
      </AppErrorBoundary>
    </UiProvider>
  );
}

/** Builds the app from the device services that an entry point hands in. */
export function createApp(services: AppServices): ComponentType {
  installServices(services);
  services.api.setCredentials(sessionCredentials);
  void preventAutoHideAsync();
  return App;
}
