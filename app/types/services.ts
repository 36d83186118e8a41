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
import type { CreateReminder } from './reminders';
import type { KeyValueStore } from './storage';
import type { ThemePreference } from './theme';

/** Everything that an entry point hands to the app. */
export interface AppServices {
  api: ApiClient;
  audioOutput: AudioOutput;
  calendar: DeviceCalendar;
  clock: Clock;
  crashReporter: CrashReporter;
  /** Absent until a provider hands in its own. Settings then offers calendar entries instead. */
  createReminder?: CreateReminder;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  deviceLock: DeviceLock;
  downloadStore: DownloadStore;
  fileSharing: FileSharing;
  keyValueStore: KeyValueStore;
  network: NetworkStatus;
  openUrl: (url: string) => Promise<unknown>;
  /** Themes what the system draws for the app, such as its pickers and the share sheet. */
  setNativeTheme: (preference: ThemePreference) => void;
  tokenVault: TokenVault;
}
