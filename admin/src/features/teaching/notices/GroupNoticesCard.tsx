import { Button, Typography } from '@mui/material';
import { type AdminNotice, noticeRoutes } from '@stillpond/contract/routes/admin/notices';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { useRouteQuery } from '../../../api/routeHooks';
import { RecordLink } from '../../../components/list/RecordLink';
import { QueryResult } from '../../../components/QueryResult';
import { SectionCard } from '../../../components/SectionCard';
import { formatDay } from '../../../utils/format';
import { getGroupReturnState } from '../groups/useGroups';
import { RecordRow, RecordRows } from '../RecordRows';
import { NoticeBadge } from './NoticeBadge';

export function GroupNoticesCard({ groupId }: { groupId: string }): ReactElement {
  const query = useRouteQuery(noticeRoutes.list, { query: { groupId, sort: 'showUntil' } });
  return (
    <SectionCard
      title="Notices"
      description="Shown on the Home screen of everyone in the group."
      actions={
        <Button
          component={Link}
          to={`/notices/create?groupId=${groupId}`}
          state={getGroupReturnState(groupId)}
          size="small"
        >
          Post a notice
        </Button>
      }
    >
      <QueryResult query={query}>{({ items }) => <NoticeRows notices={items} />}</QueryResult>
    </SectionCard>
  );
}

function NoticeRows({ notices }: { notices: AdminNotice[] }): ReactElement {
  if (notices.length === 0) {
    return (
      <Typography color="textSecondary">
        None yet. Use one to say that a class has moved, or to share a handout.
      </Typography>
    );
  }
  return (
    <RecordRows>
      {notices.map((notice) => (
        <RecordRow key={notice.id}>
          <RecordLink
            to={`/notices/${notice.id}`}
            state={getGroupReturnState(notice.groupId)}
            detail={`Until ${formatDay(notice.showUntil)}${notice.handoutKey ? ' · With a handout' : ''}`}
          >
            {notice.title}
          </RecordLink>
          <NoticeBadge notice={notice} />
        </RecordRow>
      ))}
    </RecordRows>
  );
}
