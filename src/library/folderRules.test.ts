import { buildLayout } from '../../test/library/buildLayout';
import { PLAN_LIMITS } from '../billing/planLimits';
import {
  assertCanCreateFolder,
  isValidFolderName,
  parseFolderName,
  truncateFolderName,
} from './folderRules';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('folder names', () => {
  test.each([
    ['one letter', 'a'],
    ['60 letters', 'a'.repeat(60)],
    ['60 letters between spaces', ` ${'a'.repeat(60)} `],
    ['60 joined emoji', FAMILY_EMOJI.repeat(60)],
    ['60 letters with combining accents', 'e\u0301'.repeat(60)],
    ['60 CJK characters', '論'.repeat(60)],
  ])('accepts %s', (_description, name) => {
    expect(isValidFolderName(name)).toBe(true);
  });

  test.each([
    ['an empty name', ''],
    ['only spaces', ' \u3000\n'],
    ['only zero-width characters', '\u200b\u200d'],
    ['61 letters', 'a'.repeat(61)],
    ['61 joined emoji', FAMILY_EMOJI.repeat(61)],
    ['one letter with 1,000 accents', `e${'\u0301'.repeat(1000)}`],
  ])('rejects %s', (_description, name) => {
    expect(isValidFolderName(name)).toBe(false);
  });

  test('control characters become spaces', () => {
    expect(parseFolderName(' Fall\r\nsemester\u0000')).toBe('Fall semester');
  });

  test('truncation keeps whole graphemes', () => {
    expect(truncateFolderName(FAMILY_EMOJI.repeat(61))).toBe(FAMILY_EMOJI.repeat(60));
  });
});

describe('creating a folder', () => {
  const fiveFolders = buildLayout({ a: {}, b: {}, c: {}, d: {}, e: { archived: true } });
  const threeLevels = buildLayout({ a: {}, b: { parentId: 'a' }, c: { parentId: 'b' } });

  test('a sixth folder needs Pro, and archived folders count', () => {
    expect(() => assertCanCreateFolder(fiveFolders, null, PLAN_LIMITS.free)).toThrow(
      expect.objectContaining({ feature: 'folderCount' }),
    );
  });

  test('a subfolder needs Pro', () => {
    expect(() => assertCanCreateFolder(threeLevels, 'a', PLAN_LIMITS.free)).toThrow(
      expect.objectContaining({ feature: 'nesting' }),
    );
  });

  test('Pro allows a third level', () => {
    expect(() => assertCanCreateFolder(threeLevels, 'b', PLAN_LIMITS.pro)).not.toThrow();
  });

  test.each(['free', 'pro'] as const)('a fourth level is too deep on %s', tier => {
    expect(() => assertCanCreateFolder(threeLevels, 'c', PLAN_LIMITS[tier])).toThrow(
      expect.objectContaining({ code: 'tooDeep' }),
    );
  });
});
