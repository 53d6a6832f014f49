import {
  IMPORT_FIELDS,
  type ImportColumns,
  type ImportField,
  type ImportOptions,
} from '@owner-dashboard/shared';
import type { Refusal } from '@/refusal';
import { keyword, quoted, unreadable } from './cells';
import { headerKey, HEADERS, isGross, isVague } from './vocabulary';

/** Each field's columns, best first. Taxes and tips are summed; of ids the first usable one is kept. */
export type Columns = Record<ImportField, number[]>;

export const MONEY_FIELDS = ['amount', 'total', 'price', 'tax', 'tip', 'discount', 'commission'] as const;

export const needsColumn = (field: ImportField, message: string): Refusal =>
  unreadable(message, { option: 'columns', field });

function chosenColumn(headers: string[], field: ImportField, header: string): number[] {
  if (header === '') return [];
  const exact = headers.indexOf(header);
  const index = exact >= 0 ? exact : headers.findIndex((each) => keyword(each) === keyword(header));
  if (index < 0) throw needsColumn(field, `The file has no column called ${quoted(header)}.`);
  return [index];
}

/** What the headers alone say. A column that the person chose for one field is not guessed for another. */
export function matchColumns(headers: string[], chosen: ImportColumns): Columns {
  const keys = headers.map(headerKey);
  const columns = {} as Columns;
  for (const field of IMPORT_FIELDS) {
    const header = chosen[field];
    if (header !== undefined) columns[field] = chosenColumn(headers, field, header);
  }
  const taken = new Set(Object.values(columns).flat());
  for (const field of IMPORT_FIELDS) {
    if (field in columns) continue;
    const found = HEADERS[field]
      .map((name) => keys.indexOf(name))
      .filter((index) => index >= 0 && !taken.has(index));
    const summed = (field === 'tax' || field === 'tip') && !keys[found[0] ?? -1]?.includes('total');
    columns[field] = field === 'id' || summed ? found : found.slice(0, 1);
    for (const index of columns[field]) taken.add(index);
  }
  return columns;
}

/** Leaves only the columns that the amount is worked out from, and says how it is. */
function settleAmount(columns: Columns, headers: string[], chosen: ImportColumns): string {
  const names = (...fields: ImportField[]): string =>
    fields.flatMap((field) => columns[field].map((index) => quoted(headers[index] ?? ''))).join(' and ');
  const drop = (...fields: ImportField[]): void => fields.forEach((field) => (columns[field] = []));
  if (chosen.amount === undefined && (chosen.total || chosen.price)) drop('amount');
  if (chosen.total === undefined && chosen.price) drop('total');

  if (names('amount')) {
    drop('total', 'tax', 'tip', 'discount', 'price');
    return `Amounts are ${names('amount')}, as it stands.`;
  }
  if (names('total')) {
    const key = chosen.total ? '' : headerKey(headers[columns.total[0] ?? 0] ?? '');
    if ((isGross(key) || isVague(key)) && names('tax', 'tip')) {
      throw needsColumn(
        'amount',
        `Nothing shows whether ${names('total')} includes ${names('tax', 'tip')}; choose it as the amount if it does not, or as the total if it does.`,
      );
    }
    if (!isGross(key) && !chosen.discount) drop('discount');
    drop('price');
    const less = names('tax', 'tip', 'discount');
    return `Amounts are ${names('total')}${less ? ` less ${less}` : ''}.`;
  }
  if (!names('price'))
    throw needsColumn(
      'amount',
      'No column looks like net sales, a total or a price; say which holds the amount.',
    );
  drop('tax', 'tip');
  const less = names('discount');
  return `Amounts are ${[names('quantity'), names('price')].filter(Boolean).join(' × ')}${less ? ` less ${less}` : ''}.`;
}

/** Refuses columns that cannot make a sale, and returns a sentence on how amounts are worked out. */
export function settleColumns(columns: Columns, headers: string[], options: ImportOptions): string {
  if (columns.date.length === 0)
    throw needsColumn('date', 'No column looks like the date of a sale; say which it is.');
  const note = settleAmount(columns, headers, options.columns ?? {});
  if (columns.branch.length === 0 && !options.branch)
    throw unreadable('The file has no branch column; say which branch its sales belong to.', {
      option: 'branch',
    });
  for (const field of IMPORT_FIELDS) {
    const twice = columns[field]
      .map((index) => headers[index] ?? '')
      .find((header) => headers.indexOf(header) !== headers.lastIndexOf(header));
    if (twice) throw unreadable(`Two columns are called ${quoted(twice)}; rename or remove one of them.`);
  }
  return note;
}

export function columnNames(columns: Columns, headers: string[]): ImportColumns {
  return Object.fromEntries(
    IMPORT_FIELDS.flatMap((field) => columns[field].slice(0, 1).map((index) => [field, headers[index]])),
  );
}
