import type { ParamList } from './paramList';

export type LearnRoutes = ParamList<{
  Help: undefined;
  Reading: { readingId: string };
  BlogPost: { postId: string };
  Event: { eventId: string };
}>;
