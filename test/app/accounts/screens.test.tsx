import { getCurrentCourse } from '@stillpond/app/stores/currentCourse';
import { noteStore } from '@stillpond/app/stores/recordStores';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import { screen, waitFor } from '@testing-library/react-native';

import { FAKE_MAILED_CODE, FAKE_PASSWORD } from '../../fakeServer/handlers/accounts';
import { createNoteInput } from '../../fakeServer/personalRecords';
import { typeText } from '../journal/helpers';
import { actAndSettle, renderApp } from '../rig/renderApp';
import {
  EMAIL,
  getMember,
  openAccount,
  openSignIn,
  pressLastControl,
  submitPassword,
} from './helpers';

const NEW_PASSWORD = 'mist above the weir';

async function submitRegistration() {
  await typeText('Display name', 'Quiet Heron');
  await typeText('E-mail address', ' Wren@Example.org ');
  await typeText('Password', FAKE_PASSWORD);
  await pressLastControl('Create account');
}

describe('Register', () => {
  test('signs the person in once they enter the mailed code', async () => {
    const app = await renderApp();
    await app.navigate('Register');

    await submitRegistration();
    await typeText('Six-digit code', '246 810');
    await pressLastControl('Confirm');

    expect(getMember()).toMatchObject({ email: 'wren@example.org', displayName: 'Quiet Heron' });
    expect(screen.queryByLabelText('Six-digit code')).toBeNull();
  });

  test('signs the person in when the first confirmation arrived but its response did not', async () => {
    const app = await renderApp();
    await app.navigate('Register');
    await submitRegistration();
    await typeText('Six-digit code', FAKE_MAILED_CODE);
    const respond = app.server.respond.bind(app.server);
    jest
      .spyOn(app.server, 'respond')
      .mockImplementationOnce((request) => respond(request).then(() => 'timeout'));

    await pressLastControl('Confirm');
    expect(getMember()).toBeNull();
    await pressLastControl('Confirm');

    expect(getMember()?.email).toBe('wren@example.org');
  });

  test("shows the server's refusal beside its field", async () => {
    const app = await renderApp();
    app.server.accounts.addMember();
    await app.navigate('Register');

    await submitRegistration();

    expect(screen.getByHintText('Someone has that name already.')).toHaveDisplayValue(
      'Quiet Heron',
    );
  });

  test('keeps what was typed when the server is unreachable', async () => {
    const app = await renderApp();
    app.server.fail(accountRoutes.register, 'network_error');
    await app.navigate('Register');

    await submitRegistration();

    expect(screen.getByText(/could not reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(FAKE_PASSWORD);
  });
});

describe('Sign in', () => {
  test('opens the app on a phone that has no access code', async () => {
    await openSignIn({ isJoined: false });

    await submitPassword();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('keeps the week of a guest who never chose a course', async () => {
    const app = await openSignIn();
    app.phone.clock.advanceTime(15 * 24 * 60 * 60_000);
    await app.setAppState('active');

    await submitPassword();

    expect(getCurrentCourse()?.position.week).toBe(3);
  });

  test('uploads later notes without being asked', async () => {
    const app = await openSignIn();
    await submitPassword();
    await waitFor(() =>
      expect(app.server.sync.listRecords(app.member.id, 'profile')).toHaveLength(1),
    );

    await noteStore.save(createNoteInput());

    await waitFor(() =>
      expect(app.server.sync.listRecords(app.member.id, 'notes')).toHaveLength(1),
    );
  });

  test('works with a mailed code', async () => {
    await openSignIn();

    await pressLastControl('E-mail me a code instead');
    await typeText('Six-digit code', FAKE_MAILED_CODE);
    await pressLastControl('Confirm');

    expect(getMember()?.email).toBe(EMAIL);
  });

  test('resets a forgotten password', async () => {
    const app = await openSignIn();

    await pressLastControl('Forgotten your password?');
    await typeText('Six-digit code', FAKE_MAILED_CODE);
    await typeText('New password', NEW_PASSWORD);
    await pressLastControl('Save and sign in');

    expect(app.server.accounts.accountsByEmail.get(EMAIL)?.password).toBe(NEW_PASSWORD);
  });
});

describe('Account', () => {
  test('shows what is waiting, then that it is backed up', async () => {
    const app = await openAccount();
    await app.setOnline(false);
    await actAndSettle(() => noteStore.save(createNoteInput()));
    expect(screen.getByText('1 change is waiting for backup')).toBeOnTheScreen();

    await app.setOnline(true);

    expect(await screen.findByText('Backed up')).toBeOnTheScreen();
  });

  test('changes the name', async () => {
    await openAccount();

    await pressLastControl('Change name');
    await typeText('Display name', 'Dipper');
    await pressLastControl('Save');

    expect(screen.getByText('Dipper')).toBeOnTheScreen();
  });

  test('changes the password', async () => {
    const app = await openAccount();

    await pressLastControl('Change password');
    await typeText('Current password', FAKE_PASSWORD);
    await typeText('New password', NEW_PASSWORD);
    await pressLastControl('Save');

    expect(app.server.accounts.accountsByEmail.get(EMAIL)?.password).toBe(NEW_PASSWORD);
  });

  test('warns of what is not backed up before signing out', async () => {
    const app = await openAccount();
    await app.setOnline(false);
    await actAndSettle(() => noteStore.save(createNoteInput()));

    await pressLastControl('Sign out');

    expect(screen.getByText(/^1 entry is only on this phone/)).toBeOnTheScreen();
    expect(getMember()).not.toBeNull();
  });

  test('warns that signing out discards an unsent message', async () => {
    const app = await openAccount();
    await app.navigate('Contact');
    await typeText('Your message', 'Half a question');
    await pressLastControl('Back');

    await pressLastControl('Sign out');

    expect(screen.getByText(/not sent will be discarded/)).toBeOnTheScreen();
  });
});
