import { CustomRoutes, Resource } from 'react-admin';
import { Route } from 'react-router';

import { OwnerOnly } from '../auth/OwnerOnly';
import { ChangeLogPage } from './changeLog/ChangeLogPage';
import { SettingsPage } from './settings/SettingsPage';
import { StaffEditPage } from './staff/StaffEditPage';
import { StaffListPage } from './staff/StaffListPage';

export const manageRoutes = (
  <>
    <Resource
      name="staff"
      list={
        <OwnerOnly>
          <StaffListPage />
        </OwnerOnly>
      }
      edit={
        <OwnerOnly>
          <StaffEditPage />
        </OwnerOnly>
      }
    />
    <Resource name="audit" list={ChangeLogPage} />
    <CustomRoutes>
      <Route
        path="/settings"
        element={
          <OwnerOnly>
            <SettingsPage />
          </OwnerOnly>
        }
      />
    </CustomRoutes>
  </>
);
