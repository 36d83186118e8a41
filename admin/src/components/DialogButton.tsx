import { Button, type ButtonProps } from '@mui/material';
import { type ReactElement, type ReactNode, useState } from 'react';

interface DialogButtonProps extends ButtonProps {
  renderDialog: (close: () => void) => ReactNode;
}

/** A button that mounts a dialog, and unmounts it when the dialog calls `close`. */
export function DialogButton({ renderDialog, ...buttonProps }: DialogButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button aria-haspopup="dialog" {...buttonProps} onClick={() => setIsOpen(true)} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}
