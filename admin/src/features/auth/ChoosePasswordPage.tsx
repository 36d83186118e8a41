import { Button, Stack, TextField } from '@mui/material';
import { sessionRoutes } from '@stillpond/contract/routes/admin/session';
import type { ReactElement } from 'react';
import { PasswordInput } from 'react-admin';
import { Link, useParams } from 'react-router';
import type { z } from 'zod';

import { hasErrorCode } from '../../api/ApiError';
import { useRouteQuery } from '../../api/routeHooks';
import { sendRequest } from '../../api/sendRequest';
import { SchemaForm } from '../../components/form/SchemaForm';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SubmitError } from '../../components/form/SubmitError';
import { QueryResult } from '../../components/QueryResult';
import { AuthPage } from './AuthPage';

/** Opened by the link in an invitation or a password reset. */
export function ChoosePasswordPage(): ReactElement {
  const { token = '' } = useParams();
  const link = useRouteQuery(sessionRoutes.checkPasswordLink, { body: { token } });

  if (hasErrorCode(link.error, 'invalid_challenge')) {
    return (
      <AuthPage
        title="This link has expired"
        subtitle="Each link works once, and only for a while."
        footerLink={{ to: '/login', label: 'Sign in instead' }}
      >
        <Button component={Link} to="/password" variant="contained">
          Ask for a new link
        </Button>
      </AuthPage>
    );
  }
  return (
    <AuthPage
      title={link.data?.isInvitation ? `Welcome, ${link.data.name}` : 'A new password'}
      subtitle="Choose a password for Stillpond’s console."
    >
      <QueryResult query={link}>
        {({ email }) => <PasswordForm email={email} token={token} />}
      </QueryResult>
    </AuthPage>
  );
}

function PasswordForm({ email, token }: { email: string; token: string }): ReactElement {
  return (
    <SchemaForm
      schema={sessionRoutes.setPassword.body}
      defaultValues={{ token }}
      onSubmit={setPassword}
    >
      <Stack spacing={1}>
        <TextField
          label="E-mail"
          value={email}
          autoComplete="username"
          slotProps={{ input: { readOnly: true } }}
          sx={{ mb: 2 }}
        />
        <PasswordInput
          source="password"
          label="New password"
          autoComplete="new-password"
          helperText="A few unrelated words work well."
        />
        <SubmitError />
        <SubmitButton label="Save and sign in" />
      </Stack>
    </SchemaForm>
  );
}

async function setPassword(body: z.output<typeof sessionRoutes.setPassword.body>): Promise<void> {
  await sendRequest(sessionRoutes.setPassword, { body });
  // A page load drops the link from the history, and whatever another account had cached.
  window.location.replace(window.location.pathname);
}
