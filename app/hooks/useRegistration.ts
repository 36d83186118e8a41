import { useRef, useState } from 'react';

import { type AccountRequest, startRegistration } from '../services/accountService';
import { signInWithCode, signInWithPassword } from '../stores/membership';
import { hasErrorCode, isConnectionError } from '../utils/apiError';

interface RegistrationChallenge {
  id: string;
  request: AccountRequest<'register'>;
}

interface Registration {
  /** Null until a code has been requested. */
  challenge: RegistrationChallenge | null;
  requestCode: (request: AccountRequest<'register'>) => Promise<void>;
  confirmCode: (challenge: RegistrationChallenge, code: string) => Promise<void>;
  cancel: () => void;
}

export function useRegistration(): Registration {
  const [challenge, setChallenge] = useState<RegistrationChallenge | null>(null);
  const hasLostResponse = useRef(false);

  async function confirmCode({ id, request }: RegistrationChallenge, code: string): Promise<void> {
    try {
      await signInWithCode({ challengeId: id, code });
    } catch (error) {
      hasLostResponse.current ||= isConnectionError(error);
      if (!hasLostResponse.current || !hasErrorCode(error, 'invalid_challenge')) {
        throw error;
      }
      // The request whose response was lost may have used the code and created the account.
      await signInWithPassword(request).catch(() => {
        throw error;
      });
    }
  }

  return {
    challenge,
    requestCode: async (request) => setChallenge({ id: await startRegistration(request), request }),
    confirmCode,
    cancel: () => setChallenge(null),
  };
}
