import type {
  CalendarEntry,
  CalendarResult,
  Clock,
  CrashReport,
  CrashReporter,
  DateTimeInputProps,
  DeviceCalendar,
  DeviceLock,
  FileSharing,
  NetworkStatus,
  SharedFile,
  TokenVault,
} from '@stillpond/app/types/device';
import { TextInput } from 'react-native';

import { TEST_NOW } from '../../fakeServer/fixtures';

export class FakeTokenVault implements TokenVault {
  token: string | null = null;
  /** While true, reads reject, as the keychain's do before the phone's first unlock. */
  isLocked = false;

  readToken = async () => {
    if (this.isLocked) {
      throw new Error('User interaction is not allowed');
    }
    return this.token;
  };

  writeToken = async (token: string) => {
    this.token = token;
  };

  removeToken = async () => {
    this.token = null;
  };
}

export class FakeCalendar implements DeviceCalendar {
  readonly entries: CalendarEntry[] = [];
  result: CalendarResult = 'saved';

  addEntry = async (entry: CalendarEntry) => {
    this.entries.push(entry);
    return this.result;
  };
}

/** Stands still until a test moves it. */
export class FakeClock implements Clock {
  private timeMs = Date.parse(TEST_NOW);

  now = () => new Date(this.timeMs);

  setTime(instant: string) {
    this.timeMs = Date.parse(instant);
  }

  advanceTime(durationMs: number) {
    this.timeMs += durationMs;
  }
}

export class FakeCrashReporter implements CrashReporter {
  readonly reports: CrashReport[] = [];
  isEnabled = true;

  setEnabled = async (isEnabled: boolean) => {
    this.isEnabled = isEnabled;
  };

  sendReport = (report: CrashReport) => {
    if (this.isEnabled) {
      this.reports.push(report);
    }
  };
}

export class FakeDeviceLock implements DeviceLock {
  hasPasscode = true;
  acceptsUnlock = true;
  promptCount = 0;
  isPreviewHidden = false;

  isAvailable = async () => this.hasPasscode;

  requestUnlock = async () => {
    this.promptCount += 1;
    return this.hasPasscode && this.acceptsUnlock;
  };

  setPreviewHidden = async (isHidden: boolean) => {
    this.isPreviewHidden = isHidden;
  };
}

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: SharedFile[] = [];
  /** What the person picks next. Null cancels. */
  fileToPick: { name: string; text: string } | null = null;

  shareFile = async (file: SharedFile) => void this.sharedFiles.push(file);

  pickFile = async () => {
    if (!this.fileToPick) {
      return null;
    }
    const { name, text } = this.fileToPick;
    return { name, sizeBytes: Buffer.byteLength(text), readText: async () => text };
  };
}

export class FakeNetwork implements NetworkStatus {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe = (listener: (isOnline: boolean) => void) => {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}

/** A test picks a value with `fireEvent.changeText(screen.getByLabelText(label), value)`. */
export function FakeDateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
