import { noteStore } from '@stillpond/app/stores/recordStores';
import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../fakeServer/createFakeServer';
import { createTestId, PROVIDER, TEST_NOW } from '../../fakeServer/fixtures';
import { pressControl } from '../rig/controls';
import { actAndSettle, renderApp } from '../rig/renderApp';
import { createTestPhone } from '../rig/testPhone';

async function openHelp() {
  const app = await renderApp({ isJoined: false });
  await app.navigate('Help');
  return app;
}

async function chooseRegion(name: string) {
  await pressControl('button', /Where you are/);
  await pressControl('radio', name);
}

test("a line for the phone's region can be called offline, before any code", async () => {
  const phone = createTestPhone();
  phone.network.setOnline(false);
  await renderApp({ phone, isJoined: false });

  await pressControl('button', 'Need help now?');
  await pressControl('button', 'Call 988, 988 Suicide & Crisis Lifeline');

  expect(phone.openedUrls).toEqual(['tel:988']);
});

test('choosing another region shows its lines', async () => {
  await openHelp();

  await chooseRegion('United Kingdom');

  expect(screen.getByText('Call 999')).toBeOnTheScreen();
  expect(screen.getByText('Call 116 123')).toBeOnTheScreen();
});

test('a region without lines offers the directory and no guessed number', async () => {
  const { phone } = await openHelp();

  await chooseRegion('Somewhere else');
  await pressControl('button', /Find a helpline/);

  expect(screen.queryByText(/^Call \d/)).toBeNull();
  expect(phone.openedUrls).toEqual(['https://findahelpline.com']);
});

test('a device that cannot dial shows the number', async () => {
  const { phone } = await openHelp();
  phone.openUrl = () => Promise.reject(new Error('No app handles tel:'));

  await pressControl('button', /Call 911/);

  expect(screen.getByRole('alert')).toHaveTextContent('This phone could not open 911');
});

test("the provider's own lines are kept for offline use", async () => {
  const server = createFakeServer();
  server.provider = {
    ...PROVIDER,
    crisisLines: [{ name: 'Duty nurse', phone: '020 7946 0000', note: null }],
  };
  const app = await renderApp({ server, isJoined: false });

  await app.setOnline(false);
  await app.restart();
  await app.navigate('Help');

  expect(screen.getByRole('button', { name: 'Call 020 7946 0000, Duty nurse' })).toBeOnTheScreen();
});

test('an action plan is linked without any of its text', async () => {
  await openHelp();
  expect(screen.queryByText('Your action plan')).toBeNull();

  const entries = [{ prompt: 'What I will do', answer: 'Ring my sister' }];
  await actAndSettle(() =>
    noteStore.save({
      id: createTestId(),
      createdAt: TEST_NOW,
      date: '2027-01-20',
      text: '',
      mood: null,
      sessionId: null,
      worksheet: { kind: 'actionPlan', title: 'My plan', entries },
    }),
  );

  expect(screen.getByRole('button', { name: /Your action plan/ })).toBeOnTheScreen();
  expect(screen.queryByText(/Ring my sister/)).toBeNull();
});
