import type { Server } from '../../platform/server';

export type AccountContext = Pick<Server, 'db' | 'clock' | 'config'>;
