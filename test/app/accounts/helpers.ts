import { useSessionStore } from '@stillpond/app/stores/sessionStore';
import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_PASSWORD } from '../../fakeServer/handlers/accounts';
import { typeText } from '../journal/helpers';
import { actAndSettle, renderApp } from '../rig/renderApp';

export const EMAIL = 'heron@example.org';

export const getMember = () => useSessionStore.getState().member;

/** Presses the last match, which is a dialog's control while one is open. */
export function pressLastControl(name: string | RegExp, role = 'button') {
  return actAndSettle(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!));
}

export async function openSignIn(options = {}) {
  const app = await renderApp(options);
  const member = app.server.accounts.addMember();
  await app.navigate('SignIn');
  await typeText('E-mail address', EMAIL);
  return { ...app, member };
}

export async function submitPassword(email = EMAIL) {
  await typeText('E-mail address', email);
  await typeText('Password', FAKE_PASSWORD);
  await pressLastControl('Sign in');
}

export async function openAccount() {
  const app = await openSignIn();
  await submitPassword();
  await app.navigate('Account');
  return app;
}
