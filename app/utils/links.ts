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

/** Drops separators, and the "(0)" of "+44 (0)20…", which must not be dialled after a country code. */
export function createPhoneLink(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^+\d]/g, '')}`;
}

export function getHostName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
