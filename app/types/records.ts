import type { PersonalRecord } from '@stillpond/contract/records/personal';
import type { Revision, Synced, Version } from '@stillpond/contract/records/synced';

/** The fields that a screen supplies. Saving adds the rest. */
export type RecordInput<Content> = Omit<Content, keyof PersonalRecord> & { id: string };

export interface SaveOptions {
  /**
   * The revision that the person was editing, or null for a record that they believe is new.
   * Text that has arrived since is kept as a conflict. Defaults to the stored revision.
   */
  baseRevision?: Revision | null;
}

/** Text that lost to a concurrent edit or deletion. */
export interface Conflict<Content> {
  /** The record as it is now. It may be a tombstone. */
  record: Synced<Content>;
  version: Version<Content>;
}

export type LoadStatus = 'idle' | 'loading' | 'ready' | 'failed';

/** The contents of a collection. Lists are unordered, and built on the first call. */
export interface RecordSnapshot<Content> {
  getRecord: (id: string) => Synced<Content> | undefined;
  listRecords: () => readonly Synced<Content>[];
  listConflicts: () => readonly Conflict<Content>[];
}
