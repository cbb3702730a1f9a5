/** Generates both native projects in a temporary copy, which needs no SDK, and reads them. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WIDGET_KINDS } from '../../core/widgets/types';

const root = mkdtempSync(join(tmpdir(), 'plainair-prebuild-'));
const read = (path) => readFileSync(join(root, path), 'utf8');
const readPlist = (path) => read(`ios/${path}`).replace(/>\s+</g, '><');
const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const readAndroid = (path) => xml.parse(read(`android/app/src/main/${path}`));

beforeAll(() => {
  for (const path of ['package.json', 'app.config.ts', 'assets', 'targets/android/plugin']) {
    cpSync(path, join(root, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: root,
    env: {
      ...process.env,
      NODE_ENV: 'development',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(root, { recursive: true }));

test('the iOS extension is a target, and shares an app group with the app', () => {
  expect(read('ios/Plainair.xcodeproj/project.pbxproj')).toContain(
    'com.apple.product-type.app-extension',
  );
  expect(readPlist('ExpoWidgetsTarget/Info.plist')).toContain('com.apple.widgetkit-extension');
  for (const target of ['Plainair', 'ExpoWidgetsTarget']) {
    expect(readPlist(`${target}/${target}.entitlements`)).toContain(
      '<dict><key>com.apple.security.application-groups</key><array><string>group.app.plainair</string></array></dict>',
    );
  }
});

test('iOS has each kind with its choice of place, and both Lock Screen families', () => {
  for (const kind of WIDGET_KINDS) {
    expect(read('ios/ExpoWidgetsTarget/index.swift')).toContain(`${kind}()`);
    expect(read(`ios/ExpoWidgetsTarget/${kind}.swift`)).toContain('var place: String?');
  }
  expect(read('ios/ExpoWidgetsTarget/Now.swift')).toContain(
    '.accessoryCircular, .accessoryRectangular',
  );
  expect(read('ios/ExpoWidgetsTarget/NerdBoard.swift')).toContain('var fourth: String?');
});

test('Android has four widget providers, each with a setup screen and a 30-minute update', () => {
  const { receiver } = readAndroid('AndroidManifest.xml').manifest.application;
  expect(receiver.map(({ name }) => name)).toEqual(WIDGET_KINDS.map((kind) => `.widget.${kind}`));
  for (const kind of WIDGET_KINDS) {
    expect(
      readAndroid(`res/xml/widgetprovider_${kind.toLowerCase()}.xml`)['appwidget-provider'],
    ).toMatchObject({
      configure: 'app.plainair.WidgetConfigurationActivity',
      previewImage: `@drawable/${kind.toLowerCase()}_preview`,
      updatePeriodMillis: '1800000',
    });
    expect(read(`android/app/src/main/java/app/plainair/widget/${kind}.java`)).toContain(
      'extends RNWidgetProvider',
    );
  }
});

test('Android serves widget pictures from our guarded provider, in place of the library’s', () => {
  const library = 'node_modules/react-native-android-widget/android/src/main/AndroidManifest.xml';
  const { package: libraryPackage, application } = xml.parse(read(library)).manifest;
  const { name, authorities } = application.provider;
  const { manifest } = readAndroid('AndroidManifest.xml');
  const ours = 'app.plainair.widget.WidgetPictureProvider';

  expect(manifest.application.provider).toEqual([
    { name: libraryPackage + name, authorities, node: 'remove' },
    { name: ours, authorities, exported: 'true' },
  ]);
  expect(read(`android/app/src/main/java/${ours.replaceAll('.', '/')}.java`)).toContain(
    `import ${libraryPackage + name};`,
  );
  expect(manifest.queries.map(({ intent }) => intent.category.name)).toContain(
    'android.intent.category.HOME',
  );
});

test('Android asks for foreground location and the network, and nothing else', () => {
  const asked = readAndroid('AndroidManifest.xml').manifest['uses-permission'].filter(
    ({ node }) => node !== 'remove',
  );
  expect(asked.map(({ name }) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
  ]);
});

test('Android does not copy the places to a cloud backup', () => {
  expect(readAndroid('AndroidManifest.xml').manifest.application.allowBackup).toBe('false');
});

test('neither project mirrors the layout on a phone set to a right-to-left language', () => {
  expect(readAndroid('AndroidManifest.xml').manifest.application.supportsRtl).toBe('false');
  expect(readPlist('Plainair/Info.plist')).toContain('supportsRTL</key><false/>');
});

test('iOS asks for location in use, in our own words, and for nothing else', () => {
  const info = readPlist('Plainair/Info.plist');
  expect(info).toContain(
    '<key>NSLocationWhenInUseUsageDescription</key><string>Plainair uses your location only to get your forecast',
  );
  // The development client's prompt for the local network is taken out by a step of a release build.
  expect(info.match(/\w+UsageDescription\w*/g)).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(read('ios/Plainair.xcodeproj/project.pbxproj')).toContain(
    'Strip Local Network Keys for Release',
  );
  expect(info).toContain('<key>UIBackgroundModes</key><array><string>processing</string></array>');
  expect(info).toContain('com.expo.modules.backgroundtask.processing');
  expect(info).not.toContain('LiveActivities');
});

test('the iOS privacy manifest declares no tracking and no collected data', () => {
  const manifest = readPlist('Plainair/PrivacyInfo.xcprivacy');
  expect(manifest).toContain('<key>NSPrivacyTracking</key><false/>');
  expect(manifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  expect(manifest).toContain('<string>1C8F.1</string>');
});
