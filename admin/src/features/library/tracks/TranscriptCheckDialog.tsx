import { Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import type { AdminTrack } from '@stillpond/contract/routes/admin/tracks';
import type { ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { useFormContext } from 'react-hook-form';

/** Asks whether the form's `script` still matches a recording that has been replaced. */
export function TranscriptCheckDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { setValue, setFocus } = useFormContext<AdminTrack>();

  function removeScript(): void {
    setValue('script', '', { shouldDirty: true });
    onClose();
  }

  function editScript(): void {
    // The dialog traps focus until it has unmounted.
    flushSync(onClose);
    setFocus('script');
  }

  return (
    <Dialog open maxWidth="sm" onClose={onClose}>
      <DialogTitle>Does the transcript still hold?</DialogTitle>
      <DialogContent>
        Some people read the transcript instead of listening, so it should say much the same as the
        new recording.
      </DialogContent>
      <DialogActions>
        <Button color="error" onClick={removeScript}>
          No, remove it
        </Button>
        <Button variant="outlined" onClick={editScript}>
          I’ll edit it
        </Button>
        <Button variant="contained" onClick={onClose}>
          Yes, keep it
        </Button>
      </DialogActions>
    </Dialog>
  );
}
