import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { languages } from '../../contract/protocol';
import { devDependencies } from '../../package.json';
import { managementModule } from '../management-library';

const checkout = path.resolve(__dirname, '../..');
const modules = path.join(checkout, 'node_modules');
const scratch = fs.mkdtempSync(path.join(tmpdir(), 'satchel-native-'));
afterAll(() => fs.rmSync(scratch, { recursive: true, force: true }));

const run = (cwd, tool, args, settings = {}) =>
  execFileSync(process.execPath, [path.join(modules, 'expo/bin', tool), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      PATH: process.env.PATH,
      HOME: scratch,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...settings,
    },
  });

/** Generates both native projects in a copy of what the app config reads. */
async function prebuild(settings, files = {}) {
  const project = fs.mkdtempSync(path.join(scratch, 'project-'));
  const needed = [
    'app.config.ts',
    'react-native.config.js',
    'package.json',
    'assets/images',
    'contract',
    'plugins',
  ];
  for (const name of needed)
    fs.cpSync(path.join(checkout, name), path.join(project, name), { recursive: true });
  fs.symlinkSync(modules, path.join(project, 'node_modules'), 'junction');
  for (const [name, content] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(path.join(project, name)), { recursive: true });
    fs.writeFileSync(path.join(project, name), content);
  }
  const template = path.join(modules, 'expo/template.tgz');
  run(project, 'cli', ['prebuild', '--no-install', '--template', template], settings);

  // Prebuild copies Expo and React Native into `dependencies`, which must not be why they link.
  fs.cpSync(path.join(checkout, 'package.json'), path.join(project, 'package.json'));

  const read = (name) => fs.readFileSync(path.join(project, name), 'utf8');
  const linked = (platform) =>
    JSON.parse(
      run(project, 'autolinking', ['react-native-config', '--json', '--platform', platform]),
    ).dependencies;
  const { manifest } = await XML.parseXMLAsync(read('android/app/src/main/AndroidManifest.xml'));
  return {
    read,
    manifest,
    application: manifest.application[0],
    resource: (name) => XML.parseXMLAsync(read(`android/app/src/main/res/xml/${name}.xml`)),
    info: plist.parse(read('ios/Satchel/Info.plist')),
    linked: { android: Object.keys(linked('android')), ios: Object.keys(linked('ios')) },
    expoModules: (platform) =>
      JSON.parse(
        run(project, 'autolinking', ['resolve', '--json', '--platform', platform]),
      ).modules.map(({ packageName }) => packageName),
    extra: JSON.parse(run(project, 'cli', ['config', '--json', '--type', 'public'], settings))
      .extra,
  };
}

const names = (elements) => elements.map(({ $ }) => $['android:name']);
const isFirebase = (name) => name.includes('firebase');

describe('a build with no settings', () => {
  let built;
  beforeAll(async () => (built = await prebuild({})), 300_000);

  test('asks Android for only the permissions it needs, its libraries included', async () => {
    const asked = new Set();
    const libraries = [
      ...built.linked.android.filter((name) => !name.startsWith('expo')),
      ...fs.readdirSync(modules).filter((name) => name.startsWith('expo')),
    ];
    for (const library of libraries) {
      const file = path.join(modules, library, 'android/src/main/AndroidManifest.xml');
      if (!fs.existsSync(file)) continue;
      const { manifest } = await XML.readXMLAsync({ path: file });
      names(manifest['uses-permission'] ?? []).forEach((name) => asked.add(name));
    }
    for (const { $ } of built.manifest['uses-permission']) {
      asked[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
    }
    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('links every library that has native code, though all are development dependencies', () => {
    const filesOf = (name) => fs.readdirSync(path.join(modules, name));
    const libraries = Object.keys(devDependencies).filter(
      (name) => !isFirebase(name) && name !== 'jest-expo',
    );
    const unlinked = (folder, linked) =>
      libraries.filter((name) => filesOf(name).includes(folder) && !linked.includes(name));
    expect(libraries).toEqual(expect.arrayContaining(['expo-camera', 'react-native-pdf']));
    expect(unlinked('android', [...built.linked.android, ...built.expoModules('android')])).toEqual(
      [],
    );
    expect(unlinked('ios', [...built.linked.ios, ...built.expoModules('apple')])).toEqual([
      '@mattermost/react-native-emm',
    ]);
  });

  test('explains each iOS permission in each language', () => {
    const keys = Object.keys(built.info).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    const texts = languages.flatMap((tag) => {
      const strings = built.read(`ios/Satchel/Supporting/${tag}.lproj/InfoPlist.strings`);
      return keys.map((key) => strings.match(`${key} = "([^"]*Satchel[^"]*)";`)[1]);
    });
    expect(new Set(texts).size).toBe(17 * 5);
  });

  test('allows cleartext to 127.0.0.1 alone', async () => {
    expect(built.application.$['android:networkSecurityConfig']).toBe('@xml/network_security');
    expect((await built.resource('network_security'))['network-security-config']).toEqual({
      'base-config': [
        {
          $: { cleartextTrafficPermitted: 'false' },
          'trust-anchors': [{ certificates: [{ $: { src: 'system' } }] }],
        },
      ],
      'domain-config': [
        {
          $: { cleartextTrafficPermitted: 'true' },
          domain: [{ _: '127.0.0.1', $: { includeSubdomains: 'false' } }],
        },
      ],
    });
    expect(built.info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
      NSExceptionDomains: { '127.0.0.1': { NSExceptionAllowsInsecureHTTPLoads: true } },
    });
  });

  test('keeps its files out of backups, transfers and the Files app', async () => {
    expect(built.application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/no_extraction',
    });
    const rules = (await built.resource('no_extraction'))['data-extraction-rules'];
    for (const route of ['cloud-backup', 'device-transfer']) {
      const domains = rules[route][0].exclude.map(({ $ }) => $.domain);
      expect(domains).toEqual(expect.arrayContaining(['root', 'file', 'database', 'sharedpref']));
    }
    expect(built.info).not.toHaveProperty('UIFileSharingEnabled');
    expect(built.info).not.toHaveProperty('LSSupportsOpeningDocumentsInPlace');
  });

  test('declares each managed setting that the app reads', async () => {
    const { restrictions } = await built.resource('app_restrictions');
    const keys = ['serverAddress', ...require('../../src/platform/managed-identity').managedKeys];
    expect(restrictions.restriction.map(({ $ }) => $['android:key'])).toEqual(keys);
    expect(names(built.application['meta-data'])).toContain('android.content.APP_RESTRICTIONS');
    for (const key of keys)
      expect(built.read('android/app/src/main/res/values/strings.xml')).toContain(
        `"managed_${key}"`,
      );
  });

  test("brings the management library's Kotlin into line with React Native's", () => {
    const bridge = 'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/bridge';
    const parameters = (file) => built.read(file).match(/fun onActivityResult\((.*)\)/)[1];
    expect(parameters(managementModule)).toBe(parameters(`${bridge}/ActivityEventListener.kt`));
    expect(new Set(built.read(managementModule).match(/[\w.]*currentActivity/g))).toEqual(
      new Set(['reactApplicationContext.currentActivity']),
    );
  });

  test('runs on Android 10 and tablets, rotates, takes the redirect and wakes in the background', () => {
    const [activity] = built.application.activity;
    expect(built.read('android/gradle.properties')).toContain('android.minSdkVersion=29');
    expect(activity.$['android:screenOrientation']).toBe('unspecified');
    expect(activity['intent-filter'].flatMap(({ data = [] }) => data)).toEqual([
      { $: { 'android:scheme': 'satchel' } },
    ]);
    expect(built.application.$['android:supportsRtl']).toBe('true');
    expect(built.read('ios/Satchel.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
    expect(built.info.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(built.info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('satchel');
    expect(built.info.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
  });

  test('has no crash reports, push service or usage uploader', () => {
    expect(Object.values(built.linked).flat().filter(isFirebase)).toEqual([]);
    expect(built.extra).toEqual({ crashReports: false });
    expect(plist.parse(built.read('ios/Satchel/Satchel.entitlements'))).toEqual({});
    expect(built.application.service).toMatchObject([{ $: { 'tools:node': 'remove' } }]);
  });
});

test("a build takes a company's settings and its Firebase files", async () => {
  const settings = {
    SATCHEL_APP_ID: 'example.files',
    SATCHEL_SERVER: 'https://files.example',
    SATCHEL_TRUST_ADDED_AUTHORITIES: '1',
  };
  const built = await prebuild(settings, {
    'firebase/google-services.json': '{}',
    'firebase/GoogleService-Info.plist': plist.build({ BUNDLE_ID: 'example.files' }),
  });
  expect(built.extra).toEqual({ serverAddress: 'https://files.example', crashReports: true });
  expect(built.linked.android.filter(isFirebase)).toHaveLength(2);
  expect(built.linked.ios.filter(isFirebase)).toHaveLength(2);
  expect(built.read('android/app/build.gradle')).toMatch(
    /applicationId 'example.files'[^]*firebase.crashlytics/,
  );
  expect(built.read('ios/Satchel/AppDelegate.swift')).toContain('FirebaseApp.configure()');
  expect(built.read('android/app/src/main/res/xml/network_security.xml')).toContain('src="user"');
  expect(built.application.service).toBeUndefined();
}, 300_000);

test('both phones bundle, each with its own adapters', () => {
  const output = path.join(scratch, 'bundles');
  // The Hermes compiler is not shipped for Linux on Arm.
  const bytecode = process.platform !== 'linux' || process.arch === 'x64';
  const args = ['--platform', 'ios', '--platform', 'android', '--output-dir', output];
  run(checkout, 'cli', ['export', ...args, ...(bytecode ? [] : ['--no-bytecode'])]);

  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(output, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    const bundle = fs.readFileSync(path.join(output, fileMetadata[platform].bundle));
    expect(bundle.toString('hex', 0, 4) === 'c61fbc03').toBe(bytecode);
    expect(bundle.includes('satchel-refresh')).toBe(true);
    expect(bundle.includes('satchel-shelf')).toBe(false);
    expect(bundle.includes('com.apple.configuration.managed')).toBe(platform === 'ios');
  }
}, 900_000);
