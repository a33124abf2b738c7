import iconv from 'iconv-lite';
import { idSchema } from '@pickleball/core/common/schema';
import { cleanLine, comparable } from '@pickleball/core/common/text';
import { joinedAddress, type ListedVenue } from '@pickleball/core/venues/listedVenue';
import { venueFieldsSchema } from '@pickleball/core/venues/schema';
import { createPacer } from '../../db/pacing';
import { readCount, readDegrees, readYesOrNo } from './cells';
import type { Field } from './headings';
import { isBlank, readTable, type Table } from './table';

const QUOTED_LENGTH = 40;
const SIGNED_TWICE = 'has a sign, and its heading names a hemisphere: remove one of the two';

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
        const cause = columns[field as Field]?.isNegated && /^'?[-+−–－]/.test(text) ? SIGNED_TWICE : message;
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

export async function readVenues(
  bytes: Buffer,
  encoding = 'utf-8',
  pacer = createPacer(),
): Promise<VenueFile> {
  const table = readTable(decode(bytes, encoding));
  const file: VenueFile = { venues: [], refusals: [], ignoredHeadings: table.ignoredHeadings };
  for await (const { number, cells } of table.rows) {
    await pacer.giveWay();
    const result = readRow(table, cells);
    if (typeof result === 'string') file.refusals.push(`Row ${number}: ${result}`);
    else file.venues.push(result);
  }
  if (file.venues.length + file.refusals.length === 0)
    throw new Error('The file has no rows below its headings.');
  return file;
}
