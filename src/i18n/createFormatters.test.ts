import { FakeClock } from '../../test/fakes/FakeClock';
import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

const clock = new FakeClock(new Date(2027, 0, 11, 15, 0).getTime());
const createLocalFormatters = tag => createFormatters(tag, createI18n(tag).t, clock);
const formatters = createLocalFormatters('en-US');

test.each([
  [new Date(2027, 0, 11, 15, 0), 'Just now'],
  [new Date(2027, 0, 11, 14, 55), '5m ago'],
  [new Date(2027, 0, 11, 12, 30), '2h ago'],
  [new Date(2027, 0, 10, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 6), 'Jan 6'],
  [new Date(2026, 11, 19), 'Dec 19, 2026'],
])('the relative time of %s is "%s"', (date, expectedText) => {
  expect(formatters.formatRelativeTime(date.getTime())).toBe(expectedText);
});

test.each([
  [0, '0 B'],
  [999_499, '999 KB'],
  [999_999, '1 MB'],
  [1_140_000, '1.1 MB'],
  [190_000_000, '190 MB'],
])('%i bytes are "%s"', (byteCount, expectedText) => {
  expect(formatters.formatBytes(byteCount)).toBe(expectedText);
});

test('a size uses the decimal separator of the language', () => {
  expect(createLocalFormatters('es-ES').formatBytes(1_140_000)).toBe('1,1 MB');
});

test.each([
  [41_001, '0:42'],
  [300_000, '5:00'],
  [-5, '0:00'],
])('a countdown of %i ms is "%s"', (durationMs, expectedText) => {
  expect(formatters.formatCountdown(durationMs)).toBe(expectedText);
});
