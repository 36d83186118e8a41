import type { ParamList } from './paramList';

export type CommunityRoutes = ParamList<{
  Community: undefined;
  Thread: { threadId: string };
  NewThread: { isForGroup: boolean };
  Guidelines: undefined;
  BlockedMembers: undefined;
  Contact: undefined;
}>;
