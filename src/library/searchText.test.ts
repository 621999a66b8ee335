import { createSearch } from './searchText';

function searchTitles(titles: string[], query: string) {
  return createSearch(
    () => titles,
    title => title,
  )(query);
}

test.each([
  ['case', 'Urban Heat', 'uRBAN'],
  ['accents in the title', 'Política económica', 'economica'],
  ['accents in the query', 'Resume', 'résumé'],
  ['a decomposed accent', 'Cafe\u0301', 'café'],
  ['letters without a decomposition', 'Łódź Straße', 'lodz strasse'],
  ['the dotted capital I', 'İstanbul', 'istanbul'],
  ['typographic apostrophes', "Ohm's law", 'ohm’s'],
  ['word order', 'Sleep and memory', 'memory sleep'],
  ['full-width letters', 'ＡＩ倫理', 'ai'],
  ['half-width katakana', 'データ分析', 'ﾃﾞｰﾀ'],
  ['kana script', 'ノート', 'のーと'],
  ['the lack of spaces in Chinese', '机器学习笔记', '学习'],
  ['an unfinished Hangul syllable', '한국어', '한구'],
  ['an ideographic space', '日本語の文法', '日本語　文法'],
])('a match does not depend on %s', (_description, title, query) => {
  expect(searchTitles([title, 'Other'], query)).toEqual([title]);
});

test('every word must match', () => {
  expect(searchTitles(['Sleep and memory'], 'sleep heat')).toEqual([]);
});

test('a query is text, not a pattern', () => {
  expect(searchTitles(['C++ (intro)', 'Cats'], 'c++ (')).toEqual(['C++ (intro)']);
});

test('titles that start with the query come first', () => {
  expect(searchTitles(['Urban heat', 'Heat waves'], 'heat')).toEqual(['Heat waves', 'Urban heat']);
});
