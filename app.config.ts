// The settings that it reads are described in docs/phones.md.
import 'tsx/cjs';
import fs from 'node:fs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { languages } from './contract/protocol';
import { version } from './package.json';
import { brand } from './plugins/brand';
import { withHttpsOnly } from './plugins/https-only';
import { withManagedConfig } from './plugins/managed-config';
import { withManagementLibrary } from './plugins/management-library';
import { withNoBackups } from './plugins/no-backups';
import { withNoOutsideServices } from './plugins/no-outside-services';
import { usageDescriptions } from './plugins/permission-texts';

const { env } = process;
const appId = env.SATCHEL_APP_ID || 'app.satchel.container';
const buildNumber = env.SATCHEL_BUILD_NUMBER || '1';
const image = (name: string) => `./assets/images/${name}.png`;

/** Libraries and the project template ask for these, and Satchel has no use for them. */
const blockedPermissions = [
  'android.permission.CHANGE_NETWORK_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

function libraryPlugins(crashReports: boolean): ExpoConfig['plugins'] {
  const firebase: ExpoConfig['plugins'] = [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
  ];
  const firebaseLinking = {
    useFrameworks: 'static',
    forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
  };
  const splash = { image: image('splash'), imageWidth: 112 };
  return [
    [
      'expo-build-properties',
      { android: { minSdkVersion: 29 }, ios: crashReports ? firebaseLinking : {} },
    ],
    [
      'expo-splash-screen',
      {
        ...splash,
        backgroundColor: brand.page,
        dark: { ...splash, backgroundColor: brand.darkPage },
      },
    ],
    ['expo-notifications', { icon: image('notification-icon'), color: brand.accent }],
    'expo-camera',
    'expo-image-picker',
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    'expo-background-task',
    'expo-localization',
    'react-native-quick-crypto',
    ...(crashReports ? firebase : []),
  ];
}

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const crashReports = fs.existsSync(`${projectRoot}/firebase`);
  const firebaseFile = (name: string) => (crashReports ? `./firebase/${name}` : undefined);

  let config: ExpoConfig = {
    name: 'Satchel',
    slug: 'satchel',
    version,
    scheme: 'satchel',
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: image('icon'),
    locales: Object.fromEntries(languages.map((tag) => [tag, { ios: usageDescriptions(tag) }])),
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      supportsTablet: true,
      googleServicesFile: firebaseFile('GoogleService-Info.plist'),
      infoPlist: { ...usageDescriptions('en'), CFBundleLocalizations: [...languages] },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      adaptiveIcon: {
        foregroundImage: image('adaptive-icon'),
        monochromeImage: image('adaptive-icon'),
        backgroundColor: brand.accent,
      },
      googleServicesFile: firebaseFile('google-services.json'),
      blockedPermissions,
    },
    web: { bundler: 'metro', output: 'single', favicon: image('favicon') },
    plugins: libraryPlugins(crashReports),
    extra: { serverAddress: env.SATCHEL_SERVER, crashReports },
  };

  // Plugins that are applied first write last, so ours prevail over the libraries'.
  config = withHttpsOnly(config, {
    development: env.SATCHEL_DEVELOPMENT === '1',
    addedAuthorities: env.SATCHEL_TRUST_ADDED_AUTHORITIES === '1',
  });
  config = withNoOutsideServices(config, { crashReports });
  return withManagementLibrary(withManagedConfig(withNoBackups(config)));
}
