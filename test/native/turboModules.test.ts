import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  findCaptures,
  LIBRARY_DIRECTORY,
  listFiles,
  readText,
  runReactNativeCli,
} from './projectFiles';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'codegen-'));

function readFileByName(directory: string, fileName: string): string {
  const [filePath] = listFiles(directory, fileName);
  if (!filePath) {
    throw new Error(`${fileName} does not exist in ${directory}`);
  }
  return readText(filePath);
}

const readGeneratedFile = (fileName: string) =>
  readFileByName(outputDirectory, fileName);
const readIosSource = (fileName: string) =>
  readFileByName(`${LIBRARY_DIRECTORY}/ios`, fileName);
const readAndroidSource = (fileName: string) =>
  readFileByName(`${LIBRARY_DIRECTORY}/android/src`, fileName);

function listObjectiveCSignatures(source: string): string[] {
  return findCaptures(source, /^- ([^;{]+)/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

/** Converts `run(double delayMs)` to `run(delayMs: Double)`. */
function convertToKotlinSignature(javaSignature: string): string {
  return javaSignature
    .replace(/\bdouble\b/g, 'Double')
    .replace(/(\w+) (\w+)/g, '$2: $1');
}

beforeAll(() => {
  runReactNativeCli([
    'codegen',
    '--platform',
    'all',
    '--outputPath',
    outputDirectory,
  ]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

it('autolinks the library on both platforms', () => {
  const { dependencies } = JSON.parse(runReactNativeCli(['config']));

  expect(dependencies['launchtally-native'].platforms).toMatchObject({
    ios: { podspecPath: expect.stringMatching(/LaunchtallyNative\.podspec$/) },
    android: {
      packageImportPath: 'import com.launchtally.modules.LaunchtallyPackage;',
      libraryName: 'LaunchtallySpecs',
    },
  });
});

describe.each([
  ['LTBillingModule', 'NativeBillingSpec', 'StoreKitBilling.swift'],
  ['LTWidgetModule', 'NativeWidgetSpec', 'WidgetBridge.swift'],
])('%s', (className, protocolName, swiftFileName) => {
  const source = readIosSource(`${className}.mm`);

  it(`implements every method of ${protocolName}`, () => {
    const [protocol = ''] = findCaptures(
      readGeneratedFile('LaunchtallySpecs/LaunchtallySpecs.h'),
      new RegExp(`@protocol ${protocolName} (.*?)@end`, 'gs'),
    );
    const expectedSignatures = listObjectiveCSignatures(protocol);

    expect(expectedSignatures).not.toHaveLength(0);
    expect(listObjectiveCSignatures(source)).toEqual(
      expect.arrayContaining(expectedSignatures),
    );
  });

  it(`calls every selector that ${swiftFileName} exports`, () => {
    const selectors = findCaptures(
      readIosSource(swiftFileName),
      /^ +@objc\((\w+)/gm,
    );
    const sentSelectors = findCaptures(source, /(?:\[\w+|\]) (\w+)(?=[:\]])/g);

    expect(sentSelectors).toEqual(expect.arrayContaining(selectors));
  });

  it('is a registered module provider', () => {
    expect(readGeneratedFile('RCTModuleProviders.mm')).toContain(
      `@"${className}"`,
    );
  });
});

it.each([
  ['BillingModule', 'NativeBillingSpec'],
  ['DelayModule', 'NativeDelayAndroidSpec'],
  ['WidgetModule', 'NativeWidgetSpec'],
])('%s overrides every method of %s', (className, specName) => {
  const expectedSignatures = findCaptures(
    readGeneratedFile(`${specName}.java`),
    /abstract \w+ (\w+\(.*\));/g,
  ).map(convertToKotlinSignature);

  const signatures = findCaptures(
    readAndroidSource(`${className}.kt`),
    /override fun (\w+\(.*\))/g,
  );

  expect(expectedSignatures).not.toHaveLength(0);
  expect(signatures).toEqual(expect.arrayContaining(expectedSignatures));
});
