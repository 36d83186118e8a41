import { z } from 'zod';

import {
  type Favourite,
  favouriteSchema,
  type Note,
  noteSchema,
  type PracticeSession,
  practiceSessionSchema,
  type Profile,
  profileSchema,
  type SurveyResponse,
  surveyResponseSchema,
  type Tick,
  tickSchema,
} from './personal';

export interface RecordTypes {
  profile: Profile;
  sessions: PracticeSession;
  ticks: Tick;
  favourites: Favourite;
  surveys: SurveyResponse;
  notes: Note;
}
export type CollectionName = keyof RecordTypes;

/** Identifies one edit of a record, as `<writerId>:<counter>`. */
export type Revision = string;
export const revisionSchema = z.string().regex(/^[a-z\d]{1,32}:\d{1,15}$/);

/** For each writer, the counter of its newest edit that a copy of a record includes. */
export type VersionVector = Record<string, number>;
export const versionVectorSchema = z.record(z.string().regex(/^[a-z\d]{1,32}$/), z.int().min(0));

/** The content of a record after one edit. */
export type Version<Content> = Content & { revision: Revision };

export type Synced<Content> = Version<Content> & {
  versionVector: VersionVector;
  /** Versions with text that lost to a concurrent edit, and that nobody has discarded. */
  conflicts: Version<Content>[];
};

export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<RecordTypes[Name]> } = {
  profile: profileSchema,
  sessions: practiceSessionSchema,
  ticks: tickSchema,
  favourites: favouriteSchema,
  surveys: surveyResponseSchema,
  notes: noteSchema,
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

function createSyncedSchema<Content>(schema: z.ZodType<Content>): z.ZodType<Synced<Content>> {
  const revisionFields = z.object({ revision: revisionSchema });
  return schema.and(
    revisionFields.extend({
      versionVector: versionVectorSchema,
      conflicts: z.array(schema.and(revisionFields)),
    }),
  );
}

export const SYNCED_SCHEMAS: { [Name in CollectionName]: z.ZodType<Synced<RecordTypes[Name]>> } = {
  profile: createSyncedSchema(profileSchema),
  sessions: createSyncedSchema(practiceSessionSchema),
  ticks: createSyncedSchema(tickSchema),
  favourites: createSyncedSchema(favouriteSchema),
  surveys: createSyncedSchema(surveyResponseSchema),
  notes: createSyncedSchema(noteSchema),
};
