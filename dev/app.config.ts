import { createExpoConfig } from '@stillpond/app/configs/native/expoConfig.js';
import type { ConfigContext, ExpoConfig } from 'expo/config';

const DEFAULT_API_URL = 'http://localhost:4000';

/** The release's configuration, with a browser target, notifications and a plain-http server. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { plugins = [], extra, ...config } = createExpoConfig(projectRoot);
  return {
    ...config,
    platforms: ['ios', 'android', 'web'],
    web: { favicon: config.icon },
    plugins: [...plugins, 'expo-notifications'],
    extra: { ...extra, apiUrl: extra.apiUrl ?? DEFAULT_API_URL },
  };
}
