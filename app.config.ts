import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Satchel',
  slug: 'satchel',
  version: '0.1.0',
  scheme: 'satchel',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.satchel.container', supportsTablet: true },
  android: { package: 'app.satchel.container' },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
