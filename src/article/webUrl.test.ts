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
