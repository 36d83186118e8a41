import { type StaffRecord, staffRoutes } from '@stillpond/contract/routes/admin/staff';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';

import { useRouteMutation } from '../../../api/routeHooks';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FormDialog } from '../../../components/form/FormDialog';
import { StaffFields } from './StaffFields';

interface StaffDialogProps {
  staff: StaffRecord;
  onClose: () => void;
}

export function InviteDialog({ onClose }: Pick<StaffDialogProps, 'onClose'>): ReactElement {
  const notify = useNotify();
  const { mutateAsync: createStaff } = useRouteMutation(staffRoutes.create);
  return (
    <FormDialog
      title="Invite a colleague"
      submitLabel="Send the invitation"
      schema={staffRoutes.create.body}
      defaultValues={{ role: 'facilitator' }}
      onSubmit={async (body) => {
        await createStaff({ body });
        notify('The invitation is on its way.');
        onClose();
      }}
      onClose={onClose}
    >
      <StaffFields />
    </FormDialog>
  );
}

export function ResendDialog({ staff, onClose }: StaffDialogProps): ReactElement {
  const notify = useNotify();
  const { mutateAsync: resendInvitation } = useRouteMutation(staffRoutes.resendInvitation);
  return (
    <ConfirmDialog
      title="Send the invitation again?"
      confirmLabel="Send it"
      onConfirm={async () => {
        await resendInvitation({ params: { id: staff.id } });
        notify('The invitation is on its way.');
        onClose();
      }}
      onClose={onClose}
    >
      It will go to {staff.email}, with a link that works for seven days.
    </ConfirmDialog>
  );
}

export function RemoveDialog({ staff, onClose }: StaffDialogProps): ReactElement {
  const notify = useNotify();
  const { mutateAsync: removeStaff } = useRouteMutation(staffRoutes.remove);
  return (
    <ConfirmDialog
      title={`Remove ${staff.name}?`}
      confirmLabel="Remove"
      isDestructive
      onConfirm={async () => {
        await removeStaff({ params: { id: staff.id } });
        notify('Removed.');
        onClose();
      }}
      onClose={onClose}
    >
      They will lose access to the console straight away. Everything that they made stays.
    </ConfirmDialog>
  );
}
