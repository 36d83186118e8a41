import type { ParamList } from './paramList';

export type AccountRoutes = ParamList<{
  Register: undefined;
  SignIn: undefined;
  Account: undefined;
  ChangeName: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
}>;
