import { Button, Stack, Typography } from '@mui/material';
import { type AdminCode, codeRoutes } from '@stillpond/contract/routes/admin/codes';
import type { AdminGroup } from '@stillpond/contract/routes/admin/groups';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { useRouteMutation, useRouteQuery } from '../../../api/routeHooks';
import { ErrorAlert } from '../../../components/ErrorAlert';
import { RecordLink } from '../../../components/list/RecordLink';
import { QueryResult } from '../../../components/QueryResult';
import { SectionCard } from '../../../components/SectionCard';
import { RADIUS } from '../../../theme/radius';
import { getGroupReturnState } from '../groups/useGroups';
import { CopyLinkButton } from '../invitation/CopyLinkButton';
import { RecordRow, RecordRows } from '../RecordRows';
import { CodeStatusBadge } from './CodeStatusBadge';
import { formatPeopleCount } from './describeCode';
import { LargeCode } from './LargeCode';
import { ReplaceCodeButton } from './ReplaceCodeButton';
import { RevokeCodeButton } from './RevokeCodeButton';

export function GroupCodesCard({ group }: { group: AdminGroup }): ReactElement {
  const query = useRouteQuery(codeRoutes.list, { query: { groupId: group.id } });
  return (
    <SectionCard
      title="Access code"
      description="People enter it in the app. They need no account."
    >
      <QueryResult query={query}>
        {({ items }) => {
          const code = items.findLast(({ active, closed }) => active && !closed);
          const otherCodes = items.filter((item) => item !== code);
          return (
            <>
              {code ? (
                <CurrentCode code={code} groupId={group.id} />
              ) : (
                <MissingCode group={group} />
              )}
              {otherCodes.length > 0 && <OtherCodes codes={otherCodes} />}
            </>
          );
        }}
      </QueryResult>
    </SectionCard>
  );
}

function CurrentCode({ code, groupId }: { code: AdminCode; groupId: string }): ReactElement {
  return (
    <>
      <Stack
        direction="row"
        spacing={1.5}
        sx={{
          flexWrap: 'wrap',
          alignItems: 'center',
          justifyContent: 'space-between',
          px: 2.5,
          py: 2,
          borderRadius: RADIUS.card,
          bgcolor: 'role.page',
        }}
      >
        <LargeCode code={code.code} />
        <CodeStatusBadge status={code.status} />
      </Stack>
      <Stack direction="row" sx={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
        <CopyLinkButton url={code.joinUrl} size="small" />
        <Button
          component={Link}
          to={`/codes/${code.id}`}
          state={getGroupReturnState(groupId)}
          size="small"
        >
          Limit places or dates
        </Button>
        <ReplaceCodeButton code={code} size="small" />
        <RevokeCodeButton code={code} size="small" />
      </Stack>
    </>
  );
}

function MissingCode({ group }: { group: AdminGroup }): ReactElement {
  const { mutate: createCode, isPending, error } = useRouteMutation(codeRoutes.create);
  return (
    <Stack spacing={1.5} sx={{ alignItems: 'start', mb: 1 }}>
      <Typography>This group has no open code, so nobody new can join.</Typography>
      <ErrorAlert error={error} />
      <Button
        variant="contained"
        loading={isPending}
        onClick={() => createCode({ body: { groupId: group.id, courseIds: [group.courseId] } })}
      >
        Make a new code
      </Button>
    </Stack>
  );
}

function OtherCodes({ codes }: { codes: AdminCode[] }): ReactElement {
  return (
    <RecordRows>
      {codes.map((code) => (
        <RecordRow key={code.id}>
          <RecordLink to={`/codes/${code.id}`} detail={formatPeopleCount(code)}>
            {code.code}
          </RecordLink>
          <CodeStatusBadge status={code.status} />
        </RecordRow>
      ))}
    </RecordRows>
  );
}
