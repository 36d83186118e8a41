import { getCurrentCourse } from '@stillpond/app/stores/currentCourse';
import { chooseCourse } from '@stillpond/app/stores/enrolment';
import { checkBackup, signOut } from '@stillpond/app/stores/membership';
import { syncRecords } from '@stillpond/app/stores/syncStore';
import { syncRoutes } from '@stillpond/contract/routes/sync';
import { screen } from '@testing-library/react-native';

import { CODES, COURSES, createMember } from '../../fakeServer/fixtures';
import { listNotes, openJournal, storeNote } from '../journal/helpers';
import { actAndSettle, renderApp } from '../rig/renderApp';
import { signInTestPhone } from '../rig/testPhone';
import { openAccount, openSignIn, pressLastControl, submitPassword } from './helpers';

const TEXT = 'Between us';
const INCOMPLETE_TITLE = 'Some of your journal may not be here yet';

const toggleNotesBackup = () => pressLastControl(/Back up my notes/, 'switch');
const backUpAndSignOut = () => actAndSettle(async () => signOut(await checkBackup()));

describe('a member who signs in with notes backup off', () => {
  let app: Awaited<ReturnType<typeof openSignIn>>;

  beforeEach(async () => {
    app = await openSignIn();
    await storeNote({ text: TEXT });
    await toggleNotesBackup();
    await submitPassword();
  });

  test('uploads everything except notes', async () => {
    await app.restart();
    await actAndSettle(syncRecords);

    expect(app.server.sync.listRecords(app.member.id, 'profile')).toHaveLength(1);
    expect(JSON.stringify(app.server.requests)).not.toContain(TEXT);
  });

  test('uploads the notes after turning it on', async () => {
    await app.navigate('Account');

    await toggleNotesBackup();
    await app.restart();
    await actAndSettle(syncRecords);

    expect(app.server.sync.listRecords(app.member.id, 'notes')).toMatchObject([{ text: TEXT }]);
  });

  test('uploads the notes after turning it on for the next sign-in', async () => {
    await backUpAndSignOut();
    await app.navigate('SignIn');

    await toggleNotesBackup();
    await submitPassword();
    await actAndSettle(syncRecords);

    expect(app.server.sync.listRecords(app.member.id, 'notes')).toMatchObject([{ text: TEXT }]);
  });

  test('keeps that setting when another member turns it on for themselves', async () => {
    const otherMember = app.server.accounts.addMember(createMember({ email: 'ben@example.org' }));
    app.server.callersByToken.clear();
    await app.setAppState('active');
    await app.navigate('SignIn');
    await toggleNotesBackup();
    await submitPassword(otherMember.email);
    await backUpAndSignOut();

    await app.navigate('SignIn');
    await submitPassword();
    await actAndSettle(syncRecords);

    expect(JSON.stringify(app.server.requests)).not.toContain(TEXT);
  });
});

test('removing the earlier copies of notes first fetches those that only the server has', async () => {
  const { server, member } = await openAccount();
  await storeNote();
  await actAndSettle(syncRecords);
  await toggleNotesBackup();
  const [note] = server.sync.listRecords(member.id, 'notes');
  server.sync.addRecord(member.id, 'notes', { ...note!, id: 'from-another-phone' });

  await pressLastControl('Remove earlier copies');
  await pressLastControl('Remove');

  expect(server.sync.listRecords(member.id, 'notes')).toEqual([]);
  expect(await listNotes()).toHaveLength(2);
});

test("the course that a phone asks for before sign-in does not replace the account's", async () => {
  const app = await renderApp({ code: CODES.allCourses });
  const member = createMember();
  const chooseWeek = (manualWeek: number) =>
    actAndSettle(() =>
      chooseCourse({ courseId: COURSES.stress.id, mode: 'ownPace', startDate: null, manualWeek }),
    );
  await chooseWeek(6);
  await actAndSettle(() => signInTestPhone(app.phone, member));
  await backUpAndSignOut();
  app.phone.clock.advanceTime(60_000);

  await chooseWeek(1);
  await actAndSettle(() => signInTestPhone(app.phone, member));
  await actAndSettle(syncRecords);

  expect(getCurrentCourse()?.position.week).toBe(6);
});

test('a journal that could not be fetched after sign-in is not shown as empty', async () => {
  const app = await openAccount();
  await storeNote({ text: TEXT });
  await backUpAndSignOut();
  const stopFailing = app.server.fail(syncRoutes.syncCollection, 'network_error');

  await actAndSettle(() => signInTestPhone(app.phone, app.member));
  await openJournal(app);

  expect(screen.queryByText(/^No notes yet/)).toBeNull();
  expect(screen.getByText(INCOMPLETE_TITLE)).toBeOnTheScreen();

  stopFailing();
  await pressLastControl('Try again');

  expect(screen.getByText(TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(INCOMPLETE_TITLE)).toBeNull();
});

test("a full phone that cannot move the guest's notes to the member says so", async () => {
  const app = await renderApp();
  await storeNote({ text: TEXT });

  await actAndSettle(async () => {
    await signInTestPhone(app.phone);
    app.phone.keyValueStore.isFull = true;
  });
  await openJournal(app);

  expect(screen.queryByText(/^No notes yet/)).toBeNull();
  expect(screen.getByText(/short of space/)).toBeOnTheScreen();
});
