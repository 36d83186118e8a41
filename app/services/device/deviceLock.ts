import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceLock } from '../../types/device';

export const deviceLock: DeviceLock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  requestUnlock: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
