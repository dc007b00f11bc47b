import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import type { LocalePreferences } from '../services/system';
import type { DateInput } from './countdown';
import { convertFromCelsius } from './units';

const KILOMETERS_PER_MILE = 1.609344;

type DateFormatFunction = (time: DateInput) => string;

/** Formats in the device's locale and time zone. The examples are for en-GB. */
export interface Formatter {
  preferences: LocalePreferences;
  /** 18:00 */
  formatTime: DateFormatFunction;
  /** 14 June 2026 */
  formatDate: DateFormatFunction;
  /** 10 Jan 2028 */
  formatShortDate: DateFormatFunction;
  /** 11 Jan */
  formatShortDayAndMonth: DateFormatFunction;
  formatWeekday: DateFormatFunction;
  formatMonth: DateFormatFunction;
  formatMonthAndYear: DateFormatFunction;
  formatYear: DateFormatFunction;
  /** Monday 10 January 2028 at 18:00 */
  formatFullDateTime: DateFormatFunction;
  /** The time, preceded by as much of the date as differs from `nowMs`. */
  formatTimestamp: (time: DateInput, nowMs: number) => string;
  formatTemperature: (tempC: number) => string;
  formatWindSpeed: (windKmh: number) => string;
}

/** Constructing an `Intl.DateTimeFormat` on Hermes costs far more than using one. */
const dateTimeFormatCache = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  // An instance keeps the time zone of its construction, so the key includes the UTC offset.
  const key = JSON.stringify([languageTag, options, new Date().getTimezoneOffset()]);
  const format = dateTimeFormatCache.get(key) ?? new Intl.DateTimeFormat(languageTag, options);
  dateTimeFormatCache.set(key, format);
  return format;
}

export function createFormatter(preferences: LocalePreferences): Formatter {
  function defineFormat(options: Intl.DateTimeFormatOptions): DateFormatFunction {
    return (time) => getDateTimeFormat(preferences.languageTag, options).format(new Date(time));
  }

  const formatTime = defineFormat(
    preferences.uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  );
  const formatShortDate = defineFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatShortDayAndMonth = defineFormat({ day: 'numeric', month: 'short' });
  const formatFullDate = defineFormat({
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });

  return {
    preferences,
    formatTime,
    formatShortDate,
    formatShortDayAndMonth,
    formatDate: defineFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
    formatWeekday: defineFormat({ weekday: 'long' }),
    formatMonth: defineFormat({ month: 'long' }),
    formatMonthAndYear: defineFormat({ month: 'long', year: 'numeric' }),
    formatYear: defineFormat({ year: 'numeric' }),
    formatFullDateTime: (time) => `${formatFullDate(time)} at ${formatTime(time)}`,
    formatTimestamp: (time, nowMs) => {
      if (isSameDay(time, nowMs)) return formatTime(time);
      const formatDay = isSameYear(time, nowMs) ? formatShortDayAndMonth : formatShortDate;
      return `${formatDay(time)}, ${formatTime(time)}`;
    },
    formatTemperature: (tempC) =>
      `${Math.round(convertFromCelsius(tempC, preferences.temperatureUnit))}°`,
    formatWindSpeed: (windKmh) =>
      preferences.measurementSystem === 'imperial'
        ? `${Math.round(windKmh / KILOMETERS_PER_MILE)} mph`
        : `${Math.round(windKmh)} km/h`,
  };
}
