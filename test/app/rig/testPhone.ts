import { installServices } from '@stillpond/app/services/appServices';
import { sessionCredentials } from '@stillpond/app/stores/credentials';
import { startMemberSession, useSessionStore } from '@stillpond/app/stores/sessionStore';
import type { AppServices } from '@stillpond/app/types/services';

import { createFakeServer } from '../../fakeServer/createFakeServer';
import { CODES, createMember } from '../../fakeServer/fixtures';
import { createFakeApi } from '../doubles/api';
import { FakeAudioOutput } from '../doubles/audioOutput';
import {
  FakeCalendar,
  FakeClock,
  FakeCrashReporter,
  FakeDateTimeInput,
  FakeDeviceLock,
  FakeFileSharing,
  FakeNetwork,
  FakeTokenVault,
} from '../doubles/device';
import { FakeDownloadStore } from '../doubles/downloadStore';
import { FakeKeyValueStore } from '../doubles/keyValueStore';
import { FakeReminders } from '../doubles/reminders';

/** In-memory device services, and the fake server that they reach. */
export function createTestPhone(server = createFakeServer()) {
  const network = new FakeNetwork();
  const reminders = new FakeReminders();
  const openedUrls: string[] = [];
  const services = {
    api: createFakeApi(server, network),
    audioOutput: new FakeAudioOutput(),
    calendar: new FakeCalendar(),
    clock: new FakeClock(),
    crashReporter: new FakeCrashReporter(),
    createReminder: reminders.createReminder as AppServices['createReminder'],
    DateTimeInput: FakeDateTimeInput,
    deviceLock: new FakeDeviceLock(),
    downloadStore: new FakeDownloadStore(),
    fileSharing: new FakeFileSharing(),
    keyValueStore: new FakeKeyValueStore(),
    network,
    openUrl: async (url: string) => openedUrls.push(url),
    setNativeTheme: jest.fn(),
    tokenVault: new FakeTokenVault(),
  } satisfies AppServices;
  return { ...services, server, reminders, openedUrls };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** For tests of stores and services, which need no screens. */
export function installTestPhone(phone = createTestPhone()) {
  installServices(phone);
  phone.api.setCredentials(sessionCredentials);
  return phone;
}

/** Signs `member` in on an installed phone, without the screens. */
export async function signInTestPhone({ server }: TestPhone, member = createMember()) {
  const { installId, code: storedCode } = useSessionStore.getState();
  const codeUsed = storedCode ?? CODES.oneCourse;
  const code = server.codes.find((candidate) => candidate.code === codeUsed)!;
  const token = server.issueToken({ installId, code, member });
  await startMemberSession({ token, member, codeUsed });
}
