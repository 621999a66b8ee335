import { existsSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { FILE_FORMATS, resolveFileFormat } from '../../src/imports/files/fileFormats';
import { QUICK_PANEL_URL, URL_SCHEME } from '../../src/platform/deepLinks';
import {
  ANDROID_DIRECTORY,
  findMatches,
  KOTLIN_DIRECTORY,
  listFiles,
  readAndroidManifest,
  readJson,
  readText,
  readXml,
  resolvePath,
} from './projectFiles';

const RESOURCE_DIRECTORY = `${ANDROID_DIRECTORY}/res`;

const [application] = readAndroidManifest().application;
const components = [...application.activity, ...application.service];
const buildScript = readText('android/app/build.gradle');

const getComponent = (className: string) => components.find(({ name }) => name.endsWith(className));
const getIntentFilter = (className: string, actionName: string) =>
  getComponent(className)['intent-filter'].find(({ action }) =>
    action.some(({ name }) => name === `android.intent.action.${actionName}`),
  );

describe('sources and resources', () => {
  test.each([application, ...components].map(({ name }) => name))('class %s exists', name => {
    expect(existsSync(resolvePath(`${KOTLIN_DIRECTORY}${name.replaceAll('.', '/')}.kt`))).toBe(
      true,
    );
  });

  test('every referenced resource exists', () => {
    const sources = listFiles(ANDROID_DIRECTORY, /\.(kt|xml)$/).map(readText);
    const references = [
      ...findMatches(sources.join(), /[">]@(\w+\/\w+)["<]/g).filter(
        name => !name.includes('/abc_'),
      ),
      ...findMatches(sources.join(), /[ (]R\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
      `drawable/${/SMALL_ICON_RESOURCE = '(\w+)'/.exec(readText('src/native/notifications.ts'))[1]}`,
    ];
    const fileResources = listFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).map(
      path => `${basename(dirname(path)).split('-')[0]}/${basename(path).split('.')[0]}`,
    );
    const valueResources = listFiles(`${RESOURCE_DIRECTORY}/values`, /\.xml$/).flatMap(path =>
      [...readText(path).matchAll(/<(\w+) name="(\w+)"/g)].map(match => `${match[1]}/${match[2]}`),
    );
    expect([...fileResources, ...valueResources]).toEqual(expect.arrayContaining(references));
  });

  test.each(['es', 'ja', 'b+zh+Hans'])('language %s has every label', qualifier => {
    const getNames = directory =>
      readXml(`${RESOURCE_DIRECTORY}/${directory}/strings.xml`)
        .resources[0].string.filter(({ translatable }) => translatable !== 'false')
        .map(({ name }) => name);
    expect(getNames(`values-${qualifier}`)).toEqual(getNames('values'));
  });
});

describe('ways into the app', () => {
  test('MainActivity opens the URL scheme', () => {
    expect(getIntentFilter('MainActivity', 'VIEW').data).toEqual([{ scheme: URL_SCHEME }]);
  });

  test('the launcher shortcut opens the Quick Panel', () => {
    const [shortcut] = readXml(`${RESOURCE_DIRECTORY}/xml/shortcuts.xml`).shortcuts[0].shortcut;
    const [applicationId] = findMatches(buildScript, /applicationId "(.+)"/g);
    expect(shortcut.intent[0]).toMatchObject({
      data: QUICK_PANEL_URL,
      targetPackage: applicationId,
    });
  });

  test('the launcher shortcut starts in its own task, which Android clears', () => {
    const [shortcut] = readXml(`${RESOURCE_DIRECTORY}/xml/shortcuts.xml`).shortcuts[0].shortcut;
    const target = application.activity.find(({ name }) =>
      shortcut.intent[0].targetClass.endsWith(name),
    );
    expect(target.taskAffinity).toBe('');
  });

  test('the Quick Settings tile opens the Quick Panel', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/QuickPanelTileService.kt`)).toContain(
      `"${QUICK_PANEL_URL}"`,
    );
  });

  test.each([
    ['SEND', '*/*'],
    ['SEND_MULTIPLE', '*/*'],
    ['PROCESS_TEXT', 'text/plain'],
  ])('ShareActivity receives %s of type %s', (actionName, mimeType) => {
    expect(getIntentFilter('ShareActivity', actionName).data).toEqual([{ mimeType }]);
  });

  // In the standard mode, Android drops an intent that differs from its task's first only in extras.
  test('ShareActivity receives a second share during a copy', () => {
    expect(getComponent('ShareActivity').launchMode).toBe('singleTop');
  });

  test('"Open with" lists the supported formats and no others', () => {
    const formats = getIntentFilter('ShareActivity', 'VIEW')
      .data.filter(({ mimeType }) => mimeType)
      .map(({ mimeType }) => resolveFileFormat('name', mimeType).format);
    expect(new Set(formats)).toEqual(new Set(Object.values(FILE_FORMATS)));
  });

  test('the background service is a private dataSync service', () => {
    expect(getComponent('BackgroundWorkService')).toMatchObject({
      exported: 'false',
      foregroundServiceType: 'dataSync',
    });
  });
});

describe('release builds', () => {
  test('have the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${readJson('package.json').version}"`);
  });

  test('are signed only with the upload key', () => {
    expect(findMatches(buildScript, /signingConfigs\.(\w+)/g)).toEqual(['upload']);
  });

  test('take the cleartext setting from the React Native Gradle plugin', () => {
    expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
    expect(application.networkSecurityConfig).toBeUndefined();
  });

  test.each(['cloud-backup', 'device-transfer'])('exclude the files directory from %s', mode => {
    const path = `${application.dataExtractionRules.replace('@', `${RESOURCE_DIRECTORY}/`)}.xml`;
    const [rules] = readXml(path)['data-extraction-rules'];
    expect(rules[mode][0].exclude).toContainEqual({ domain: 'file', path: '.' });
  });

  test('allow no backup before Android 12', () => {
    expect(application.allowBackup).toBe('false');
  });
});
