import { upsertOwner } from '@stillpond/server/features/staff/accounts';

import type { SampleContext } from './context';

export const SAMPLE_OWNER = { email: 'owner@example.org', password: 'stones across the pond' };

export async function addSampleTeaching({ db }: SampleContext): Promise<void> {
  await upsertOwner(db, { ...SAMPLE_OWNER, name: 'Maya Brook' });
}
