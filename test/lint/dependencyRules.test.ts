import path from 'node:path';
import { ESLint } from 'eslint';

const eslint = new ESLint({ cwd: path.resolve(__dirname, '../..') });

async function getViolatedRules(filePath, code) {
  const [{ messages }] = await eslint.lintText(`${code}\n`, { filePath });
  return messages.map(message => message.ruleId);
}

// The first run loads the plugins and parses every module that App.tsx reaches.
beforeAll(() => eslint.lintFiles('App.tsx'), 120_000);

test.each([
  ['index.js', './dev/FakeBillingService'],
  ['App.tsx', './src/native/secureStore'],
  ['src/native/probe.ts', '../../test/fakes/FakeClock'],
  ['src/screens/about/probe.ts', '../../native/secureStore'],
  ['src/screens/about/probe.ts', '../paywall/OfferList'],
  ['src/screens/shared/probe.ts', '../paywall/OfferList'],
  ['src/hooks/probe.ts', '../screens/paywall/OfferList'],
  ['src/components/probe.ts', '../billing/planLimits'],
  ['src/components/probe.ts', '../context/RuntimeContext'],
  ['src/components/probe.ts', '../api/providerUrls'],
  ['src/runtime/probe.ts', '../components/Button'],
  ['src/billing/probe.ts', '../hooks/useIsOnline'],
  ['src/billing/probe.ts', '../runtime/createRuntime'],
  ['src/api/probe.ts', '../account/createAccount'],
  ['src/platform/probe.ts', '../settings/chunkLimits'],
])('%s cannot import the module %s', async (filePath, importPath) => {
  expect(await getViolatedRules(filePath, `import '${importPath}';`)).toEqual([
    'import/no-restricted-paths',
  ]);
});

test.each([
  ['src/library/probe.ts', 'react'],
  ['src/library/probe.ts', 'react/jsx-runtime'],
  ['src/library/probe.ts', 'zustand/react/shallow'],
  ['src/api/probe.ts', 'react-native'],
  ['src/account/probe.ts', '@preeternal/react-native-cookie-manager'],
  ['src/storage/probe.ts', '@react-native-async-storage/async-storage'],
  ['src/runtime/probe.ts', '@gorhom/bottom-sheet'],
  ['src/screens/about/probe.ts', 'react-native-keychain'],
  ['src/components/probe.ts', 'react-native-webview'],
])('%s cannot import the package %s', async (filePath, packageName) => {
  expect(await getViolatedRules(filePath, `import '${packageName}';`)).toEqual([
    'no-restricted-imports',
  ]);
});

test.each([
  [
    'src/api/wireValues.ts',
    "void import('../../dev/proxyProtocol');",
    'import/no-restricted-paths',
  ],
  ['src/api/probe.ts', 'export let count = 0;', 'no-restricted-syntax'],
  ['src/hooks/probe.ts', "export const isWeb = Platform.OS === 'web';", 'no-restricted-syntax'],
  ['src/hooks/probe.tsx', 'export const text = <>Send</>;', 'no-restricted-syntax'],
  ['src/api/probe.test.ts', "jest.mock('./bootstrap');", 'no-restricted-syntax'],
  ['src/api/probe.ts', "console.log('cookie');", 'no-console'],
  ['src/api/probe.ts', "void fetch('/');", 'no-restricted-globals'],
])('%s cannot contain %s', async (filePath, code, expectedRule) => {
  expect(await getViolatedRules(filePath, code)).toEqual([expectedRule]);
});
