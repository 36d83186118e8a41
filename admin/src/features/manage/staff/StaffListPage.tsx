import { Stack } from '@mui/material';
import type { StaffRecord } from '@stillpond/contract/routes/admin/staff';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import { Badge } from '../../../components/Badge';
import { DialogButton } from '../../../components/DialogButton';
import { ListPage } from '../../../components/list/ListPage';
import { RecordLink } from '../../../components/list/RecordLink';
import { SearchFilter } from '../../../components/list/SearchFilter';
import { useStaffIdentity } from '../../auth/useStaffIdentity';
import { InviteDialog, RemoveDialog, ResendDialog } from './staffDialogs';
import { ROLE_LABELS } from './StaffFields';

const Column = DataTable.Col<StaffRecord>;

export function StaffListPage(): ReactElement {
  const ownId = useStaffIdentity()?.id;
  return (
    <ListPage
      title="Staff"
      subtitle="The people who can sign in to this console"
      actions={
        <DialogButton
          variant="contained"
          renderDialog={(close) => <InviteDialog onClose={close} />}
        >
          Invite a colleague
        </DialogButton>
      }
      sort={{ field: 'name', order: 'ASC' }}
      filters={<SearchFilter label="Search staff" />}
      empty={{ title: 'Nobody here yet', message: 'Invite the people who teach with you.' }}
    >
      <DataTable bulkActionButtons={false} rowClick={false} hover={false}>
        <Column
          source="name"
          label="Name"
          render={({ id, name, email }) => (
            <RecordLink to={`/staff/${id}`} detail={email}>
              {id === ownId ? `${name} (you)` : name}
            </RecordLink>
          )}
        />
        <Column source="role" label="Role" render={({ role }) => ROLE_LABELS[role]} />
        <Column
          label="Status"
          render={({ invitationPending }) =>
            invitationPending ? <Badge>Invited</Badge> : <Badge tone="done">Active</Badge>
          }
        />
        <Column
          label="Actions"
          align="right"
          render={(staff) => staff.id !== ownId && <StaffActions staff={staff} />}
        />
      </DataTable>
    </ListPage>
  );
}

function StaffActions({ staff }: { staff: StaffRecord }): ReactElement {
  return (
    <Stack direction="row" sx={{ justifyContent: 'end' }}>
      {staff.invitationPending && (
        <DialogButton
          size="small"
          aria-label={`Invite again: ${staff.name}`}
          renderDialog={(close) => <ResendDialog staff={staff} onClose={close} />}
        >
          Invite again
        </DialogButton>
      )}
      <DialogButton
        size="small"
        color="error"
        aria-label={`Remove ${staff.name}`}
        renderDialog={(close) => <RemoveDialog staff={staff} onClose={close} />}
      >
        Remove
      </DialogButton>
    </Stack>
  );
}
