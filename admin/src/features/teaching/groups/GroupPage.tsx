import { Button, Stack } from '@mui/material';
import type { AdminGroup } from '@stillpond/contract/routes/admin/groups';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { CardColumns } from '../../../components/CardColumns';
import { Page } from '../../../components/Page';
import { QueryResult } from '../../../components/QueryResult';
import { GroupCodesCard } from '../codes/GroupCodesCard';
import { GroupEventsCard } from '../events/GroupEventsCard';
import { InvitationButton } from '../invitation/InvitationButton';
import { GroupNoticesCard } from '../notices/GroupNoticesCard';
import { describeGroup } from './describeGroup';
import { getGroupReturnState, useRouteGroup } from './useGroups';

export function GroupPage(): ReactElement {
  const query = useRouteGroup();
  return (
    <Page
      title={query.data?.name ?? 'Group'}
      subtitle={query.data && describeGroup(query.data)}
      backLink={{ to: '/groups', label: 'Groups' }}
      actions={query.data && <GroupActions group={query.data} />}
    >
      <QueryResult query={query}>
        {(group) => (
          <CardColumns>
            <Stack spacing={2.25}>
              <GroupCodesCard group={group} />
              <GroupNoticesCard groupId={group.id} />
            </Stack>
            <GroupEventsCard group={group} />
          </CardColumns>
        )}
      </QueryResult>
    </Page>
  );
}

function GroupActions({ group: { id, codeId } }: { group: AdminGroup }): ReactElement {
  return (
    <>
      <Button component={Link} to={`/groups/${id}/copy`} variant="outlined">
        Copy for next term
      </Button>
      <Button
        component={Link}
        to={`/groups/${id}`}
        state={getGroupReturnState(id)}
        variant="outlined"
      >
        Edit group
      </Button>
      {codeId && <InvitationButton codeId={codeId} variant="contained" />}
    </>
  );
}
