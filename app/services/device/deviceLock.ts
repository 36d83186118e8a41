import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock } from '../../types/device';

const MAX_BLUR_INTENSITY = 1;

function setSwitcherBlur(isHidden: boolean): Promise<void> {
  return isHidden
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

async function setSecureWindowFlag(isHidden: boolean): Promise<void> {
  // The library ignores a repeated `prevent`, even though a recreated activity has lost the flag.
  await allowScreenCaptureAsync();
  if (isHidden) {
    await preventScreenCaptureAsync();
  }
}

export const deviceLock: DeviceLock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  requestUnlock: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  setPreviewHidden: Platform.OS === 'ios' ? setSwitcherBlur : setSecureWindowFlag,
};
