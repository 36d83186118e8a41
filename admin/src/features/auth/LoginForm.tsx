import { Stack } from '@mui/material';
import { sessionRoutes } from '@stillpond/contract/routes/admin/session';
import type { ReactElement } from 'react';
import { PasswordInput, TextInput } from 'react-admin';
import type { z } from 'zod';

import { SchemaForm } from '../../components/form/SchemaForm';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SubmitError } from '../../components/form/SubmitError';

interface LoginFormProps {
  email?: string;
  onSubmit: (credentials: z.output<typeof sessionRoutes.login.body>) => Promise<unknown>;
}

export function LoginForm({ email = '', onSubmit }: LoginFormProps): ReactElement {
  return (
    <SchemaForm
      schema={sessionRoutes.login.body}
      defaultValues={{ email, password: '' }}
      onSubmit={onSubmit}
    >
      <Stack spacing={1}>
        <TextInput source="email" label="E-mail" type="email" autoComplete="username" />
        <PasswordInput source="password" label="Password" autoComplete="current-password" />
        <SubmitError />
        <SubmitButton label="Sign in" />
      </Stack>
    </SchemaForm>
  );
}
