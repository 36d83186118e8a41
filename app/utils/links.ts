const ALLOWED_SCHEME = /^(https?:\/\/|mailto:|tel:)/i;

/** Any other scheme could start another app, or an action inside this one. */
export function isAllowedLink(url: string): boolean {
  return ALLOWED_SCHEME.test(url);
}

/** Android matches schemes case-sensitively. */
export function normalizeScheme(url: string): string {
  return url.replace(ALLOWED_SCHEME, (scheme) => scheme.toLowerCase());
}

export function removeScheme(url: string): string {
  return url.replace(ALLOWED_SCHEME, '');
}
