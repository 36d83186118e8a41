import type { ParamList } from './paramList';

export type PlayerRoutes = ParamList<{
  Player: undefined;
  OfflinePractice: { trackId: string };
  PracticeFinished: { sessionId: string };
  PracticeHistory: undefined;
  /** Without a `sessionId`, adds a practice that was done without the app. */
  SessionEditor: { sessionId: string } | undefined;
  Downloads: undefined;
}>;
