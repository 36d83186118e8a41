import type { ReactElement } from 'react';
import { useLogin } from 'react-admin';

import { AuthPage } from './AuthPage';
import { LoginForm } from './LoginForm';

export function LoginPage(): ReactElement {
  const login = useLogin();
  return (
    <AuthPage
      title="Welcome back"
      subtitle="Sign in to Stillpond’s console for facilitators."
      footerLink={{ to: '/password', label: 'Forgotten your password?' }}
    >
      <LoginForm onSubmit={login} />
    </AuthPage>
  );
}
