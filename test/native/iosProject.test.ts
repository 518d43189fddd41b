import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { XMLValidator } from 'fast-xml-parser';
import { PRODUCT_IDS } from '../../src/platform/billing/plans';
import {
  findCaptures,
  listFiles,
  PROJECT_ROOT,
  readText,
} from './projectFiles';

/** The fields of project.pbxproj objects that these tests read. */
interface ProjectObject {
  isa: string;
  name: string;
  path: string;
  sourceTree: string;
  fileRef: string;
  files: string[];
  buildPhases: string[];
}

const TARGET_NAMES = ['Launchtally', 'LaunchtallyWidget'];
const SCHEME_PATH =
  'ios/Launchtally.xcodeproj/xcshareddata/xcschemes/Launchtally.xcscheme';

const projectText = readText('ios/Launchtally.xcodeproj/project.pbxproj');
const objects = parse(projectText).objects as unknown as Record<
  string,
  ProjectObject
>;

function getBuildPhases(targetName: string): ProjectObject[] {
  const target = Object.values(objects).find(
    ({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName,
  );
  return target!.buildPhases.map(id => objects[id]!);
}

function listPhaseFiles(targetName: string, phaseType: string): string[] {
  const phase = getBuildPhases(targetName).find(({ isa }) => isa === phaseType);
  return phase!.files.map(id =>
    path.join('ios', objects[objects[id]!.fileRef]!.path),
  );
}

function readPropertyList(filePath: string): Record<string, unknown> {
  return plist.parse(readText(`ios/${filePath}`));
}

function isMissingFile(filePath: string): boolean {
  return !existsSync(path.join(PROJECT_ROOT, 'ios', filePath));
}

it('references only objects that the project defines', () => {
  const ids = findCaptures(
    projectText + readText(SCHEME_PATH),
    /\b([0-9A-F]{24})\b/g,
  );

  expect(ids.filter(id => !(id in objects))).toEqual([]);
});

it('references only files that exist', () => {
  const filePaths = Object.values(objects)
    .filter(
      ({ isa, sourceTree }) =>
        isa === 'PBXFileReference' && sourceTree === '<group>',
    )
    .map(reference => reference.path)
    // `pod install` generates the .xcconfig files.
    .filter(filePath => !filePath.endsWith('.xcconfig'));

  expect(filePaths.filter(isMissingFile)).toEqual([]);
});

it('names existing files in its build settings', () => {
  const filePaths = findCaptures(
    projectText,
    /(?:INFOPLIST_FILE|CODE_SIGN_ENTITLEMENTS) = (.+);/g,
  );

  expect(filePaths.filter(isMissingFile)).toEqual([]);
});

it('embeds the widget extension', () => {
  expect(listPhaseFiles('Launchtally', 'PBXCopyFilesBuildPhase')).toEqual([
    'ios/LaunchtallyWidget.appex',
  ]);
});

it('embeds the extension directly after Resources, which avoids a build cycle', () => {
  const phaseTypes = getBuildPhases('Launchtally').map(({ isa }) => isa);

  expect(phaseTypes[phaseTypes.indexOf('PBXResourcesBuildPhase') + 1]).toBe(
    'PBXCopyFilesBuildPhase',
  );
});

it.each([
  SCHEME_PATH,
  ...TARGET_NAMES.flatMap(targetName =>
    ['.plist', '.entitlements', '.xcprivacy', '.storyboard'].flatMap(
      extension => listFiles(`ios/${targetName}`, extension),
    ),
  ),
])('%s is well-formed XML', filePath => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true);
});

describe.each(TARGET_NAMES)('target %s', targetName => {
  const sourcePaths = listFiles(`ios/${targetName}`, '.swift');
  const fontPaths = listFiles('assets/fonts', '.ttf');

  it('compiles every Swift file in its directory', () => {
    expect(listPhaseFiles(targetName, 'PBXSourcesBuildPhase')).toEqual(
      expect.arrayContaining(sourcePaths),
    );
  });

  it('bundles the fonts, the theme and its privacy manifest', () => {
    expect(listPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([
        ...fontPaths,
        'ios/Theme.xcassets',
        `ios/${targetName}/PrivacyInfo.xcprivacy`,
      ]),
    );
  });

  it('registers the fonts', () => {
    expect(readPropertyList(`${targetName}/Info.plist`).UIAppFonts).toEqual(
      expect.arrayContaining(
        fontPaths.map(fontPath => path.basename(fontPath)),
      ),
    );
  });

  it('uses only colors that the theme defines', () => {
    const colorNames = findCaptures(
      sourcePaths.map(readText).join('\n'),
      /Color\((?:named: )?"(\w+)"/g,
    );

    expect(
      colorNames.filter(name =>
        isMissingFile(`Theme.xcassets/${name}.colorset`),
      ),
    ).toEqual([]);
  });

  it('is entitled to the App Group that it opens', () => {
    const { LTAppGroupIdentifier } = readPropertyList(
      `${targetName}/Info.plist`,
    );

    expect(
      readPropertyList(`${targetName}/${targetName}.entitlements`),
    ).toEqual({
      'com.apple.security.application-groups': [LTAppGroupIdentifier],
    });
  });
});

it.each([
  ['UIBackgroundModes', ['fetch']],
  ['BGTaskSchedulerPermittedIdentifiers', ['com.transistorsoft.fetch']],
  ['UIAppFonts', expect.arrayContaining(['FontAwesome6_Solid.ttf'])],
  // App Store Connect requires it because react-native-share links Photos.
  ['NSPhotoLibraryUsageDescription', expect.stringContaining('Launchtally')],
  [
    'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  ],
])('sets %s in the Info.plist of the app', (keyPath, expectedValue) => {
  expect(readPropertyList('Launchtally/Info.plist')).toHaveProperty(
    keyPath,
    expectedValue,
  );
});

it('declares the widget target as a WidgetKit extension', () => {
  expect(readPropertyList('LaunchtallyWidget/Info.plist').NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

it.each([
  'Launchtally/Images.xcassets/AppIcon.appiconset',
  'Theme.xcassets/Logo.imageset',
])('has every image that %s lists', directory => {
  const { images } = JSON.parse(readText(`ios/${directory}/Contents.json`));

  expect(listFiles(`ios/${directory}`, '.png')).toEqual(
    images.map(
      ({ filename }: { filename: string }) => `ios/${directory}/${filename}`,
    ),
  );
});

it('runs with a StoreKit configuration that has both products', () => {
  const [filePath] = findCaptures(
    readText(SCHEME_PATH),
    /identifier = "\.\.\/(.+\.storekit)"/g,
  );

  const { subscriptionGroups } = JSON.parse(readText(`ios/${filePath}`));

  expect(subscriptionGroups).toMatchObject([
    {
      subscriptions: [
        { productID: PRODUCT_IDS.monthly },
        { productID: PRODUCT_IDS.yearly },
      ],
    },
  ]);
});
