import CalendarMonthRounded from '@mui/icons-material/CalendarMonthRounded';
import { Button, Card, Stack, Typography } from '@mui/material';
import { type AdminEvent, eventRoutes } from '@stillpond/contract/routes/admin/events';
import type { AdminGroup } from '@stillpond/contract/routes/admin/groups';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

import { useRouteQuery } from '../../api/routeHooks';
import { formatZonedInstant } from '../teaching/groups/describeGroup';
import { getGroupPath, getGroupReturnState } from '../teaching/groups/useGroups';

export function NextClassCard({ group }: { group: AdminGroup }): ReactElement {
  const { data, isError } = useRouteQuery(eventRoutes.list, {
    query: {
      groupId: group.id,
      period: 'upcoming',
      status: 'published',
      sort: 'startsAt',
      order: 'asc',
      limit: 1,
    },
  });
  return (
    <Card sx={{ py: 1, pl: 2.5, pr: 1 }}>
      <Stack direction="row" sx={{ flexWrap: 'wrap', alignItems: 'center' }}>
        <CalendarMonthRounded color="primary" fontSize="small" sx={{ mr: 1.25 }} />
        <Typography sx={{ flex: '1 1 240px', overflowWrap: 'anywhere' }}>
          {data
            ? describeNextEvent(data.items[0], group.timeZone)
            : isError && 'The next class did not load.'}
        </Typography>
        {data?.total === 0 && (
          <Button component={Link} to={`/groups/${group.id}/copy`} size="small">
            Copy for next term
          </Button>
        )}
        <Button
          component={Link}
          to={`/notices/create?groupId=${group.id}`}
          state={getGroupReturnState(group.id)}
          size="small"
        >
          Post a notice
        </Button>
        <Button component={Link} to={getGroupPath(group.id)} size="small">
          Open the group
        </Button>
      </Stack>
    </Card>
  );
}

function describeNextEvent(event: AdminEvent | undefined, timeZone: string): ReactNode {
  if (!event) {
    return 'No more classes are planned.';
  }
  const details = [formatZonedInstant(event.startsAt, timeZone), event.location].filter(Boolean);
  return (
    <>
      <strong>Next: {event.title}</strong> · {details.join(' · ')}
    </>
  );
}
