import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/en-gb';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import type { TemperatureUnit } from '../domain/preferences';
import { convertFromCelsius } from '../domain/temperature';

dayjs.extend(localizedFormat);

interface FormatOptions {
  language: string;
  unit: TemperatureUnit;
  uses24HourClock: boolean;
}

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters({
  language,
  unit,
  uses24HourClock,
}: FormatOptions) {
  const isEnglish = language === 'en';
  const dateLocale = isEnglish ? 'en-gb' : language;

  /** Without `fractionDigits`, prints the digits that `value` has. */
  function formatNumber(value: number, fractionDigits?: number): string {
    const text =
      fractionDigits === undefined
        ? String(value)
        : value.toFixed(fractionDigits);
    return isEnglish ? text : text.replace('.', ',');
  }

  /** Formats a stored temperature in the user's unit. */
  function formatTemperature(tempC: number, fractionDigits?: number): string {
    const value = convertFromCelsius(tempC, unit);
    return `${formatNumber(value, fractionDigits)}\u00a0°${unit}`;
  }

  function formatTemperatureRange(minTempC: number, maxTempC?: number): string {
    return maxTempC === undefined
      ? formatTemperature(minTempC)
      : `${formatNumber(convertFromCelsius(minTempC, unit))}–${formatTemperature(maxTempC)}`;
  }

  function formatDate(date: string | number): string {
    return dayjs(date).locale(dateLocale).format('ll');
  }

  function formatMonth(date: string | number): string {
    return dayjs(date).locale(dateLocale).format('MMMM YYYY');
  }

  /** The token `dd` gives a two-letter abbreviation. */
  function formatWeekday(
    date: string | number,
    token: 'dddd' | 'dd' = 'dddd',
  ): string {
    return dayjs(date).locale(dateLocale).format(token);
  }

  function formatTimeOfDay(date: string | number): string {
    return dayjs(date).format(uses24HourClock ? 'HH:mm' : 'h:mm A');
  }

  return {
    formatNumber,
    formatTemperature,
    formatTemperatureRange,
    formatDate,
    formatMonth,
    formatWeekday,
    formatTimeOfDay,
  };
}
