import type { TFunction } from 'i18next';
import type { Clock } from '../platform/clock';

/** Times are Unix milliseconds. */
export interface Formatters {
  formatNumber(value: number): string;
  /** `percent` is 0 to 100. */
  formatPercent(percent: number): string;
  /** "1.1 MB", in decimal units. */
  formatBytes(byteCount: number): string;
  formatPrice(amount: number, currencyCode: string): string;
  /** "Jan 6", with the year if it is not the current one. */
  formatDate(time: number): string;
  /** "Today", "Yesterday" or the date. */
  formatDay(time: number): string;
  /** "9:12 AM" today, otherwise as `formatDay`. */
  formatTimeOrDay(time: number): string;
  /** "Just now", "5m ago" or "2h ago" today, otherwise as `formatDay`. */
  formatRelativeTime(time: number): string;
  /** "0:42". */
  formatCountdown(durationMs: number): string;
}

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'];

const getLocalMidnight = (time: number): number => new Date(time).setHours(0, 0, 0, 0);

/** Creating an `Intl` format is slow on Hermes, so each is created once per language. */
export function createFormatters(languageTag: string, t: TFunction, clock: Clock): Formatters {
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(languageTag, { style: 'percent' });
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric', minute: '2-digit' });
  const dateOptions = { month: 'short', day: 'numeric' } as const;
  const dateFormat = new Intl.DateTimeFormat(languageTag, dateOptions);
  const fullDateFormat = new Intl.DateTimeFormat(languageTag, { ...dateOptions, year: 'numeric' });

  // Rounded because a day with a daylight-saving change has 23 or 25 hours.
  const countDaysSince = (time: number): number =>
    Math.round((getLocalMidnight(clock.getTime()) - getLocalMidnight(time)) / DAY_MS);

  function formatDate(time: number): string {
    const isCurrentYear = new Date(time).getFullYear() === new Date(clock.getTime()).getFullYear();
    return (isCurrentYear ? dateFormat : fullDateFormat).format(time);
  }

  function formatDay(time: number): string {
    switch (countDaysSince(time)) {
      case 0:
        return t('common.time.today');
      case 1:
        return t('common.time.yesterday');
      default:
        return formatDate(time);
    }
  }

  function formatRelativeTime(time: number): string {
    const ageMs = clock.getTime() - time;
    if (ageMs < MINUTE_MS) {
      return t('common.time.justNow');
    }
    if (ageMs < HOUR_MS) {
      return t('common.time.minutesAgo', { minutes: Math.floor(ageMs / MINUTE_MS) });
    }
    return countDaysSince(time) === 0
      ? t('common.time.hoursAgo', { hours: Math.floor(ageMs / HOUR_MS) })
      : formatDay(time);
  }

  function formatBytes(byteCount: number): string {
    let value = byteCount;
    let unitIndex = 0;
    while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
      value /= 1000;
      unitIndex += 1;
    }
    return `${numberFormat.format(value < 10 ? value : Math.round(value))} ${BYTE_UNITS[unitIndex]}`;
  }

  return {
    formatNumber: value => numberFormat.format(value),
    formatPercent: percent => percentFormat.format(Math.floor(percent) / 100),
    formatBytes,
    formatPrice: (amount, currency) =>
      new Intl.NumberFormat(languageTag, { style: 'currency', currency }).format(amount),
    formatDate,
    formatDay,
    formatTimeOrDay: time =>
      countDaysSince(time) === 0 ? timeFormat.format(time) : formatDay(time),
    formatRelativeTime,
    formatCountdown(durationMs) {
      const secondCount = Math.max(0, Math.ceil(durationMs / 1000));
      return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
    },
  };
}
