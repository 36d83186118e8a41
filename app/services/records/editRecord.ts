import type { Instant } from '@stillpond/contract/fields';
import type { PersonalRecord } from '@stillpond/contract/records/personal';
import type { Revision, Synced, Version } from '@stillpond/contract/records/synced';
import { createTombstone } from '@stillpond/contract/rules/tombstones';

import { getRecordText, listVersions } from './versions';
import { incrementVector } from './versionVector';

export interface EditContext {
  writerId: string;
  now: Date;
}

/** Later than `stored.updatedAt`, even on a phone whose clock is behind. */
function getNextTimestamp(stored: PersonalRecord | undefined, now: Date): Instant {
  const earliestTime = stored ? Date.parse(stored.updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}

/** The versions that have text, other than the text of `revision`. */
function listOtherTexts<Content extends PersonalRecord>(
  versions: Version<Content>[],
  revision: Revision | null,
): Version<Content>[] {
  const excluded = versions.find((version) => version.revision === revision);
  const excludedTexts = ['', excluded && getRecordText(excluded)];
  return versions.filter((version) => !excludedTexts.includes(getRecordText(version)));
}

/** Replaces the text of `baseRevision` with `content`. Any other stored text becomes a conflict. */
export function applyEdit<Content extends PersonalRecord>(
  stored: Synced<Content> | undefined,
  content: Content,
  baseRevision: Revision | null,
  { writerId, now }: EditContext,
): Synced<Content> {
  return {
    ...content,
    ...incrementVector(stored?.versionVector ?? {}, writerId),
    updatedAt: getNextTimestamp(stored, now),
    conflicts: stored ? listOtherTexts(listVersions(stored), baseRevision) : [],
  };
}

/** Erases every version, except a current text that has arrived since `baseRevision`. */
export function applyDeletion<Content extends PersonalRecord>(
  stored: Synced<Content>,
  baseRevision: Revision | null,
  context: EditContext,
): Synced<Content> {
  const tombstone = createTombstone<Content>(stored);
  return applyEdit({ ...stored, conflicts: [] }, tombstone, baseRevision, context);
}

/** Keeps the current revision and `updatedAt`, so that it cannot beat an edit on another phone. */
export function applyDiscard<Content extends PersonalRecord>(
  stored: Synced<Content>,
  revision: Revision,
  { writerId }: EditContext,
): Synced<Content> {
  const { versionVector } = incrementVector(stored.versionVector, writerId);
  return { ...stored, versionVector, conflicts: listOtherTexts(stored.conflicts, revision) };
}
