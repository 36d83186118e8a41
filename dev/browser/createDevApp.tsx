import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApp } from '@stillpond/app/App';
import { createApiClient } from '@stillpond/app/services/apiClient';
import { createAudioOutput } from '@stillpond/app/services/device/audioOutput';
import { createAudioPlayer } from '@stillpond/app/services/device/audioPlayer';
import { clock } from '@stillpond/app/services/device/clock';
import { network } from '@stillpond/app/services/device/network';
import type { ComponentType } from 'react';

import { AudioElement } from './AudioElement';
import { calendar } from './calendar';
import { createCrashReporter } from './crashReporter';
import { DateTimeInput } from './DateTimeInput';
import { deviceLock } from './deviceLock';
import { createBrowserDownloadStore } from './downloadStore';
import { fileSharing } from './fileSharing';
import { trackFontScale } from './fontScale';
import { createBrowserReminder } from './reminders';
import { enableSpaceKey } from './spaceKey';
import { tokenVault } from './tokenVault';

/** Hands the app stand-ins for what a browser lacks, and the real services for the rest. */
export function createDevApp(): ComponentType {
  enableSpaceKey();
  trackFontScale();
  // The browser tests share one bundle between servers, and store each server's address here.
  const baseUrl = localStorage.getItem('apiUrl') ?? String(process.env.EXPO_PUBLIC_API_URL);
  const player = createAudioPlayer();
  const App = createApp({
    api: createApiClient({ baseUrl }),
    audioOutput: createAudioOutput(player),
    calendar,
    clock,
    crashReporter: createCrashReporter(),
    createReminder: createBrowserReminder,
    DateTimeInput,
    deviceLock,
    downloadStore: createBrowserDownloadStore(),
    fileSharing,
    keyValueStore: AsyncStorage,
    network,
    openUrl: (url) => Promise.resolve(window.open(url, '_blank', 'noopener')),
    // The browser's date and time inputs take their theme from their props.
    setNativeTheme: () => undefined,
    tokenVault,
  });

  return function DevApp() {
    return (
      <>
        <App />
        <AudioElement player={player} />
      </>
    );
  };
}
