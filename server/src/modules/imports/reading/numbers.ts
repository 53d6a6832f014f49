import { plain, type Cell } from './cells';

export type DecimalMark = 'point' | 'comma';

const LONGEST = 60;
const CURRENCY = /(?:US)?\p{Sc}|QAR|QR\.?|SAR|AED|USD|EUR|GBP|ر\. ?ق\.?|ريال(?: قطري)?|ریال/iu;
const SIGNED = /^(?:\+?([^-()]+)|-([^-()]+)|([^-()]+)-|\(([^-()]+)\))$/;
/** Most cells, which need no tidying. */
const BARE = { point: /^-?\d{1,15}(?:\.\d{1,15})?$/, comma: /^-?\d{1,15}$/ };
const DIGITS = {
  point: /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?$/,
};

/**
 * As in 2.0E+00. Every whole digit has to be there. With two decimals, so do the dirhams, since that is how a
 * spreadsheet rounds 125.49 to 1.25E+02.
 */
function parseScientific(text: string, mark: DecimalMark): number | null {
  const [, whole, point, fraction = '', exponent] = /^(\d)(?:([.,])(\d+))?E([+-]?\d\d?)$/i.exec(text) ?? [];
  const largest = fraction.length === 2 ? 0 : fraction.length;
  if (!whole || point === (mark === 'point' ? ',' : '.') || Number(exponent) > largest) return null;
  return Number(`${whole}.${fraction}e${exponent}`);
}

/** The number in a cell when decimals follow `mark`, or null when it holds none. */
export function parseNumber(cell: Cell, mark: DecimalMark): number | null {
  if (typeof cell === 'number') return cell;
  if (BARE[mark].test(cell)) return Number(cell);
  if (cell.length > LONGEST) return null;
  const text = plain(cell)
    .replace(CURRENCY, '')
    .replace(/[−–—]/g, '-')
    .replace(/٬/g, ' ')
    .replace('٫', mark === 'point' ? '.' : ',')
    .trim();
  // Accounting formats write zero as a dash.
  if (text === '-') return 0;
  if (/\dE/i.test(text)) {
    const size = parseScientific(text.replace(/^[+-]/, ''), mark);
    return size && text.startsWith('-') ? -size : size;
  }
  const [, positive, ...negatives] = SIGNED.exec(text) ?? [];
  const digits = (positive ?? negatives.find(Boolean))?.trim();
  const match = digits ? DIGITS[mark].exec(digits) : null;
  if (!match) return null;
  const size = Number(`${match[1]?.replace(/\D/g, '')}.${match[2] ?? 0}`);
  return positive === undefined ? 0 - size : size;
}

/** The mark that a cell proves, `either` when the choice changes its value, and null when it says nothing. */
export function markShownBy(cell: Cell): DecimalMark | 'either' | null {
  const [point, comma] = [parseNumber(cell, 'point'), parseNumber(cell, 'comma')];
  if (point === comma) return null;
  if (point === null) return 'comma';
  return comma === null ? 'point' : 'either';
}
