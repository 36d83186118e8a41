import type { NoteTarget, RunWeek } from '../journal';
import type { ParamList } from './paramList';

export type JournalRoutes = ParamList<{
  NoteEditor: NoteTarget | undefined;
  /** Defaults to the current week of the current run. */
  ReviewForm: Partial<RunWeek> | undefined;
  Notes: undefined;
  JournalConflicts: undefined;
  JournalData: undefined;
}>;
