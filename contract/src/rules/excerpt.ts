/** Up to 80 code points of the first line, ending at a word boundary if one is near. */
const EXCERPT_PATTERN = /^.{60,80}(?=\s|$)|^.{0,80}/u;

/** The start of `text`, which names a record that has no title. */
export function getExcerpt(text: string): string {
  const trimmedText = text.trim();
  const excerpt = EXCERPT_PATTERN.exec(trimmedText)?.[0] ?? '';
  return excerpt === trimmedText ? excerpt : `${excerpt.replace(/[\s,.;:]+$/, '')}…`;
}
