import { createRegistration, registerMember } from '../../server/rig/accounts';
import { openSettingsRow, signInOnPhone, submitRegistration } from '../rig/accounts';
import { pressButton } from '../rig/controls';
import { test } from '../rig/fixtures';
import { openTab } from '../rig/phone';
import { checkScreen } from '../rig/screens';

test('registering and signing in', async ({ phone }) => {
  await openSettingsRow(phone, /^Register/);
  await checkScreen(phone, 'register', 'Display name');

  await submitRegistration(phone, createRegistration({ password: 'mindfulness' }));
  await checkScreen(phone, 'register-refused', 'easy to guess');

  await submitRegistration(phone, createRegistration());
  await checkScreen(phone, 'register-code', 'Six-digit code');

  await pressButton(phone, 'Back');
  await pressButton(phone, 'I already have an account');
  await checkScreen(phone, 'sign-in', 'Welcome back');

  await phone.getByRole('textbox', { name: 'E-mail address' }).fill('wren@example.org');
  await pressButton(phone, 'Forgotten your password?');
  await checkScreen(phone, 'reset-password', 'New password');
});

test('the account', async ({ backend, openPhone }) => {
  const member = await registerMember(backend, {}, { code: await backend.createCode() });
  const phone = await openPhone({ code: null });
  await phone.getByRole('button', { name: 'Sign in' }).click();
  await phone.route('**/sync/notes', (route) => route.abort('internetdisconnected'));
  await signInOnPhone(phone, member);
  await openTab(phone, 'Journal');
  await checkScreen(phone, 'notes-restore-failed', 'may not be here yet');
  await phone.unrouteAll();

  await openSettingsRow(phone, /^Your account/);
  await checkScreen(phone, 'account', 'Backed up');

  await pressButton(phone, 'Sign out');
  await checkScreen(phone, 'sign-out', 'Everything is backed up');
  await pressButton(phone, 'Cancel');

  for (const title of ['Change name', 'Change password', 'Delete account']) {
    await pressButton(phone, title);
    await checkScreen(phone, title.toLowerCase().replace(' ', '-'), title);
    await pressButton(phone, 'Back');
  }

  await phone.getByRole('switch', { name: 'Back up my notes' }).click();
  await checkScreen(phone, 'account-notes-off', 'Remove earlier copies');

  await backend.db.deleteFrom('tokens').where('memberId', '=', member.id).execute();
  await phone.getByRole('switch', { name: 'Back up my notes' }).click();
  await checkScreen(phone, 'account-expired', 'Backup is paused');
});
