import { type ButtonProps, Typography } from '@mui/material';
import { type AdminCode, codeRoutes } from '@stillpond/contract/routes/admin/codes';
import type { ReactElement } from 'react';

import { useRouteMutation, useRouteQuery } from '../../../api/routeHooks';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { DialogButton } from '../../../components/DialogButton';
import { QueryResult } from '../../../components/QueryResult';
import { describeLockout } from './describeCode';

interface CodeDialogProps {
  code: AdminCode;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Revokes an active code, or restores a revoked one. */
export function RevokeCodeButton({
  code,
  ...buttonProps
}: { code: AdminCode } & Pick<ButtonProps, 'size' | 'variant'>): ReactElement {
  const { mutateAsync: updateCode } = useRouteMutation(
    codeRoutes.update,
    code.active ? 'Revoked.' : 'Restored.',
  );
  const CodeDialog = code.active ? RevokeDialog : RestoreDialog;
  return (
    <DialogButton
      {...buttonProps}
      color={code.active ? 'error' : 'primary'}
      renderDialog={(close) => (
        <CodeDialog
          code={code}
          onConfirm={() =>
            updateCode({ params: { id: code.id }, body: { active: !code.active } }).then(close)
          }
          onClose={close}
        />
      )}
    >
      {code.active ? 'Revoke' : 'Restore'}
    </DialogButton>
  );
}

function RevokeDialog({ code, ...dialogProps }: CodeDialogProps): ReactElement {
  // More people may have joined since the page loaded.
  const query = useRouteQuery(codeRoutes.get, { params: { id: code.id } }, { gcTime: 0 });
  return (
    <ConfirmDialog
      {...dialogProps}
      title={`Revoke ${code.code}?`}
      confirmLabel={query.data && 'Revoke the code'}
      isDestructive
    >
      <QueryResult query={query}>
        {(currentCode) => (
          <>
            <strong>{describeLockout(currentCode)}</strong>
            <Typography>
              People keep their journals, and you can restore the code later. If you only want to
              stop new people joining, replace it instead.
            </Typography>
          </>
        )}
      </QueryResult>
    </ConfirmDialog>
  );
}

function RestoreDialog({ code, ...dialogProps }: CodeDialogProps): ReactElement {
  return (
    <ConfirmDialog {...dialogProps} title={`Restore ${code.code}?`} confirmLabel="Restore the code">
      The people who joined with it will be able to use the app again.
    </ConfirmDialog>
  );
}
