import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { ErrorAlert } from './ErrorAlert';

export interface ConfirmDialogProps {
  title: string;
  /** Without it, the dialog only informs. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  maxWidth?: 'xs' | 'sm' | 'md';
  /** The dialog shows progress while a returned promise is pending, and its error on rejection. */
  onConfirm: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  maxWidth = 'xs',
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactElement {
  const confirmation = useMutation({ mutationFn: () => Promise.resolve(onConfirm()) });
  return (
    <Dialog open maxWidth={maxWidth} onClose={onClose}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <Stack spacing={1.5}>
          {children}
          <ErrorAlert error={confirmation.error} />
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button variant="outlined" onClick={onClose}>
          {cancelLabel}
        </Button>
        {confirmLabel && (
          <Button
            variant="contained"
            color={isDestructive ? 'error' : 'primary'}
            loading={confirmation.isPending}
            onClick={() => confirmation.mutate()}
          >
            {confirmLabel}
          </Button>
        )}
      </DialogActions>
    </Dialog>
  );
}
