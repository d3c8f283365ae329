import fs from 'node:fs';
import path from 'node:path';

import {
  compactXml,
  listMatches,
  mergePermissions,
  readMatchingFiles,
} from './test-support/native-files';
import { generateNativeProjects, type NativeProjects } from './test-support/prebuild';

let projects: NativeProjects;

function readGeneratedFile(relativePath: string): string {
  return compactXml(fs.readFileSync(path.join(projects.directory, relativePath), 'utf8'));
}

beforeAll(async () => {
  projects = await generateNativeProjects();
}, 120_000);

afterAll(() => fs.rmSync(projects.directory, { recursive: true }));

test("no deep link opens the router's built-in sitemap", () => {
  expect(projects.routerOptions.sitemap).toBe(false);
});

describe('Android', () => {
  const GOOGLE_SDK_PATTERN = /com\.google\.(android\.(gms|play)|mlkit|firebase)|camera-mlkit/;
  const readAppManifest = (sourceSet: string) =>
    readGeneratedFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);

  function readManifests(variant: 'debug' | 'release'): string[] {
    const pathPattern = new RegExp(`^src/(main|${variant})/AndroidManifest\\w*\\.xml$`);
    return [
      readAppManifest('main'),
      readAppManifest(variant),
      ...projects.androidLibraries.flatMap(({ sourceDirectory }) =>
        readMatchingFiles(sourceDirectory, pathPattern),
      ),
    ];
  }

  function listGoogleSdkLines(directory: string): string[] {
    return readMatchingFiles(directory, /^(app\/)?[^/]+\.gradle(\.kts)?$/)
      .flatMap((script) => script.split('\n'))
      .filter((line) => GOOGLE_SDK_PATTERN.test(line));
  }

  test('the release has exactly the allowed permissions', () => {
    expect(mergePermissions(readManifests('release'))).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('a development build can reach Metro', () => {
    expect(mergePermissions(readManifests('debug'))).toContain('INTERNET');
  });

  test('the release declares no service or receiver', () => {
    expect(readManifests('release').join('\n')).not.toMatch(/<(service|receiver)\b/);
  });

  test.each([
    'android:allowBackup="false"',
    'android:fullBackupContent="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ])('the application has %s', (attribute) => {
    expect(readAppManifest('main').match(/<application[^>]*>/)?.[0]).toContain(attribute);
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', (section) => {
    const rules = readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml');
    const sectionXml = rules.match(new RegExp(`<${section}>.*</${section}>`))?.[0] ?? '';

    expect(listMatches(sectionXml, /<exclude domain="(\w+)" path="\."/g)).toEqual([
      'database',
      'external',
      'file',
      'root',
      'sharedpref',
    ]);
  });

  test("the app's own Gradle files name no Google SDK", () => {
    expect(listGoogleSdkLines(path.join(projects.directory, 'android'))).toEqual([]);
  });

  test('libraries name a Google SDK only in configurations that the release omits', () => {
    const usages = projects.androidLibraries.flatMap(({ name, sourceDirectory }) =>
      listGoogleSdkLines(sourceDirectory).map(
        (line) => `${name}: ${line.match(/(?:add\()?(\w+)/)?.[1]}`,
      ),
    );

    expect([...new Set(usages)]).toEqual([
      'expo-camera: barcodeDependencyConfiguration',
      'expo-dev-launcher: debugOnly',
    ]);
  });

  test('expo-camera is built from source, because its prebuilt artifact depends on ML Kit', () => {
    const camera = projects.androidLibraries.find(({ name }) => name === 'expo-camera');

    expect(camera?.isPrebuilt).toBe(false);
  });

  test("burnt's Android project, whose script needs Gradle 7, is not linked", () => {
    expect(projects.androidLibraries.map(({ name }) => name)).not.toContain('burnt');
  });

  test('the Gradle properties keep those configurations out of the release', () => {
    const properties = readGeneratedFile('android/gradle.properties');

    expect(properties).toMatch(/^expo\.camera\.barcode-scanner-enabled=false$/m);
    expect(properties).not.toContain('configureInRelease');
  });

  test('the release removes the ML Kit download request', () => {
    expect(readAppManifest('release')).toContain(
      '<meta-data android:name="com.google.mlkit.vision.DEPENDENCIES" tools:node="remove"/>',
    );
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readGeneratedFile('ios/OutdoorSafety/Info.plist');
  const readPrivacyManifest = () => readGeneratedFile('ios/OutdoorSafety/PrivacyInfo.xcprivacy');
  const readLibraryManifests = (directory: string) =>
    readMatchingFiles(directory, /PrivacyInfo\.xcprivacy$/).join('\n');

  test('Info.plist has exactly the allowed usage descriptions', () => {
    expect(listMatches(readInfoPlist(), /<key>(\w+UsageDescription\w*)</g)).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationTemporaryUsageDescriptionDictionary',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("no usage description is a library's generic default", () => {
    expect(readInfoPlist()).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test("a build phase that depends on Info.plist strips the launcher's keys from a release", () => {
    const xcodeProject = readGeneratedFile('ios/OutdoorSafety.xcodeproj/project.pbxproj');
    const phase = xcodeProject.match(/Keys for Release \*\/ = \{.*?\n\t\t\};/s)?.[0];

    expect(phase).toMatch(/inputPaths = \(\s*"\$\(TARGET_BUILD_DIR\)\/\$\(INFOPLIST_PATH\)"/);
    expect(phase).toContain('Delete :NSBonjourServices');
    expect(phase).toContain('Delete :NSLocalNetworkUsageDescription');
    // The script keeps a description without this text.
    expect(readInfoPlist()).toContain(
      'NSLocalNetworkUsageDescription</key><string>Expo Dev Launcher',
    );
  });

  test.each(['UIBackgroundModes', 'UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])(
    'Info.plist has no %s',
    (key) => {
      expect(readInfoPlist()).not.toContain(key);
    },
  );

  test('only the tel scheme can be queried', () => {
    expect(readInfoPlist()).toContain(
      'LSApplicationQueriesSchemes</key><array><string>tel</string></array>',
    );
  });

  test('only the location handlers of react-native-permissions are compiled', () => {
    const setupCall =
      readGeneratedFile('ios/Podfile').match(/setup_permissions\(.*?\)/s)?.[0] ?? '';

    expect(listMatches(setupCall, /'(\w+)'/g)).toEqual(['LocationAccuracy', 'LocationWhenInUse']);
  });

  test('the privacy manifest declares no collected data and no tracking', () => {
    expect(readPrivacyManifest()).toContain('NSPrivacyCollectedDataTypes</key><array/>');
    expect(readPrivacyManifest()).toContain('NSPrivacyTracking</key><false/>');
  });

  test('the privacy manifest has exactly the required-reason APIs of the libraries', () => {
    const categoryPattern = /NSPrivacyAccessedAPICategory(\w+)/g;
    const libraryManifests = projects.iosPackageDirectories.map(readLibraryManifests).join('\n');

    expect(listMatches(readPrivacyManifest(), categoryPattern)).toEqual(
      listMatches(libraryManifests, categoryPattern),
    );
  });

  test('only the image picker declares a collected data type of its own', () => {
    const directories = projects.iosPackageDirectories.filter((directory) =>
      readLibraryManifests(directory).includes('<string>NSPrivacyCollectedDataType'),
    );

    expect(directories.map((directory) => path.basename(directory))).toEqual([
      'react-native-image-picker',
    ]);
  });
});
