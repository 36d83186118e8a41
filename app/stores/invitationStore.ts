import { addEventListener, getInitialURL } from 'expo-linking';
import { create } from 'zustand';

import { runInBackground } from '../services/crashService';
import type { Unsubscribe } from '../types/subscription';
import { parseInvitationCode } from '../utils/invitationLink';

/** The code from an invitation link. It only fills in the field: a link never joins by itself. */
export const useInvitationStore = create<{ code: string | null }>(() => ({ code: null }));

function handleLink(url: string | null): void {
  const code = url && parseInvitationCode(url);
  if (code) {
    useInvitationStore.setState({ code });
  }
}

export function watchInvitations(): Unsubscribe {
  runInBackground(getInitialURL().then(handleLink), 'readInitialLink');
  const subscription = addEventListener('url', ({ url }) => handleLink(url));
  return () => subscription.remove();
}

export function clearInvitation(): void {
  useInvitationStore.setState({ code: null });
}
