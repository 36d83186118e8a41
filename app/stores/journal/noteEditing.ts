import type { Worksheet } from '@stillpond/contract/records/course';
import type { Note } from '@stillpond/contract/records/personal';
import type { Revision } from '@stillpond/contract/records/synced';

import { getServices } from '../../services/appServices';
import type { Draft, EditorSource, NoteTarget } from '../../types/journal';
import type { Conflict } from '../../types/records';
import { createId } from '../../utils/ids';
import { createBlankNote, noteDraftSchema } from '../../utils/journal/noteForm';
import { type NoteValues, sortNotes } from '../../utils/journal/notes';
import { getToday } from '../clockStore';
import { useContentStore } from '../contentStore';
import { noteStore } from '../recordStores';
import { noteDraftStore } from './draftStores';

export function findWorksheet({ worksheet: courseWeek }: NoteTarget = {}): Worksheet | undefined {
  if (!courseWeek) {
    return undefined;
  }
  const course = useContentStore.getState().courses.find(({ id }) => id === courseWeek.courseId);
  return course?.plan[courseWeek.week - 1]?.worksheet ?? undefined;
}

/** A person has one action plan, which they revise, whereas other worksheets start blank. */
async function findActionPlanId(worksheet: Worksheet | undefined): Promise<string | undefined> {
  if (worksheet?.kind !== 'actionPlan') {
    return undefined;
  }
  await noteStore.load();
  const notes = noteStore.getState().listRecords();
  return sortNotes(notes.filter((note) => note.worksheet?.title === worksheet.title))[0]?.id;
}

/** The id of a note that was begun in the same way and never saved. */
function findUnsavedNoteId(
  drafts: readonly Draft<NoteValues>[],
  worksheet: Worksheet | undefined,
): string | undefined {
  return drafts.find(({ recordId, baseRevision, values }) => {
    const isFromFinishScreen = recordId === values.sessionId;
    return (
      baseRevision === null && !isFromFinishScreen && values.worksheet?.title === worksheet?.title
    );
  })?.recordId;
}

export async function loadNoteSource(target: NoteTarget = {}): Promise<EditorSource<NoteValues>> {
  const drafts = await noteDraftStore.load();
  const worksheet = findWorksheet(target);
  const recordId =
    target.noteId ??
    target.sessionId ??
    findUnsavedNoteId(drafts, worksheet) ??
    (await findActionPlanId(worksheet)) ??
    createId();
  const note = await noteStore.read(recordId);
  const values = note ?? createBlankNote(getToday(), target.sessionId, worksheet);
  return {
    recordId,
    revision: note?.revision ?? null,
    pristineValues: noteDraftSchema.parse(values),
    draft: drafts.find((draft) => draft.recordId === recordId),
  };
}

export async function saveNote(
  id: string,
  values: NoteValues,
  baseRevision: Revision | null,
): Promise<void> {
  const storedNote = await noteStore.read(id);
  const createdAt = storedNote?.createdAt ?? getServices().clock.now().toISOString();
  await noteStore.save({ ...values, id, createdAt }, { baseRevision });
}

/** Saves first, so that an interruption leaves the text twice and never loses it. */
export async function saveConflictAsNote({ record, version }: Conflict<Note>): Promise<void> {
  await noteStore.save({ ...version, id: createId() });
  await noteStore.discardConflict(record.id, version.revision);
}
