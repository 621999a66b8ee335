import { existsSync } from 'node:fs';
import { listFiles, readAndroidManifest, readJson, readXml, resolvePath } from './projectFiles';

/** Only POST_NOTIFICATIONS prompts the user. */
const ALLOWED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

const getPermissions = manifest => [
  ...(manifest['uses-permission'] ?? []),
  ...(manifest['uses-permission-sdk-23'] ?? []),
];

// Autolinking links each direct dependency that has Android sources.
const libraryPermissionNames = Object.keys(readJson('package.json').dependencies)
  .map(name => `node_modules/${name}/android/src`)
  .filter(directory => existsSync(resolvePath(directory)))
  .flatMap(directory => listFiles(directory, /^AndroidManifest.*\.xml$/))
  .flatMap(path => getPermissions(readXml(path).manifest[0]))
  .map(({ name }) => name);
const appPermissions = getPermissions(readAndroidManifest());
const removedNames = appPermissions.filter(({ node }) => node === 'remove').map(({ name }) => name);

test('the app and its linked libraries request exactly the allowed permissions', () => {
  const mergedNames = [...libraryPermissionNames, ...appPermissions.map(({ name }) => name)].filter(
    name => !removedNames.includes(name),
  );
  expect(new Set(mergedNames)).toEqual(new Set(ALLOWED_PERMISSIONS));
});

test('each removed permission is one that a library declares', () => {
  expect(libraryPermissionNames).toEqual(expect.arrayContaining(removedNames));
});
