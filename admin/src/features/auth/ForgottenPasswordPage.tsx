import { Stack } from '@mui/material';
import { sessionRoutes } from '@stillpond/contract/routes/admin/session';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';

import { useRouteMutation } from '../../api/routeHooks';
import { SchemaForm } from '../../components/form/SchemaForm';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SubmitError } from '../../components/form/SubmitError';
import { AuthPage } from './AuthPage';

const LOGIN_LINK = { to: '/login', label: 'Back to sign in' };

export function ForgottenPasswordPage(): ReactElement {
  const request = useRouteMutation(sessionRoutes.requestPasswordLink);

  if (request.isSuccess) {
    return (
      <AuthPage
        title="Check your e-mail"
        subtitle={`If ${request.variables.body.email} has an account, a link is on its way. It works for an hour.`}
        footerLink={LOGIN_LINK}
      />
    );
  }
  return (
    <AuthPage
      title="Forgotten your password?"
      subtitle="We will send you a link to choose a new one."
      footerLink={LOGIN_LINK}
    >
      <SchemaForm
        schema={sessionRoutes.requestPasswordLink.body}
        onSubmit={(body) => request.mutateAsync({ body })}
      >
        <Stack spacing={1}>
          <TextInput source="email" label="E-mail" type="email" autoComplete="username" />
          <SubmitError />
          <SubmitButton label="Send the link" />
        </Stack>
      </SchemaForm>
    </AuthPage>
  );
}
