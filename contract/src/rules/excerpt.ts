/** Up to 80 code points of the first line. */
const EXCERPT_PATTERN = /^.{0,80}/u;

/** The start of `text`, which names a record that has no title. */
export function getExcerpt(text: string): string {
  const trimmedText = text.trim();
  const excerpt = EXCERPT_PATTERN.exec(trimmedText)?.[0] ?? '';
  return excerpt === trimmedText ? excerpt : `${excerpt.replace(/[\s,.;:]+$/, '')}…`;
}
