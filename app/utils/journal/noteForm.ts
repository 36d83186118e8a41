import type { Day } from '@stillpond/contract/fields';
import type { Worksheet } from '@stillpond/contract/records/course';
import { noteSchema } from '@stillpond/contract/records/personal';
import { z } from 'zod';

import { i18n } from '../../configs/i18n';
import { journalTextSchema } from './journalText';
import { getNoteText, type NoteValues } from './notes';

function createValuesSchema(textSchema: z.ZodString): z.ZodType<NoteValues, NoteValues> {
  const { date, mood, sessionId, worksheet } = noteSchema.shape;
  const entries = z.array(z.object({ prompt: z.string(), answer: textSchema }));
  return z.object({
    date,
    text: textSchema,
    mood: mood.unwrap(),
    sessionId: sessionId.unwrap(),
    worksheet: worksheet.unwrap().unwrap().extend({ entries }).nullable(),
  });
}

/** Accepts text of any length, because storage skips a draft that fails its schema. */
export const noteDraftSchema = createValuesSchema(z.string());

export const noteFormSchema = createValuesSchema(journalTextSchema).refine(
  (values) => values.mood !== null || getNoteText(values) !== '',
  {
    path: ['text'],
    error: () => i18n.t('journal:editor.emptyError'),
  },
);

export function createBlankNote(date: Day, sessionId?: string, worksheet?: Worksheet): NoteValues {
  return {
    date,
    text: '',
    mood: null,
    sessionId: sessionId ?? null,
    worksheet: worksheet
      ? {
          kind: worksheet.kind,
          title: worksheet.title,
          entries: worksheet.prompts.map((prompt) => ({ prompt, answer: '' })),
        }
      : null,
  };
}
