import { XMLParser } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import plist from 'plist';

const ROOT_DIRECTORY = resolve(__dirname, '../..');
export const ANDROID_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${ANDROID_DIRECTORY}/java/app/sheaf`;

export const resolvePath = (path: string) => resolve(ROOT_DIRECTORY, path);
export const readText = (path: string) => readFileSync(resolvePath(path), 'utf8');
export const readJson = (path: string) => JSON.parse(readText(path));
export const readPlist = (path: string) => plist.parse(readText(path));

/** Child elements are arrays under their tag name. Attributes lose their namespace prefix. */
export function readXml(path: string) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(path));
}

/** Returns paths relative to the repository root. */
export function listFiles(directory: string, namePattern: RegExp) {
  return readdirSync(resolvePath(directory), { recursive: true })
    .map(path => `${directory}/${path}`)
    .filter(path => namePattern.test(basename(path)));
}

/** Returns the distinct values of the pattern's first group, sorted. */
export function findMatches(text: string, pattern: RegExp) {
  return [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();
}

export const readAndroidManifest = () =>
  readXml(`${ANDROID_DIRECTORY}/AndroidManifest.xml`).manifest[0];
