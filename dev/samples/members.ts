import { createMember } from '@stillpond/server/features/accounts/members';
import { hashPassword } from '@stillpond/server/platform/auth/passwords';

import type { SampleContext } from './context';

export const SAMPLE_MEMBER = { email: 'heron@example.org', password: 'reeds at first light' };

export async function addSampleMembers(context: SampleContext): Promise<void> {
  await createMember(context.db, {
    email: SAMPLE_MEMBER.email,
    displayName: 'Grey Heron',
    passwordHash: await hashPassword(SAMPLE_MEMBER.password),
    codeId: context.allCoursesCodeId,
  });
}
