import type { ReactElement } from 'react';

import { ConfirmDialog } from '../ConfirmDialog';

interface DiscardChangesDialogProps {
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardChangesDialog(props: DiscardChangesDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Leave without saving?"
      confirmLabel="Leave without saving"
      cancelLabel="Keep editing"
      isDestructive
      {...props}
    >
      Your changes have not been saved yet. If you leave now, they will be lost.
    </ConfirmDialog>
  );
}
