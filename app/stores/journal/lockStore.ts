import { z } from 'zod';
import { create } from 'zustand';

import { i18n } from '../../configs/i18n';
import { subscribeToBackground } from '../../services/appLifecycle';
import { getServices } from '../../services/appServices';
import { runInBackground } from '../../services/crashService';
import { openStoredValue } from '../../services/storage/appStorage';
import type { Unsubscribe } from '../../types/subscription';

interface LockState {
  /** A setting of the phone, so that signing out does not turn it off. */
  isEnabled: boolean;
  isLocked: boolean;
}

type AuthenticationResult = 'accepted' | 'refused' | 'noPasscode';

const storedIsEnabled = openStoredValue('journalLock', z.boolean());

export const useLockStore = create<LockState>(() => ({ isEnabled: false, isLocked: false }));

export async function loadJournalLock(): Promise<void> {
  const isEnabled = (await storedIsEnabled.read()) ?? false;
  useLockStore.setState({ isEnabled, isLocked: isEnabled });
  if (isEnabled) {
    runInBackground(getServices().deviceLock.setPreviewHidden(true), 'setPreviewHidden');
  }
}

export function lockJournalOnBackground(): Unsubscribe {
  return subscribeToBackground(() =>
    useLockStore.setState(({ isEnabled }) => ({ isLocked: isEnabled })),
  );
}

async function authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
  const { deviceLock } = getServices();
  if (!(await deviceLock.isAvailable())) {
    return 'noPasscode';
  }
  return (await deviceLock.requestUnlock(promptMessage)) ? 'accepted' : 'refused';
}

/**
 * Also unlocks on a phone whose passcode has been removed, where every prompt would fail.
 * Removing a passcode requires that passcode, so this admits nobody new.
 */
export async function unlockJournal(): Promise<AuthenticationResult> {
  const result = await authenticateOwner(i18n.t('journal:lock.prompt'));
  if (result !== 'refused') {
    useLockStore.setState({ isLocked: false });
  }
  return result;
}

/** Both directions authenticate. A phone without a passcode can only turn the lock off. */
export async function setLockEnabled(isEnabled: boolean): Promise<AuthenticationResult> {
  const result = await authenticateOwner(i18n.t('journal:lock.changePrompt'));
  if (result === 'accepted' || (result === 'noPasscode' && !isEnabled)) {
    await storedIsEnabled.write(isEnabled);
    useLockStore.setState({ isEnabled, isLocked: false });
    await getServices().deviceLock.setPreviewHidden(isEnabled);
  }
  return result;
}
