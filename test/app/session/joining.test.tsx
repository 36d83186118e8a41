import { noteStore } from '@stillpond/app/stores/recordStores';
import { accessRoutes } from '@stillpond/contract/routes/access';
import { contentRoutes } from '@stillpond/contract/routes/content';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeServer } from '../../fakeServer/createFakeServer';
import { CODES, COURSES, TEST_NOW } from '../../fakeServer/fixtures';
import { pressControl } from '../rig/controls';
import { actAndSettle, renderApp } from '../rig/renderApp';
import { signInTestPhone } from '../rig/testPhone';

async function submitCode(code: string, buttonName = 'Begin') {
  fireEvent.changeText(screen.getByLabelText('Access code'), code);
  await pressControl('button', buttonName);
}

describe('Welcome', () => {
  it('opens Home at week 1 for a one-course code, however it is typed', async () => {
    await renderApp({ isJoined: false });

    await submitCode(' k7m4 qx9d ');

    expect(screen.getByText('Stress reduction · Week 1 of 8')).toBeVisible();
  });

  it("takes the start date from a group's code", async () => {
    await renderApp({ isJoined: false });

    await submitCode(CODES.group);

    expect(screen.getByText('Stress reduction · Week 3 of 8')).toBeVisible();
  });

  it('asks for a course when the code unlocks several', async () => {
    await renderApp({ isJoined: false });
    await submitCode(CODES.allCourses);

    await pressControl('radio', /Self-care/);
    await pressControl('button', 'Begin');

    expect(screen.getByText('Self-care · Week 1 of 6')).toBeVisible();
  });

  it('sends no request for an empty field', async () => {
    const { server } = await renderApp({ isJoined: false });

    await submitCode('  ');

    expect(screen.getByText('Please fill this in.')).toBeVisible();
    expect(server.requests.map(({ path }) => path)).not.toContain('/codes/validate');
  });

  it.each([
    ['network_error', /could not reach the server/],
    ['timeout', /took too long/],
    ['internal_error', /Something went wrong/],
  ] as const)('names the cause of %s and keeps the code', async (failure, message) => {
    const { server } = await renderApp({ isJoined: false });
    server.fail(accessRoutes.validateCode, failure);

    await submitCode(CODES.oneCourse);

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText('Access code')).toHaveDisplayValue(CODES.oneCourse);
  });

  it('offers a retry on Home when the first fetch of the tracks fails', async () => {
    const server = createFakeServer();
    const stopFailing = server.fail(contentRoutes.tracks);
    await renderApp({ server, isJoined: false });
    await submitCode(CODES.oneCourse);

    stopFailing();
    await pressControl('button', 'Try again');

    expect(screen.getByRole('button', { name: 'Play Body scan, 30 min' })).toBeVisible();
  });

  it("opens a member's course when they sign in on a new phone", async () => {
    const { phone } = await renderApp({ isJoined: false });

    await actAndSettle(() => signInTestPhone(phone));

    expect(await screen.findByText('Stress reduction · Week 1 of 8')).toBeVisible();
  });
});

describe('an invitation link', () => {
  const link = `stillpond://join?code=${CODES.group}`;

  it('fills in the code when it launches the app', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(link);

    await renderApp({ isJoined: false });

    expect(screen.getByLabelText('Access code')).toHaveDisplayValue(CODES.group);
  });

  it('offers its code to a person who has joined with another', async () => {
    const app = await renderApp();

    await app.openLink(link);

    expect(screen.getByLabelText('Access code')).toHaveDisplayValue(CODES.group);
  });

  it('leaves a person who already uses its code on Home', async () => {
    const app = await renderApp({ code: CODES.group });

    await app.openLink(link.toLowerCase());

    expect(screen.queryByLabelText('Access code')).toBeNull();
  });
});

describe('a revoked code', () => {
  it('returns to the code screen at the next check, and keeps the notes', async () => {
    const app = await renderApp();
    const note = { id: 'note', text: 'Still mine', createdAt: TEST_NOW, date: '2027-01-20' };
    await noteStore.save({ ...note, mood: null, sessionId: null, worksheet: null });

    app.server.revokeCode();
    await app.setAppState('active');

    expect(screen.getByText('Your code has ended')).toBeVisible();
    expect(await noteStore.read('note')).toMatchObject(note);
  });

  it('resumes the same week under a new code', async () => {
    const app = await renderApp();
    app.phone.clock.setTime('2027-01-28T10:00:00Z');
    app.server.revokeCode();
    await app.restart();

    await submitCode(CODES.allCourses);

    expect(screen.getByText('Stress reduction · Week 2 of 8')).toBeVisible();
  });
});

describe('changing the code', () => {
  async function changeCode(previousCode: string, code: string) {
    const app = await renderApp({ code: previousCode });
    app.server.codes.push({ code: 'SELF-CARE', courseIds: [COURSES.selfCare.id] });
    await app.navigate('ChangeCode');
    await submitCode(code, 'Use this code');
    return app;
  }

  it("follows the new group's dates", async () => {
    await changeCode(CODES.oneCourse, CODES.group);

    expect(screen.getByText('Stress reduction · Week 3 of 8')).toBeVisible();
  });

  it('keeps the week after leaving a group', async () => {
    await changeCode(CODES.group, CODES.allCourses);

    expect(screen.getByText('Stress reduction · Week 3 of 8')).toBeVisible();
  });

  it('moves to the only course that the new code unlocks', async () => {
    await changeCode(CODES.oneCourse, 'SELF-CARE');

    expect(screen.getByText('Self-care · Week 1 of 6')).toBeVisible();
  });

  it('keeps the old code when the new one is refused', async () => {
    const app = await changeCode(CODES.group, 'NOPE-NOPE');

    await app.restart();

    expect(screen.getByText('Stress reduction · Week 3 of 8')).toBeVisible();
  });
});

describe('a start-up that fails', () => {
  it('is reported, and succeeds on a retry', async () => {
    // React logs every error that a boundary catches.
    jest.mocked(console.error).mockImplementation(() => undefined);
    const app = await renderApp();
    const { keyValueStore, crashReporter } = app.phone;
    keyValueStore.unreadableKeys.add('values#session');
    await app.restart();

    keyValueStore.unreadableKeys.clear();
    await pressControl('button', 'Try again');

    expect(await screen.findByText('Today’s practice')).toBeVisible();
    expect(crashReporter.reports).toMatchObject([{ operation: 'renderApp' }]);
  });
});
