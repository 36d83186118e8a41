import type { ReactElement } from 'react';
import { Admin } from 'react-admin';

import { dataProvider } from './api/dataProvider';
import { queryClient } from './api/queryClient';
import { LoadingState } from './components/LoadingState';
import { authProvider } from './features/auth/authProvider';
import { LoginPage } from './features/auth/LoginPage';
import { authRoutes } from './features/auth/routes';
import { communityRoutes } from './features/community/routes';
import { libraryRoutes } from './features/library/routes';
import { manageRoutes } from './features/manage/routes';
import { OverviewPage } from './features/overview/OverviewPage';
import { teachingRoutes } from './features/teaching/routes';
import { i18nProvider } from './i18nProvider';
import { ConsoleLayout } from './layout/ConsoleLayout';
import { AccessDeniedPage, CrashPage, NotFoundPage } from './layout/errorPages';
import { darkTheme, lightTheme } from './theme/theme';

export function App(): ReactElement {
  return (
    <Admin
      disableTelemetry
      requireAuth
      title="Stillpond"
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      lightTheme={lightTheme}
      darkTheme={darkTheme}
      layout={ConsoleLayout}
      dashboard={OverviewPage}
      loginPage={LoginPage}
      loading={LoadingState}
      catchAll={NotFoundPage}
      accessDenied={AccessDeniedPage}
      authenticationError={CrashPage}
      error={CrashPage}
    >
      {authRoutes}
      {teachingRoutes}
      {communityRoutes}
      {libraryRoutes}
      {manageRoutes}
    </Admin>
  );
}
