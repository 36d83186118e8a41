import type { Note, PersonalRecord, SurveyResponse } from '@stillpond/contract/records/personal';
import type { Synced, Version } from '@stillpond/contract/records/synced';

type TextFields = Partial<Pick<Note, 'text' | 'worksheet'> & Pick<SurveyResponse, 'comment'>>;

/** Everything that the person typed into a record. Empty for a record with no text fields. */
export function getRecordText(record: PersonalRecord & TextFields): string {
  const answers = record.worksheet?.entries.map((entry) => entry.answer) ?? [];
  return [record.text, record.comment, ...answers].filter(Boolean).join('\n');
}

export function getCurrentVersion<Content>(record: Synced<Content>): Version<Content> {
  const { versionVector, conflicts, ...version } = record;
  return version as Version<Content>;
}

/** The current version, then the conflicts. */
export function listVersions<Content>(record: Synced<Content>): Version<Content>[] {
  return [getCurrentVersion(record), ...record.conflicts];
}

/** The conflicts that are worth showing: those whose text no earlier version in the list has. */
export function listDistinctConflicts<Content extends PersonalRecord>(
  record: Synced<Content>,
): Version<Content>[] {
  return record.conflicts.filter((conflict, index) =>
    [record, ...record.conflicts.slice(0, index)].every(
      (version) => getRecordText(version) !== getRecordText(conflict),
    ),
  );
}

/** False for a tombstone without conflicts, which holds nothing that a person could get back. */
export function hasContent(record: Synced<PersonalRecord>): boolean {
  return !record.deleted || record.conflicts.length > 0;
}
