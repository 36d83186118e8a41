import { useNavigation } from '@react-navigation/native';
import { normalizeAccessCode } from '@stillpond/contract/rules/accessCode';
import { useEffect } from 'react';

import { clearInvitation, useInvitationStore } from '../stores/invitationStore';
import { useSessionStore } from '../stores/sessionStore';

/** Opens the code form when a person who has already joined follows a link to another code. */
export function useInvitationRedirect(): void {
  const navigation = useNavigation();
  const invitedCode = useInvitationStore((invitation) => invitation.code);

  useEffect(() => {
    if (invitedCode === null) {
      return;
    }
    const currentCode = useSessionStore.getState().code ?? '';
    if (normalizeAccessCode(invitedCode) === normalizeAccessCode(currentCode)) {
      clearInvitation();
    } else {
      navigation.navigate('ChangeCode');
    }
  }, [invitedCode, navigation]);
}
