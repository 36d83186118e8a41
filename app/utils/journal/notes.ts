import type { Note } from '@stillpond/contract/records/personal';

import { i18n } from '../../configs/i18n';
import type { Mood } from '../../constants/moods';

/** More than a row can show. Laying out a whole note would slow the list. */
const PREVIEW_LENGTH = 400;

export type NoteValues = Pick<Note, 'date' | 'text' | 'mood' | 'sessionId' | 'worksheet'>;

/** Everything that the person wrote, in the editor's order. */
export function getNoteText({ text, worksheet }: NoteValues): string {
  const answers = worksheet?.entries.map(({ answer }) => answer) ?? [];
  return [...answers, text].filter(Boolean).join('\n').trim();
}

export function getMoodLabel(mood: number): string {
  return i18n.t(`moods.${mood as Mood}`);
}

export function describeMood(mood: number | null): string | undefined {
  return mood === null ? undefined : i18n.t('journal:notes.mood', { mood: getMoodLabel(mood) });
}

/** The title is the note's first line, and the body is what follows it. */
export function getNotePreview(note: NoteValues): { title: string; body: string } {
  const lines = getNoteText(note).slice(0, PREVIEW_LENGTH).split('\n');
  const [firstLine, ...otherLines] = lines.map((line) => line.trim()).filter(Boolean);
  return {
    title: firstLine ?? describeMood(note.mood) ?? i18n.t('journal:notes.untitled'),
    body: otherLines.join(note.worksheet ? ' · ' : ' '),
  };
}

/** Newest first. */
export function sortNotes<Item extends Note>(notes: readonly Item[]): Item[] {
  return [...notes].sort((first, second) => {
    if (first.date === second.date) {
      return Date.parse(second.createdAt) - Date.parse(first.createdAt);
    }
    return first.date < second.date ? 1 : -1;
  });
}
