import DeleteOutlineRounded from '@mui/icons-material/DeleteOutlineRounded';
import { Box, Link, Typography } from '@mui/material';
import { ADMIN_API_PATH } from '@stillpond/contract/routes/admin/list';
import type { Usage } from '@stillpond/contract/routes/admin/resource';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';

import { dataProvider } from '../../api/dataProvider';
import { sendHttpRequest } from '../../api/http';
import { ConfirmDialog } from '../ConfirmDialog';
import { DialogButton } from '../DialogButton';
import { QueryResult } from '../QueryResult';
import { useResourceName } from '../useResourceName';
import { useFinishEditing } from './useFinishEditing';

interface DeleteButtonProps {
  id: string;
  name: string;
  label?: string;
  /** Says what deleting the record does. */
  message: string;
  /** The page to open after deleting. Defaults to the list. */
  returnPath?: string;
}

/** Deletes a record after confirmation, or lists where it is still used. */
export function DeleteButton(props: DeleteButtonProps): ReactElement {
  return (
    <DialogButton
      color="error"
      startIcon={<DeleteOutlineRounded />}
      renderDialog={(close) => <DeleteDialog {...props} onClose={close} />}
    >
      {props.label ?? 'Delete'}
    </DialogButton>
  );
}

function DeleteDialog({
  id,
  name,
  message,
  returnPath,
  onClose,
}: DeleteButtonProps & { onClose: () => void }): ReactElement {
  const resource = useResourceName();
  const finishEditing = useFinishEditing();
  const url = `${ADMIN_API_PATH}/${resource}/${id}/usages`;
  const usages = useQuery({
    queryKey: [url],
    queryFn: async () => (await sendHttpRequest<{ items: Usage[] }>({ url })).items,
    gcTime: 0,
  });

  async function deleteRecord(): Promise<void> {
    await dataProvider.delete(resource, { id });
    finishEditing('Deleted.', returnPath ?? `/${resource}`);
  }

  const isInUse = Boolean(usages.data?.length);
  return (
    <ConfirmDialog
      title={isInUse ? `“${name}” is still in use` : `Delete “${name}”?`}
      confirmLabel={usages.data && !isInUse ? 'Delete' : undefined}
      cancelLabel={isInUse ? 'Close' : 'Keep it'}
      isDestructive
      onConfirm={deleteRecord}
      onClose={onClose}
    >
      <QueryResult query={usages}>
        {(items) => (isInUse ? <UsageList usages={items} /> : message)}
      </QueryResult>
    </ConfirmDialog>
  );
}

function UsageList({ usages }: { usages: Usage[] }): ReactElement {
  return (
    <>
      <Typography>It can be deleted once it is no longer used here:</Typography>
      <Box component="ul" sx={{ m: 0, pl: 2.5 }}>
        {usages.map(({ label, path }) => (
          <Box component="li" key={`${path} ${label}`} sx={{ py: 0.5 }}>
            <Link component={RouterLink} to={path}>
              {label}
            </Link>
          </Box>
        ))}
      </Box>
    </>
  );
}
