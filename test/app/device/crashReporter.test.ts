import { recordError } from '@react-native-firebase/crashlytics';
import { createCrashReporter } from '@stillpond/app/services/device/crashReporter';
import { createCrashReport } from '@stillpond/app/utils/crashReport';

const mockCrashlyticsHandler = jest.fn();

jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: { apiUrl: 'https://stillpond.test', firebasePlatforms: ['ios', 'android'] },
  },
}));

// As in the library's source, the first use installs a global handler that sends the message.
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics() {
    global.ErrorUtils.setGlobalHandler(mockCrashlyticsHandler);
    return { isCrashlyticsCollectionEnabled: true };
  },
  setCrashlyticsCollectionEnabled: async (crashlytics: object, isEnabled: boolean) =>
    Object.assign(crashlytics, { isCrashlyticsCollectionEnabled: isEnabled }),
  recordError: jest.fn(),
}));

const MARKER = 'my private words';
const report = createCrashReport(new TypeError(MARKER), 'saveNote');

beforeEach(() => jest.clearAllMocks());

it('records a report as an error with its type, operation and frames', () => {
  createCrashReporter().sendReport(report);

  const [, error] = jest.mocked(recordError).mock.lastCall!;
  expect(error.stack).toBe(['Error: TypeError in saveNote', ...report.stackFrames].join('\n'));
});

it('records nothing once reports are turned off', async () => {
  const crashReporter = createCrashReporter();
  await crashReporter.setEnabled(false);

  crashReporter.sendReport(report);

  expect(recordError).not.toHaveBeenCalled();
});

it.each([new Error(MARKER), MARKER])('passes the uncaught %p on without its text', (thrown) => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(thrown, true);

  const [error, isFatal] = mockCrashlyticsHandler.mock.lastCall;
  expect(error.message + error.stack).not.toContain(MARKER);
  expect(isFatal).toBe(true);
});
