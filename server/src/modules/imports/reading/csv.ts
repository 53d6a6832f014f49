import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { LINE_BREAK, SERIAL_EPOCH, unreadable, type Row, type Sheet } from './cells';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROW_BYTES = 256 * 1024;

async function* csvRows(file: string, delimiter: string, fromLine: number): AsyncGenerator<Row> {
  const parser = parse({
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: delimiter !== '\t',
    relax_column_count: true,
    // Tills write an inch mark, as in 12" pizza, without quoting the field.
    relax_quotes: true,
    max_record_size: MAX_ROW_BYTES,
    from_line: fromLine,
  });
  // A failure to read reaches the loop below, through the parser.
  pipeline(createReadStream(file), parser, () => undefined);
  let line = fromLine;
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      yield { line: line++, cells };
      for (const cell of cells) {
        if (!LINE_BREAK.test(cell)) continue;
        if (cell.split(delimiter).length >= Math.max(cells.length, 3))
          throw unreadable(
            `Line ${line - 1} has a quotation mark that runs over the rows after it; remove or close it.`,
          );
        line += cell.split(LINE_BREAK).length - 1;
      }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const fault = error.code === 'CSV_MAX_RECORD_SIZE' ? 'is longer than 256 KB, or has' : 'has';
    throw unreadable(
      `A row at or after line ${line} ${fault} a quotation mark that is never closed; correct it or export the file again.`,
    );
  }
}

/** The file split at each delimiter that tills use. The right one is that which shows a header row. */
export const csvSheets = (file: string): Sheet[] =>
  DELIMITERS.map((delimiter) => ({
    name: '',
    epoch: SERIAL_EPOCH,
    rows: (fromLine) => csvRows(file, delimiter, fromLine),
  }));
