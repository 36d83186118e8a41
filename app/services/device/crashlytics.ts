import {
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';

import type { CrashReport, CrashReporter } from '../../types/device';
import { createCrashReport } from '../../utils/crashReport';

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

export function createCrashlyticsReporter(): CrashReporter {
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
