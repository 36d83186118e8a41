import { moderationRoutes, type Suspension } from '@stillpond/contract/routes/admin/moderation';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import { sendRequest } from '../../../api/sendRequest';
import { ListCard } from '../../../components/list/ListCard';
import { formatInstant } from '../../../utils/format';
import { ActionButton } from '../ActionButton';
import { ModerationPage } from './ModerationPage';

const Column = DataTable.Col<Suspension>;

export function SuspensionsPage(): ReactElement {
  return (
    <ModerationPage
      path="/reports/suspensions"
      subtitle="A suspended member can use everything except the community"
    >
      <ListCard
        resource="suspensions"
        sort={{ field: 'suspendedAt', order: 'DESC' }}
        empty={{
          title: 'Nobody is suspended',
          message: 'You can suspend a member from any of their posts.',
        }}
      >
        <DataTable bulkActionButtons={false} rowClick={false} hover={false}>
          <Column source="displayName" label="Member" />
          <Column
            source="suspendedAt"
            label="Since"
            render={({ suspendedAt }) => formatInstant(suspendedAt)}
          />
          <Column
            label="Action"
            align="right"
            render={({ id, displayName }) => (
              <ActionButton
                size="small"
                aria-label={`Lift the suspension of ${displayName}`}
                doneMessage="They can use the community again."
                onAction={() => sendRequest(moderationRoutes.liftSuspension, { params: { id } })}
              >
                Lift the suspension
              </ActionButton>
            )}
          />
        </DataTable>
      </ListCard>
    </ModerationPage>
  );
}
