import { Button, type ButtonProps } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNotify, useRefresh } from 'react-admin';

import { getErrorMessage } from '../../api/ApiError';

interface ActionButtonProps extends ButtonProps {
  onAction: () => Promise<unknown>;
  doneMessage: string;
}

/** Runs an action that needs no confirmation, then announces its result and reloads the page's data. */
export function ActionButton({
  onAction,
  doneMessage,
  ...buttonProps
}: ActionButtonProps): ReactElement {
  const notify = useNotify();
  const refresh = useRefresh();
  const { mutate, isPending } = useMutation({
    mutationFn: onAction,
    onSuccess: () => notify(doneMessage),
    onError: (error) => notify(getErrorMessage(error), { type: 'error' }),
    onSettled: () => refresh(),
  });
  return <Button {...buttonProps} loading={isPending} onClick={() => mutate()} />;
}
