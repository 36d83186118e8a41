import { getNoteText, type NoteValues } from './notes';

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/** The characters that Unicode decomposition does not reduce to what people type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
/** Combining accents, Hebrew points and Arabic vowel marks. */
const ACCENT_RANGES = '\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f';
const FOLDED_CHARACTER = new RegExp(`[${ACCENT_RANGES}${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** An edit makes a new note object, so an entry is never stale. */
const searchTextCache = new WeakMap<NoteValues, string>();

/** Removes differences of case, accents and width. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_CHARACTER, (character) => REPLACEMENTS[character] ?? '');
}

function getSearchText(note: NoteValues): string {
  let searchText = searchTextCache.get(note);
  if (searchText === undefined) {
    searchText = foldText(`${note.worksheet?.title ?? ''}\n${getNoteText(note)}`);
    searchTextCache.set(note, searchText);
  }
  return searchText;
}

/** A note matches when it contains every word of `query`, in any order. */
export function createNoteMatcher(query: string): (note: NoteValues) => boolean {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  return (note) => terms.every((term) => getSearchText(note).includes(term));
}

/** Yields to the event loop between time slices. Resolves to null once `signal` aborts. */
export async function searchNotes<Item extends NoteValues>(
  notes: readonly Item[],
  query: string,
  signal: AbortSignal,
): Promise<Item[] | null> {
  const isMatch = createNoteMatcher(query);
  const matches: Item[] = [];
  let sliceDeadline = -Infinity;
  for (const note of notes) {
    if (performance.now() > sliceDeadline) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      if (signal.aborted) {
        return null;
      }
      sliceDeadline = performance.now() + TIME_SLICE_MS;
    }
    if (isMatch(note)) {
      matches.push(note);
    }
  }
  return matches;
}
