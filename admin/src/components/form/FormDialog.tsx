import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import { type ReactElement, type Ref, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { DiscardChangesDialog } from './DiscardChangesDialog';
import { SchemaForm, type SchemaFormProps } from './SchemaForm';
import { SubmitButton } from './SubmitButton';
import { SubmitError } from './SubmitError';
import { useHasUnsavedChanges } from './useHasUnsavedChanges';

interface FormDialogProps {
  title: string;
  submitLabel: string;
  cancelLabel?: string;
  onClose: () => void;
}

/** A short form in a dialog that is open while mounted. It asks before discarding typed text. */
export function FormDialog<Schema extends z.ZodType<FieldValues, FieldValues>>({
  title,
  submitLabel,
  cancelLabel = 'Cancel',
  onClose,
  children,
  ...formProps
}: FormDialogProps & SchemaFormProps<Schema>): ReactElement {
  const cancelButtonRef = useRef<HTMLButtonElement>(null);
  return (
    <Dialog open maxWidth="sm" onClose={() => cancelButtonRef.current?.click()}>
      <DialogTitle>{title}</DialogTitle>
      <SchemaForm {...formProps}>
        <DialogContent sx={{ pt: 1 }}>
          <Stack spacing={1}>
            {children}
            <SubmitError />
          </Stack>
        </DialogContent>
        <DialogActions>
          <CancelButton ref={cancelButtonRef} label={cancelLabel} onClose={onClose} />
          <SubmitButton label={submitLabel} />
        </DialogActions>
      </SchemaForm>
    </Dialog>
  );
}

interface CancelButtonProps {
  ref: Ref<HTMLButtonElement>;
  label: string;
  onClose: () => void;
}

function CancelButton({ ref, label, onClose }: CancelButtonProps): ReactElement {
  const hasUnsavedChanges = useHasUnsavedChanges();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        ref={ref}
        variant="outlined"
        onClick={hasUnsavedChanges ? () => setIsConfirming(true) : onClose}
      >
        {label}
      </Button>
      {isConfirming && (
        <DiscardChangesDialog onConfirm={onClose} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
