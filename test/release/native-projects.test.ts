import { cp, readFile, readdir, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { WIDGET_NAME } from '@/glance/snapshot';
import { ROOT, expo } from '../support/expo-cli';

// Prebuild rewrites files, so it gets a copy, as deep in the tree as the app is.
const COPY = join(ROOT, '.prebuild');
const GENERATED = ['node_modules', 'dist', 'ios', 'android'];
const APP_GROUP = { 'com.apple.security.application-groups': ['group.app.dawnline'] };

const read = (path: string) => readFile(join(COPY, path), 'utf8');
const readPlist = async (path: string) => plist.parse(await read(join('ios', path)));

beforeAll(async () => {
  const remove = () => rm(COPY, { recursive: true, force: true });
  await remove();
  const filter = (path: string) => !GENERATED.includes(basename(path));
  await cp(join(ROOT, 'app'), COPY, { recursive: true, filter });
  await expo(COPY, ['prebuild', '--no-install']);
  return remove;
});

describe('the Xcode project', () => {
  let targets;
  const settingsOf = (name: string) => targets[name].getDefaultConfiguration().props.buildSettings;
  const entitlementsOf = (name: string) => readPlist(settingsOf(name).CODE_SIGN_ENTITLEMENTS);
  const embeddedIn = (name: string) =>
    targets[name].props.buildPhases
      .filter(({ props }) => props.isa === 'PBXCopyFilesBuildPhase')
      .flatMap(({ props }) => props.files.map((file) => file.props.fileRef.props.path))
      .sort();

  beforeAll(() => {
    const project = XcodeProject.open(join(COPY, 'ios/Dawnline.xcodeproj/project.pbxproj'));
    targets = Object.fromEntries(project.rootObject.props.targets.map((t) => [t.props.name, t]));
  });

  test('embeds the widgets and the watch app in the phone app, and the complication in the watch app', () => {
    expect(embeddedIn('Dawnline')).toEqual(['DawnlineWatch.app', 'ExpoWidgetsTarget.appex']);
    expect(embeddedIn('DawnlineWatch')).toEqual(['DawnlineComplication.appex']);
  });

  test.each([
    ['Dawnline', 'app.dawnline'],
    ['ExpoWidgetsTarget', 'app.dawnline.ExpoWidgetsTarget'],
    ['DawnlineWatch', 'app.dawnline.watchkitapp'],
    ['DawnlineComplication', 'app.dawnline.watchkitapp.complication'],
  ])('gives %s its id and the app group', async (name, id) => {
    expect(settingsOf(name).PRODUCT_BUNDLE_IDENTIFIER).toBe(id);
    expect(await entitlementsOf(name)).toMatchObject(APP_GROUP);
  });

  test('gives the watch app the phone app’s version, as the App Store requires', async () => {
    const { CFBundleShortVersionString: version } = await readPlist('Dawnline/Info.plist');
    expect(settingsOf('DawnlineWatch').MARKETING_VERSION).toBe(version);
  });

  test('runs on tablets, and may read HealthKit and use the server’s passkeys', async () => {
    expect(settingsOf('Dawnline').TARGETED_DEVICE_FAMILY).toBe('1,2');
    expect(await entitlementsOf('Dawnline')).toMatchObject({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.associated-domains': ['webcredentials:api.dawnline.test'],
    });
  });

  test('asks only for the camera, a photo and reading health data', async () => {
    // Expo adds this one for dev builds, with a build phase that takes it out of a release.
    const { NSLocalNetworkUsageDescription, ...info } = await readPlist('Dawnline/Info.plist');
    const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSHealthShareUsageDescription',
      // Never shown, but the App Store refuses an upload that links HealthKit without it.
      'NSHealthUpdateUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(info.UIBackgroundModes).toContain('processing');
  });

  test('adopts the scene life cycle, without which an Xcode 27 build crashes at launch', async () => {
    expect(await readPlist('Dawnline/Info.plist')).toHaveProperty('UIApplicationSceneManifest');
    expect(await read('ios/Dawnline/AppDelegate.swift')).toContain(
      'ExpoReactNativeFactoryProvider',
    );
  });

  test('starts the React host on a background launch that connects no scene', async () => {
    expect(await read('ios/Dawnline/AppDelegate.swift')).toMatch(
      /let factory = .*initializeReactHost\(.*return super\.application\(application, didFinishLaunching/s,
    );
  });

  test('keeps the app’s documents out of backups', async () => {
    expect(await read('ios/Dawnline/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });
});

describe('the Android project', () => {
  const MAIN = 'android/app/src/main';
  const nameOf = ({ $ }) => $['android:name'];
  let manifest;

  beforeAll(async () => {
    const path = join(COPY, MAIN, 'AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
  });

  test('asks to read health data, never to write it, and for no microphone or storage', () => {
    const asked = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map((permission) => nameOf(permission).replace('android.permission.', ''));
    const metrics = ['SLEEP', 'HEART_RATE_VARIABILITY', 'RESTING_HEART_RATE', 'EXERCISE'];
    for (const metric of [...metrics, 'ACTIVE_CALORIES_BURNED']) {
      expect(asked).toContain(`health.READ_${metric}`);
    }
    const others = asked.filter((name) => !name.startsWith('health.READ_'));
    expect(others.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  });

  test('meets Health Connect’s terms: Android 8, and a way to the privacy page', async () => {
    const rationale = 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE';
    expect(await read('android/gradle.properties')).toContain('android.minSdkVersion=26');
    expect(JSON.stringify(manifest)).toContain(rationale);
    expect(await read(`${MAIN}/java/app/dawnline/MainActivity.kt`)).toContain(rationale);
  });

  test('gives Notifee its icon, and the repository that `expo run:android` would not find', async () => {
    const properties = await read('android/gradle.properties');
    const [{ url }] = JSON.parse(/^android\.extraMavenRepos=(.*)$/m.exec(properties)![1]!);
    expect(await readdir(join(COPY, 'android/app', url, 'app/notifee'))).toContain('core');
    const icons = await readdir(join(COPY, MAIN, 'res/mipmap-xxhdpi'));
    expect(icons).toContain('ic_launcher_monochrome.webp');
  });

  test('has the widget that the app updates, and no backup', () => {
    const [application] = manifest.application;
    expect(application.receiver.map(nameOf)).toContain(`.widget.${WIDGET_NAME}`);
    expect(application.$['android:allowBackup']).toBe('false');
  });

  // From Android 12, allowBackup="false" does not disable device-to-device transfer.
  test('limits device-to-device transfer to shared preferences', async () => {
    const rulesName = manifest.application[0].$['android:dataExtractionRules'].slice(1);
    const resourceDirectory = join(ROOT, 'node_modules/expo-secure-store/android/src/main/res');
    const rules = await XML.readXMLAsync({ path: join(resourceDirectory, `${rulesName}.xml`) });
    const [{ include }] = rules['data-extraction-rules']['device-transfer'];
    expect(include.map(({ $ }) => $.domain)).toEqual(['sharedpref']);
  });
});
