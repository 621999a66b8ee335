import { existsSync } from 'node:fs';
import { FILE_EXTENSIONS } from '../../src/imports/files/fileFormats';
import { QUICK_PANEL_URL, URL_SCHEME } from '../../src/platform/deepLinks';
import { findMatches, listFiles, readJson, readPlist, readText, resolvePath } from './projectFiles';
import { expandSettings, getObjects, getPhasePaths, getTarget, objectsById } from './xcodeProject';

const TYPE_IDENTIFIERS_BY_EXTENSION = {
  txt: 'public.plain-text',
  md: 'net.daringfireball.markdown',
  pdf: 'com.adobe.pdf',
  docx: 'org.openxmlformats.wordprocessingml.document',
  pptx: 'org.openxmlformats.presentationml.presentation',
  csv: 'public.comma-separated-values-text',
  epub: 'org.idpf.epub-container',
  jpg: 'public.jpeg',
  png: 'public.png',
  heic: 'public.heic',
  mp3: 'public.mp3',
  m4a: 'com.apple.m4a-audio',
  wav: 'com.microsoft.waveform-audio',
  mp4: 'public.mpeg-4',
};
const LANGUAGES = ['en', 'es', 'ja', 'zh-Hans'];

const readTargetPlist = (targetName: string, settingName = 'INFOPLIST_FILE') =>
  readPlist(expandSettings(`ios/$(${settingName})`, targetName));
const readStringKeys = (path: string) => findMatches(readText(path), /^"(\w+)" = ".+";$/gm);
const appInfo = readTargetPlist('Sheaf');

describe.each(['Sheaf', 'ShareExtension'])('target %s', targetName => {
  const info = readTargetPlist(targetName);

  test('compiles its own and the shared source files', () => {
    const sourcePaths = [targetName, 'Shared']
      .flatMap(directory => listFiles(`ios/${directory}`, /\.(swift|mm?)$/))
      .map(path => path.replace('ios/', ''));
    expect(getPhasePaths(targetName, 'PBXSourcesBuildPhase')).toEqual(sourcePaths.sort());
  });

  test('copies only resources that exist', () => {
    const paths = getPhasePaths(targetName, 'PBXResourcesBuildPhase');
    expect(paths.filter(path => !existsSync(resolvePath(`ios/${path}`)))).toEqual([]);
  });

  test('copies the share messages in every language', () => {
    expect(getPhasePaths(targetName, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(LANGUAGES.map(tag => `Shared/${tag}.lproj/Localizable.strings`)),
    );
  });

  test('is entitled to the App Group that its code reads', () => {
    const entitlements = readTargetPlist(targetName, 'CODE_SIGN_ENTITLEMENTS');
    expect(entitlements['com.apple.security.application-groups']).toEqual([info.SheafAppGroup]);
  });

  test('has the version of package.json', () => {
    expect(expandSettings(info.CFBundleShortVersionString, targetName)).toBe(
      readJson('package.json').version,
    );
  });
});

describe('the Share Extension', () => {
  const extensionInfo = readTargetPlist('ShareExtension');

  test.each(['Debug', 'Release'])('has the App Group of the app in %s', configurationName => {
    const appGroup = expandSettings(appInfo.SheafAppGroup, 'Sheaf', configurationName);
    expect(appGroup).toMatch(/^group\.\w/);
    expect(expandSettings(extensionInfo.SheafAppGroup, 'ShareExtension', configurationName)).toBe(
      appGroup,
    );
  });

  test("has a bundle identifier under the app's", () => {
    expect(expandSettings(extensionInfo.CFBundleIdentifier, 'ShareExtension')).toBe(
      `${expandSettings(appInfo.CFBundleIdentifier, 'Sheaf')}.share`,
    );
  });

  test('is built and embedded by the app', () => {
    const [dependency] = getObjects(getTarget('Sheaf').dependencies);
    expect(objectsById[dependency.target]).toBe(getTarget('ShareExtension'));
    expect(getPhasePaths('Sheaf', 'PBXCopyFilesBuildPhase')).toEqual(['ShareExtension.appex']);
  });

  test('names its view controller as the principal class', () => {
    const [, className] = extensionInfo.NSExtension.NSExtensionPrincipalClass.split('.');
    expect(readText(`ios/ShareExtension/${className}.swift`)).toContain(`class ${className}:`);
  });

  test('opens the Quick Panel', () => {
    expect(readText('ios/ShareExtension/ShareViewController.swift')).toContain(
      `"${QUICK_PANEL_URL}"`,
    );
  });
});

describe('the app', () => {
  test('has no reference to a missing project object', () => {
    const ids = findMatches(readText('ios/Sheaf.xcodeproj/project.pbxproj'), /\b([\dA-F]{24})\b/g);
    expect(ids.filter(id => !objectsById[id])).toEqual([]);
  });

  test('opens the URL scheme', () => {
    expect(appInfo.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([URL_SCHEME]);
  });

  test('has a quick action that opens the Quick Panel', () => {
    const [quickAction] = appInfo.UIApplicationShortcutItems;
    expect(quickAction.UIApplicationShortcutItemUserInfo).toEqual({ url: QUICK_PANEL_URL });
  });

  test('opens the supported formats and no others', () => {
    expect(new Set(appInfo.CFBundleDocumentTypes[0].LSItemContentTypes)).toEqual(
      new Set(FILE_EXTENSIONS.map(extension => TYPE_IDENTIFIERS_BY_EXTENSION[extension])),
    );
  });

  test('registers the fonts of the icon library', () => {
    const fontPaths = listFiles('node_modules/@react-native-vector-icons/ionicons/fonts', /\.ttf$/);
    expect(appInfo.UIAppFonts).toEqual(fontPaths.map(path => path.split('/').at(-1)));
  });

  test('allows cleartext only on the local network', () => {
    expect(appInfo.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('ships a privacy manifest without tracking or collected data', () => {
    const path = 'Sheaf/PrivacyInfo.xcprivacy';
    expect(getPhasePaths('Sheaf', 'PBXResourcesBuildPhase')).toContain(path);
    expect(readPlist(`ios/${path}`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe.each(LANGUAGES)('language %s', tag => {
  test('has the quick action title and each purpose string', () => {
    const expectedKeys = [
      appInfo.UIApplicationShortcutItems[0].UIApplicationShortcutItemTitle,
      ...Object.keys(appInfo).filter(key => key.endsWith('UsageDescription')),
    ];
    expect(readStringKeys(`ios/Sheaf/${tag}.lproj/InfoPlist.strings`)).toEqual(expectedKeys.sort());
  });

  test('has each message that the Swift code shows', () => {
    const swiftSources = ['Sheaf', 'Shared', 'ShareExtension']
      .flatMap(directory => listFiles(`ios/${directory}`, /\.swift$/))
      .map(readText);
    expect(readStringKeys(`ios/Shared/${tag}.lproj/Localizable.strings`)).toEqual(
      findMatches(swiftSources.join(), /\((?:key|messageKey|forKey): "(\w+)"/g),
    );
  });
});
