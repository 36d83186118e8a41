import { updateSettings } from '@stillpond/app/stores/settingsStore';
import { fireEvent, screen } from '@testing-library/react-native';

import { CODES } from '../../fakeServer/fixtures';
import { pressControl } from '../rig/controls';
import { actAndSettle, renderApp } from '../rig/renderApp';
import { listSessions, renderPracticeTab } from './helpers';

async function submitForm(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await actAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), value));
  }
  await pressControl('button', 'Save');
}

describe('"I practised without the app"', () => {
  let app: Awaited<ReturnType<typeof renderApp>>;

  beforeEach(async () => {
    app = await renderApp({ code: CODES.group });
    await app.navigate('PracticeHistory');
    await pressControl('button', 'I practised without the app');
  });

  test('adds a practice to the history', async () => {
    await submitForm({ Day: '2027-01-19', Minutes: ' 25 ', 'What was it? (optional)': 'A walk' });

    expect(screen.getByRole('button', { name: 'A walk' })).toHaveTextContent(
      /Yesterday · 25 min · Completed/,
    );
  });

  test('counts a past day towards its own course week', async () => {
    await submitForm({ Day: '2027-01-12', Minutes: '25' });

    expect(await listSessions()).toMatchObject([
      { source: 'manual', date: '2027-01-12', startedAt: '2027-01-12T10:00:00.000Z', week: 2 },
    ]);
  });

  test('refuses minutes that are not whole and in range', async () => {
    for (const minutes of ['', '0', '721', '2.5', 'ten']) {
      await submitForm({ Minutes: minutes });

      expect(screen.getByText('Please give whole minutes, from 1 to 720.')).toBeVisible();
    }
  });

  test('refuses a future day', async () => {
    await submitForm({ Day: '2027-01-21', Minutes: '10' });

    expect(screen.getByText('Please choose today or an earlier day.')).toBeVisible();
  });

  test('keeps its input when the person chooses to stay after Back', async () => {
    await actAndSettle(() => fireEvent.changeText(screen.getByLabelText('Minutes'), '25'));

    await pressControl('button', 'Back');
    await pressControl('button', 'Stay');

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('25');
  });

  test('saves nothing when the person chooses to leave after Back', async () => {
    await actAndSettle(() => fireEvent.changeText(screen.getByLabelText('Minutes'), '25'));

    await pressControl('button', 'Back');
    await pressControl('button', 'Leave');

    expect(screen.getByText('No practice yet')).toBeVisible();
  });

  test('keeps the form when the save fails', async () => {
    app.phone.keyValueStore.isFull = true;
    await submitForm({ Minutes: '25' });

    expect(screen.getByText(/could not save/)).toBeVisible();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('25');
  });
});

describe('a track that was stopped after 1,390 of 1,800 s', () => {
  beforeEach(async () => {
    const app = await renderPracticeTab();
    await pressControl('button', 'Body scan');
    await actAndSettle(() => app.phone.audioOutput.advanceTime(1390, 1390));
    await pressControl('button', 'End practice');
    await app.navigate('PracticeHistory');
  });

  test('becomes completed when it is corrected to 30 minutes', async () => {
    await pressControl('button', 'Today · 23 min · In part');
    await submitForm({ Minutes: '30' });

    expect(screen.getByText('Today · 30 min · Completed')).toBeVisible();
  });

  test('keeps its exact seconds when only its day is corrected', async () => {
    await pressControl('button', 'Body scan');
    await submitForm({ Day: '2027-01-19' });

    expect(await listSessions()).toMatchObject([{ date: '2027-01-19', listenedSec: 1390 }]);
  });

  test('can be removed', async () => {
    await pressControl('button', 'Body scan');
    await pressControl('button', 'Remove from history');
    await pressControl('button', 'Remove');

    expect(screen.getByText('No practice yet')).toBeVisible();
  });

  test('is listed without minutes when numbers are hidden', async () => {
    await actAndSettle(() => updateSettings({ hideNumbers: true }));

    expect(screen.getByText('Today · In part')).toBeVisible();
  });
});
