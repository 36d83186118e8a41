import { type StaffRecord, staffRoutes } from '@stillpond/contract/routes/admin/staff';
import type { ReactElement } from 'react';

import { useRouteMutation } from '../../../api/routeHooks';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FormDialog } from '../../../components/form/FormDialog';
import { StaffFields } from './StaffFields';

interface StaffDialogProps {
  staff: StaffRecord;
  onClose: () => void;
}

export function InviteDialog({ onClose }: Pick<StaffDialogProps, 'onClose'>): ReactElement {
  const { mutateAsync: createStaff } = useRouteMutation(
    staffRoutes.create,
    'The invitation is on its way.',
  );
  return (
    <FormDialog
      title="Invite a colleague"
      submitLabel="Send the invitation"
      schema={staffRoutes.create.body}
      defaultValues={{ role: 'facilitator' }}
      onSubmit={(body) => createStaff({ body }).then(onClose)}
      onClose={onClose}
    >
      <StaffFields />
    </FormDialog>
  );
}

export function ResendDialog({ staff, onClose }: StaffDialogProps): ReactElement {
  const { mutateAsync: resendInvitation } = useRouteMutation(
    staffRoutes.resendInvitation,
    'The invitation is on its way.',
  );
  return (
    <ConfirmDialog
      title="Send the invitation again?"
      confirmLabel="Send it"
      onConfirm={() => resendInvitation({ params: { id: staff.id } }).then(onClose)}
      onClose={onClose}
    >
      It will go to {staff.email}, with a link that works for seven days.
    </ConfirmDialog>
  );
}

export function RemoveDialog({ staff, onClose }: StaffDialogProps): ReactElement {
  const { mutateAsync: removeStaff } = useRouteMutation(staffRoutes.remove, 'Removed.');
  return (
    <ConfirmDialog
      title={`Remove ${staff.name}?`}
      confirmLabel="Remove"
      isDestructive
      onConfirm={() => removeStaff({ params: { id: staff.id } }).then(onClose)}
      onClose={onClose}
    >
      They will lose access to the console straight away. Everything that they made stays.
    </ConfirmDialog>
  );
}
