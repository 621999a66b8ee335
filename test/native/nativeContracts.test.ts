import { existsSync } from 'node:fs';
import { HEADLESS_TASK_NAME } from '../../src/native/backgroundWork';
import { SHARE_MANIFEST_FILE_NAME } from '../../src/platform/pendingShares';
import { darkColors, lightColors } from '../../src/theme/colors';
import {
  ANDROID_DIRECTORY,
  findMatches,
  KOTLIN_DIRECTORY,
  listFiles,
  readJson,
  readText,
  readXml,
  resolvePath,
} from './projectFiles';
import { expandSettings } from './xcodeProject';

const { codegenConfig } = readJson('package.json');
const readSources = (directory: string, namePattern: RegExp) =>
  listFiles(directory, namePattern).map(readText).join('\n');
const findQuotedWords = (source: string) => findMatches(source, /"(\w+)"/g);

const specs = listFiles(codegenConfig.jsSrcsDir, /^Native.+\.ts$/).map(path => {
  const source = readText(path);
  return {
    baseName: findMatches(path, /Native(\w+)\.ts$/g)[0],
    moduleName: findMatches(source, /<Spec>\('(\w+)'\)/g)[0],
    methodNames: findMatches(source, /^ {2}(\w+)\(/gm),
    eventNames: findMatches(source, /readonly on(\w+): CodegenTypes.EventEmitter/g),
  };
});
const iosSpecs = specs.filter(({ moduleName }) => !moduleName.endsWith('Android'));

describe.each(specs)('$moduleName on Android', ({ baseName, methodNames, eventNames }) => {
  const source = readSources(KOTLIN_DIRECTORY, new RegExp(`^${baseName}Module\\.kt$`));

  test('is registered', () => {
    expect(source).toContain(`${codegenConfig.android.javaPackageName}.Native${baseName}Spec`);
    expect(readText(`${KOTLIN_DIRECTORY}/SheafPackage.kt`)).toContain(
      `Native${baseName}Spec.NAME to ::${baseName}Module`,
    );
  });

  test.each(methodNames)('has method %s', methodName => {
    expect(findMatches(source, /override fun (\w+)/g)).toContain(methodName);
  });

  test('emits exactly its events', () => {
    expect(findMatches(source, /emitOn(\w+)/g)).toEqual(eventNames);
  });
});

describe.each(iosSpecs)(
  '$moduleName on iOS',
  ({ baseName, moduleName, methodNames, eventNames }) => {
    const source = readText(`ios/Sheaf/Modules/${moduleName}.mm`);

    test('is registered', () => {
      const className = codegenConfig.ios.modulesProvider[moduleName];
      expect(source).toContain(`#import <${codegenConfig.name}/${codegenConfig.name}.h>`);
      expect(source).toContain(`@interface ${className} : Native${baseName}SpecBase`);
      expect(source).toContain(`return @"${moduleName}";`);
      expect(source).toContain(`Native${baseName}SpecJSI`);
    });

    test.each(methodNames)('has method %s', methodName => {
      expect(findMatches(source, /^- \(void\)(\w+)/gm)).toContain(methodName);
    });

    test('emits exactly its events', () => {
      expect(findMatches(source, /emitOn(\w+)/g)).toEqual(eventNames);
    });
  },
);

describe('HTTP', () => {
  const spec = readText('src/native/specs/NativeHttpClient.ts');
  const [requestType, ...resultTypes] = spec.match(/^export type [^]+?^};/gm);
  const findFieldNames = (type: string) => findMatches(type, /(\w+)\??: /g);
  const requestFields = findFieldNames(requestType);
  const resultWords = [
    ...findFieldNames(resultTypes.join()),
    ...findMatches(resultTypes.join(), /'(\w+)'/g),
  ];
  const kotlinSource = readSources(`${KOTLIN_DIRECTORY}/http`, /\.kt$/);
  const objectiveCSource = readSources('ios/Sheaf/Modules', /^SheafHttp/);

  test('Android reads each request field', () => {
    expect(findMatches(kotlinSource, /request\.get\w+\("(\w+)"\)/g)).toEqual(requestFields);
  });

  test('iOS reads each request field', () => {
    expect(findMatches(objectiveCSource, /request\.(\w+)\(\)/g)).toEqual(requestFields);
  });

  test.each([
    ['Android', kotlinSource],
    ['iOS', objectiveCSource],
  ])('%s writes each result field and failure reason', (_, source) => {
    expect(findQuotedWords(source)).toEqual(expect.arrayContaining(resultWords));
  });
});

describe('shares', () => {
  const contract = readText('src/platform/pendingShares.ts');
  const manifestKeys = findMatches(contract, /^ {2}(\w+): /gm);
  const failures = findMatches(/failure: (.+)/.exec(contract)[1], /'(\w+)'/g);
  const kotlinSource = readSources(`${KOTLIN_DIRECTORY}/share`, /\.kt$/);
  const swiftSource = readSources('ios/Shared', /\.swift$/);
  const inboxModuleSource = readText('ios/Sheaf/Modules/SheafShareInbox.mm');

  test('both platforms write exactly the keys of the manifest', () => {
    expect(findMatches(kotlinSource, /\.put\("(\w+)"/g)).toEqual(manifestKeys);
    expect(findMatches(swiftSource, /^ +"(\w+)": /gm)).toEqual(manifestKeys);
  });

  test('both platforms use the failure values of the manifest', () => {
    expect(findQuotedWords(kotlinSource)).toEqual(expect.arrayContaining(failures));
    expect(/enum Failure: String {\s+case (.+)/.exec(swiftSource)[1].split(', ').sort()).toEqual(
      failures,
    );
  });

  test('both platforms use the file name of the manifest', () => {
    expect(kotlinSource).toContain(`"${SHARE_MANIFEST_FILE_NAME}"`);
    expect(swiftSource).toContain(`"${SHARE_MANIFEST_FILE_NAME}"`);
  });

  test('the iOS module reads the directory that the Swift code writes', () => {
    const [directoryName] = findMatches(swiftSource, /directoryName = "(.+)"/g);
    expect(inboxModuleSource).toContain(`kInboxDirectoryName = @"${directoryName}"`);
  });

  test('the iOS module observes the notification that the Swift code posts', () => {
    const [name] = findMatches(swiftSource, /shareSavedNotification = "(.+)"/g);
    expect(inboxModuleSource).toContain(`kShareSavedNotification = "${name}"`);
  });
});

describe('launch', () => {
  const appDelegate = readText('ios/Sheaf/AppDelegate.swift');

  test('both platforms start the component that JavaScript registers', () => {
    const { name } = readJson('app.json');
    expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(`String = "${name}"`);
    expect(appDelegate).toContain(`withModuleName: "${name}"`);
  });

  test('Android starts the headless task that JavaScript registers', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/background/BackgroundWorkService.kt`)).toContain(
      `HEADLESS_TASK_NAME = "${HEADLESS_TASK_NAME}"`,
    );
  });

  test('debug builds of both platforms load the same existing entry', () => {
    const entryFile = expandSettings('$(ENTRY_FILE)', 'Sheaf', 'Debug');
    const bundleRoot = entryFile.replace(/\.\w+$/, '');
    expect(existsSync(resolvePath(entryFile))).toBe(true);
    expect(appDelegate).toContain(`forBundleRoot: "${bundleRoot}"`);
    expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain(`"${bundleRoot}"`);
  });

  test('release builds of both platforms keep the default entry, index.js', () => {
    expect(expandSettings('$(ENTRY_FILE)', 'Sheaf', 'Release')).toBe('');
    expect(readText('android/app/build.gradle')).not.toContain('entryFile');
  });

  test.each([
    ['light', lightColors, 'values', 0],
    ['dark', darkColors, 'values-night', 1],
  ])('the %s launch screens have the theme background', (_, colors, directory, colorIndex) => {
    const androidColors = readXml(`${ANDROID_DIRECTORY}/res/${directory}/colors.xml`).resources[0];
    const colorSet = readJson('ios/Sheaf/Images.xcassets/LaunchBackground.colorset/Contents.json');
    const { red, green, blue } = colorSet.colors[colorIndex].color.components;
    expect(androidColors.color).toContainEqual({ name: 'background', '#text': colors.background });
    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(colors.background);
  });
});
