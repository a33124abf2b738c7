import { parse } from 'csv-parse/sync';
import { LIMITS } from '@pickleball/core/common/limits';
import { comparable } from '@pickleball/core/common/text';
import type { VenueFields } from '@pickleball/core/venues/schema';

export type Field = keyof VenueFields;

/** Headings are compared by their letters alone, so Overpass's `@lon` is `lon`. */
const HEADINGS: Record<Field, string[]> = {
  name: ['name', 'venue', 'venuename'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  address: ['address', 'addrfull', 'addrcity'],
  indoor: ['indoor', 'indoors'],
  courtsCount: ['courtscount', 'courtcount', 'courts'],
};
const REQUIRED: Field[] = ['name', 'lat', 'lng'];
const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADINGS = 20;

export type Table = {
  /** The field each column holds, if any. */
  fields: (Field | undefined)[];
  ignoredHeadings: string[];
  /** Numbered as a spreadsheet shows them. */
  rows: { number: number; cells: string[] }[];
};

export const isBlank = (cell: string): boolean => cell.trim() === '';

function fieldOf(heading: string): Field | undefined {
  const letters = comparable(heading).replace(/[^\p{L}\p{N}]/gu, '');
  return (Object.keys(HEADINGS) as Field[]).find((field) => HEADINGS[field].includes(letters));
}

function findHeadings(text: string): { delimiter: string; line: number } {
  const lines = text.split(/\r\n|\n|\r/, ROWS_SEARCHED_FOR_HEADINGS);
  for (const [index, line] of lines.entries()) {
    const delimiter = DELIMITERS.find((candidate) => {
      const fields = line.split(candidate).map(fieldOf);
      return REQUIRED.every((field) => fields.includes(field));
    });
    if (delimiter) return { delimiter, line: index + 1 };
  }
  throw new Error(
    `None of the first ${ROWS_SEARCHED_FOR_HEADINGS} rows has the headings ${REQUIRED.join(', ')}.`,
  );
}

export function readTable(text: string): Table {
  const { delimiter, line } = findHeadings(text);
  let number = line - 1;
  const table: Table['rows'] = [];
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: line,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    on_record(cells: string[]) {
      number += 1;
      if (!cells.every(isBlank)) table.push({ number, cells });
      if (table.length - 1 > LIMITS.rowsPerVenueImport)
        throw new Error(
          `An import takes at most ${LIMITS.rowsPerVenueImport.toLocaleString('en')} rows. Split the file.`,
        );
      return null;
    },
  });
  const headings = table.shift()?.cells ?? [];
  const fields = headings.slice(0, headings.findLastIndex((heading) => !isBlank(heading)) + 1).map(fieldOf);
  const repeated = fields.find((field, column) => field && fields.indexOf(field) < column);
  if (repeated) throw new Error(`Row ${line} has two columns for ${repeated}. Remove one.`);
  return {
    fields,
    ignoredHeadings: headings.filter((heading) => !isBlank(heading) && !fieldOf(heading)),
    rows: table,
  };
}
