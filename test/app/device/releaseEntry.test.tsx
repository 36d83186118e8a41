// Starts app/index.ts with its real adapters. Only native modules and the network are replaced.
import { fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { setItemAsync } from 'expo-secure-store';
import { createVideoPlayer } from 'expo-video';
import { AppRegistry } from 'react-native';

import { createFakeServer } from '../../fakeServer/createFakeServer';
import { CODES, TRACKS } from '../../fakeServer/fixtures';
import { createFakeAdapter } from '../doubles/api';
import { FakeVideoPlayer } from '../doubles/videoPlayer';
import { pressControl } from '../rig/controls';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { apiUrl: 'https://release.test', firebasePlatforms: [] } } },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-device-info', () =>
  jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: () => undefined }),
}));
jest.mock('expo-secure-store');
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

it('goes from an access code to sound, in a build with no Firebase', async () => {
  const player = new FakeVideoPlayer();
  jest.mocked(createVideoPlayer).mockReturnValue(player as never);
  axios.defaults.adapter = createFakeAdapter(createFakeServer());
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('@stillpond/app');
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const App = getRootComponent();
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Access code'), CODES.oneCourse);
  await pressControl('button', 'Begin');
  await pressControl('button', 'Play Body scan, 30 min');

  expect(setItemAsync).toHaveBeenCalledTimes(1);
  expect(player.replaceAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      uri: `https://release.test/media/${TRACKS.bodyScan.audioKey}?signature=fake`,
    }),
  );
});
