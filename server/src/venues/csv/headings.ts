import { cleanLine } from '@pickleball/core/common/text';
import type { VenueFields } from '@pickleball/core/venues/schema';
import { lettersOf, wordList } from './cells';
import { namesNegativeSide, signOf, type Axis } from './hemispheres';

export type Field = keyof VenueFields | 'city' | 'id';

export const REQUIRED: Field[] = ['name', 'lat', 'lng'];

const HEADINGS: Record<Field, string> = {
  id: 'venue-id',
  name: 'name venue venue-name 名称 名前 施設名 施設名称 名稱 이름 명칭 시설명 ชื่อ ชื่อสถานที่ nama',
  lat: 'lat latitude 緯度 纬度 위도 ละติจูด lintang',
  lng: 'lng lon long longitude 経度 经度 經度 경도 ลองจิจูด bujur',
  address: 'address addr:full street-address 住所 所在地 地址 주소 ที่อยู่ alamat',
  city: 'city town addr:city 市区町村 城市 도시 เมือง kota',
  indoor:
    'indoor indoors indoor/outdoor outdoor/indoor indoor-or-outdoor 屋内 屋内/屋外 屋内外 室内 室内/室外 室內 室內/室外 실내 실내/실외 ในร่ม ในร่ม/กลางแจ้ง dalam-ruangan',
  courtsCount:
    'courts-count court-count courts number-of-courts コート数 面数 场地数 場地數 코트수 จำนวนสนาม jumlah-lapangan',
};
const FIELDS = new Map(
  Object.entries(HEADINGS).flatMap(([field, words]) => wordList(words).map((word) => [word, field as Field])),
);

/** Such as the unit in `Latitude (deg)`. */
const HINT = /[(（[].*/s;

export function fieldOf(heading: string): Field | undefined {
  return FIELDS.get(lettersOf(heading.replace(HINT, '')));
}

const hintOf = (heading: string): string => HINT.exec(heading)?.[0] ?? '';
const isAxis = (field: Field): field is Axis => field === 'lat' || field === 'lng';

/** `Name` is read before `名称`, and that before `Name (English)`. Several are returned where none is plainer. */
function plainest(field: Field, siblings: string[]): string[] {
  // `Latitude (N/S)` beside `Latitude` holds its sign, so neither can be passed over.
  if (isAxis(field) && siblings.some((heading) => namesNegativeSide(field, hintOf(heading)))) return siblings;
  const bare = siblings.filter((heading) => !HINT.test(heading));
  const exact = isAxis(field) ? [] : bare.filter((heading) => lettersOf(heading) === lettersOf(field));
  return [exact, bare].find((headings) => headings.length > 0) ?? siblings;
}

/** `isNegated` is for degrees south or west that are written without a minus. */
export type Columns = Partial<Record<Field, { index: number; isNegated: boolean }>>;

export function columnsOf(headings: string[], rowNumber: number): Columns {
  const columns: Columns = {};
  for (const field of Object.keys(HEADINGS) as Field[]) {
    const siblings = headings.filter((heading) => fieldOf(heading) === field);
    const [heading, rival] = plainest(field, siblings);
    // Neither `Courts (indoor)` nor `Courts (outdoor)` is the number of courts.
    if (!heading || (rival && HINT.test(heading) && !REQUIRED.includes(field))) continue;
    if (rival) throw new Error(`Row ${rowNumber} has two columns for ${field}. Remove one.`);
    const sign = isAxis(field) ? signOf(field, hintOf(heading)) : 1;
    if (!sign)
      throw new Error(
        `Row ${rowNumber}: "${cleanLine(heading)}" leaves the sign in doubt. Head the column "${field}" if its ` +
          `numbers have signs, or "${field} (${field === 'lat' ? 'S' : 'W'})" if each lacks its minus.`,
      );
    columns[field] = { index: headings.indexOf(heading), isNegated: sign < 0 };
  }
  return columns;
}
