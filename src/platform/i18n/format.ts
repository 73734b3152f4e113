import type { Language } from '@marhala/core/account';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant, type IsoDate } from '@marhala/core/time';
import dayjs from 'dayjs';
import 'dayjs/locale/id';
import 'dayjs/locale/ms';
import { commonIn } from './common';
import { useLanguage } from './language';

const DATE_PATTERNS = {
  short: 'D MMM',
  medium: 'D MMM YYYY',
  long: 'D MMMM YYYY',
  weekday: 'ddd',
  weekdayLong: 'dddd',
  weekdayShort: 'ddd, D MMM',
  full: 'dddd, D MMMM YYYY',
  monthShort: 'MMM',
  month: 'MMMM YYYY',
};

const CURRENCY_SIGNS: Record<string, string | undefined> = { MYR: 'RM', IDR: 'Rp' };

export interface Format {
  date(date: IsoDate, style?: keyof typeof DATE_PATTERNS): string;
  dateRange(first: IsoDate, last: IsoDate): string;
  /** Date and time on the phone's own clock. */
  moment(instant: Instant): string;
  ago(instant: Instant, now: number): string;
  duration(minutes: number): string;
  number(value: number, decimals?: number): string;
  money(cents: number, currency: string, decimals?: 0 | 2): string;
}

function createFormat(language: Language): Format {
  const t = commonIn(language);
  const numberFormats: Intl.NumberFormat[] = [];
  const number: Format['number'] = (value, decimals = 0) =>
    (numberFormats[decimals] ??= new Intl.NumberFormat(language, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    })).format(value);
  const date: Format['date'] = (day, style = 'medium') =>
    dayjs(day).locale(language).format(DATE_PATTERNS[style]);

  return {
    date,
    number,
    dateRange(first, last) {
      if (first === last) return date(first);
      const sameYear = first.slice(0, 4) === last.slice(0, 4);
      return `${date(first, sameYear ? 'short' : 'medium')} – ${date(last)}`;
    },
    moment: (instant) => dayjs(instant).locale(language).format('D MMM YYYY, HH:mm'),
    ago(instant, now) {
      const age = now - Number(instant);
      if (age < MINUTE_MS) return t('ago.now');
      if (age < HOUR_MS) return t('ago.minutes', { count: Math.floor(age / MINUTE_MS) });
      if (age < DAY_MS) return t('ago.hours', { count: Math.floor(age / HOUR_MS) });
      return t('ago.days', { count: Math.floor(age / DAY_MS) });
    },
    duration(total) {
      const hours = t('unit.hours', { count: Math.floor(total / 60) });
      const minutes = t('unit.minutes', { count: total % 60 });
      if (total < 60) return minutes;
      return total % 60 ? `${hours} ${minutes}` : hours;
    },
    money: (cents, currency, decimals = 2) =>
      `${CURRENCY_SIGNS[currency] ?? currency}\u00A0${number(cents / 100, decimals)}`,
  };
}

const formats: Partial<Record<Language, Format>> = {};

export function formatIn(language: Language): Format {
  return (formats[language] ??= createFormat(language));
}

export function useFormat(): Format {
  return formatIn(useLanguage());
}
