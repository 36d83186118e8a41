import { Button } from '@mui/material';
import type { AdminGroup } from '@stillpond/contract/routes/admin/groups';
import type { ReactElement } from 'react';
import { useStore } from 'react-admin';
import { Link } from 'react-router';

import { Page } from '../../components/Page';
import { QueryResult } from '../../components/QueryResult';
import { StarterLibraryCard } from '../library/starter/StarterLibraryCard';
import { describeGroup, getGroupPosition } from '../teaching/groups/describeGroup';
import { useGroups } from '../teaching/groups/useGroups';
import { InvitationButton } from '../teaching/invitation/InvitationButton';
import { FirstStepsCard } from './FirstStepsCard';
import { GroupSwitcher } from './GroupSwitcher';
import { NextClassCard } from './NextClassCard';
import { SharedReviews } from './SharedReviews';
import { WaitingCard } from './WaitingCard';

export function OverviewPage(): ReactElement {
  const query = useGroups();
  const [chosenId, setChosenId] = useStore<string>('overview.groupId');
  const groups = query.data ?? [];
  const group = groups.find(({ id }) => id === chosenId) ?? findCurrentGroup(groups);

  if (!group) {
    return (
      <Page title={query.data ? 'Welcome to Stillpond' : 'Overview'}>
        <QueryResult query={query}>
          {() => (
            <>
              <FirstStepsCard />
              <StarterLibraryCard />
              <WaitingCard />
            </>
          )}
        </QueryResult>
      </Page>
    );
  }
  return (
    <Page
      title={group.name}
      subtitle={describeGroup(group)}
      actions={
        <>
          {groups.length > 1 && (
            <GroupSwitcher groups={groups} groupId={group.id} onChange={setChosenId} />
          )}
          {group.codeId && <InvitationButton codeId={group.codeId} variant="outlined" />}
          <Button component={Link} to="/groups/create" variant="contained">
            New group
          </Button>
        </>
      }
    >
      <SharedReviews key={group.id} group={group} />
      <NextClassCard group={group} />
      <WaitingCard />
    </Page>
  );
}

/** The earliest group that has not finished, or else the latest one. */
function findCurrentGroup(groups: AdminGroup[]): AdminGroup | undefined {
  return groups.find((group) => getGroupPosition(group).phase !== 'after') ?? groups.at(-1);
}
