import { Link, Table, TableBody, TableCell, TableHead, TableRow, Typography } from '@mui/material';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';

import { Badge } from '../../components/Badge';
import { TimeAgo } from '../../components/list/TimeAgo';
import { LoadingState } from '../../components/LoadingState';
import { RetryState } from '../../components/RetryState';
import { SectionCard } from '../../components/SectionCard';
import { useWaitingMessages, useWaitingReports } from '../community/waitingSources';
import { useWaitingDrafts } from './useWaitingDrafts';
import type { WaitingItem, WaitingSource } from './waitingItems';

export function WaitingCard(): ReactElement {
  const sources = [useWaitingMessages(), useWaitingReports(), useWaitingDrafts()];
  return (
    <SectionCard title="Waiting for you">
      <WaitingList sources={sources} />
    </SectionCard>
  );
}

function WaitingList({ sources }: { sources: WaitingSource[] }): ReactElement {
  const unloadedSources = sources.filter(({ items }) => !items);
  const error = unloadedSources.find((source) => source.error)?.error;
  if (error) {
    return (
      <RetryState error={error} onRetry={() => unloadedSources.map(({ refetch }) => refetch())} />
    );
  }
  if (unloadedSources.length > 0) {
    return <LoadingState />;
  }

  const items = sources.flatMap((source) => source.items ?? []);
  const hiddenCount = sumBy(sources, ({ total }) => total) - items.length;
  if (items.length === 0) {
    return (
      <Typography color="textSecondary">
        Nothing just now. Messages, reports and your drafts will appear here.
      </Typography>
    );
  }
  return (
    <>
      <WaitingTable items={items} />
      {hiddenCount > 0 && (
        <Typography variant="caption" color="textSecondary" sx={{ px: 1 }}>
          And {hiddenCount} more
        </Typography>
      )}
    </>
  );
}

function WaitingTable({ items }: { items: WaitingItem[] }): ReactElement {
  return (
    <Table aria-label="Waiting for you" sx={{ mt: -2 }}>
      <TableHead>
        <TableRow>
          <TableCell>Kind</TableCell>
          <TableCell sx={{ width: '60%' }}>Message</TableCell>
          <TableCell colSpan={2}>Received</TableCell>
        </TableRow>
      </TableHead>
      <TableBody>
        {items.map(({ kind, text, since, path, actionLabel }) => (
          <TableRow key={`${path} ${since}`}>
            <TableCell>
              <Badge>{kind}</Badge>
            </TableCell>
            <TableCell sx={{ overflowWrap: 'anywhere' }}>{text}</TableCell>
            <TableCell>
              <TimeAgo instant={since} />
            </TableCell>
            <TableCell>
              <Link
                component={RouterLink}
                to={path}
                underline="hover"
                aria-label={`${actionLabel}: ${text}`}
                sx={{ fontWeight: 700 }}
              >
                {actionLabel}
              </Link>
            </TableCell>
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
