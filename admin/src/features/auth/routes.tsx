import { CustomRoutes } from 'react-admin';
import { Route } from 'react-router';

import { SignOutPage } from './SignOutPage';

export const authRoutes = (
  <CustomRoutes>
    <Route path="/sign-out" element={<SignOutPage />} />
  </CustomRoutes>
);
