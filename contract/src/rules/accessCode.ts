/** The form in which codes are compared. It ignores case, width, spaces and separators. */
export function normalizeAccessCode(code: string): string {
  return code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
