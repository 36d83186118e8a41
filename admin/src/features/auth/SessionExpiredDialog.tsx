import { Button, Dialog, DialogContent, DialogTitle, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { useSessionStore } from '../../api/sessionStore';
import { signIn } from './authProvider';
import { LoginForm } from './LoginForm';
import { useStaffIdentity } from './useStaffIdentity';

/** Renews an expired session above the current page, which stays mounted with its typed text. */
export function SessionExpiredDialog(): ReactElement {
  const isExpired = useSessionStore((session) => session.isExpired);
  const identity = useStaffIdentity();
  return (
    <Dialog open={isExpired}>
      <DialogTitle>Please sign in again</DialogTitle>
      <DialogContent>
        <Typography sx={{ mb: 2 }}>
          You have been signed out. Your work is still here, and will carry on where it stopped.
        </Typography>
        <LoginForm email={identity?.email} onSubmit={signIn} />
        <Button component={Link} to="/password" target="_blank" fullWidth sx={{ mt: 1 }}>
          Forgotten your password?
        </Button>
      </DialogContent>
    </Dialog>
  );
}
