import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';

import type { CrashReport, CrashReporter } from '../../types/device';
import { createCrashReport } from '../../utils/crashReport';

const disabledCrashReporter: CrashReporter = {
  setEnabled: () => Promise.resolve(),
  sendReport: () => undefined,
};

function convertToError({ errorType, operation, stackFrames }: CrashReport): Error {
  const error = new Error(`${errorType} in ${operation}`);
  error.stack = [`Error: ${error.message}`, ...stackFrames].join('\n');
  return error;
}

/** Crashlytics' handler, and the native crash that follows it, would send the error's message. */
function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    handleError(convertToError(createCrashReport(error, 'uncaughtError')), isFatal);
  });
}

export function createCrashReporter(): CrashReporter {
  // A build without the provider's Firebase files has no Firebase app.
  if (getApps().length === 0) {
    return disabledCrashReporter;
  }

  // This installs Crashlytics' global handler, so it must precede ours.
  const crashlytics = getCrashlytics();
  redactUncaughtErrors();

  return {
    async setEnabled(isEnabled) {
      await setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
    },
    sendReport(report) {
      if (crashlytics.isCrashlyticsCollectionEnabled) {
        recordError(crashlytics, convertToError(report));
      }
    },
  };
}
