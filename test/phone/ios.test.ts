import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { uniq } from 'es-toolkit';
import { XMLValidator } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';
import { MOBILE, read, ROOT } from './project';

const IOS = path.join(MOBILE, 'ios');
const { objects, rootObject } = parseProject(read(IOS, 'Hanken.xcodeproj/project.pbxproj'));
const info = parsePlist(read(IOS, 'Hanken/Info.plist'));
const ofKind = (isa: string) => Object.values(objects).filter(object => object.isa === isa);

function filesUnder(id: string, folder: string): string[] {
  const { children, sourceTree, path: name = '' } = objects[id];
  const here = path.join(folder, name);
  return (
    children?.flatMap((child: string) => filesUnder(child, here)) ??
    (sourceTree === '<group>' ? [here] : [])
  );
}

test('every object and file that the project refers to exists', () => {
  const ids = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g)!;
  const fromPodInstall = /^(Pods|Settings\.xcconfig)/;
  const files = filesUnder(objects[rootObject].mainGroup, '').filter(
    file => !fromPodInstall.test(file),
  );

  expect(ids.filter(id => !objects[id])).toEqual([]);
  expect(files).toContain(path.join('Hanken', 'ja.lproj', 'InfoPlist.strings'));
  expect(files.filter(file => !existsSync(path.join(IOS, file)))).toEqual([]);
});

test('the fonts, translations and privacy manifest go into the app', () => {
  const fonts = readdirSync(path.join(MOBILE, 'assets/fonts'));
  const iconFonts = readdirSync(
    path.join(ROOT, 'node_modules/@react-native-vector-icons/material-design-icons/fonts'),
  );
  const copied = ofKind('PBXResourcesBuildPhase')[0]
    .files.map((id: string) => objects[objects[id].fileRef])
    .map((file: { name?: string; path: string }) => file.name ?? file.path);

  expect(copied).toEqual(
    expect.arrayContaining([...fonts, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy']),
  );
  expect(info.UIAppFonts).toEqual([...fonts, ...iconFonts]);
});

test('the version and team come from the settings, which no configuration overrides', () => {
  const { buildConfigurations } = objects[objects[rootObject].buildConfigurationList];
  for (const id of buildConfigurations) {
    expect(objects[objects[id].baseConfigurationReference].path).toBe('Settings.xcconfig');
  }
  for (const name of ['MARKETING_VERSION', 'CURRENT_PROJECT_VERSION', 'DEVELOPMENT_TEAM']) {
    expect(read(IOS, 'Podfile')).toContain(`${name} = #{`);
    expect(ofKind('XCBuildConfiguration').filter(it => name in it.buildSettings)).toEqual([]);
  }
});

test('the app has the scene that iOS 27 requires, and one oldest iOS for it and its pods', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const delegate = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
  const targets = ofKind('XCBuildConfiguration').map(({ buildSettings }) =>
    String(buildSettings.IPHONEOS_DEPLOYMENT_TARGET),
  );

  expect(read(IOS, 'Hanken/AppDelegate.swift')).toContain(
    `class ${delegate}: UIResponder, UIWindowSceneDelegate`,
  );
  expect(uniq(targets)).toEqual([read(IOS, 'Podfile').match(/oldest_ios = '(.+)'/)![1]]);
});

test('asks for the camera, photos and position alone, and says why in both languages', () => {
  const permissions = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  const [en, ja] = ['en', 'ja'].map(language =>
    parseProject(`{${read(IOS, `Hanken/${language}.lproj/InfoPlist.strings`)}}`),
  );

  expect(permissions).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of permissions) {
    expect(en[key]).toBe(info[key]);
    expect(ja[key]).toMatch(/ます。/);
  }
  expect([en.CFBundleDisplayName, ja.CFBundleDisplayName]).toEqual(['Hanken', '半券']);
});

test('the privacy manifest declares what the server keeps, and no tracking', () => {
  const privacy = parsePlist(read(IOS, 'Hanken/PrivacyInfo.xcprivacy'));
  expect(privacy).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [
      'EmailAddress',
      'UserID',
      'PhotosorVideos',
      'OtherUserContent',
    ].map(type => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    })),
  });
});

test('the icon is 1024 pixels and opaque, as the App Store requires', async () => {
  const folder = path.join(IOS, 'Hanken/Images.xcassets/AppIcon.appiconset');
  const [{ filename }] = JSON.parse(read(folder, 'Contents.json')).images;
  expect(await sharp(path.join(folder, filename)).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test.each([
  'Hanken/LaunchScreen.storyboard',
  'Hanken.xcodeproj/xcshareddata/xcschemes/Hanken.xcscheme',
])('%s is well formed', file => {
  expect(XMLValidator.validate(read(IOS, file))).toBe(true);
});
