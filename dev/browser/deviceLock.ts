import type { DeviceLock } from '@stillpond/app/types/device';

/** The browser's confirm dialog replaces the phone's unlock prompt. */
export const deviceLock: DeviceLock = {
  isAvailable: () => Promise.resolve(true),
  requestUnlock: (promptMessage) => Promise.resolve(window.confirm(promptMessage)),
  setPreviewHidden: () => Promise.resolve(),
};
