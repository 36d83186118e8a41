import { darkColors } from '@stillpond/app/constants/colors';
import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../fakeServer/createFakeServer';
import { createTrack, PROVIDER } from '../../fakeServer/fixtures';
import { openMoreScreen, pressControl } from '../rig/controls';
import { renderApp } from '../rig/renderApp';

test('the chosen theme outlasts a restart', async () => {
  const app = await renderApp();
  await openMoreScreen(app, 'Settings');
  await pressControl('radio', 'Dark');

  await app.restart();
  await openMoreScreen(app, 'Settings');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: darkColors.text });
});

test("the chosen theme reaches the system's own dialogs", async () => {
  const app = await renderApp();
  await openMoreScreen(app, 'Settings');

  await pressControl('radio', 'Dark');

  expect(app.phone.setNativeTheme).toHaveBeenLastCalledWith('dark');
});

test('turning crash reports off disables the reporter', async () => {
  const app = await renderApp();
  await openMoreScreen(app, 'Settings');

  await pressControl('switch', 'Send crash reports');

  expect(app.phone.crashReporter.isEnabled).toBe(false);
});

test("About leads to the provider's privacy notice", async () => {
  await openMoreScreen(await renderApp(), 'About');
  expect(screen.getByText(PROVIDER.name)).toBeOnTheScreen();

  await pressControl('button', 'Privacy notice');

  expect(screen.getByText(PROVIDER.privacyMarkdown)).toBeOnTheScreen();
});

test.each([true, false])(
  'the voice note follows a track with syntheticVoice=%s',
  async (syntheticVoice) => {
    const server = createFakeServer();
    server.content.tracks = [createTrack({ syntheticVoice })];

    await openMoreScreen(await renderApp({ server }), 'About');

    expect(screen.queryByText(/synthetic voice/) !== null).toBe(syntheticVoice);
  },
);
