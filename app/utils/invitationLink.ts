const INVITATION_LINK = /\/join\/?\?([^#]*)/i;

/** Reads the access code from `stillpond://join?code=…`. Returns null for any other link. */
export function parseInvitationCode(url: string): string | null {
  const query = INVITATION_LINK.exec(url)?.[1];
  const code = new URLSearchParams(query).get('code')?.trim() ?? '';
  return code === '' ? null : code;
}
