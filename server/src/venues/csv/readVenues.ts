import iconv from 'iconv-lite';
import { idSchema } from '@pickleball/core/common/schema';
import { cleanLine, comparable } from '@pickleball/core/common/text';
import { joinedAddress, type ListedVenue } from '@pickleball/core/venues/listedVenue';
import { venueFieldsSchema } from '@pickleball/core/venues/schema';
import { createPacer } from '../../db/pacing';
import { hasMinus, readCount, readDegrees, readYesOrNo } from './cells';
import type { Field } from './headings';
import type { Axis } from './hemispheres';
import { isBlank, readTable, type Table } from './table';

const QUOTED_LENGTH = 40;
const CONTRARY_SIGN = 'has a plus, and its heading says south or west: remove one of the two';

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

/** The venue, or why the row is refused. */
function readRow({ columns, width }: Table, cells: string[]): ListedVenue | string {
  if (!cells.slice(width).every(isBlank))
    return 'it has more cells than there are headings; put quotes around text that holds the separator';
  const cell = (field: Field): string => cells[columns[field]?.index ?? -1] ?? '';
  const [address, city] = [cleanLine(cell('address')), cleanLine(cell('city'))];
  const { data, error } = venueFieldsSchema.safeParse({
    name: cell('name'),
    lat: readDegrees(cell('lat'), 'ns', columns.lat?.isNegated),
    lng: readDegrees(cell('lng'), 'ew', columns.lng?.isNegated),
    address: joinedAddress(address, city),
    indoor: readYesOrNo(cell('indoor')),
    courtsCount: readCount(cell('courtsCount')),
  });
  if (error)
    return error.issues
      .map(({ path: [field], message }) => {
        const text = cleanLine(cell(field as Field)).slice(0, QUOTED_LENGTH);
        const cause = columns[field as Field]?.isNegated && /^'?[+＋]/.test(text) ? CONTRARY_SIGN : message;
        return text === '' ? `${String(field)} is empty` : `${String(field)} "${text}" ${cause}`;
      })
      .join('; ');
  if (data.lat === 0 && data.lng === 0) return 'lat and lng are both 0, which is open sea';
  const { name, lat, lng, indoor, courtsCount } = data;
  const id = idSchema.safeParse(comparable(cell('id'))).data;
  if (!id && !isBlank(cell('id'))) return "venueId must be the id in a venue's link";
  return {
    name,
    lat,
    lng,
    ...(id && { id }),
    ...(address && { address }),
    ...(city && { city }),
    ...(!isBlank(cell('indoor')) && { indoor }),
    ...(courtsCount && { courtsCount }),
  };
}

/** Under `Latitude (S)`, 6.2 is south. Beside a -6.2 it could as well be north, so the file is refused. */
function createSignCheck({ columns }: Table, axis: Axis): (rowNumber: number, cells: string[]) => void {
  const column = columns[axis];
  const rows = new Map<boolean | undefined, number>();
  return (rowNumber, cells) => {
    if (!column?.isNegated) return;
    rows.set(hasMinus(cells[column.index] ?? ''), rowNumber);
    if (rows.has(true) && rows.has(false))
      throw new Error(
        `The heading for ${axis} names a hemisphere, but row ${rows.get(true)} has a minus and row ${rows.get(false)} has none. ` +
          `Head the column "${axis}" if the signs are right, or write all its numbers alike.`,
      );
  };
}

export async function readVenues(
  bytes: Buffer,
  encoding = 'utf-8',
  pacer = createPacer(),
): Promise<VenueFile> {
  const table = readTable(decode(bytes, encoding));
  const file: VenueFile = { venues: [], refusals: [], ignoredHeadings: table.ignoredHeadings };
  const signChecks = [createSignCheck(table, 'lat'), createSignCheck(table, 'lng')];
  for await (const { number, cells } of table.rows) {
    await pacer.giveWay();
    const result = readRow(table, cells);
    if (typeof result === 'string') file.refusals.push(`Row ${number}: ${result}`);
    else {
      for (const check of signChecks) check(number, cells);
      file.venues.push(result);
    }
  }
  if (file.venues.length + file.refusals.length === 0)
    throw new Error('The file has no rows below its headings.');
  return file;
}
