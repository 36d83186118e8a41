import type { Clock } from '../../types/device';

export const clock: Clock = { now: () => new Date() };
