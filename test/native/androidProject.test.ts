import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import {
  findCaptures,
  LIBRARY_DIRECTORY,
  listFiles,
  readText,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;

const xmlPaths = listFiles(MAIN_DIRECTORY, '.xml');
const xmlText = xmlPaths.map(readText).join('\n');
const kotlinSources = listFiles(MAIN_DIRECTORY, '.kt').map(readText);
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const { manifest } = parser.parse(
  readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`),
);

/** Returns each resource as `type/name`. */
function listDefinedResources(): string[] {
  const fileResources = [
    ...xmlPaths,
    ...listFiles(RESOURCE_DIRECTORY, '.png'),
  ].map(filePath => {
    const { dir, name } = path.parse(filePath);
    return `${path.basename(dir).split('-')[0]}/${name}`;
  });
  const valueResources = [
    ...xmlText.matchAll(/<(color|string|style) name="([\w.]+)"/g),
  ].map(([, type, name]) => `${type}/${name}`);
  return [
    ...fileResources,
    ...valueResources,
    ...findCaptures(xmlText, /@\+(id\/\w+)/g),
  ];
}

function findMissingResources(references: string[]): string[] {
  const definedResources = listDefinedResources();
  return references.filter(reference => !definedResources.includes(reference));
}

function listClassNames(source: string): string[] {
  const [packageName] = findCaptures(source, /^package (.+)/gm);
  return findCaptures(source, /^class (\w+)/gm).map(
    className => `${packageName}.${className}`,
  );
}

it.each([
  ...xmlPaths,
  ...listFiles(`${LIBRARY_DIRECTORY}/android/src`, '.xml'),
])('%s is well-formed XML', filePath => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true);
});

it('defines every resource that XML references', () => {
  expect(
    findMissingResources(findCaptures(xmlText, /@(\w+\/[\w.]+)/g)),
  ).toEqual([]);
});

it('defines every resource that Kotlin references', () => {
  const references = findCaptures(
    kotlinSources.join('\n'),
    /(?<!android\.)\bR\.(\w+\.\w+)/g,
  );

  expect(
    findMissingResources(
      references.map(reference => reference.replace('.', '/')),
    ),
  ).toEqual([]);
});

it('defines the notification icon', () => {
  expect(listDefinedResources()).toContain('drawable/ic_notification');
});

it('defines every class that XML references', () => {
  const references = findCaptures(
    xmlText,
    /android:(?:name|configure)="(?:com\.launchtally\.app)?(\.[\w.]+)"/g,
  );

  expect(kotlinSources.flatMap(listClassNames)).toEqual(
    expect.arrayContaining(
      references.map(reference => `com.launchtally.app${reference}`),
    ),
  );
});

it('requests only the permissions in use', () => {
  const permissions: { name: string; node?: string }[] =
    manifest['uses-permission'];

  expect(
    permissions.filter(({ node }) => node !== 'remove').map(({ name }) => name),
  ).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
  ]);
});

it('disables backups', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

it.each(['widget_small', 'widget_medium'])(
  'excludes %s from the lock screen',
  resourceName => {
    expect(readText(`${RESOURCE_DIRECTORY}/xml/${resourceName}.xml`)).toContain(
      'not_keyguard',
    );
  },
);

it('registers both widgets for the broadcast that the library sends', () => {
  const [modulePath] = listFiles(
    `${LIBRARY_DIRECTORY}/android/src`,
    'WidgetModule.kt',
  );
  const [name] = findCaptures(
    readText(modulePath!),
    /ACTION_REDRAW_WIDGETS = "(.+)"/g,
  );
  const expectedReceiver = {
    'intent-filter': { action: expect.arrayContaining([{ name }]) },
  };

  expect(manifest.application.receiver).toMatchObject([
    expectedReceiver,
    expectedReceiver,
  ]);
});
