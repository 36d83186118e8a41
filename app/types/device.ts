import type { Day, Instant } from '@stillpond/contract/fields';
import type { StyleProp, TextStyle } from 'react-native';

import type { Unsubscribe } from './subscription';

export interface TokenVault {
  /** Resolves to null when no token is stored. Rejects when the keychain cannot be read now. */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  removeToken: () => Promise<void>;
}

export interface CalendarEntry {
  title: string;
  startsAt: Instant;
  endsAt: Instant;
  location?: string | null;
  url?: string | null;
  notes?: string;
  /** Without `count`, the entry repeats until the person removes it. */
  repeat?: { frequency: 'daily' | 'weekly'; count?: number };
}

/** Android does not tell the app whether the person saved the entry. */
export type CalendarResult = 'saved' | 'cancelled' | 'unknown';

export interface DeviceCalendar {
  /** Opens the system's event form, filled in with `entry`. */
  addEntry: (entry: CalendarEntry) => Promise<CalendarResult>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** A `Day` in date mode, a `TimeOfDay` in time mode. */
  value: string;
  /** `value` in the person's locale, for a platform whose picker has no field of its own. */
  displayText: string;
  minimumDay?: Day;
  maximumDay?: Day;
  colorScheme: 'light' | 'dark';
  /** The look of a text field, for the same platforms as `displayText`. */
  fieldStyle: StyleProp<TextStyle>;
  onChange: (value: string) => void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText: () => Promise<string>;
}

export interface FileSharing {
  /** Opens the system's share sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Resolves to null when the person cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

export interface DeviceLock {
  /** Whether the phone has a passcode, fingerprint or face set up. */
  isAvailable: () => Promise<boolean>;
  /** Resolves to false when the person cancels or fails. */
  requestUnlock: (promptMessage: string) => Promise<boolean>;
  /** Hides the app's screen in the app switcher. On Android this also blocks screenshots. */
  setPreviewHidden: (isHidden: boolean) => Promise<void>;
}

/** Has no field for a message, because an error's message can quote what a person typed. */
export interface CrashReport {
  /** The error's class, with the API's error code if it has one. */
  errorType: string;
  /** A constant that names the failed operation. */
  operation: string;
  stackFrames: string[];
}

export interface CrashReporter {
  setEnabled: (isEnabled: boolean) => Promise<void>;
  sendReport: (report: CrashReport) => void;
}

export interface Clock {
  now: () => Date;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state, then with every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
