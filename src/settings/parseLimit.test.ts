import fc from 'fast-check';
import { CHARACTER_LIMIT_RANGE, MEGABYTE_LIMIT_RANGE, parseLimit } from './parseLimit';

test.each([
  '400000',
  '400,000',
  '400 000',
  '400.000',
  ' 400\u202f000 ',
  '４００，０００',
  '4,00,000',
])('"%s" is 400000', text => {
  expect(parseLimit(text, CHARACTER_LIMIT_RANGE)).toBe(400_000);
});

test.each(['', '0', '201', '1.5', '1,5', '0.150', '-5', '1e2', '19 0', 'many'])(
  '"%s" is not a megabyte limit',
  text => {
    expect(parseLimit(text, MEGABYTE_LIMIT_RANGE)).toBeNull();
  },
);

test('a limit above the provider limit is refused', () => {
  expect(parseLimit('500,001', CHARACTER_LIMIT_RANGE)).toBeNull();
});

test('every limit parses back from its formatted text', () => {
  const languageTags = fc.constantFrom(
    'en-US',
    'en-IN',
    'es-ES',
    'es-MX',
    'ja',
    'zh',
    'fr',
    'de-CH',
  );
  fc.assert(
    fc.property(fc.integer(CHARACTER_LIMIT_RANGE), languageTags, (value, languageTag) => {
      expect(parseLimit(value.toLocaleString(languageTag), CHARACTER_LIMIT_RANGE)).toBe(value);
    }),
    { seed: 1 },
  );
});
