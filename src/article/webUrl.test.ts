import fc from 'fast-check';
import { resolveWebUrl } from './webUrl';

test('removes credentials', () => {
  expect(resolveWebUrl('https://name:secret@example.com/a')).toBe('https://example.com/a');
});

test('agrees with the URL standard on any path, query and fragment', () => {
  const suffixArbitrary = fc.string({ unit: fc.constantFrom(...'/.?#%=&_- aZ2é\\', '..', '%2e') });
  fc.assert(
    fc.property(suffixArbitrary, suffix => {
      const url = `https://example.com/${suffix}`;
      expect(resolveWebUrl(url)).toBe(new URL(url).href);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('agrees with the URL standard on a reference that starts with a slash', () => {
  const pathArbitrary = fc.string({ unit: fc.constantFrom(...'/.?#a2', '..') });
  const baseUrlArbitrary = fc.constantFrom('https://example.com/a/b?c', 'http://example.com:81');
  fc.assert(
    fc.property(pathArbitrary, baseUrlArbitrary, (path, baseUrl) => {
      expect(resolveWebUrl(`/a${path}`, baseUrl)).toBe(new URL(`/a${path}`, baseUrl).href);
    }),
    { seed: 1, numRuns: 200 },
  );
});
