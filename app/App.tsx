import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import { useAppStartup } from './hooks/useAppStartup';
import { AppNavigator } from './navigations/AppNavigator';
import { installServices } from './services/appServices';
import { startApp } from './startup/startApp';
import { sessionCredentials } from './stores/credentials';
import type { AppServices } from './types/services';

function App(): ReactElement | null {
  return useAppStartup(startApp) ? <AppNavigator /> : null;
}

/** Builds the app from the device services that an entry point hands in. */
export function createApp(services: AppServices): ComponentType {
  installServices(services);
  services.api.setCredentials(sessionCredentials);
  void preventAutoHideAsync();
  return App;
}
