import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../fakeServer/createFakeServer';
import {
  CODES,
  COURSES,
  type createContent,
  createNotice,
  TRACKS,
} from '../../fakeServer/fixtures';
import { pressControl } from '../rig/controls';
import { actAndSettle, renderApp } from '../rig/renderApp';
import { signInTestPhone } from '../rig/testPhone';

function renderWithContent(content: Partial<ReturnType<typeof createContent>>, code?: string) {
  const server = createFakeServer();
  Object.assign(server.content, content);
  return renderApp({ server, code });
}

function listPracticeLabels() {
  return screen
    .getAllByRole('button', { name: /^Play .*, / })
    .map(({ props }) => props.accessibilityLabel);
}

describe("today's practice", () => {
  it('plays in one tap', async () => {
    const { phone } = await renderApp();

    await pressControl('button', 'Play Body scan, 30 min');

    expect(phone.audioOutput).toMatchObject({ state: 'playing', source: { title: 'Body scan' } });
  });

  it('plays the shorter choice in one tap', async () => {
    const { phone } = await renderApp();

    await pressControl('button', 'Shorter: Resting with the breath · 10 min');

    expect(phone.audioOutput.source?.title).toBe('Resting with the breath');
  });

  it('alternates from day to day', async () => {
    const app = await renderApp({ code: CODES.group });
    expect(listPracticeLabels()[0]).toBe('Play Lying-down movement, 30 min');

    app.phone.clock.setTime('2027-01-21T10:00:00Z');
    await app.setAppState('active');

    expect(listPracticeLabels()).toEqual([
      'Play Body scan, 30 min',
      'Play Resting with the breath, 10 min',
    ]);
  });

  it('offers to continue after a restart', async () => {
    const app = await renderApp();
    await pressControl('button', 'Play Body scan, 30 min');
    await actAndSettle(() => app.phone.audioOutput.advanceTime(18 * 60, 60));

    await app.restart();

    expect(listPracticeLabels()).toEqual(['Play Body scan, Continue · 12 min left']);
  });

  it('can start an unfinished practice from the beginning', async () => {
    const app = await renderApp();
    await pressControl('button', 'Play Body scan, 30 min');
    await actAndSettle(() => app.phone.audioOutput.advanceTime(18 * 60, 60));
    await app.restart();

    await pressControl('button', 'Start from the beginning');

    expect(app.phone.audioOutput).toMatchObject({ state: 'playing', positionSec: 0 });
  });

  it('counts the shorter choice as practised', async () => {
    const app = await renderApp();
    await pressControl('button', /^Shorter/);
    await actAndSettle(() => {
      app.phone.audioOutput.advanceTime(600, 60);
      app.phone.audioOutput.setState('ended');
    });

    await app.restart();

    expect(await screen.findByText('Practised today')).toBeVisible();
  });

  it('falls back to the shorter choice when the track is unpublished', async () => {
    await renderWithContent({ tracks: [TRACKS.breath] });

    expect(listPracticeLabels()).toEqual(['Play Resting with the breath, 10 min']);
  });

  it("offers the week's track in a course with no plan", async () => {
    await renderWithContent({
      courses: [{ ...COURSES.stress, plan: [] }],
      tracks: [TRACKS.talk, TRACKS.bodyScan, { ...TRACKS.sitting, week: 1 }],
    });

    expect(listPracticeLabels()).toEqual(['Play Breath and body, 20 min']);
  });

  it('offers an unguided practice in a course with no tracks', async () => {
    await renderWithContent({ tracks: [] });

    expect(listPracticeLabels()).toEqual(['Play Unguided practice, 10 min']);
  });
});

describe('Home', () => {
  it('is whole after a restart while the server does not respond', async () => {
    const app = await renderApp();
    app.server.delay('all');

    await app.restart();

    for (const text of [
      'Body scan',
      'Coming back is the practice.',
      'Starting where you are',
      'Open evening',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  it('shows the latest post up to the current week, without its ticks', async () => {
    const app = await renderApp();

    app.phone.clock.setTime('2027-01-27T10:00:00Z');
    await app.setAppState('active');

    expect(screen.getByRole('button', { name: /Latest post/ })).toHaveTextContent(
      /Starting where you are/,
    );
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('tells a member that their sign-in has expired, and keeps their course', async () => {
    const app = await renderApp();
    await actAndSettle(() => signInTestPhone(app.phone));

    app.server.callersByToken.clear();
    await app.setAppState('active');

    expect(await screen.findByText(/Backup is paused/)).toBeVisible();
    expect(listPracticeLabels()).toEqual(['Play Body scan, 30 min']);
  });

  it('refreshes when the connection returns', async () => {
    const app = await renderApp({ code: CODES.group });
    await app.setOnline(false);
    app.server.content.notices = [createNotice({ text: 'Tonight is cancelled.' })];

    await app.setOnline(true);

    expect(screen.getByText('Tonight is cancelled.')).toBeVisible();
  });
});

describe('the invitation to review a week', () => {
  async function renderOnDay(day: string) {
    const app = await renderApp({ code: CODES.group });
    app.phone.clock.setTime(`${day}T10:00:00Z`);
    await app.setAppState('active');
  }

  it.each([
    ['2027-01-24', undefined],
    ['2027-01-25', 'Look back on week 3'],
    ['2027-01-26', 'Look back on week 3'],
    ['2027-01-27', undefined],
  ])('on %s is %s', async (day, expected) => {
    await renderOnDay(day);

    expect(screen.queryByText(/^Look back/)?.props.children).toBe(expected);
  });

  it('is removed once the review is saved', async () => {
    await renderOnDay('2027-01-26');

    await pressControl('button', 'Review: Look back on week 3');
    await pressControl('radio', /Mixed/);
    await pressControl('button', 'Save');

    expect(screen.getByText('Today’s practice')).toBeVisible();
    expect(screen.queryByText(/^Look back/)).toBeNull();
  });
});

describe('a notice', () => {
  it('shows through its last day and no longer', async () => {
    const notices = [
      createNotice({ text: 'Last day', showUntil: '2027-01-20' }),
      createNotice({ text: 'Expired', showUntil: '2027-01-19' }),
    ];

    await renderWithContent({ notices }, CODES.group);

    expect(screen.getByText('Last day')).toBeVisible();
    expect(screen.queryByText('Expired')).toBeNull();
  });

  it('opens its handout through a signed link', async () => {
    const notices = [createNotice({ handoutKey: 'week-3.pdf' })];
    const { phone } = await renderWithContent({ notices }, CODES.group);

    await pressControl('button', 'Open the handout (PDF)');

    expect(phone.openedUrls).toEqual(['https://stillpond.test/media/week-3.pdf?signature=fake']);
  });
});

describe('a stone', () => {
  it('opens a later week, marked "Coming up", with its reading', async () => {
    await renderApp();

    await pressControl('button', 'Week 4 of 8, coming up');

    expect(screen.getByText('Coming up')).toBeVisible();
    expect(screen.getByText('The stress response')).toBeVisible();
  });

  it("does not lock a later week's practice", async () => {
    const { phone } = await renderApp();
    await pressControl('button', 'Week 4 of 8, coming up');

    await pressControl('button', /Every day/);

    expect(phone.audioOutput.source?.title).toBe('Breath and body');
  });
});
