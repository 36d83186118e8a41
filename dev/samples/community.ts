import type { SampleContext } from './context';

export async function addSampleCommunity(_context: SampleContext): Promise<void> {}
