// The native projects repeat values that JavaScript defines. These tests keep them equal.
import path from 'node:path';

import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {COLORS, FONTS} from '../../src/constants/theme';
import {findFiles, readPlist, readText, readXmlElements} from './projectFiles';

const GRADLE_FILE = 'android/app/build.gradle';
const XCODE_PROJECT = 'ios/Tactus.xcodeproj/project.pbxproj';
const MAIN_ACTIVITY = 'android/app/src/main/java/app/tactus/MainActivity.kt';
const APP_DELEGATE = 'ios/Tactus/AppDelegate.swift';
const APP_ID = 'app.tactus';

test.each([
  [GRADLE_FILE, APP_ID, /applicationId "(.*)"/g],
  [XCODE_PROJECT, APP_ID, /PRODUCT_BUNDLE_IDENTIFIER = (.*);/g],
  [GRADLE_FILE, version, /versionName "(.*)"/g],
  [XCODE_PROJECT, version, /MARKETING_VERSION = (.*);/g],
  [MAIN_ACTIVITY, appName, /getMainComponentName.*"(.*)"/g],
  [APP_DELEGATE, appName, /withModuleName: "(.*?)"/g],
])('%s declares %s', (filePath, expectedValue, pattern) => {
  const values = Array.from(
    readText(filePath).matchAll(pattern),
    match => match[1],
  );

  expect(new Set(values)).toEqual(new Set([expectedValue]));
});

describe('fonts', () => {
  const expectedFileNames = Object.values(FONTS).map(family => `${family}.ttf`);

  test('each family has a file of the same name, as Android requires', () => {
    const fileNames = findFiles('src/resource/fonts', /\.ttf$/).map(filePath =>
      path.basename(filePath),
    );

    expect(new Set(fileNames)).toEqual(new Set(expectedFileNames));
  });

  test('iOS registers each family and the icon font', () => {
    const {UIAppFonts} = readPlist('ios/Tactus/Info.plist');

    expect(new Set(UIAppFonts)).toEqual(
      new Set([
        ...expectedFileNames.map(fileName => `fonts/${fileName}`),
        'MaterialDesignIcons.ttf',
      ]),
    );
  });
});

describe('colors', () => {
  test("Android's colors match the theme", () => {
    const colors = readXmlElements(
      'android/app/src/main/res/values/colors.xml',
      'color',
    ).map(element => [element.getAttribute('name'), element.textContent]);

    expect(colors).toContainEqual(['background', COLORS.background]);
    expect(COLORS).toMatchObject(Object.fromEntries(colors));
  });

  test("the iOS launch screen has the theme's background", () => {
    const {UIColorName} = readPlist('ios/Tactus/Info.plist').UILaunchScreen;
    const {colors} = JSON.parse(
      readText(
        `ios/Tactus/Images.xcassets/${UIColorName}.colorset/Contents.json`,
      ),
    );
    const {red, green, blue} = colors[0].color.components;

    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(
      COLORS.background,
    );
  });
});
