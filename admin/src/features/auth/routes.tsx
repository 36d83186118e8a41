import { CustomRoutes } from 'react-admin';
import { Route } from 'react-router';

import { ChoosePasswordPage } from './ChoosePasswordPage';
import { ForgottenPasswordPage } from './ForgottenPasswordPage';
import { SignOutPage } from './SignOutPage';

export const authRoutes = (
  <>
    <CustomRoutes>
      <Route path="/sign-out" element={<SignOutPage />} />
    </CustomRoutes>
    <CustomRoutes noLayout>
      <Route path="/password" element={<ForgottenPasswordPage />} />
      <Route path="/password/:token/choose" element={<ChoosePasswordPage />} />
    </CustomRoutes>
  </>
);
