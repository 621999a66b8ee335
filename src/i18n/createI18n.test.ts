import { createI18n } from './createI18n';
import { en } from './en';
import { es } from './es';
import { ja } from './ja';
import { zh } from './zh';

function listStrings(strings, keyPrefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listStrings(value, `${keyPrefix}${key}.`),
  );
}

const listPlaceholders = text => (text.match(/{{.*?}}|<.*?>/g) ?? []).sort();

test.each(Object.entries({ es, ja, zh }))('%s has the placeholders of English', (_, strings) => {
  const englishTexts = new Map(listStrings(en));
  const entries = listStrings(strings);
  expect(entries.map(([key, text]) => [key, listPlaceholders(text)])).toEqual(
    entries.map(([key]) => [key, listPlaceholders(englishTexts.get(key))]),
  );
});

test.each([
  ['en-US', 1, '1 character'],
  ['en-US', 400_000, '400,000 characters'],
  ['es-ES', 1, '1 carácter'],
  ['es-ES', 1_000_000, '1.000.000 caracteres'],
  ['ja-JP', 1, '1文字'],
  ['zh-Hans-CN', 400_000, '400,000 个字符'],
])('in %s, a count of %i is "%s"', (languageTag, count, expectedText) => {
  expect(createI18n(languageTag).t('common.characterCount', { count })).toBe(expectedText);
});

test.each(['<b>&amp;', '$t(common.back)', '{{title}}'])('the title %s stays text', title => {
  expect(createI18n('en').t('background.jobDone', { title })).toBe(`Added ${title}`);
});
