import unhomoglyph from 'unhomoglyph';

/** Zero-width and filler characters, and the blank Braille pattern. */
const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Refused anywhere in a name. */
const RESERVED_PHRASES = ['former member', 'facilitator', 'moderator', 'administrator'];
/** Refused as a whole word only, so that "Badminton" is free. */
const RESERVED_WORDS = ['admin', 'staff', 'teacher', 'stillpond'];

/** The form in which names are unique. It ignores case, Unicode form and invisible characters. */
export function normalizeDisplayName(name: string): string {
  const visibleName = name.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC');
  // The round trip through upper case folds letters such as "ß" and "ς", which have two forms.
  const foldedName = visibleName.toLowerCase().toUpperCase().toLowerCase();
  return foldedName.normalize('NFKC').replace(/\s+/g, ' ').trim();
}

/** Equal for texts that look alike, whatever their accents, punctuation or alphabet. */
function getSkeleton(text: string): string {
  const visibleText = text.replace(INVISIBLE_CHARACTERS, '').normalize('NFKD');
  // Look-alikes differ by case: "I" resembles "l", and "m" resembles "rn".
  return unhomoglyph(unhomoglyph(visibleText).toLowerCase())
    .replaceAll('i', 'l')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Whether `name` could pass as staff, as one of `officialNames` or as a deleted account. */
export function isReservedDisplayName(name: string, officialNames: string[]): boolean {
  const skeleton = getSkeleton(name);
  const wordSkeletons = name.split(/[\s\p{P}\p{S}]+/u).map(getSkeleton);
  return (
    RESERVED_PHRASES.some((phrase) => skeleton.includes(getSkeleton(phrase))) ||
    RESERVED_WORDS.some((word) => [skeleton, ...wordSkeletons].includes(getSkeleton(word))) ||
    officialNames.some((officialName) => getSkeleton(officialName) === skeleton)
  );
}
