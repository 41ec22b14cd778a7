import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { distinct } from '@/services/collections';
import { palette, tones } from '@/theme/palette';
import { version } from '../../package.json';

const ROOT = resolve(__dirname, '../..');
const APP_ID = 'app.ponderoo.practice';

let project;

function runExpo(command, ...args) {
  return execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin', command), ...args], {
    cwd: project,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

const generated = (path) => readFileSync(join(project, path), 'utf8');
const androidXml = (path) => XML.parseXMLAsync(generated(`android/app/src/${path}`));
const iosPlist = (path) => plist.parse(generated(`ios/Ponderoo/${path}`));
const androidName = ({ $ }) => $['android:name'];

/** The folders of the packages that a native build links. */
function linkedPackages(platform) {
  const listed = (command) =>
    JSON.parse(runExpo('autolinking', command, '--platform', platform, '--json'));
  const { reactNativePath, dependencies } = listed('react-native-config');
  return distinct([
    reactNativePath,
    ...Object.values(dependencies).map(({ root }) => root),
    ...Object.values(listed('search')).map(({ path }) => path),
  ]);
}

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'ponderoo-prebuild-'));
  for (const path of ['app.json', 'package.json', 'plugins', 'assets/brand']) {
    cpSync(join(ROOT, path), join(project, path), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  runExpo('cli', 'prebuild', '--no-install');
});

afterAll(() => rmSync(project, { recursive: true }));

describe('the generated Android project', () => {
  let manifest;
  let withLibraries;

  beforeAll(async () => {
    ({ manifest } = await androidXml('main/AndroidManifest.xml'));
    const libraries = await Promise.all(
      linkedPackages('android')
        .flatMap((folder) =>
          ['android', 'ReactAndroid'].map((part) =>
            join(folder, part, 'src/main/AndroidManifest.xml')
          )
        )
        .filter((path) => existsSync(path))
        .map((path) => XML.readXMLAsync({ path }))
    );
    withLibraries = [manifest, ...libraries.map((file) => file.manifest)];
  });

  test('a release may only vibrate, whatever the linked libraries ask for', () => {
    const removed = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(androidName);
    const asked = withLibraries.flatMap((each) => each['uses-permission'] ?? []).map(androidName);

    expect(distinct(asked).filter((name) => !removed.includes(name))).toEqual([
      'android.permission.VIBRATE',
    ]);
    // Only Gradle fetches the libraries that can ask for these, so their manifests are not here.
    expect(removed).toEqual(
      expect.arrayContaining([
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'com.google.android.gms.permission.AD_ID',
      ])
    );
  });

  test('only the debug builds get the internet back, to reach Metro', async () => {
    const buildTypes = readdirSync(join(project, 'android/app/src')).filter(
      (name) => name !== 'main'
    );
    expect(buildTypes).toEqual(['debug', 'debugOptimized']);
    for (const buildType of buildTypes) {
      const overlay = await androidXml(`${buildType}/AndroidManifest.xml`);
      expect(overlay.manifest['uses-permission']).toContainEqual({
        $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' },
      });
    }
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s takes neither the database nor the PIN',
    async (route) => {
      expect(manifest.application[0].$).toMatchObject({
        'android:allowBackup': 'false',
        'android:fullBackupContent': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
      });
      const file = await androidXml('main/res/xml/data_extraction_rules.xml');
      const [{ exclude }] = file['data-extraction-rules'][route];
      expect(exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
      expect(exclude).toContainEqual({ $: { domain: 'sharedpref', path: '.' } });
    }
  );

  test('Android 11 and later let the app see the text-to-speech service', () => {
    const actions = withLibraries
      .flatMap(({ queries }) => queries ?? [])
      .flatMap(({ intent }) => intent)
      .flatMap(({ action }) => action);
    expect(actions.map(androidName)).toContain('android.intent.action.TTS_SERVICE');
  });

  test('it has its id, version, both languages, every orientation and no updates', async () => {
    const [application] = manifest.application;
    const locales = await androidXml('main/res/xml/locales_config.xml');

    expect(generated('android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
    expect(generated('android/app/build.gradle')).toContain(`versionName "${version}"`);
    expect(locales['locale-config'].locale.map(androidName)).toEqual(['en', 'es']);
    expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test("it stays light, in the theme's colors", async () => {
    const byName = (items) => Object.fromEntries(items.map(({ $, _ }) => [$.name, _]));
    const styles = await androidXml('main/res/values/styles.xml');
    const colors = await androidXml('main/res/values/colors.xml');
    const appTheme = styles.resources.style.find(({ $ }) => $.name === 'AppTheme');

    expect(appTheme.$.parent).toBe('Theme.AppCompat.Light.NoActionBar');
    expect(byName(appTheme.item)['android:forceDarkAllowed']).toBe('false');
    expect(byName(colors.resources.color)).toEqual({
      activityBackground: palette.page,
      splashscreen_background: palette.page,
      colorPrimary: tones.accent.strong,
      iconBackground: tones.accent.strong,
    });
  });
});

describe('the generated iOS project', () => {
  test("expo-sqlite's folder is left out of backups before React Native is set up", () => {
    const sqlite = readFileSync(
      join(ROOT, 'node_modules/expo-sqlite/ios/SQLiteModule.swift'),
      'utf8'
    );
    const [, folder] = /documentDirectory\?\.appendingPathComponent\("(\w+)"\)/.exec(sqlite);
    const [launch] = /didFinishLaunchingWithOptions.*?ExpoReactNativeFactory\(/s.exec(
      generated('ios/Ponderoo/AppDelegate.swift')
    );

    expect(launch).toContain('.url(for: .documentDirectory');
    expect(launch).toContain(`.appendingPathComponent("${folder}"`);
    expect(launch).toMatch(/createDirectory.*isExcludedFromBackup = true.*setResourceValues/s);
  });

  test('it asks for no permission, Face ID included', () => {
    const keys = Object.keys(iosPlist('Info.plist'));
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('its privacy manifest ships, and declares no tracking and no collection', () => {
    expect(generated('ios/Ponderoo.xcodeproj/project.pbxproj')).toContain(
      'PrivacyInfo.xcprivacy in Resources'
    );
    expect(iosPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('it gives a reason for each kind of API that a linked library declares', () => {
    const explainedKinds = ({ NSPrivacyAccessedAPITypes: apis }) =>
      apis
        .filter((api) => api.NSPrivacyAccessedAPITypeReasons.length > 0)
        .map((api) => api.NSPrivacyAccessedAPIType);
    const needed = linkedPackages('ios').flatMap((folder) =>
      readdirSync(folder, { recursive: true })
        .filter((path) => path.endsWith('.xcprivacy'))
        .flatMap((path) => explainedKinds(plist.parse(readFileSync(join(folder, path), 'utf8'))))
    );
    expect(new Set(explainedKinds(iosPlist('PrivacyInfo.xcprivacy')))).toEqual(new Set(needed));
  });

  test('it is a light app for phones and tablets, in both languages, with no updates', () => {
    const info = iosPlist('Info.plist');
    const xcodeProject = generated('ios/Ponderoo.xcodeproj/project.pbxproj');

    expect(info).toMatchObject({
      CFBundleDisplayName: 'Ponderoo',
      CFBundleShortVersionString: version,
      CFBundleLocalizations: ['en', 'es'],
      UIUserInterfaceStyle: 'Light',
    });
    expect(info.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(xcodeProject).toContain(`PRODUCT_BUNDLE_IDENTIFIER = "${APP_ID}"`);
    expect(xcodeProject).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(iosPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });
});
