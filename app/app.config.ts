import type { ConfigContext, ExpoConfig } from 'expo/config';
import { createRunOncePlugin } from 'expo/config-plugins';

import { createExpoConfig } from './configs/native/expoConfig.js';

/** Expo applies these wherever it can resolve them, and npm hoists the dev project's copies. */
const DEV_PLUGIN_NAMES = ['expo-dev-client', 'expo-dev-launcher', 'expo-dev-menu'];

/** Records the plugin as already applied. */
function skipPlugin(config: ExpoConfig, pluginName: string): ExpoConfig {
  return createRunOncePlugin<undefined>((unchangedConfig) => unchangedConfig, pluginName)(
    config,
    undefined,
  );
}

export default function createReleaseConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const config = createExpoConfig(projectRoot);
  const { apiUrl = '' } = config.extra;
  if (URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(
      `A release needs EXPO_PUBLIC_API_URL to be the server's https:// address, but it is "${apiUrl}".`,
    );
  }
  return DEV_PLUGIN_NAMES.reduce(skipPlugin, config);
}
