import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'nyc.sidelight.app';

const config: ExpoConfig = {
  name: 'Sidelight',
  slug: 'sidelight',
  scheme: 'sidelight',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID, allowBackup: false },
};

export default config;
