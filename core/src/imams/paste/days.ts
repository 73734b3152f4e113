import { daysBetween, weekday, type IsoDate } from '../../time';
import { listWeekDates } from '../schedule';
import { tokenize } from './vocabulary';

// English, Malay and Indonesian. A token matches any name that it is a prefix of.
const WEEKDAY_NAMES = [
  ['sunday', 'ahad', 'ahd', 'minggu'],
  ['monday', 'isnin', 'senin'],
  ['tuesday', 'selasa'],
  ['wednesday', 'weds', 'rabu'],
  ['thursday', 'khamis', 'kamis'],
  ['friday', 'jumaat', 'jumat'],
  ['saturday', 'sabtu'],
];
const MONTH_NAMES = [
  ['january', 'januari'],
  ['february', 'februari'],
  ['march', 'mac', 'maret'],
  ['april'],
  ['may', 'mei'],
  ['june', 'juni'],
  ['july', 'julai', 'juli'],
  ['august', 'ogos', 'ogs', 'agustus', 'agt', 'ags'],
  ['september'],
  ['october', 'oktober'],
  ['november'],
  ['december', 'disember', 'desember'],
];
const MIN_PREFIX_LENGTH = 3;

const IGNORED_TOKENS = ['st', 'nd', 'rd', 'th', 'of', 'hb', 'hari'];
const TIME_SUFFIX = /[T ]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?([AP]M|Z|UTC|[+-]\d{2}:?\d{2})?$/i;

/** Day 0 of the serial numbers that spreadsheets show for an unformatted date. */
const SPREADSHEET_EPOCH = '1899-12-30';

function matchesName(names: string[] | undefined, token: string): boolean {
  return (
    token.length >= MIN_PREFIX_LENGTH && Boolean(names?.some((name) => name.startsWith(token)))
  );
}

/** Every sequence of numbers that can denote `date`, given which names accompany it. */
function listNumberSequences(date: IsoDate, hasWeekday: boolean, hasMonth: boolean): number[][] {
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  const shortYear = year % 100;
  if (hasMonth) return [[day], [day, year], [day, shortYear], [year, day]];
  return [
    // Without a weekday, a lone number could be a row number or a Hijri day.
    ...(hasWeekday ? [[], [day]] : []),
    ...[[], [year], [shortYear]].flatMap((suffix) => [
      [day, month, ...suffix],
      [month, day, ...suffix],
    ]),
    [year, month, day],
    [Number(date.replaceAll('-', ''))],
    [daysBetween(SPREADSHEET_EPOCH, date)],
  ];
}

function matchesDate(tokens: string[], date: IsoDate): boolean {
  const isWeekday = (token: string): boolean => matchesName(WEEKDAY_NAMES[weekday(date)], token);
  const isMonth = (token: string): boolean =>
    matchesName(MONTH_NAMES[Number(date.slice(5, 7)) - 1], token);
  // Any other word becomes NaN, which no sequence contains.
  const numbers = tokens.filter((token) => !isWeekday(token) && !isMonth(token)).map(Number);
  return listNumberSequences(date, tokens.some(isWeekday), tokens.some(isMonth)).some(
    (sequence) =>
      sequence.length === numbers.length &&
      sequence.every((value, index) => value === numbers[index]),
  );
}

/**
 * The date in the week of `weekStart` that `text` denotes, if any. The day-first and month-first
 * readings of a date are at least 27 days apart, so at most one of them falls in the week.
 */
export function parseDay(text: string, weekStart: IsoDate): IsoDate | undefined {
  const tokens = tokenize(text.replace(TIME_SUFFIX, '')).filter(
    (token) => !IGNORED_TOKENS.includes(token),
  );
  return listWeekDates(weekStart).find((date) => matchesDate(tokens, date));
}
