import { sendGuidelinesAcceptance } from '../../services/communityService';
import { ApiError, hasErrorCode } from '../../utils/apiError';
import { updateMember, useSessionStore } from '../sessionStore';

/**
 * Rejects if someone signs in or out before `request` resolves, so that one person's response is
 * never stored for the next. It also records a suspension that the response reveals.
 */
export async function guardRequest<Result>(request: Promise<Result>): Promise<Result> {
  const { member } = useSessionStore.getState();
  const isSameOwner = (): boolean => useSessionStore.getState().member?.id === member?.id;
  const result = await request.catch(async (error: unknown) => {
    if (member && isSameOwner() && hasErrorCode(error, 'suspended')) {
      await updateMember({ ...member, suspended: true });
    }
    throw error;
  });
  if (!isSameOwner()) {
    throw new ApiError('cancelled');
  }
  return result;
}

export async function acceptGuidelines(): Promise<void> {
  await guardRequest(sendGuidelinesAcceptance());
  const { member } = useSessionStore.getState();
  if (member) {
    await updateMember({ ...member, guidelinesAccepted: true });
  }
}
