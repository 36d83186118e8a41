import {
  practiceSessionStore,
  profileStore,
  surveyStore,
} from '@stillpond/app/stores/recordStores';
import { updateSettings } from '@stillpond/app/stores/settingsStore';
import { screen } from '@testing-library/react-native';

import { CODES } from '../../fakeServer/fixtures';
import {
  createProfileInput,
  createSessionInput,
  createSurveyInput,
} from '../../fakeServer/personalRecords';
import { listTexts, pressControl } from '../rig/controls';
import { actAndSettle, renderApp } from '../rig/renderApp';
import { openJournal, pressButton, storeNote, type TestApp } from './helpers';

let app: TestApp;

// Week 3 of the group's course. Week 1 has a review, and week 2 has three practices on two days.
beforeEach(async () => {
  app = await renderApp({ code: CODES.group });
  await actAndSettle(async () => {
    await surveyStore.save(createSurveyInput({ week: 1, daysPractised: 5 }));
    for (const date of ['2027-01-12', '2027-01-12', '2027-01-14']) {
      await practiceSessionStore.save(createSessionInput({ date, week: 2 }));
    }
  });
});

describe('the review form', () => {
  test('fills in the days from the practice log', async () => {
    await openJournal(app, 'Progress');

    await pressButton(/How was week 2\?/);

    expect(screen.getByText('2 days')).toBeVisible();
  });

  test('asks for the ease instead of assuming one', async () => {
    await app.navigate('ReviewForm');

    await pressButton('Save');

    expect(screen.getByText('Please choose the one that comes closest.')).toBeVisible();
  });

  test("edits the week's review instead of adding a second", async () => {
    await app.navigate('ReviewForm', { week: 1 });

    await pressButton('Increase Days you practised');
    await pressControl('checkbox', 'Doubt');
    await pressButton('Save');

    expect(surveyStore.getState().listRecords()).toMatchObject([
      { week: 1, daysPractised: 6, obstacles: ['doubt'] },
    ]);
  });
});

describe('Progress', () => {
  test("lists the chart's values as text", async () => {
    await openJournal(app, 'Progress');

    await pressButton('Show as list');

    expect(listTexts(/^Week [1-3]:/)).toEqual([
      'Week 1: 0 minutes, 5 days practised, reviewed',
      'Week 2: 30 minutes, 2 days practised',
      'Week 3: nothing logged',
    ]);
  });

  test("speaks each week's mean mood", async () => {
    await storeNote({ date: '2027-01-12', mood: 3 });
    await storeNote({ date: '2027-01-18', mood: 5 });

    await openJournal(app, 'Progress');

    expect(screen.getByLabelText('Week 2: Good')).toBeVisible();
  });

  test('starts afresh in a re-take, and can show the earlier run', async () => {
    await actAndSettle(() => profileStore.save(createProfileInput({ run: 2 })));
    await openJournal(app, 'Progress');
    expect(screen.getByLabelText('0 min in all')).toBeVisible();

    await pressButton('Course, Stress reduction, round 2');
    await pressControl('radio', 'Stress reduction');

    expect(screen.getByLabelText('30 min in all')).toBeVisible();
  });
});

test.each(['Reviews', 'Progress'] as const)('%s honours "hide all numbers"', async (view) => {
  const figurePattern = /\d+ (min|day)|^\d+$|Minutes each week/;
  await openJournal(app, view);
  expect(screen.queryAllByText(figurePattern)).not.toEqual([]);

  await actAndSettle(() => updateSettings({ hideNumbers: true }));

  expect(screen.queryAllByText(figurePattern)).toHaveLength(0);
});
