import { getServices } from '../services/appServices';
import { runInBackground } from '../services/crashService';
import { loadSettings, useSettingsStore } from '../stores/settingsStore';
import type { StartupTask } from '../types/startup';

function setCrashReportsEnabled(isEnabled: boolean): void {
  runInBackground(getServices().crashReporter.setEnabled(isEnabled), 'setCrashReportsEnabled');
}

export const settingsStartup: StartupTask = {
  load: loadSettings,
  start() {
    setCrashReportsEnabled(useSettingsStore.getState().crashReports);
    return useSettingsStore.subscribe(({ crashReports }, previousSettings) => {
      if (crashReports !== previousSettings.crashReports) {
        setCrashReportsEnabled(crashReports);
      }
    });
  },
};
