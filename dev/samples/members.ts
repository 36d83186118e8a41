import type { SampleContext } from './context';

export const SAMPLE_MEMBER = { email: 'heron@example.org', password: 'reeds at first light' };

export async function addSampleMembers(_context: SampleContext): Promise<void> {}
