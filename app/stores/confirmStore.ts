import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmState {
  request: { options: ConfirmOptions; resolve: (isConfirmed: boolean) => void } | null;
  /** The mounted dialog hosts. The last one is on top, and shows the request. */
  hostIds: string[];
}

export const useConfirmStore = create<ConfirmState>(() => ({ request: null, hostIds: [] }));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

/** Resolves to false when the dialog is cancelled, dismissed or replaced by another. */
export function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useConfirmStore.setState({ request: { options, resolve } }));
}

/** Returns the function that unregisters the host. */
export function registerConfirmHost(hostId: string): () => void {
  useConfirmStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useConfirmStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
