import type { ParamList } from './paramList';

export type JournalRoutes = ParamList<{
  NoteEditor:
    | { noteId?: string; sessionId?: string; worksheet?: { courseId: string; week: number } }
    | undefined;
  ReviewForm: { week?: number } | undefined;
  Notes: undefined;
  JournalData: undefined;
}>;
