import { build } from 'esbuild';
import path from 'node:path';

const ENTRY = 'index.js';
const DEFERRED_PACKAGES = [
  '@cantoo/pdf-lib',
  '@mozilla/readability',
  'html-encoding-sniffer',
  'htmlparser2',
  'node-html-markdown',
];

let importGraph;

/** Returns the files and packages that the entry reaches through imports of `importKinds`. */
function listReachableModules(importKinds: string[]) {
  const modules = new Set([ENTRY]);
  // A set's iteration includes the values that are added during it.
  for (const modulePath of modules) {
    for (const { kind, path: importedPath } of importGraph[modulePath]?.imports ?? []) {
      if (importKinds.includes(kind)) {
        modules.add(importedPath);
      }
    }
  }
  return [...modules];
}

beforeAll(async () => {
  const { metafile } = await build({
    absWorkingDir: path.resolve(__dirname, '..'),
    entryPoints: [ENTRY],
    bundle: true,
    packages: 'external',
    metafile: true,
    write: false,
  });
  importGraph = metafile.inputs;
});

test.each(DEFERRED_PACKAGES)('%s loads on first use, not at launch', packageName => {
  const packagePattern = expect.stringMatching(`^${packageName}(/|$)`);
  const staticKinds = ['import-statement', 'require-call'];
  expect(listReachableModules(staticKinds)).not.toContainEqual(packagePattern);
  expect(listReachableModules([...staticKinds, 'dynamic-import'])).toContainEqual(packagePattern);
});
