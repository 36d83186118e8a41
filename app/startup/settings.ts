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
    const { setNativeTheme } = getServices();
    const settings = useSettingsStore.getState();
    setNativeTheme(settings.theme);
    setCrashReportsEnabled(settings.crashReports);

    return useSettingsStore.subscribe(({ theme, crashReports }, previousSettings) => {
      if (theme !== previousSettings.theme) {
        setNativeTheme(theme);
      }
      if (crashReports !== previousSettings.crashReports) {
        setCrashReportsEnabled(crashReports);
      }
    });
  },
};
