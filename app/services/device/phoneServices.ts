import AsyncStorage from '@react-native-async-storage/async-storage';
import { openURL } from 'expo-linking';

import { readEnvironment } from '../../configs/environment';
import type { AppServices } from '../../types/services';
import { createApiClient } from '../apiClient';
import { calendar } from './calendar';
import { clock } from './clock';
import { createCrashReporter } from './crashReporter';
import { DateTimeInput } from './DateTimeInput';
import { deviceLock } from './deviceLock';
import { createDownloadStore } from './downloadStore';
import { createFileSharing } from './fileSharing';
import { setNativeTheme } from './nativeTheme';
import { network } from './network';
import { createPhoneAudioOutput } from './phoneAudioOutput';
import { tokenVault } from './tokenVault';

export function createPhoneServices(): AppServices {
  return {
    crashReporter: createCrashReporter(),
    api: createApiClient({ baseUrl: readEnvironment().apiUrl }),
    audioOutput: createPhoneAudioOutput(),
    calendar,
    clock,
    DateTimeInput,
    deviceLock,
    downloadStore: createDownloadStore(),
    fileSharing: createFileSharing(),
    keyValueStore: AsyncStorage,
    network,
    openUrl: openURL,
    setNativeTheme,
    tokenVault,
  };
}
