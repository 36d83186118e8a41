import { create } from 'zustand';

/** `isExpired` is true from a 401 response until the person has signed in again. */
export const useSessionStore = create(() => ({ isExpired: false }));

/** Opens the sign-in dialog, and resolves when the session has been renewed. */
export function waitForSessionRenewal(): Promise<void> {
  useSessionStore.setState({ isExpired: true });
  return new Promise((resolve) => {
    const unsubscribe = useSessionStore.subscribe(({ isExpired }) => {
      if (isExpired) {
        return;
      }
      unsubscribe();
      resolve();
    });
  });
}

export function markSessionRenewed(): void {
  useSessionStore.setState({ isExpired: false });
}
