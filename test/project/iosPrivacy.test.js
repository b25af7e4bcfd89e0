import {readPlist, readText} from './projectFiles';

const infoPlist = readPlist('ios/Tactus/Info.plist');

test('the microphone has the only purpose string', () => {
  const purposeStrings = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(purposeStrings).toEqual([
    ['NSMicrophoneUsageDescription', expect.stringContaining('on this device')],
  ]);
});

test('only the microphone permission handler is compiled', () => {
  expect(readText('ios/Podfile')).toContain(
    "setup_permissions(['Microphone'])",
  );
});

test('the app has no background mode', () => {
  expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('ios/Tactus/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});
