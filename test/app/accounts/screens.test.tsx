import { getCurrentCourse } from '@stillpond/app/stores/currentCourse';
import { noteStore } from '@stillpond/app/stores/recordStores';
import { useSessionStore } from '@stillpond/app/stores/sessionStore';
import { syncRecords } from '@stillpond/app/stores/syncStore';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_MAILED_CODE, FAKE_PASSWORD } from '../../fakeServer/handlers/accounts';
import { createNoteInput } from '../../fakeServer/personalRecords';
import { actAndSettle, renderApp } from '../rig/renderApp';

const EMAIL = 'heron@example.org';
const NEW_PASSWORD = 'mist above the weir';

const getMember = () => useSessionStore.getState().member;
const fillIn = (label: string, text: string) =>
  actAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
const press = (name: string | RegExp, role = 'button') =>
  actAndSettle(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!));

async function openSignIn(options = {}) {
  const app = await renderApp(options);
  const member = app.server.accounts.addMember();
  await app.navigate('SignIn');
  await fillIn('E-mail address', EMAIL);
  return { ...app, member };
}

async function submitPassword(password = FAKE_PASSWORD) {
  await fillIn('Password', password);
  await press('Sign in');
}

async function openAccount() {
  const app = await openSignIn();
  await submitPassword();
  await app.navigate('Account');
  return app;
}

async function submitRegistration() {
  await fillIn('Display name', 'Quiet Heron');
  await fillIn('E-mail address', ' Wren@Example.org ');
  await fillIn('Password', FAKE_PASSWORD);
  await press('Create account');
}

describe('Register', () => {
  test('signs the person in once they enter the mailed code', async () => {
    const app = await renderApp();
    await app.navigate('Register');

    await submitRegistration();
    await fillIn('Six-digit code', '246 810');
    await press('Confirm');

    expect(getMember()).toMatchObject({ email: 'wren@example.org', displayName: 'Quiet Heron' });
    expect(screen.queryByLabelText('Six-digit code')).toBeNull();
  });

  test('signs the person in when the first confirmation arrived but its response did not', async () => {
    const app = await renderApp();
    await app.navigate('Register');
    await submitRegistration();
    await fillIn('Six-digit code', FAKE_MAILED_CODE);
    const respond = app.server.respond.bind(app.server);
    jest
      .spyOn(app.server, 'respond')
      .mockImplementationOnce((request) => respond(request).then(() => 'timeout'));

    await press('Confirm');
    expect(getMember()).toBeNull();
    await press('Confirm');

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

    await press('E-mail me a code instead');
    await fillIn('Six-digit code', FAKE_MAILED_CODE);
    await press('Confirm');

    expect(getMember()?.email).toBe(EMAIL);
  });

  test('resets a forgotten password', async () => {
    const app = await openSignIn();

    await press('Forgotten your password?');
    await fillIn('Six-digit code', FAKE_MAILED_CODE);
    await fillIn('New password', NEW_PASSWORD);
    await press('Save and sign in');

    expect(app.server.accounts.accountsByEmail.get(EMAIL)?.password).toBe(NEW_PASSWORD);
  });

  test('sends no note when its switch is turned off', async () => {
    const app = await openSignIn();
    await actAndSettle(() => noteStore.save(createNoteInput({ text: 'Between us' })));

    await press(/Back up my notes/, 'switch');
    await submitPassword();
    await app.restart();
    await actAndSettle(syncRecords);

    expect(app.server.sync.listRecords(app.member.id, 'profile')).toHaveLength(1);
    expect(JSON.stringify(app.server.requests)).not.toContain('Between us');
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

    await press('Change name');
    await fillIn('Display name', 'Dipper');
    await press('Save');

    expect(screen.getByText('Dipper')).toBeOnTheScreen();
  });

  test('changes the password', async () => {
    const app = await openAccount();

    await press('Change password');
    await fillIn('Current password', FAKE_PASSWORD);
    await fillIn('New password', NEW_PASSWORD);
    await press('Save');

    expect(app.server.accounts.accountsByEmail.get(EMAIL)?.password).toBe(NEW_PASSWORD);
  });

  test('warns of what is not backed up before signing out', async () => {
    const app = await openAccount();
    await app.setOnline(false);
    await actAndSettle(() => noteStore.save(createNoteInput()));

    await press('Sign out');

    expect(screen.getByText(/^1 entry is only on this phone/)).toBeOnTheScreen();
    expect(getMember()).not.toBeNull();
  });

  test.each([
    [/Keep them on this phone/, true],
    [/Remove them from this phone too/, false],
  ])('deletes the account with the choice %s', async (choice, isKept) => {
    const app = await openAccount();
    await actAndSettle(() => noteStore.save(createNoteInput({ text: 'Rain on the roof' })));

    await press('Delete account');
    await press(choice, 'radio');
    await fillIn('Password', FAKE_PASSWORD);
    await press('Delete my account');
    await press('Delete');
    await actAndSettle(noteStore.load);

    expect(app.server.accounts.accountsByEmail.size).toBe(0);
    expect(noteStore.getState().listRecords()).toHaveLength(isKept ? 1 : 0);
    expect([...app.phone.keyValueStore.rows].join().includes('Rain on the roof')).toBe(isKept);
  });
});
