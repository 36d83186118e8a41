import type { Instant } from '@stillpond/contract/fields';
import type { SurveyResponse } from '@stillpond/contract/records/personal';
import type { Revision } from '@stillpond/contract/records/synced';

/** Identifies one attempt at one course. */
export type RunKey = Pick<SurveyResponse, 'courseId' | 'run'>;
export type RunWeek = Pick<SurveyResponse, 'courseId' | 'run' | 'week'>;

/** What the note editor opens. */
export interface NoteTarget {
  /** If no note has this id, a new note takes it. */
  noteId?: string;
  /** The practice that a new note is linked to. */
  sessionId?: string;
  /** The course week whose prompts a new note starts with. */
  worksheet?: { courseId: string; week: number };
}

/** The unsaved values of a note's or a review's form. */
export interface Draft<Values> {
  id: string;
  recordId: string;
  /** The revision that editing began from. Null for a new record. */
  baseRevision: Revision | null;
  updatedAt: Instant;
  values: Values;
}

/** What an editor starts from. */
export interface EditorSource<Values> {
  recordId: string;
  /** Null for a new record. */
  revision: Revision | null;
  /** The stored record's values, or the defaults of a new one. */
  pristineValues: Values;
  draft: Draft<Values> | undefined;
}
