import type { ButtonProps } from '@mui/material';
import { type AdminCode, codeRoutes } from '@stillpond/contract/routes/admin/codes';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';

import { useRouteMutation } from '../../../api/routeHooks';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { DialogButton } from '../../../components/DialogButton';

interface ReplaceCodeButtonProps extends Pick<ButtonProps, 'size' | 'variant'> {
  code: AdminCode;
  onReplaced?: (successor: AdminCode) => void;
}

export function ReplaceCodeButton({
  code,
  onReplaced,
  ...buttonProps
}: ReplaceCodeButtonProps): ReactElement {
  const notify = useNotify();
  const { mutateAsync: replaceCode } = useRouteMutation(codeRoutes.replace);
  return (
    <DialogButton
      {...buttonProps}
      renderDialog={(close) => (
        <ConfirmDialog
          title={`Replace ${code.code}?`}
          confirmLabel="Make a new code"
          onConfirm={async () => {
            const successor = await replaceCode({ params: { id: code.id } });
            notify(`The new code is ${successor.code}.`);
            close();
            onReplaced?.(successor);
          }}
          onClose={close}
        >
          Everyone who has joined carries on as before. Anyone new will need the new code, so
          invitations with this one will stop working.
        </ConfirmDialog>
      )}
    >
      Replace
    </DialogButton>
  );
}
