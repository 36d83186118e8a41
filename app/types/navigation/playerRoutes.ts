import type { ParamList } from './paramList';

export type PlayerRoutes = ParamList<{
  Player: undefined;
  PracticeFinished: { sessionId: string };
  PracticeHistory: undefined;
  Downloads: undefined;
}>;
