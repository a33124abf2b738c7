import iconv from 'iconv-lite';
import { idSchema } from '@pickleball/core/common/schema';
import { cleanLine, comparable } from '@pickleball/core/common/text';
import type { ListedVenue } from '@pickleball/core/venues/identity';
import { venueFieldsSchema } from '@pickleball/core/venues/schema';
import { createPacer } from '../../db/pacing';
import { readCount, readDegrees, readYesOrNo } from './cells';
import type { Field } from './headings';
import { isBlank, readTable, type Table } from './table';

const QUOTED_LENGTH = 40;

type VenueFile = { venues: ListedVenue[]; refusals: string[]; ignoredHeadings: string[] };

function decode(bytes: Buffer, encoding: string): string {
  const text = iconv.decode(bytes, encoding);
  if (text.includes('\ufffd'))
    throw new Error(
      `The file is not ${encoding} text. Save it as CSV UTF-8, or name its encoding: ` +
        `--encoding=utf-16le for Excel's "Unicode text", or one such as shift_jis, gbk, big5, euc-kr or windows-874.`,
    );
  return text;
}

function fullAddress(address: string, city: string): string {
  if (comparable(address).includes(comparable(city))) return address;
  return isBlank(address) ? city : `${address.trim()}, ${city}`;
}

/** The venue, or why the row is refused. */
function readRow(fields: Table['fields'], cells: string[]): ListedVenue | string {
  if (!cells.slice(fields.length).every(isBlank))
    return 'it has more cells than there are headings; put quotes around text that holds the separator';
  const cell = (field: Field): string => cells[fields.indexOf(field)] ?? '';
  const { data, error } = venueFieldsSchema.safeParse({
    name: cell('name'),
    lat: readDegrees(cell('lat'), 'ns'),
    lng: readDegrees(cell('lng'), 'ew'),
    address: fullAddress(cell('address'), cell('city')),
    indoor: readYesOrNo(cell('indoor')),
    courtsCount: readCount(cell('courtsCount')),
  });
  if (error)
    return error.issues
      .map(({ path: [field], message }) => {
        const text = cleanLine(cell(field as Field)).slice(0, QUOTED_LENGTH);
        return text === '' ? `${String(field)} is empty` : `${String(field)} "${text}" ${message}`;
      })
      .join('; ');
  if (data.lat === 0 && data.lng === 0) return 'lat and lng are both 0, which is open sea';
  const { address, indoor, courtsCount, ...place } = data;
  const id = idSchema.safeParse(comparable(cell('id'))).data;
  if (!id && !isBlank(cell('id'))) return "venueId must be the id in a venue's link";
  return {
    ...place,
    ...(id && { id }),
    ...(address && { address }),
    ...(!isBlank(cell('indoor')) && { indoor }),
    ...(courtsCount && { courtsCount }),
  };
}

export async function readVenues(
  bytes: Buffer,
  encoding = 'utf-8',
  pacer = createPacer(),
): Promise<VenueFile> {
  const { fields, rows, ignoredHeadings } = readTable(decode(bytes, encoding));
  const file: VenueFile = { venues: [], refusals: [], ignoredHeadings };
  for await (const { number, cells } of rows) {
    await pacer.giveWay();
    const result = readRow(fields, cells);
    if (typeof result === 'string') file.refusals.push(`Row ${number}: ${result}`);
    else file.venues.push(result);
  }
  if (file.venues.length + file.refusals.length === 0)
    throw new Error('The file has no rows below its headings.');
  return file;
}
