import {dependencies} from '../../package.json';
import {findFiles, readText, readXmlElements} from './projectFiles';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const EXTRACTION_RULES =
  'android/app/src/main/res/xml/data_extraction_rules.xml';
const DEVICE_INFO_DIRECTORY = 'node_modules/react-native-device-info/android';

const EXPECTED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
];

const readPermissions = manifestPath =>
  readXmlElements(manifestPath, 'uses-permission').map(element =>
    element.getAttribute('android:name'),
  );

describe('permissions', () => {
  test('the app requests only RECORD_AUDIO and VIBRATE', () => {
    expect(readPermissions(MAIN_MANIFEST)).toEqual(EXPECTED_PERMISSIONS);
  });

  test('the libraries request no others', () => {
    const libraryPermissions = Object.keys(dependencies)
      .flatMap(name =>
        findFiles(`node_modules/${name}`, /src.main.AndroidManifest\.xml$/),
      )
      .flatMap(readPermissions);

    expect(new Set(libraryPermissions)).toEqual(new Set(EXPECTED_PERMISSIONS));
  });

  test('the release manifest removes INTERNET and adds nothing', () => {
    const rules = readXmlElements(RELEASE_MANIFEST, 'uses-permission').map(
      element => [
        element.getAttribute('android:name'),
        element.getAttribute('tools:node'),
      ],
    );

    expect(rules).toEqual([['android.permission.INTERNET', 'remove']]);
  });
});

describe('backups', () => {
  const [application] = readXmlElements(MAIN_MANIFEST, 'application');

  test('backup is disabled', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test('the manifest references the data extraction rules', () => {
    expect(application.getAttribute('android:dataExtractionRules')).toBe(
      '@xml/data_extraction_rules',
    );
  });

  test('cloud backup and device transfer exclude the database', () => {
    const exclusions = readXmlElements(EXTRACTION_RULES, 'exclude').map(
      element => [
        element.parentNode.tagName,
        element.getAttribute('domain'),
        element.getAttribute('path'),
      ],
    );

    expect(exclusions).toEqual([
      ['cloud-backup', 'database', '.'],
      ['device-transfer', 'database', '.'],
    ]);
  });
});

test('the app has no service that could record in the background', () => {
  expect(readXmlElements(MAIN_MANIFEST, 'service')).toHaveLength(0);
});

test.each([
  ['link', 'build.gradle', 'com.android.installreferrer'],
  [
    'query',
    'src/main/java/com/learnium/RNDeviceInfo/RNDeviceModule.java',
    'new RNInstallReferrerClient',
  ],
])("device-info does not %s Play's install referrer", (_, filePath, code) => {
  expect(readText(`${DEVICE_INFO_DIRECTORY}/${filePath}`)).not.toContain(code);
});
