import type { ComponentType } from 'react';

import type { ApiClient } from './api';
import type { AudioOutput } from './audio';
import type {
  Clock,
  CrashReporter,
  DateTimeInputProps,
  DeviceCalendar,
  DeviceLock,
  FileSharing,
  NetworkStatus,
  TokenVault,
} from './device';
import type { DownloadStore } from './downloads';
import type { KeyValueStore } from './storage';

/** Everything that an entry point hands to the app. */
export interface AppServices {
  api: ApiClient;
  audioOutput: AudioOutput;
  calendar: DeviceCalendar;
  clock: Clock;
  crashReporter: CrashReporter;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  deviceLock: DeviceLock;
  downloadStore: DownloadStore;
  fileSharing: FileSharing;
  keyValueStore: KeyValueStore;
  network: NetworkStatus;
  tokenVault: TokenVault;
}
