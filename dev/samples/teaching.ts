import type { SampleContext } from './context';

export const SAMPLE_OWNER = { email: 'owner@example.org', password: 'stones across the pond' };

export async function addSampleTeaching(_context: SampleContext): Promise<void> {}
