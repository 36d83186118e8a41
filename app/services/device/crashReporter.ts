import { Platform } from 'react-native';

import { readEnvironment } from '../../configs/environment';
import type { CrashReporter } from '../../types/device';
import type * as Crashlytics from './crashlytics';

const disabledCrashReporter: CrashReporter = {
  setEnabled: () => Promise.resolve(),
  sendReport: () => undefined,
};

/** A build without the provider's Firebase file has no Firebase in it, and reports nothing. */
export function createCrashReporter(): CrashReporter {
  if (!readEnvironment().firebasePlatforms.includes(Platform.OS)) {
    return disabledCrashReporter;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Firebase throws on import when its native module is not linked.
  const { createCrashlyticsReporter } = require('./crashlytics') as typeof Crashlytics;
  return createCrashlyticsReporter();
}
