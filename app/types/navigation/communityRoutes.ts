import type { ParamList } from './paramList';

export type CommunityRoutes = ParamList<{
  Community: undefined;
  Contact: undefined;
}>;
