import { resolveLanguageTag } from './resolveLanguageTag';

test.each([
  ['system', ['es-MX'], 'es-MX'],
  ['system', ['fr-FR', 'ja-JP'], 'ja-JP'],
  ['system', ['fr-FR'], 'en'],
  ['system', ['zh-Hans-HK'], 'zh-Hans-HK'],
  ['system', ['zh-Hant-TW', 'en-GB'], 'en-GB'],
  ['en', ['ja-JP', 'en-GB'], 'en-GB'],
  ['ja', ['en-US'], 'ja'],
])('setting %s with system languages %j gives %s', (setting, preferredTags, expectedTag) => {
  expect(resolveLanguageTag(setting, preferredTags)).toBe(expectedTag);
});
