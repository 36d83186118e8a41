import { LIMITS } from '@stillpond/contract/limits';
import { z } from 'zod';

import { i18n } from '../../configs/i18n';

export const journalTextSchema = z.string().max(LIMITS.noteLength, {
  error: () => i18n.t('journal:editor.tooLongError', { limit: LIMITS.noteLength }),
});

/** Joins the parts that are present, as in "Today · Body scan". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
