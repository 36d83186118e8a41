import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Stillpond',
  slug: 'stillpond',
  scheme: 'stillpond',
  userInterfaceStyle: 'automatic',
};

export default config;
