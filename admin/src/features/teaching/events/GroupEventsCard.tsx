import { Button } from '@mui/material';
import { type AdminEvent, eventRoutes } from '@stillpond/contract/routes/admin/events';
import type { AdminGroup } from '@stillpond/contract/routes/admin/groups';
import { normalizeBreaks } from '@stillpond/contract/rules/classSchedule';
import { getZonedDay } from '@stillpond/contract/rules/timeZones';
import dayjs from 'dayjs';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { RecordContextProvider } from 'react-admin';
import { Link } from 'react-router';

import { useRouteQuery } from '../../../api/routeHooks';
import { Badge } from '../../../components/Badge';
import { RecordLink } from '../../../components/list/RecordLink';
import { PublishBadge } from '../../../components/PublishBadge';
import { QueryResult } from '../../../components/QueryResult';
import { SectionCard } from '../../../components/SectionCard';
import { formatClassDay, formatZonedInstant, getTimeZoneCity } from '../groups/describeGroup';
import { getGroupReturnState } from '../groups/useGroups';
import { RecordRow, RecordRows } from '../RecordRows';
import { CancelEventButton } from './CancelEventButton';

export function GroupEventsCard({ group }: { group: AdminGroup }): ReactElement {
  const query = useRouteQuery(eventRoutes.list, {
    query: { groupId: group.id, sort: 'startsAt', order: 'asc' },
  });
  return (
    <SectionCard
      title="Classes and events"
      description={[group.location, `${getTimeZoneCity(group.timeZone)} time`]
        .filter(Boolean)
        .join(' · ')}
      actions={
        <Button
          component={Link}
          to={`/events/create?groupId=${group.id}`}
          state={getGroupReturnState(group.id)}
          size="small"
          aria-label="Add an event"
        >
          Add
        </Button>
      }
    >
      <QueryResult query={query}>
        {({ items }) => <Schedule group={group} events={items} />}
      </QueryResult>
    </SectionCard>
  );
}

function Schedule({ group, events }: { group: AdminGroup; events: AdminEvent[] }): ReactElement {
  const nextEvent = events.find(
    ({ status, endsAt }) => status === 'published' && dayjs().isBefore(endsAt),
  );
  const entries = [
    ...events.map((event) => ({
      day: getZonedDay(new Date(event.startsAt), group.timeZone),
      event,
    })),
    ...normalizeBreaks(group).map((day) => ({ day, event: null })),
  ];
  return (
    <RecordRows>
      {sortBy(entries, ['day']).map(({ day, event }) =>
        event ? (
          <RecordRow key={event.id}>
            <RecordLink
              to={`/events/${event.id}`}
              state={getGroupReturnState(group.id)}
              detail={formatZonedInstant(event.startsAt, group.timeZone)}
            >
              {event.title}
            </RecordLink>
            {event === nextEvent && (
              <>
                <CancelEventButton event={event} size="small" sx={{ ml: 'auto' }} />
                <Badge>Next</Badge>
              </>
            )}
            <RecordContextProvider value={event}>
              {event.status !== 'published' && <PublishBadge />}
            </RecordContextProvider>
          </RecordRow>
        ) : (
          <RecordRow key={day}>
            <span>No class on {formatClassDay(day)}</span>
            <Badge tone="neutral">Break</Badge>
          </RecordRow>
        ),
      )}
    </RecordRows>
  );
}
