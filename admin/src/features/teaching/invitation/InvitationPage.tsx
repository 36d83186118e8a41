import { Alert, Button, GlobalStyles, Link } from '@mui/material';
import { codeRoutes } from '@stillpond/contract/routes/admin/codes';
import { groupRoutes } from '@stillpond/contract/routes/admin/groups';
import { providerRoutes } from '@stillpond/contract/routes/provider';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link as RouterLink, useParams } from 'react-router';

import { sendRequest } from '../../../api/sendRequest';
import { Page } from '../../../components/Page';
import { QueryResult } from '../../../components/QueryResult';
import { CodeStatusBadge } from '../codes/CodeStatusBadge';
import { getGroupPath } from '../groups/useGroups';
import { CopyLinkButton } from './CopyLinkButton';
import { type Invitation, InvitationSheet } from './InvitationSheet';

const PRINT_STYLES = {
  // Without a page margin, the browser prints no header or footer of its own.
  '@page': { margin: 0 },
  '@media print': {
    'html, body': { colorScheme: 'light !important', background: 'none !important' },
    '.MuiSnackbar-root, .MuiAlert-root': { display: 'none !important' },
  },
};

export function InvitationPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useQuery({ queryKey: ['invitation', id], queryFn: () => fetchInvitation(id) });
  const group = query.data?.group;
  return (
    <Page
      title="Invitation"
      subtitle="Print it, save it as a PDF, or send the link"
      backLink={
        group
          ? { to: getGroupPath(group.id), label: 'The group' }
          : { to: '/codes', label: 'Codes' }
      }
      actions={
        query.data && (
          <>
            <CopyLinkButton url={query.data.code.joinUrl} variant="outlined" />
            <Button variant="contained" onClick={() => window.print()}>
              Print
            </Button>
          </>
        )
      }
    >
      <GlobalStyles styles={PRINT_STYLES} />
      <QueryResult query={query}>
        {(invitation) => (
          <>
            <InvitationWarnings {...invitation} />
            <InvitationSheet {...invitation} />
          </>
        )}
      </QueryResult>
    </Page>
  );
}

async function fetchInvitation(codeId: string): Promise<Invitation> {
  const [code, provider] = await Promise.all([
    sendRequest(codeRoutes.get, { params: { id: codeId } }),
    sendRequest(providerRoutes.getProvider, {}),
  ]);
  const group = code.groupId
    ? await sendRequest(groupRoutes.get, { params: { id: code.groupId } })
    : null;
  return { code, group, provider };
}

function InvitationWarnings({ code, provider }: Invitation): ReactElement {
  return (
    <>
      {code.status !== 'open' && (
        <Alert severity="warning" action={<CodeStatusBadge status={code.status} />}>
          Nobody new can join with{' '}
          <Link component={RouterLink} to={`/codes/${code.id}`}>
            this code
          </Link>{' '}
          today.
        </Alert>
      )}
      {!provider.appStoreUrl && !provider.playStoreUrl && (
        <Alert severity="info">
          The page behind the QR code cannot say where to get the app yet. An owner can add the
          store links in{' '}
          <Link component={RouterLink} to="/settings">
            Settings
          </Link>
          , even after you have printed this.
        </Alert>
      )}
    </>
  );
}
