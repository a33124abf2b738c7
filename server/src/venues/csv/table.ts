import { Readable } from 'node:stream';
import { CsvError, parse as parseStream, type Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { LIMITS } from '@pickleball/core/common/limits';
import { readDegrees } from './cells';
import { columnsOf, fieldOf, REQUIRED, type Columns } from './headings';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADINGS = 20;
const CHUNK_BYTES = 16_384;
const LENIENT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
} satisfies Options;

/** Numbered as a spreadsheet shows it. */
type Row = { number: number; cells: string[] };

export type Table = {
  columns: Columns;
  /** The number of columns up to the last heading. */
  width: number;
  ignoredHeadings: string[];
  rows: AsyncIterable<Row>;
};

export const isBlank = (cell: string): boolean => cell.trim() === '';

function findHeadings(text: string): Row & { delimiter: string } {
  for (const delimiter of DELIMITERS) {
    const options = { ...LENIENT, delimiter, to: ROWS_SEARCHED_FOR_HEADINGS, skip_records_with_error: true };
    for (const [index, cells] of parse(text.slice(0, 4 * CHUNK_BYTES), options).entries())
      if (REQUIRED.every((field) => cells.map(fieldOf).includes(field)))
        return { delimiter, number: index + 1, cells };
  }
  throw new Error(
    `None of the first ${ROWS_SEARCHED_FOR_HEADINGS} rows has the headings ${REQUIRED.join(', ')}.`,
  );
}

function* chunksOf(text: string): Generator<Buffer> {
  const bytes = Buffer.from(text);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES)
    yield bytes.subarray(start, start + CHUNK_BYTES);
}

/** A quote left open runs on to the next one in the file, which gives one row with several pairs of coordinates. */
function hasSwallowedRows(raw: string, delimiter: string): boolean {
  const lines = raw.trim().split(/[\r\n]+/);
  const hasCoordinates = (line: string): boolean =>
    line
      .split(delimiter)
      .filter((cell) => typeof readDegrees(cell.replace(/[nsew]\s*$/i, ''), 'ns') === 'number').length > 1;
  return lines.length > 1 && lines.filter(hasCoordinates).length > 1;
}

/** A quote left open is ended by the one that opens a later cell, and the lenient parser joins the two cells. */
function hasJoinedCells(cells: string[], raw: string, delimiter: string): boolean {
  return cells.some(
    (cell) =>
      (cell.includes(delimiter) || /[\r\n]/.test(cell)) && !raw.includes(`"${cell.replaceAll('"', '""')}"`),
  );
}

function unclosedQuote(row: number): Error {
  return new Error(`Row ${row} opens a quote that it does not close. Nothing was imported.`);
}

async function* rowsBelow(headingRow: number, text: string, delimiter: string): AsyncGenerator<Row> {
  const parser = Readable.from(chunksOf(text)).pipe(parseStream({ ...LENIENT, delimiter, raw: true }));
  let [number, filled] = [0, 0];
  try {
    for await (const { record: cells, raw } of parser as AsyncIterable<{ record: string[]; raw: string }>) {
      if (++number <= headingRow || cells.every(isBlank)) continue;
      if (hasJoinedCells(cells, raw, delimiter) || hasSwallowedRows(raw, delimiter))
        throw unclosedQuote(number);
      if (++filled > LIMITS.rowsPerVenueImport)
        throw new Error(
          `An import takes at most ${LIMITS.rowsPerVenueImport.toLocaleString('en')} rows. Split the file.`,
        );
      yield { number, cells };
    }
  } catch (error) {
    throw error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED'
      ? unclosedQuote(parser.info.records + 1)
      : error;
  }
}

export function readTable(text: string): Table {
  const { delimiter, number, cells: headings } = findHeadings(text);
  const columns = columnsOf(headings, number);
  const used = Object.values(columns).map(({ index }) => index);
  return {
    columns,
    width: headings.findLastIndex((heading) => !isBlank(heading)) + 1,
    ignoredHeadings: headings.filter((heading, index) => !isBlank(heading) && !used.includes(index)),
    rows: rowsBelow(number, text, delimiter),
  };
}
