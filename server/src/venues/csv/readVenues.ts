import { cleanLine } from '@pickleball/core/common/text';
import { venueFieldsSchema, type Venue } from '@pickleball/core/venues/schema';
import { readCount, readDegrees, readYesOrNo } from './cells';
import { isBlank, readTable, type Field, type Table } from './table';

const QUOTED_LENGTH = 40;

type VenueFile = { venues: Omit<Venue, 'id'>[]; refusals: string[]; ignoredHeadings: string[] };

function decode(bytes: Uint8Array, encoding: string): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    // Without `stream`, Node 20 reads windows-1252 as Latin-1 and loses its quotes and dashes.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw new Error(
      `The file is not ${decoder.encoding} text. Save it as CSV UTF-8, or name its encoding, such as --encoding=shift_jis.`,
    );
  }
}

/** The venue, or why the row is refused. */
function readRow(fields: Table['fields'], cells: string[]): Omit<Venue, 'id'> | string {
  if (!cells.slice(fields.length).every(isBlank))
    return 'it has more cells than there are headings; put quotes around text that holds the separator';
  const cell = (field: Field): string => cells[fields.indexOf(field)] ?? '';
  const { data, error } = venueFieldsSchema.safeParse({
    name: cell('name'),
    lat: readDegrees(cell('lat')),
    lng: readDegrees(cell('lng')),
    address: cell('address'),
    indoor: readYesOrNo(cell('indoor')),
    courtsCount: readCount(cell('courtsCount')),
  });
  if (data) return data.lat === 0 && data.lng === 0 ? 'lat and lng are both 0, which is open sea' : data;
  return error.issues
    .map(({ path: [field], message }) => {
      const text = cleanLine(cell(field as Field)).slice(0, QUOTED_LENGTH);
      return text === '' ? `${String(field)} is empty` : `${String(field)} "${text}" ${message}`;
    })
    .join('; ');
}

export function readVenues(bytes: Uint8Array, encoding = 'utf-8'): VenueFile {
  const { fields, rows, ignoredHeadings } = readTable(decode(bytes, encoding));
  const file: VenueFile = { venues: [], refusals: [], ignoredHeadings };
  for (const { number, cells } of rows) {
    const result = readRow(fields, cells);
    if (typeof result === 'string') file.refusals.push(`Row ${number}: ${result}`);
    else file.venues.push(result);
  }
  return file;
}
