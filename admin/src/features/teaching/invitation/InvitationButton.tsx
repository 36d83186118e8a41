import { Button, type ButtonProps } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

interface InvitationButtonProps extends Pick<ButtonProps, 'variant'> {
  codeId: string;
}

export function InvitationButton({ codeId, variant }: InvitationButtonProps): ReactElement {
  return (
    <Button component={Link} to={`/codes/${codeId}/invitation`} variant={variant}>
      Print invitation
    </Button>
  );
}
