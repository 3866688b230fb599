import type {Language} from '../types/api';
import {createDateKeyFormatter} from '../utils/dates';

/** An `instant` is an ISO 8601 timestamp. A `dateKey` is a calendar date, YYYY-MM-DD. */
export type Formatters = {
  formatNumber: (value: number) => string;
  formatPercent: (ratio: number) => string;
  formatDate: (instant: string) => string;
  formatTime: (instant: string) => string;
  /** YYYY-MM-DD HH:MM:SS, which spreadsheets read as a time in every locale. */
  formatTimestamp: (instant: string) => string;
  formatDateKey: (instant: Date) => string;
  formatWeekday: (dateKey: string) => string;
};

function createDateFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (date: string) => string {
  const formatter = new Intl.DateTimeFormat(locale, options);
  return date => formatter.format(new Date(date));
}

function createFormatters(language: Language, timeZone: string): Formatters {
  const numberFormatter = new Intl.NumberFormat(language);
  const percentFormatter = new Intl.NumberFormat(language, {style: 'percent'});
  const formatDateKey = createDateKeyFormatter(timeZone);
  const format24HourTime = createDateFormatter('en-GB', {
    timeZone,
    timeStyle: 'medium',
  });
  return {
    formatNumber: value => numberFormatter.format(value),
    // Rounds down, so that only a complete count reads 100%.
    formatPercent: ratio =>
      percentFormatter.format(Math.floor(ratio * 100 + 1e-9) / 100),
    formatDate: createDateFormatter(language, {timeZone, dateStyle: 'medium'}),
    formatTime: createDateFormatter(language, {timeZone, timeStyle: 'short'}),
    formatTimestamp: instant =>
      `${formatDateKey(new Date(instant))} ${format24HourTime(instant)}`,
    formatDateKey,
    formatWeekday: createDateFormatter(language, {
      timeZone: 'UTC',
      weekday: 'short',
    }),
  };
}

const formattersByLocale = new Map<string, Formatters>();

/** Caches the result, because constructing an Intl formatter is slow on Hermes. */
export function getFormatters(
  language: Language,
  timeZone: string,
): Formatters {
  const key = `${language} ${timeZone}`;
  const formatters =
    formattersByLocale.get(key) ?? createFormatters(language, timeZone);
  formattersByLocale.set(key, formatters);
  return formatters;
}
