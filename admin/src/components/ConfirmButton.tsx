import { Button, type ButtonProps } from '@mui/material';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

interface ConfirmButtonProps extends Omit<ConfirmDialogProps, 'onClose'> {
  label: string;
  buttonProps?: ButtonProps;
}

/** A button that opens a `ConfirmDialog`, which closes once `onConfirm` has succeeded. */
export function ConfirmButton({
  label,
  buttonProps,
  onConfirm,
  ...dialogProps
}: ConfirmButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  async function confirmAndClose(): Promise<void> {
    await onConfirm();
    setIsOpen(false);
  }

  return (
    <>
      <Button {...buttonProps} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      {isOpen && (
        <ConfirmDialog
          {...dialogProps}
          onConfirm={confirmAndClose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
