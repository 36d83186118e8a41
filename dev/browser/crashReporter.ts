import type { CrashReporter } from '@stillpond/app/types/device';

/** Prints exactly what a phone would send to Crashlytics. */
export function createCrashReporter(): CrashReporter {
  let isCollecting = true;
  return {
    setEnabled(isEnabled) {
      isCollecting = isEnabled;
      return Promise.resolve();
    },
    sendReport(report) {
      if (isCollecting) {
        console.error(`Crash report: ${JSON.stringify(report, null, 2)}`);
      }
    },
  };
}
