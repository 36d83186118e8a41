import * as textModule from '@stillpond/app/components/common/text/Text';
import { noteStore } from '@stillpond/app/stores/recordStores';
import { updateSettings } from '@stillpond/app/stores/settingsStore';
import { mediaRoutes } from '@stillpond/contract/routes/media';
import { fireEvent, screen } from '@testing-library/react-native';

import { TRACKS } from '../../fakeServer/fixtures';
import { pressControl } from '../rig/controls';
import { actAndSettle } from '../rig/renderApp';
import { listSessions, renderPracticeTab } from './helpers';

let app: Awaited<ReturnType<typeof renderPracticeTab>>;

const getAudio = () => app.phone.audioOutput;
const advanceTime = (durationSec: number) =>
  actAndSettle(() => getAudio().advanceTime(durationSec, durationSec));

async function listNotes() {
  await actAndSettle(noteStore.load);
  return noteStore.getState().listRecords();
}

async function addNote(text: string) {
  await pressControl('button', 'Add a note');
  await actAndSettle(() => fireEvent.changeText(screen.getByLabelText('Your reflection'), text));
  await pressControl('button', 'Save');
}

beforeEach(async () => {
  app = await renderPracticeTab();
  await pressControl('button', 'Body scan');
  await advanceTime(456);
});

test('the scrub bar speaks its value', () => {
  expect(screen.getByRole('adjustable', { name: 'Position' })).toHaveAccessibilityValue({
    text: '7 minutes 36 seconds of 30 minutes',
  });
});

test('a screen reader moves the scrub bar by 15 s', async () => {
  const event = { nativeEvent: { actionName: 'decrement' } };
  await actAndSettle(() => fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', event));

  expect(getAudio().positionSec).toBe(441);
});

test.each([
  ['Back 15 seconds', 441],
  ['Forward 15 seconds', 471],
])('"%s" moves to %d s', async (name, expectedSec) => {
  await pressControl('button', name);

  expect(getAudio().positionSec).toBe(expectedSec);
});

test('a call shows as a pause, which Play ends', async () => {
  await actAndSettle(getAudio().pause);
  await pressControl('button', 'Play');

  expect(getAudio()).toMatchObject({ state: 'playing', positionSec: 456 });
});

test('a second of audio renders only the times, with Home and Practice mounted', async () => {
  // Every screen and row contains a `Text`, so any other render would reach one.
  const textSpy = jest.spyOn(textModule, 'Text');
  await advanceTime(1);
  const renderedTexts = textSpy.mock.calls.map(([{ children }]) => [children].flat().join(''));
  textSpy.mockRestore();

  expect(renderedTexts.sort()).toEqual(['07:37', '22:23 left', '−22:23']);
});

test('the transcript opens offline', async () => {
  await app.setOnline(false);
  await pressControl('button', 'Transcript');

  expect(screen.getByText('Let the floor take your weight.')).toBeOnTheScreen();
});

test('only a synthetic voice is labelled', async () => {
  expect(screen.queryByText('Synthetic voice')).toBeNull();

  app.server.content.tracks = [{ ...TRACKS.breath, syntheticVoice: true }];
  await app.restart();
  await pressControl('tab', 'Practice');
  await pressControl('button', 'Resting with the breath');

  expect(screen.getByText('Synthetic voice')).toBeVisible();
});

test('a track that fails to start can be retried', async () => {
  const stopFailing = app.server.fail(mediaRoutes.createLink);
  await pressControl('button', 'Minimise the player');
  await pressControl('button', 'Resting with the breath');
  stopFailing();
  await pressControl('button', 'Try again');

  expect(getAudio().source?.title).toBe('Resting with the breath');
});

describe('the mini player', () => {
  test('offers the practice again after a restart', async () => {
    await app.restart();
    expect(screen.getByText('22:24 left')).toBeVisible();

    await pressControl('button', 'Play');

    expect(getAudio()).toMatchObject({ state: 'playing', positionSec: 456 });
  });

  test('gives way to the finish screen when the track ends', async () => {
    await pressControl('button', 'Minimise the player');
    await advanceTime(1344);
    await actAndSettle(() => getAudio().setState('ended'));

    expect(screen.getByText('Thirty quiet minutes')).toBeVisible();
  });
});

describe('"This feels like too much"', () => {
  test('pauses and shows grounding steps', async () => {
    await pressControl('button', 'This feels like too much');

    expect(getAudio().state).toBe('paused');
    expect(screen.getByText(/^Open your eyes/)).toBeOnTheScreen();
  });

  test.each([
    { isOnline: true, title: 'Breathing space' },
    { isOnline: false, title: 'Unguided practice' },
  ])('offers $title when online is $isOnline', async ({ isOnline, title }) => {
    await app.setOnline(isOnline);
    await pressControl('button', 'This feels like too much');
    await pressControl('button', title);

    expect(getAudio()).toMatchObject({ state: 'playing', source: { title } });
  });

  test('leads to the help screen', async () => {
    await pressControl('button', 'This feels like too much');
    await pressControl('button', 'Need help now?');

    expect(screen.getByText(/not an emergency service/)).toBeVisible();
  });
});

describe('the finish screen', () => {
  beforeEach(() => pressControl('button', 'End practice'));

  test('saves the last mood tapped as one note about the session', async () => {
    await pressControl('radio', /^Low/);
    await pressControl('radio', /^Good/);
    const [session] = await listSessions();

    expect(await listNotes()).toMatchObject([{ mood: 4, text: '', sessionId: session.id }]);
  });

  test('"Add a note" continues the note that a mood started', async () => {
    await pressControl('radio', /^Good/);
    await addNote('Warm feet');

    expect(await listNotes()).toMatchObject([{ mood: 4, text: 'Warm feet' }]);
  });

  test('a mood joins the note that was written first', async () => {
    await addNote('Warm feet');
    await pressControl('radio', /^Good/);

    expect(await listNotes()).toMatchObject([{ mood: 4, text: 'Warm feet' }]);
  });

  test('removes the note when its mood is tapped again', async () => {
    await pressControl('radio', /^Good/);
    await pressControl('radio', /^Good/);

    expect(await listNotes()).toEqual([]);
  });

  test('does not show a mood as chosen when it could not be saved', async () => {
    app.phone.keyValueStore.isFull = true;
    await pressControl('radio', /^Good/);

    expect(screen.getByRole('radio', { name: /^Good/ })).not.toBeChecked();
  });

  test('leaves out the minutes when numbers are hidden', async () => {
    expect(screen.getByText('Eight quiet minutes')).toBeVisible();

    await actAndSettle(() => updateSettings({ hideNumbers: true }));

    expect(screen.getByText('Some quiet time')).toBeVisible();
  });

  test('returns to the list, with nothing left to continue', async () => {
    await pressControl('button', 'Done');

    expect(screen.getByText('This week')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Open the player/ })).toBeNull();
  });
});
