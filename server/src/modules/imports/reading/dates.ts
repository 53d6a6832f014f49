import { DAY_MS, type Day } from '@owner-dashboard/shared';
import { DateTime, Info } from 'luxon';
import { YEARS } from '@/time/wall-clock';
import { keyword, keywords, plain, remembering, type Cell } from './cells';

export type DateOrder = 'dmy' | 'mdy';

/** What a cell says of a sale's time. Either half may be in another cell. */
export interface Stamp {
  day?: Day;
  /** Milliseconds since midnight. */
  time?: number;
  /** Minutes ahead of UTC, when the cell names its own zone. */
  offset?: number;
}

const LONGEST = 80;
const CLOCK =
  /(?:^|[ T])(\d\d?)(?::(\d\d)(?::(\d\d)(?:[.,](\d{1,9}))?)?|(?= ?[ap]\.? ?m))(?: ?(?:([ap])\.? ?m\.?|(ص|م)\p{L}*))?(?: ?(Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?)$/iu;
const SERIAL = /^(\d{5}|0)(?:[.,](\d+))?$/;

const namesIn = (list: (length: 'long' | 'short', options: { locale: string }) => string[]): string[][] =>
  ['en-US', 'en-GB', 'ar'].flatMap((locale) => [list('long', { locale }), list('short', { locale })]);
const MONTHS = new Map(
  namesIn((...form) => Info.months(...form)).flatMap((names) =>
    names.map((name, index) => [keyword(name), index + 1]),
  ),
);
const FILLERS = new Set([
  ...namesIn((...form) => Info.weekdays(...form)).flatMap((names) => names.map(keyword)),
  ...keywords('at,of'),
]);

function dayFrom(year = '', month = '', day = ''): Day | null {
  if (!/^(\d\d){1,2} \d\d? \d\d?$/.test(`${year} ${month} ${day}`)) return null;
  const date = DateTime.utc(Number(year.padStart(4, '20')), Number(month), Number(day));
  return date.isValid && date.year >= YEARS.first && date.year <= YEARS.last
    ? date.toMillis() / DAY_MS
    : null;
}

function readDay(text: string, order: DateOrder): Day | null {
  const words = text
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .split(/[ ,،./-]+/)
    .filter((word) => word && !FILLERS.has(keyword(word)));
  if (words.length !== 3) return null;
  const named = words.findIndex((word) => MONTHS.has(keyword(word)));
  const [a, b, c] = words.map((word) => String(MONTHS.get(keyword(word)) ?? word));
  if (named === 2) return null;
  if (a?.length === 4) return dayFrom(a, b, c);
  return named === 0 || (named < 0 && order === 'mdy') ? dayFrom(c, a, b) : dayFrom(c, b, a);
}

const DAY_READERS = {
  dmy: remembering((text: string) => readDay(text, 'dmy')),
  mdy: remembering((text: string) => readDay(text, 'mdy')),
};

function clockOf(match: RegExpExecArray): Stamp | null {
  const [, hours, minutes = 0, seconds = 0, fraction = 0, latin, arabic, utc, sign, ahead, aheadMinutes = 0] =
    match;
  const half = latin ?? arabic;
  let hour = Number(hours);
  if (hour > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59) return null;
  if (half) hour = (hour % 12) + (/[pم]/i.test(half) ? 12 : 0);
  const time =
    ((hour * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000 +
    Math.floor(Number(`0.${fraction}`) * 1000);
  if (!sign) return utc ? { time, offset: 0 } : { time };
  if (Number(ahead) > 14 || Number(aheadMinutes) > 59) return null;
  return { time, offset: (sign === '-' ? -1 : 1) * (Number(ahead) * 60 + Number(aheadMinutes)) };
}

/** Spreadsheets count days from an epoch, with the time as a fraction that is good to about a second. */
function fromSerial(serial: number, epoch: Day): Stamp | null {
  const instant = Math.round(serial * 86_400) * 1000;
  const [whole, time] = [Math.floor(instant / DAY_MS), instant % DAY_MS];
  if (whole === 0) return { time };
  const year = new Date((whole + epoch) * DAY_MS).getUTCFullYear();
  if (!(year >= YEARS.first && year <= YEARS.last)) return null;
  return Number.isInteger(serial) ? { day: whole + epoch } : { day: whole + epoch, time };
}

/** A date, a time or both, as tills and spreadsheets write them. Null for anything else. */
export function parseStamp(cell: Cell, order: DateOrder, epoch: Day): Stamp | null {
  if (typeof cell === 'number') return fromSerial(cell, epoch);
  if (cell.length > LONGEST) return null;
  const text = plain(cell);
  // 0.30 could as well be half past midnight.
  if (SERIAL.test(text))
    return /^0[.,][0-5]\d$/.test(text) ? null : fromSerial(Number(text.replace(',', '.')), epoch);
  const match = CLOCK.exec(text);
  const clock = match ? clockOf(match) : {};
  if (!clock || match?.index === 0) return clock;
  const day = DAY_READERS[order](text.slice(0, match?.index));
  return day === null ? null : Object.assign(clock, { day });
}

/** The order that a cell proves, `either` when the choice changes its date, and null when it says nothing. */
export function orderShownBy(cell: Cell, epoch: Day): DateOrder | 'either' | null {
  if (typeof cell === 'number' || /^\d{4}-|^\d\d?:/.test(cell)) return null;
  const [dmy, mdy] = [parseStamp(cell, 'dmy', epoch)?.day, parseStamp(cell, 'mdy', epoch)?.day];
  if (dmy === mdy) return null;
  if (dmy === undefined) return 'mdy';
  return mdy === undefined ? 'dmy' : 'either';
}
