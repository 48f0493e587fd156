import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { load } from 'cheerio';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '..');
const CONFIG = ['app.config.ts', 'react-native.config.js', 'package.json', 'plugins', 'assets'];
const run = promisify(execFile);

/** The native projects that `expo prebuild` makes from a copy of the app's config. */
function setUpProjects({ files = {}, settings = {} }) {
  let folder;
  const tool = (name, args, more = {}) =>
    run(join(ROOT, 'node_modules/.bin', name), args, {
      cwd: folder,
      env: { PATH: process.env.PATH, HOME: folder, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings, ...more },
    });
  const read = (name) => readFile(join(folder, name), 'utf8');
  const xml = async (name) => load(await read(name), { xml: true });

  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), 'haabaan-prebuild-'));
    for (const name of CONFIG) await cp(join(ROOT, 'apps/mobile', name), join(folder, name), { recursive: true });
    for (const [name, text] of Object.entries(files)) await writeFile(join(folder, name), text);
    await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
    await tool('expo', ['prebuild', '--no-install']);
  });
  afterAll(() => rm(folder, { recursive: true, force: true }));

  return {
    tool,
    read,
    has: (name) => existsSync(join(folder, name)),
    manifest: (variant = 'main') => xml(`android/app/src/${variant}/AndroidManifest.xml`),
    info: () => read('ios/Haabaan/Info.plist'),
    async linked(platform) {
      const { stdout } = await tool('expo-modules-autolinking', ['react-native-config', '--json', '-p', platform]);
      return Object.keys(JSON.parse(stdout).dependencies);
    },
  };
}

const namesOf = (elements) => elements.toArray().map(({ attribs }) => attribs['android:name']);

describe('with no settings', () => {
  const app = setUpProjects({});

  test('both apps are portrait, with their icons and splash', async () => {
    expect((await app.manifest())('activity').attr('android:screenOrientation')).toBe('portrait');
    expect(await app.info()).not.toContain('Landscape');
    expect(await app.read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
    for (const picture of [
      'android/app/src/main/res/drawable-xxhdpi/notification_icon.png',
      'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png',
      'ios/Haabaan/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
      'ios/Haabaan/Images.xcassets/SplashScreenLogo.imageset/image@3x.png',
    ]) {
      expect(app.has(picture), picture).toBe(true);
    }
  });

  test('Android keeps only the permissions in use, of all that its libraries ask for', async () => {
    const $ = await app.manifest();
    const asked = new Set(namesOf($('uses-permission')));
    const { dependencies } = JSON.parse(await app.read('package.json'));
    for (const library of [...Object.keys(dependencies), 'expo-file-system']) {
      const manifest = `node_modules/${library}/android/src/main/AndroidManifest.xml`;
      if (!app.has(manifest)) continue;
      for (const name of namesOf(load(await app.read(manifest), { xml: true })('uses-permission'))) asked.add(name);
    }
    for (const name of namesOf($('uses-permission[tools\\:node=remove]'))) asked.delete(name);
    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('Android allows plain http in debug builds only', async () => {
    const cleartext = async (variant) =>
      (await app.manifest(variant))('application').attr('android:usesCleartextTraffic');
    expect([await cleartext('main'), await cleartext('debug')]).toEqual(['false', 'true']);
  });

  test('iOS asks only for the local network, which a release build closes', async () => {
    const info = await app.info();
    expect(info.match(/\w+UsageDescription/g)).toEqual(['NSLocalNetworkUsageDescription']);
    expect(info).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
    expect(await app.read('ios/Haabaan/Haabaan.entitlements')).not.toContain('<key>');

    const [, script] = /shellScript = (".*plutil.*");/.exec(await app.read('ios/Haabaan.xcodeproj/project.pbxproj'));
    const edits = async (CONFIGURATION) => {
      const env = { CONFIGURATION, SCRIPT_INPUT_FILE_0: 'Info.plist' };
      return (await run('/bin/sh', ['-c', `exec 3>&1; plutil() { echo "$@" >&3; }; ${JSON.parse(script)}`], { env }))
        .stdout;
    };
    expect(await edits('Debug')).toBe('');
    expect((await edits('Release')).trim().split('\n')).toEqual([
      '-remove NSBonjourServices Info.plist',
      '-remove NSLocalNetworkUsageDescription Info.plist',
      '-replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO Info.plist',
    ]);
  });

  test('a release build refuses a server that is not https', async () => {
    const embed = [
      'export:embed',
      '--platform',
      'android',
      '--dev',
      'false',
      '--entry-file',
      'index.ts',
      '--bundle-output',
      'out.js',
    ];
    await expect(app.tool('expo', embed, { EXPO_PUBLIC_SERVER_URL: 'http://127.0.0.1:4000' })).rejects.toThrow(
      'A release build needs an https address',
    );
  });

  test.each(['ios', 'android'])('Firebase is not linked on %s', async (platform) => {
    const linked = await app.linked(platform);
    expect(linked).toContain('react-native-maps');
    expect(linked.join()).not.toContain('firebase');
  });
});

describe('with a server, a maps key and a Firebase project', () => {
  const app = setUpProjects({
    files: { 'google-services.json': '{}', 'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>' },
    settings: {
      EXPO_PUBLIC_SERVER_URL: 'https://homes.example',
      ANDROID_MAPS_KEY: 'maps-key',
      APP_ID: 'example.homes',
    },
  });

  test('listing links and Google’s sign-in open the app', async () => {
    const $ = await app.manifest();
    expect($('[android\\:autoVerify=true] data').attr()).toEqual({
      'android:scheme': 'https',
      'android:host': 'homes.example',
      'android:pathPrefix': '/listing/',
    });
    expect($('data[android\\:scheme="example.homes"]')).toHaveLength(1);
    expect(await app.read('ios/Haabaan/Haabaan.entitlements')).toContain('applinks:homes.example');
    expect(await app.info()).toContain('<string>example.homes</string>');
  });

  test('Android has its maps key, and does not register for Google’s push service', async () => {
    const $ = await app.manifest();
    const value = (name) => $(`meta-data[android\\:name="${name}"]`).attr('android:value');
    expect(value('com.google.android.geo.API_KEY')).toBe('maps-key');
    expect(value('firebase_messaging_auto_init_enabled')).toBe('false');
  });

  test('Crashlytics is linked and started on both', async () => {
    for (const platform of ['ios', 'android']) {
      expect(await app.linked(platform)).toContain('@react-native-firebase/crashlytics');
    }
    expect(await app.read('android/app/build.gradle')).toContain('com.google.firebase.crashlytics');
    expect(await app.read('ios/Haabaan/AppDelegate.swift')).toContain('FirebaseApp.configure()');
    expect(JSON.parse(await app.read('ios/Podfile.properties.json'))['ios.useFrameworks']).toBe('dynamic');
    expect(app.has('android/app/google-services.json') && app.has('ios/Haabaan/GoogleService-Info.plist')).toBe(true);
  });
});
